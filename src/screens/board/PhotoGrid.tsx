import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Post } from '../../api/posts';
import { PressableScale } from '../../components/PressableScale';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { radii, spacing, useAppTheme } from '../../theme';

/** Two columns. With an odd count, the first photo spans both. */
export function PhotoGrid({ photos }: Pick<Post, 'photos'>): ReactElement {
	const { t } = useTranslation('board');
	const { colors } = useAppTheme();
	const { width } = useWindowDimensions();
	const navigation = useAppNavigation();
	const photoUrls = photos.map((photo) => photo.url);

	return (
		<View style={styles.grid}>
			{photos.map((photo, index) => {
				const isWide = index === 0 && photos.length % 2 === 1;
				return (
					<PressableScale
						key={photo.path}
						aria-label={t('photo', { position: index + 1 })}
						onPress={() => navigation.navigate('PhotoViewer', { photoUrls, initialIndex: index })}
						style={[
							styles.cell,
							isWide && styles.wideCell,
							{ height: width * (isWide ? 0.56 : 0.38), backgroundColor: colors.inputSurface },
						]}
					>
						<Image
							source={{ uri: isWide ? photo.url : photo.thumbnailUrl }}
							style={StyleSheet.absoluteFill}
						/>
					</PressableScale>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		gap: spacing.xs,
		borderRadius: radii.md,
		overflow: 'hidden',
	},
	cell: { flexGrow: 1, flexBasis: '40%' },
	wideCell: { flexBasis: '100%' },
});
