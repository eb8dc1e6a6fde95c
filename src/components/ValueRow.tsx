import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row, type RowProps } from './Row';

export interface ValueRowProps extends RowProps {
	value?: string;
	isValueEmphasized?: boolean;
}

export function ValueRow({
	value,
	isValueEmphasized,
	trailing,
	...rowProps
}: ValueRowProps): ReactElement {
	return (
		<Row
			{...rowProps}
			trailing={
				<>
					{!!value && (
						<AppText
							variant={isValueEmphasized ? 'bodyStrong' : 'body'}
							color={isValueEmphasized ? 'text' : 'supportingText'}
							align="right"
							numberOfLines={2}
							style={styles.value}
						>
							{value}
						</AppText>
					)}
					{trailing}
				</>
			}
		/>
	);
}

const styles = StyleSheet.create({
	value: { maxWidth: '55%' },
});
