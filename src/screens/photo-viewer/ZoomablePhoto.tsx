import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Animated, Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { spacing, useAppTheme } from '../../theme';
import { useZoomGestures, type ZoomGestureOptions } from './useZoomGestures';

interface ZoomablePhotoProps extends Omit<ZoomGestureOptions, 'aspectRatio'> {
	url: string;
	label: string;
}

export function ZoomablePhoto({ url, label, ...gestureOptions }: ZoomablePhotoProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
	const [aspectRatio, setAspectRatio] = useState(1);
	const { panHandlers, scale, offset } = useZoomGestures({ ...gestureOptions, aspectRatio });

	function handleLoad(): void {
		setStatus('loaded');
		Image.getSize(url, (width, height) => setAspectRatio(width / height));
	}

	return (
		<View {...panHandlers} style={styles.page}>
			{status === 'loading' && (
				<ActivityIndicator aria-label={t('loading')} size="large" color={colors.onPrimary} />
			)}
			{status === 'failed' ? (
				<>
					<Icon name="image-off-outline" size={48} color="onPrimary" />
					<AppText color="onPrimary">{t('photoViewer.loadError')}</AppText>
					<Button
						label={t('retry')}
						icon="refresh"
						variant="paper"
						onPress={() => setStatus('loading')}
					/>
				</>
			) : (
				<Animated.View
					style={[
						StyleSheet.absoluteFill,
						{ transform: [...offset.getTranslateTransform(), { scale }] },
					]}
				>
					<Image
						accessible
						aria-label={label}
						source={{ uri: url }}
						resizeMode="contain"
						onLoad={handleLoad}
						onError={() => setStatus('failed')}
						style={StyleSheet.absoluteFill}
					/>
				</Animated.View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	page: {
		flex: 1,
		alignItems: 'center',
		justifyContent: 'center',
		gap: spacing.lg,
		overflow: 'hidden',
	},
});
