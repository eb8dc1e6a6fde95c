import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAppDispatch } from '../store/hooks';
import { signIn } from '../store/sessionThunks';
import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';

export interface SentCode {
	email: string;
	/** Epoch milliseconds from which the server sends another code. */
	resendAvailableAt: number;
}

export function useSendEmailCode(): UseMutationResult<
	SentCode,
	Error,
	Schemas['StartEmailSignInRequest']
> {
	const api = useApi();
	return useMutation({
		mutationFn: async (body) => {
			const { resendAfterSeconds } = await readData(api.POST('/auth/email/start', { body }));
			return { email: body.email, resendAvailableAt: Date.now() + resendAfterSeconds * 1000 };
		},
	});
}

export function useSignInWithCode(): UseMutationResult<
	void,
	Error,
	Schemas['VerifyEmailCodeRequest']
> {
	const api = useApi();
	const dispatch = useAppDispatch();
	return useMutation({
		mutationFn: async (body) => {
			const tokens = await readData(api.POST('/auth/email/verify', { body }));
			await dispatch(signIn(tokens));
		},
	});
}
