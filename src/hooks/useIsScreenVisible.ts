import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Whether the screen is on top of its stack and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
	const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
	return useIsFocused() && isAppActive;
}
