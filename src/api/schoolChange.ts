import { matchQuery, useQueryClient } from '@tanstack/react-query';
import { accountKeys } from './account';
import { type AccountMutation, useAccountMutation } from './accountMutation';
import { useApi } from './ApiContext';
import { readData } from './client';

/** Also deletes the former school's content from the device. */
export function useStartSchoolChange(): AccountMutation<void> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useAccountMutation(async () => {
		const me = await readData(api.POST('/me/school-change'));
		queryClient.removeQueries({
			predicate: (query) => !matchQuery({ queryKey: accountKeys.me }, query),
		});
		return me;
	});
}
