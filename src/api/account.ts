import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/sessionSlice';
import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';

export type Me = Schemas['Me'];
export type Badges = Schemas['Badges'];
export type Balances = Pick<Me, 'coins' | 'primeCoins'>;

export const accountKeys = {
	me: ['me'],
	badges: ['badges'],
} as const;

export function useMe(): UseQueryResult<Me> {
	const api = useApi();
	const isSignedIn = useAppSelector(selectIsSignedIn);
	return useQuery({
		queryKey: accountKeys.me,
		queryFn: () => readData(api.GET('/me')),
		enabled: isSignedIn,
		// The error screen also observes this query, and a retry on mount would unmount it in a loop.
		retryOnMount: false,
		// No screen opens offline without it.
		meta: { persistence: 'pinned' },
	});
}

/** The account, for the screens that the root navigator mounts only after `useMe` has data. */
export function useCurrentUser(): Me {
	const { data: me } = useMe();
	if (!me) {
		throw new Error('useCurrentUser was called before GET /me loaded');
	}
	return me;
}

export function useBadges(): UseQueryResult<Badges> {
	const api = useApi();
	const { data: me } = useMe();
	return useQuery({
		queryKey: accountKeys.badges,
		queryFn: () => readData(api.GET('/badges')),
		enabled: me !== undefined && isOnboardedStudent(me),
	});
}

/** Whether the account may read the student tabs. A suspended student still may. */
export function isOnboardedStudent({ role, status, nickname }: Me): boolean {
	const isVerified = status === 'verified' || status === 'suspended';
	return role === 'student' && isVerified && nickname !== null;
}

export function setCachedMe(queryClient: QueryClient, me: Me): void {
	// A `GET /me` in flight could overwrite this with an older state.
	void queryClient.cancelQueries({ queryKey: accountKeys.me });
	queryClient.setQueryData(accountKeys.me, me);
}

export function setCachedBalances(queryClient: QueryClient, balances: Partial<Balances>): void {
	const me = queryClient.getQueryData<Me>(accountKeys.me);
	if (me) {
		const { coins = me.coins, primeCoins = me.primeCoins } = balances;
		setCachedMe(queryClient, { ...me, coins, primeCoins });
	}
}

export function refreshBadges(queryClient: QueryClient): void {
	void queryClient.invalidateQueries({ queryKey: accountKeys.badges });
}
