import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../i18n/formatters';
import { getHitSlop, MAX_COMPACT_FONT_SCALE, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { CoinIcon } from './CoinIcon';
import { PressableScale } from './PressableScale';

interface CoinChipProps {
	coins: number;
	onPress(): void;
	/** `overlay` is for the blue header and gradients. */
	variant?: 'neutral' | 'overlay';
}

const CHIP_HEIGHT = 40;

export function CoinChip({ coins, onPress, variant = 'neutral' }: CoinChipProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const isOverlay = variant === 'overlay';

	return (
		<PressableScale
			aria-label={t('coinCount', { count: coins })}
			hitSlop={getHitSlop(CHIP_HEIGHT)}
			onPress={onPress}
			style={[
				styles.chip,
				{ backgroundColor: isOverlay ? colors.darkOverlay : colors.inputSurface },
			]}
		>
			<CoinIcon />
			<AppText
				variant="bodyStrong"
				color={isOverlay ? 'onPrimary' : 'text'}
				maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
				style={styles.amount}
			>
				{formatNumber(coins)}
			</AppText>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	chip: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: 6,
		height: CHIP_HEIGHT,
		paddingLeft: 9,
		paddingRight: spacing.md,
		borderRadius: radii.pill,
	},
	amount: { fontVariant: ['tabular-nums'] },
});
