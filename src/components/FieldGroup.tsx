import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

interface FieldGroupProps {
	title?: string;
	footnote?: string;
	children: ReactNode;
}

/** One card of rows, with a divider between its direct children. */
export function FieldGroup({ title, footnote, children }: FieldGroupProps): ReactElement {
	const rows = Children.toArray(children).filter(isValidElement);

	return (
		<View style={styles.group}>
			{!!title && <SectionHeader title={title} />}
			<Card style={styles.card}>
				{rows.map((row, index) => (
					<Fragment key={row.key}>
						{index > 0 && <Divider />}
						{row}
					</Fragment>
				))}
			</Card>
			{!!footnote && (
				<AppText variant="small" color="supportingText">
					{footnote}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	group: { gap: spacing.md },
	card: { padding: 0 },
});
