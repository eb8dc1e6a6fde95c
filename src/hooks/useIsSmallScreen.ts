import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** Whether the window is narrow or short enough to need tighter layouts, as at 320×568. */
export function useIsSmallScreen(): boolean {
	const { width, height } = useSafeAreaFrame();
	return width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
}
