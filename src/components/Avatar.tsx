import type { ReactElement } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { avatarColors, fontFamilies, radii } from '../theme';
import { getFirstGrapheme } from '../utils/graphemes';

interface AvatarProps {
	nickname: string;
	avatarUrl?: string | null;
	size?: number;
}

function selectAvatarColors(nickname: string): (typeof avatarColors)[number] {
	const checksum = [...nickname].reduce((sum, character) => sum + character.charCodeAt(0), 0);
	return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}

/** The initial stays under the photo, so it also shows while the photo loads or if it fails. */
export function Avatar({ nickname, avatarUrl, size = 44 }: AvatarProps): ReactElement {
	const { text, surface } = selectAvatarColors(nickname);

	return (
		<View
			aria-hidden
			style={[styles.avatar, { width: size, height: size, backgroundColor: surface }]}
		>
			<Text
				allowFontScaling={false}
				style={[styles.initial, { color: text, fontSize: Math.round(size * 0.42) }]}
			>
				{getFirstGrapheme(nickname).toUpperCase()}
			</Text>
			{!!avatarUrl && <Image source={{ uri: avatarUrl }} style={StyleSheet.absoluteFill} />}
		</View>
	);
}

const styles = StyleSheet.create({
	avatar: {
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: radii.pill,
		overflow: 'hidden',
	},
	initial: { fontFamily: fontFamilies.extraBold },
});
