import {
	keepPreviousData,
	type QueryClient,
	useInfiniteQuery,
	useMutation,
	type UseMutationResult,
	useQuery,
	useQueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import { accountKeys } from './account';
import { useApi } from './ApiContext';
import { askKeys } from './asks';
import { chatKeys } from './chatKeys';
import { readData } from './client';
import { hasErrorCode } from './errors';
import { notificationKeys } from './notifications';
import { KEYSET_PAGINATION, type PagedQuery, updateCachedItems } from './pagination';
import { MEMORY_ONLY } from './queryClient';
import type { Schemas } from './types';
import { voteKeys } from './votes';

export type Schoolmate = Schemas['Schoolmate'];
export type Relationship = Schemas['Relationship'];
export type FriendSuggestions = Schemas['FriendSuggestions'];

export type FriendAction = 'send' | 'cancel' | 'accept' | 'decline' | 'remove';

export const friendKeys = {
	all: ['friends'],
	/** The prefix of every paged list of `Schoolmate`. */
	lists: ['friends', 'list'],
	list: (filter: Relationship | 'search') => ['friends', 'list', filter],
	suggestions: ['friends', 'suggestions'],
	invites: ['friends', 'invite'],
} as const;

/** The resources whose responses depend on who is a friend. */
const DEPENDENT_KEYS = [
	accountKeys.badges,
	voteKeys.votingState,
	askKeys.all,
	chatKeys.all,
	notificationKeys.list,
];

const SEARCH_OPTIONS = { ...MEMORY_ONLY, placeholderData: keepPreviousData };

/** All friends by nickname, or those whose nickname contains `searchText`. */
export function useFriends(searchText = ''): PagedQuery<Schoolmate> {
	const api = useApi();
	const q = searchText.trim() || undefined;
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		...(q !== undefined && SEARCH_OPTIONS),
		queryKey: [...friendKeys.list('friend'), { q }],
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET('/friends', { params: { query: { q, cursor } } })),
	});
}

export function useStudentSearch(q: string): PagedQuery<Schoolmate> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		...SEARCH_OPTIONS,
		queryKey: [...friendKeys.list('search'), { q }],
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET('/students', { params: { query: { q, cursor } } })),
	});
}

export function useFriendRequests(direction: 'received' | 'sent'): PagedQuery<Schoolmate> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		queryKey: friendKeys.list(`request_${direction}`),
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET(`/friend-requests/${direction}`, { params: { query: { cursor } } })),
	});
}

export function useFriendSuggestions(): UseQueryResult<FriendSuggestions> {
	const api = useApi();
	return useQuery({
		queryKey: friendKeys.suggestions,
		queryFn: () => readData(api.GET('/friend-suggestions')),
	});
}

export function useInviteOwner(code: string): UseQueryResult<Schoolmate> {
	const api = useApi();
	return useQuery({
		...MEMORY_ONLY,
		queryKey: [...friendKeys.invites, code],
		queryFn: () => readData(api.GET('/invites/{code}', { params: { path: { code } } })),
	});
}

export function useCreateInvite(): UseMutationResult<Schemas['Invite'], Error, void> {
	const api = useApi();
	return useMutation({ mutationFn: () => readData(api.PUT('/me/invite')) });
}

export function useChangeRelationship(): UseMutationResult<
	Schemas['RelationshipResponse'],
	Error,
	{ action: FriendAction; studentId: string }
> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: ({ action, studentId }) => {
			const options = { params: { path: { id: studentId } } };
			const requests = {
				send: () => api.PUT('/friend-requests/sent/{id}', options),
				cancel: () => api.DELETE('/friend-requests/sent/{id}', options),
				accept: () => api.POST('/friend-requests/received/{id}/accept', options),
				decline: () => api.POST('/friend-requests/received/{id}/decline', options),
				remove: () => api.DELETE('/friends/{id}', options),
			};
			return readData(requests[action]());
		},
		onSuccess: ({ relationship }, { studentId }) => {
			setCachedRelationship(queryClient, studentId, relationship);
			for (const queryKey of [friendKeys.lists, ...DEPENDENT_KEYS]) {
				void queryClient.invalidateQueries({ queryKey });
			}
			// A refetch would drop the student who was just added, and shift the remaining rows.
			void queryClient.invalidateQueries({ queryKey: friendKeys.suggestions, refetchType: 'none' });
		},
		onError: (error) => {
			if (hasErrorCode(error, 'not_found')) {
				void queryClient.invalidateQueries({ queryKey: friendKeys.all });
			}
		},
	});
}

function setCachedRelationship(
	queryClient: QueryClient,
	studentId: string,
	relationship: Relationship,
): void {
	function updateStudent<Student extends Schoolmate>(student: Student): Student {
		return student.id === studentId ? { ...student, relationship } : student;
	}

	updateCachedItems<Schoolmate>(queryClient, friendKeys.lists, (items) => items.map(updateStudent));
	queryClient.setQueryData<FriendSuggestions>(
		friendKeys.suggestions,
		(suggestions) => suggestions && { items: suggestions.items.map(updateStudent) },
	);
	queryClient.setQueriesData<Schoolmate>(
		{ queryKey: friendKeys.invites },
		(owner) => owner && updateStudent(owner),
	);
}
