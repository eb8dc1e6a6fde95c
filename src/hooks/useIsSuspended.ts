import { useCurrentUser } from '../api/account';

export function useIsSuspended(): boolean {
	return useCurrentUser().suspension !== null;
}
