import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { type Me, setCachedMe } from './account';

export type AccountMutation<Variables> = UseMutationResult<Me, Error, Variables>;

/** A mutation whose response replaces the cached account, which the root navigator follows. */
export function useAccountMutation<Variables>(
	sendRequest: (variables: Variables) => Promise<Me>,
): AccountMutation<Variables> {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: sendRequest,
		onSuccess: (me) => setCachedMe(queryClient, me),
	});
}
