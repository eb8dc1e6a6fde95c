import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useAppTheme } from '../../theme';

interface MessagePhotoProps {
	uri: string;
	isDimmed: boolean;
}

/** A fixed size keeps the list still while photos load. The icon shows until one has. */
export function MessagePhoto({ uri, isDimmed }: MessagePhotoProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View
			style={[styles.frame, { backgroundColor: colors.inputSurface }, isDimmed && styles.dimmed]}
		>
			<Icon name="image-outline" size={32} color="supportingText" />
			<Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { width: 216, height: 216, alignItems: 'center', justifyContent: 'center' },
	dimmed: { opacity: 0.6 },
});
