import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GradientName } from '../theme';
import { Emoji } from './Emoji';
import { GradientFill } from './GradientFill';

interface EmojiTileProps {
	emoji: string;
	color: GradientName;
	size?: number;
}

export function EmojiTile({ emoji, color, size = 52 }: EmojiTileProps): ReactElement {
	return (
		<View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
			<GradientFill color={color} />
			<Emoji emoji={emoji} size={Math.round(size * 0.54)} />
		</View>
	);
}

const styles = StyleSheet.create({
	tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
