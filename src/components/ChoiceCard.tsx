import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../theme';
import { Card } from './Card';
import { ChoiceRow, type ChoiceRowProps } from './ChoiceRow';

export function ChoiceCard(props: ChoiceRowProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<Card
			style={
				props.isSelected ? [styles.selected, { borderColor: colors.primary }] : styles.unselected
			}
		>
			<ChoiceRow titleVariant="bodyStrong" {...props} />
		</Card>
	);
}

// Border and padding have the same sum in both states, so selecting does not move the content.
const styles = StyleSheet.create({
	selected: { borderWidth: 2, paddingHorizontal: 0, paddingVertical: 4 },
	unselected: { borderWidth: 1, paddingHorizontal: 1, paddingVertical: 5 },
});
