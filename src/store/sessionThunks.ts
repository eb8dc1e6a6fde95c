import type { Tokens } from '../services/tokenStorage';
import { loadAccountFlags, saveAccountFlag } from '../storage/accountFlags';
import { eraseAccountTables } from '../storage/database';
import { loadOutbox } from '../storage/outbox';
import { restoreQueryCache } from '../storage/queryCache';
import type { AppThunk, ThunkDependencies } from '.';
import { outboxLoaded } from './outboxSlice';
import { accountFlagSet, selectHasAccountFlag, signedIn, signedOut } from './sessionSlice';

/** Resumes the stored session from the device alone, without waiting for the network. */
export function restoreSession(): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { services, queryClient, tokenManager }) => {
		if (await tokenManager.loadSession()) {
			await restoreQueryCache(services.database, queryClient);
			dispatch(outboxLoaded(await loadOutbox(services.database)));
			dispatch(signedIn({ accountFlags: await loadAccountFlags(services.database) }));
		} else {
			// An interrupted sign-out or a restored backup leaves rows without tokens.
			await eraseAccountTables(services.database);
		}
	};
}

export function signIn(tokens: Tokens): AppThunk<Promise<void>> {
	return async (dispatch, _getState, dependencies) => {
		// The rollback of an optimistic update can refill the cache after the previous sign-out.
		await eraseAccountData(dependencies);
		await dependencies.tokenManager.startSession(tokens);
		dispatch(signedIn({ accountFlags: [] }));
	};
}

export function signOut(): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { api, tokenManager }) => {
		const refreshToken = tokenManager.getRefreshToken();
		if (refreshToken) {
			// Signing out must work offline too; the erased token then expires unrevoked.
			api.POST('/auth/sign-out', { body: { refreshToken } }).catch(() => undefined);
		}
		await dispatch(clearSession());
	};
}

/** Signs out on the device only, for a session that the server has already revoked. */
export function clearSession(): AppThunk<Promise<void>> {
	return async (dispatch, _getState, dependencies) => {
		// This unmounts the signed-in screens before their data disappears.
		dispatch(signedOut());
		await Promise.all([
			dependencies.tokenManager.endSession(),
			dependencies.services.notifications.cancelAllNotifications(),
			eraseAccountData(dependencies),
		]);
	};
}

export function setAccountFlag(name: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, { services }) => {
		if (!selectHasAccountFlag(getState(), name)) {
			dispatch(accountFlagSet(name));
			await saveAccountFlag(services.database, name);
		}
	};
}

async function eraseAccountData({ services, queryClient }: ThunkDependencies): Promise<void> {
	await eraseAccountTables(services.database);
	queryClient.clear();
}
