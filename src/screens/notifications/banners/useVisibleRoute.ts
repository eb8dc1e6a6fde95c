import { NavigationContainerRefContext } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useContext } from 'react';
import type { Destination } from '../../../navigation/notificationLinks';

/** Returns a function that reads the route on screen, which is undefined in the background. */
export function useVisibleRoute(): () => Destination | undefined {
	const container = useContext(NavigationContainerRefContext);
	return () =>
		focusManager.isFocused()
			? (container?.getCurrentRoute() as Destination | undefined)
			: undefined;
}
