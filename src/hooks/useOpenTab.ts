import { useCallback } from 'react';
import type { TabParamList } from '../navigation/types';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that closes the screens above the tabs and selects a tab. */
export function useOpenTab(): (tabName: keyof TabParamList) => void {
	const navigation = useAppNavigation();
	return useCallback(
		(tabName) => navigation.navigate('Home', { screen: tabName }, { pop: true }),
		[navigation],
	);
}
