import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

interface FocusedStatusBarProps {
	/** Whether the surface under the status bar is dark or saturated. */
	isOnDarkSurface: boolean;
}

/** Covered screens stay mounted, so only the focused one may set the status bar's style. */
export function FocusedStatusBar({ isOnDarkSurface }: FocusedStatusBarProps): ReactElement | null {
	return useIsFocused() ? (
		<StatusBar barStyle={isOnDarkSurface ? 'light-content' : 'dark-content'} />
	) : null;
}
