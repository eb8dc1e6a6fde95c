import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, tones, useAppTheme } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
	icon: IconName;
	tone?: Tone;
	size?: number;
}

export function IconTile({ icon, tone = 'info', size = 40 }: IconTileProps): ReactElement {
	const { colors } = useAppTheme();
	const { text, surface } = tones[tone];

	return (
		<View
			style={[
				styles.tile,
				{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[surface] },
			]}
		>
			<Icon name={icon} size={Math.round(size * 0.55)} color={text} />
		</View>
	);
}

const styles = StyleSheet.create({
	tile: { alignItems: 'center', justifyContent: 'center' },
});
