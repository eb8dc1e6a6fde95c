import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type CardColor, cardColors, MIN_TOUCH_TARGET, radii, useAppTheme } from '../theme';
import { GradientFill } from './GradientFill';
import { PressableScale } from './PressableScale';

interface CardColorPickerProps {
	value: CardColor;
	onChange(color: CardColor): void;
}

export function CardColorPicker({ value, onChange }: CardColorPickerProps): ReactElement {
	const { t } = useTranslation('share', { keyPrefix: 'colors' });
	const { colors } = useAppTheme();

	return (
		<View role="radiogroup" aria-label={t('label')} style={styles.picker}>
			{cardColors.map((color) => (
				<PressableScale
					key={color}
					role="radio"
					aria-label={t(color)}
					aria-checked={color === value}
					onPress={() => onChange(color)}
					style={[styles.ring, color === value && { borderColor: colors.text }]}
				>
					<View style={styles.swatch}>
						<GradientFill color={color} />
					</View>
				</PressableScale>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	picker: { flexDirection: 'row', justifyContent: 'center', gap: 2 },
	ring: {
		width: MIN_TOUCH_TARGET,
		height: MIN_TOUCH_TARGET,
		padding: 3,
		borderWidth: 2,
		borderColor: 'transparent',
		borderRadius: radii.pill,
	},
	swatch: { flex: 1, borderRadius: radii.pill, overflow: 'hidden' },
});
