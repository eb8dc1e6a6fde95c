import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { radii, useAppTheme } from '../../theme';

interface AuthorAvatarProps {
	/** Null for an anonymous author. */
	author: { nickname: string; avatarUrl: string | null } | null;
	size: number;
}

export function AuthorAvatar({ author, size }: AuthorAvatarProps): ReactElement {
	const { colors } = useAppTheme();

	if (author) {
		return <Avatar nickname={author.nickname} avatarUrl={author.avatarUrl} size={size} />;
	}
	return (
		<View
			style={[styles.circle, { width: size, height: size, backgroundColor: colors.inputSurface }]}
		>
			<Icon name="incognito" size={Math.round(size * 0.56)} color="supportingText" />
		</View>
	);
}

const styles = StyleSheet.create({
	circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
