import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing, type TextVariant, type Tone } from '../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';

export interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
	title: string;
	/** Defaults to strong when the row has a second line. */
	titleVariant?: TextVariant;
	/** Drawn after the title on the same line, such as a `Tag`. */
	titleAccessory?: ReactNode;
	overline?: string;
	subtitle?: ReactNode;
	/** Truncates the title and a string subtitle. */
	numberOfLines?: number;
	icon?: IconName;
	/** Colors the icon tile; `error` colors the title too. */
	tone?: Tone;
	leading?: ReactNode;
	/** Non-interactive content at the end of the row. */
	trailing?: ReactNode;
	/** Controls of their own. They sit outside the pressable area, so screen readers reach them. */
	actions?: ReactNode;
	onPress?(): void;
	disabled?: boolean;
}

export function Row({
	title,
	overline,
	subtitle,
	titleVariant = overline || subtitle ? 'bodyStrong' : 'body',
	titleAccessory,
	numberOfLines,
	icon,
	tone,
	leading,
	trailing,
	actions,
	onPress,
	disabled,
	...accessibilityProps
}: RowProps): ReactElement {
	const isLargeText = useIsLargeText();
	const maxLineCount = numberOfLines && isLargeText ? numberOfLines * 2 : numberOfLines;
	const contentStyle = [styles.content, isLargeText && styles.largeTextContent];

	const content = (
		<>
			{leading}
			{icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
			<View style={styles.texts}>
				{!!overline && (
					<AppText variant="small" color="supportingText">
						{overline}
					</AppText>
				)}
				<View style={[styles.titleLine, isLargeText && styles.largeTextTitleLine]}>
					<AppText
						variant={titleVariant}
						color={tone === 'error' ? 'errorText' : 'text'}
						numberOfLines={maxLineCount}
						style={styles.title}
					>
						{title}
					</AppText>
					{titleAccessory}
				</View>
				{typeof subtitle === 'string' ? (
					<AppText variant="small" color="supportingText" numberOfLines={maxLineCount}>
						{subtitle}
					</AppText>
				) : (
					subtitle
				)}
			</View>
			{trailing}
		</>
	);

	return (
		<View style={[styles.row, isLargeText && styles.largeTextRow]}>
			{onPress ? (
				<PressableScale
					{...accessibilityProps}
					disabled={disabled}
					isDimmed={disabled}
					onPress={() => onPress()}
					style={contentStyle}
				>
					{content}
				</PressableScale>
			) : (
				<View {...accessibilityProps} style={contentStyle}>
					{content}
				</View>
			)}
			{actions}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.sm,
		paddingHorizontal: spacing.lg,
	},
	content: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.md,
		minHeight: 52,
		paddingVertical: 10,
	},
	texts: { flex: 1 },
	titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
	title: { flexShrink: 1 },
	// Wide actions wrap onto a line of their own instead of squeezing the text.
	largeTextRow: {
		flexWrap: 'wrap',
		justifyContent: 'flex-end',
		rowGap: 0,
		paddingVertical: spacing.sm,
	},
	largeTextContent: { minWidth: '60%' },
	largeTextTitleLine: { flexWrap: 'wrap', rowGap: 0 },
});
