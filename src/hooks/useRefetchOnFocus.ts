import { useNavigation } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useEffect } from 'react';

interface RefetchableQuery {
	isStale: boolean;
	refetch(options: RefetchOptions): unknown;
}

/** Refetches a stale query when its screen regains focus, since a tab never mounts again. */
export function useRefetchOnFocus({ isStale, refetch }: RefetchableQuery): void {
	const navigation = useNavigation();

	useEffect(() => {
		if (!isStale) {
			return;
		}
		return navigation.addListener('focus', () => refetch({ cancelRefetch: false }));
	}, [isStale, navigation, refetch]);
}
