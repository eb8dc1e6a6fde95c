import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** Whether the system's text size leaves too little width for layouts with several columns. */
export function useIsLargeText(): boolean {
	return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
