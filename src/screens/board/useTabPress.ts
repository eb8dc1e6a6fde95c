import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { TabParamList } from '../../navigation/types';

/** Calls `listener` when the user presses the tab that holds the current screen. */
export function useTabPress(listener: () => void): void {
	const tabNavigation = useAppNavigation().getParent<BottomTabNavigationProp<TabParamList>>();
	useEffect(() => tabNavigation.addListener('tabPress', listener), [listener, tabNavigation]);
}
