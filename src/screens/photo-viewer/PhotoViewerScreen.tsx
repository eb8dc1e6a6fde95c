import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { IconButton } from '../../components/IconButton';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import type { ScreenProps } from '../../navigation/types';
import { radii, spacing, useAppTheme } from '../../theme';
import { clampNumber } from '../../utils/numbers';
import type { Swipe } from './useZoomGestures';
import { ZoomablePhoto } from './ZoomablePhoto';

const ANIMATION_DURATION_MS = 220;
const CLOSE_SWIPE_DISTANCE = 120;
/** A swipe is judged by where its velocity would carry it in this time, so a short flick pages. */
const FLING_PROJECTION_MS = 200;

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
	const { photoUrls, initialIndex = 0 } = route.params;
	const photoCount = photoUrls.length;
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();
	const viewport = useSafeAreaFrame();
	const animationDurationMs = useReduceMotion() ? 0 : ANIMATION_DURATION_MS;
	const [currentIndex, setCurrentIndex] = useState(initialIndex);
	const [pagePosition] = useState(() => new Animated.Value(initialIndex));

	function showPhoto(requestedIndex: number): void {
		const index = clampNumber(requestedIndex, 0, photoCount - 1);
		setCurrentIndex(index);
		Animated.timing(pagePosition, {
			toValue: index,
			duration: animationDurationMs,
			easing: Easing.out(Easing.cubic),
			useNativeDriver: true,
		}).start();
	}

	function handleSwipeEnd({ dx, dy, vx }: Swipe): void {
		if (dy > CLOSE_SWIPE_DISTANCE && dy > Math.abs(dx)) {
			navigation.goBack();
			return;
		}
		const projectedDistance = dx + vx * FLING_PROJECTION_MS;
		const changesPage = Math.abs(projectedDistance) > viewport.width / 3;
		showPhoto(changesPage ? currentIndex - Math.sign(projectedDistance) : currentIndex);
	}

	const pagesStyle = {
		width: viewport.width * photoCount,
		transform: [{ translateX: Animated.multiply(pagePosition, -viewport.width) }],
	};

	return (
		<View style={styles.screen}>
			<FocusedStatusBar isOnDarkSurface />
			<Animated.View style={[styles.pages, pagesStyle]}>
				{photoUrls.map((url, index) => (
					<View key={url} aria-hidden={index !== currentIndex} style={styles.page}>
						<ZoomablePhoto
							url={url}
							label={t('photoViewer.photo', { position: index + 1, photoCount })}
							viewport={viewport}
							animationDurationMs={animationDurationMs}
							onSwipeMove={({ dx }) => pagePosition.setValue(currentIndex - dx / viewport.width)}
							onSwipeEnd={handleSwipeEnd}
						/>
					</View>
				))}
			</Animated.View>
			<IconButton
				icon="close"
				label={t('close')}
				variant="overlay"
				onPress={navigation.goBack}
				style={[styles.closeButton, { top: insets.top + spacing.sm }]}
			/>
			{photoCount > 1 && (
				<View
					style={[
						styles.pager,
						{ bottom: insets.bottom + spacing.lg, backgroundColor: colors.scrim },
					]}
				>
					<IconButton
						icon="chevron-left"
						label={t('photoViewer.previous')}
						color="onPrimary"
						disabled={currentIndex === 0}
						onPress={() => showPhoto(currentIndex - 1)}
					/>
					<AppText variant="smallStrong" color="onPrimary">
						{`${currentIndex + 1} / ${photoCount}`}
					</AppText>
					<IconButton
						icon="chevron-right"
						label={t('photoViewer.next')}
						color="onPrimary"
						disabled={currentIndex === photoCount - 1}
						onPress={() => showPhoto(currentIndex + 1)}
					/>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: '#000000', overflow: 'hidden' },
	pages: { flex: 1, flexDirection: 'row' },
	page: { flex: 1 },
	closeButton: { position: 'absolute', left: spacing.md },
	pager: {
		position: 'absolute',
		alignSelf: 'center',
		flexDirection: 'row',
		alignItems: 'center',
		borderRadius: radii.pill,
	},
});
