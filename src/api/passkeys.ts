import {
	useMutation,
	type UseMutationResult,
	useQuery,
	useQueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import type { PasskeyResult, PasskeyService } from '../services/passkeys';
import { useAppDispatch } from '../store/hooks';
import { signIn } from '../store/sessionThunks';
import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';

export type PasskeySummary = Schemas['PasskeySummary'];

type CeremonyMutation<Variables> = UseMutationResult<PasskeyResult['status'], Error, Variables>;

const PASSKEYS_KEY = ['passkeys'];

export function usePasskeys(): UseQueryResult<Schemas['PasskeyList']> {
	const api = useApi();
	return useQuery({ queryKey: PASSKEYS_KEY, queryFn: () => readData(api.GET('/passkeys')) });
}

export function useRegisterPasskey(
	passkeys: PasskeyService,
): CeremonyMutation<PasskeySummary['platform']> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: async (platform) => {
			const { ceremonyId, options } = await readData(api.POST('/auth/passkey/register/start'));
			const result = await passkeys.createPasskey(options);
			if (result.status === 'completed') {
				const body = { ceremonyId, credential: result.credential, platform };
				await api.POST('/auth/passkey/register/finish', { body });
			}
			return result.status;
		},
		// After a timeout, the server may have stored the passkey.
		onSettled() {
			void queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY });
		},
	});
}

export function useSignInWithPasskey(passkeys: PasskeyService): CeremonyMutation<void> {
	const api = useApi();
	const dispatch = useAppDispatch();
	return useMutation({
		mutationFn: async () => {
			const { ceremonyId, options } = await readData(api.POST('/auth/passkey/sign-in/start'));
			const result = await passkeys.getPasskey(options);
			if (result.status === 'completed') {
				const body = { ceremonyId, credential: result.credential };
				await dispatch(signIn(await readData(api.POST('/auth/passkey/sign-in/finish', { body }))));
			}
			return result.status;
		},
	});
}

export function useDeletePasskey(): UseMutationResult<unknown, Error, string> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (id) => api.DELETE('/passkeys/{id}', { params: { path: { id } } }),
		onSuccess: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY }),
	});
}
