import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type AccountMutation, useAccountMutation } from './accountMutation';
import { useApi } from './ApiContext';
import { readData } from './client';
import { MEMORY_ONLY } from './queryClient';
import type { Schemas } from './types';

export function useNicknameAvailability(
	nickname: string,
	isEnabled: boolean,
): UseQueryResult<Schemas['NicknameAvailability']> {
	const api = useApi();
	return useQuery({
		...MEMORY_ONLY,
		queryKey: ['nicknameAvailability', nickname],
		queryFn: () =>
			readData(api.GET('/nicknames/availability', { params: { query: { nickname } } })),
		enabled: isEnabled,
	});
}

export function useCreateProfile(): AccountMutation<Schemas['CreateProfileRequest']> {
	const api = useApi();
	return useAccountMutation((body) => readData(api.POST('/me/profile', { body })));
}

export function useUpdateProfile(): AccountMutation<Schemas['UpdateProfileRequest']> {
	const api = useApi();
	return useAccountMutation((body) => readData(api.PATCH('/me', { body })));
}
