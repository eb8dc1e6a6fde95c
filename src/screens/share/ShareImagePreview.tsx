import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { radii } from '../../theme';
import { SHARE_IMAGE_LAYOUT } from './ShareImage';

/**
 * Scales a `ShareImage` to the free space and rounds its corners. Both apply outside the captured
 * view, so the file is sharp and rectangular on a small phone too.
 */
export function ShareImagePreview({ children }: { children: ReactNode }): ReactElement {
	const [scale, setScale] = useState(0);

	function fitImage({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		const { width, height } = SHARE_IMAGE_LAYOUT;
		setScale(Math.min(layout.width / width, layout.height / height));
	}

	return (
		<View onLayout={fitImage} style={styles.container}>
			<View style={[styles.frame, { transform: [{ scale }] }]}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
	frame: { ...SHARE_IMAGE_LAYOUT, borderRadius: radii.xl, overflow: 'hidden' },
});
