import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

export interface OptionProps<Value> {
	options: ReadonlyArray<{ value: Value; label: string }>;
	value: Value | null | undefined;
	onChange(value: NoInfer<Value>): void;
}

interface OptionGridProps<Value> extends OptionProps<Value> {
	columnCount: number;
}

/** Radio tiles for short labels, such as class numbers. */
export function OptionGrid<Value extends string | number>({
	options,
	value,
	onChange,
	columnCount,
}: OptionGridProps<Value>): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View role="radiogroup" style={styles.grid}>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<View key={option.value} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
						<PressableScale
							role="radio"
							aria-checked={isSelected}
							onPress={() => onChange(option.value)}
							style={[
								styles.tile,
								{ backgroundColor: isSelected ? colors.primary : colors.inputSurface },
							]}
						>
							<AppText
								variant="bodyStrong"
								color={isSelected ? 'onPrimary' : 'text'}
								align="center"
							>
								{option.label}
							</AppText>
						</PressableScale>
					</View>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
	// The negative margin absorbs rounding errors that would wrap the last column.
	cell: { padding: spacing.xs, marginRight: -0.1 },
	tile: { justifyContent: 'center', minHeight: 56, borderRadius: radii.lg },
});
