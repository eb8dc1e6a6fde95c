import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

interface EmojiProps {
	emoji: string;
	size: number;
}

/** An emoji used as a picture: hidden from screen readers and independent of the text size. */
export function Emoji({ emoji, size }: EmojiProps): ReactElement {
	return (
		<Text
			aria-hidden
			allowFontScaling={false}
			style={[styles.emoji, { fontSize: size, lineHeight: Math.round(size * 1.25) }]}
		>
			{emoji}
		</Text>
	);
}

const styles = StyleSheet.create({
	// Android multiplies an emoji by the alpha of its text color, and the default is translucent.
	emoji: { color: '#000000', textAlign: 'center' },
});
