import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { useTransitionProgress } from '../hooks/useTransitionProgress';
import { radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { OverlayHost } from './OverlayHost';
import { Scrim } from './Scrim';

export interface SheetFrameProps {
	title: string;
	onClose(): void;
	isOpen?: boolean;
	/** Pinned below the scrolling content. */
	footer?: ReactNode;
	children: ReactNode;
}

const SLIDE_DISTANCE = 320;
const CLOSE_DRAG_DISTANCE = 80;

/** A sheet's scrim and panel. A route presented with `sheetOptions` renders this directly. */
export function SheetFrame({
	title,
	onClose,
	isOpen = true,
	footer,
	children,
}: SheetFrameProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();
	const slideDistance = useReduceMotion() ? 0 : SLIDE_DISTANCE;
	const slideY = useTransitionProgress(isOpen).interpolate({
		inputRange: [0, 1],
		outputRange: [slideDistance, 0],
	});
	const [dragY] = useState(() => new Animated.Value(0));

	const { panHandlers } = useMemo(() => {
		const resetDrag = (): void =>
			Animated.spring(dragY, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
		return PanResponder.create({
			onStartShouldSetPanResponder: () => true,
			onPanResponderMove: (_, gesture) => dragY.setValue(Math.max(0, gesture.dy)),
			onPanResponderRelease: (_, gesture) => {
				if (gesture.dy > CLOSE_DRAG_DISTANCE) {
					onClose();
				}
				resetDrag();
			},
			onPanResponderTerminate: resetDrag,
		});
	}, [dragY, onClose]);

	const panelStyle = {
		marginTop: insets.top + spacing.xl,
		paddingBottom: insets.bottom,
		backgroundColor: colors.card,
		transform: [{ translateY: slideY }, { translateY: dragY }],
	};

	return (
		<OverlayHost>
			<KeyboardAvoidingFrame style={styles.frame}>
				<Scrim onPress={onClose} />
				<Animated.View
					aria-modal
					onAccessibilityEscape={onClose}
					style={[styles.panel, panelStyle]}
				>
					<View {...panHandlers}>
						<View style={[styles.handle, { backgroundColor: colors.controlTrack }]} />
						<View style={styles.header}>
							<AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
								{title}
							</AppText>
							<IconButton icon="close" label={t('close')} variant="neutral" onPress={onClose} />
						</View>
					</View>
					<KeyboardAwareScrollView
						alwaysBounceVertical={false}
						style={styles.scrollView}
						contentStyle={styles.section}
					>
						{children}
					</KeyboardAwareScrollView>
					{!!footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
				</Animated.View>
			</KeyboardAvoidingFrame>
		</OverlayHost>
	);
}

const styles = StyleSheet.create({
	frame: { justifyContent: 'flex-end', overflow: 'hidden' },
	panel: { flexShrink: 1, borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
	handle: {
		alignSelf: 'center',
		width: 36,
		height: 4,
		marginTop: spacing.sm,
		borderRadius: radii.pill,
	},
	header: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.md,
		paddingVertical: spacing.md,
		paddingHorizontal: spacing.lg,
	},
	title: { flex: 1 },
	scrollView: { flexGrow: 0 },
	section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
	footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
