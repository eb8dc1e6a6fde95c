import { type ReactElement, useRef } from 'react';
import {
	Keyboard,
	type LayoutChangeEvent,
	ScrollView,
	type ScrollViewProps,
	type StyleProp,
	StyleSheet,
	TextInput,
	View,
	type ViewStyle,
} from 'react-native';

interface KeyboardAwareScrollViewProps extends Omit<
	ScrollViewProps,
	'contentContainerStyle' | 'onLayout' | 'onScroll'
> {
	contentStyle?: StyleProp<ViewStyle>;
}

/** Room for the counter and the error below an input. */
const INPUT_CLEARANCE = 64;

/** Scrolls the focused input back into view when the keyboard shrinks the viewport. */
export function KeyboardAwareScrollView({
	contentStyle,
	children,
	...scrollViewProps
}: KeyboardAwareScrollViewProps): ReactElement {
	const scrollViewRef = useRef<ScrollView>(null);
	const contentRef = useRef<View>(null);
	const scrollOffsetRef = useRef(0);

	function revealFocusedInput({ nativeEvent: { layout: viewport } }: LayoutChangeEvent): void {
		if (!Keyboard.isVisible() || !contentRef.current) {
			return;
		}
		TextInput.State.currentlyFocusedInput()?.measureLayout(
			contentRef.current,
			(_left, top, _width, height) => {
				const requiredOffset = Math.min(top, top + height + INPUT_CLEARANCE - viewport.height);
				if (requiredOffset > scrollOffsetRef.current) {
					scrollViewRef.current?.scrollTo({ y: requiredOffset });
				}
			},
		);
	}

	return (
		<ScrollView
			ref={scrollViewRef}
			keyboardShouldPersistTaps="handled"
			{...scrollViewProps}
			onLayout={revealFocusedInput}
			onScroll={(event) => {
				scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
			}}
			scrollEventThrottle={100}
			contentContainerStyle={styles.grow}
		>
			<View ref={contentRef} collapsable={false} style={[styles.grow, contentStyle]}>
				{children}
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	grow: { flexGrow: 1 },
});
