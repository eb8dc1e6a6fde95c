import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_COMPACT_FONT_SCALE, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { StepDots, type StepDotsProps } from './StepDots';

export interface StackHeaderProps {
	title?: string;
	/** Drawn before the title, such as an avatar. */
	titleLeading?: ReactNode;
	/** Centered step dots, for screens without a title. */
	step?: StepDotsProps;
	backButton?: 'back' | 'close' | 'none';
	/** Defaults to going back. */
	onBack?(): void;
	headerActions?: ReactNode;
	/** Draws the header on the card color above a hairline. */
	hasHeaderBorder?: boolean;
}

const backButtonIcons = { back: 'arrow-left', close: 'close' } as const;

export function StackHeader({
	title,
	titleLeading,
	step,
	backButton = 'back',
	onBack,
	headerActions,
	hasHeaderBorder,
}: StackHeaderProps): ReactElement {
	const { t } = useTranslation();
	const { colors, dark } = useAppTheme();
	const insets = useSafeAreaInsets();
	const navigation = useNavigation();

	return (
		<View
			style={[
				{ paddingTop: insets.top },
				hasHeaderBorder && [
					styles.bordered,
					{ backgroundColor: colors.card, borderColor: colors.border },
				],
			]}
		>
			<FocusedStatusBar isOnDarkSurface={dark} />
			<View style={[styles.bar, backButton === 'none' && styles.barWithoutBackButton]}>
				{backButton !== 'none' && (
					<IconButton
						icon={backButtonIcons[backButton]}
						label={t(backButton)}
						onPress={onBack ?? navigation.goBack}
					/>
				)}
				<View style={styles.titleArea}>
					{titleLeading}
					{!!title && (
						<AppText
							role="heading"
							variant="heading"
							numberOfLines={1}
							maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
							style={styles.title}
						>
							{title}
						</AppText>
					)}
				</View>
				{step && (
					<View style={[StyleSheet.absoluteFill, styles.steps]}>
						<StepDots {...step} />
					</View>
				)}
				{headerActions}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bordered: { borderBottomWidth: 1 },
	bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: spacing.xs },
	barWithoutBackButton: { paddingLeft: spacing.lg },
	titleArea: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.sm,
		paddingRight: spacing.sm,
	},
	title: { flexShrink: 1 },
	steps: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
