import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHitSlop, MAX_COMPACT_FONT_SCALE, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value> {
	options: ReadonlyArray<{ value: Value; label: string; badgeCount?: number }>;
	value: Value;
	onChange(value: NoInfer<Value>): void;
}

const SEGMENT_HEIGHT = 36;

export function SegmentedControl<Value extends string>({
	options,
	value,
	onChange,
}: SegmentedControlProps<Value>): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View role="tablist" style={[styles.track, { backgroundColor: colors.border }]}>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<PressableScale
						key={option.value}
						role="tab"
						aria-selected={isSelected}
						hitSlop={getHitSlop(SEGMENT_HEIGHT)}
						onPress={() => onChange(option.value)}
						style={[styles.segment, isSelected && { backgroundColor: colors.card }]}
					>
						<AppText
							variant="smallStrong"
							color={isSelected ? 'text' : 'supportingText'}
							align="center"
							maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
							style={styles.label}
						>
							{option.label}
						</AppText>
						<Badge count={option.badgeCount ?? 0} />
					</PressableScale>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	track: { flexDirection: 'row', padding: 3, borderRadius: radii.pill },
	segment: {
		// Not `flex: 1`: a third of a narrow screen is too little for a label with a badge.
		flexGrow: 1,
		flexShrink: 1,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 6,
		minHeight: SEGMENT_HEIGHT,
		paddingHorizontal: spacing.sm,
		borderRadius: radii.pill,
	},
	label: { flexShrink: 1 },
});
