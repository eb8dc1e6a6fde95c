import {
	keepPreviousData,
	useInfiniteQuery,
	useMutation,
	type UseMutationResult,
	useQuery,
	useQueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import { getToday } from '../utils/calendar';
import { useApi } from './ApiContext';
import {
	boardKeys,
	findListedPost,
	refreshPostLists,
	removeListedPost,
	updateCachedPost,
	updateListedPost,
} from './boardCache';
import { readData } from './client';
import { hasErrorCode } from './errors';
import { KEYSET_PAGINATION, type PagedQuery } from './pagination';
import { MEMORY_ONLY } from './queryClient';
import type { Schemas } from './types';

export type Post = Schemas['Post'];
export type PostCategory = Schemas['PostCategory'];
export type PostContent = Required<Schemas['PostContent']>;
export type PostFilter = 'all' | PostCategory | 'mine';
export type UpcomingDate = Schemas['UpcomingDate'];

export function usePosts(filter: PostFilter): PagedQuery<Post> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		queryKey: [...boardKeys.postLists, { filter }],
		queryFn({ pageParam: cursor }) {
			if (filter === 'mine') {
				return readData(api.GET('/posts/mine', { params: { query: { cursor } } }));
			}
			const category = filter === 'all' ? undefined : filter;
			return readData(api.GET('/posts', { params: { query: { category, cursor } } }));
		},
		meta: filter === 'all' ? { persistence: 'pinned' } : undefined,
	});
}

export function usePostSearch(searchText: string): PagedQuery<Post> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		...MEMORY_ONLY,
		queryKey: [...boardKeys.postLists, { searchText }],
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET('/posts/search', { params: { query: { q: searchText, cursor } } })),
		placeholderData: keepPreviousData,
	});
}

export function useUpcomingDates(): UseQueryResult<UpcomingDate[]> {
	const api = useApi();
	return useQuery({
		queryKey: boardKeys.upcomingDates,
		queryFn: () =>
			readData(api.GET('/posts/upcoming', { params: { query: { today: getToday() } } })),
		// A cached response can be days old.
		select: ({ items }) => items.filter(({ eventDate }) => eventDate >= getToday()),
	});
}

/** Starts with the copy in a list, and updates the lists with what it loads. */
export function usePost(postId: string): UseQueryResult<Post> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useQuery<Post>({
		queryKey: boardKeys.post(postId),
		async queryFn() {
			try {
				const post = await readData(api.GET('/posts/{id}', { params: { path: { id: postId } } }));
				updateListedPost(queryClient, postId, post);
				return post;
			} catch (error) {
				if (hasErrorCode(error, 'not_found')) {
					removeListedPost(queryClient, postId);
				}
				throw error;
			}
		},
		placeholderData: () => findListedPost(queryClient, postId),
	});
}

export function useCreatePost(): UseMutationResult<Post, Error, Schemas['CreatePostRequest']> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (body) => readData(api.POST('/posts', { body })),
		onSuccess(post) {
			queryClient.setQueryData(boardKeys.post(post.id), post);
			refreshPostLists(queryClient);
		},
	});
}

export function useUpdatePost(): UseMutationResult<
	Post,
	Error,
	{ postId: string; content: PostContent }
> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: ({ postId, content }) =>
			readData(api.PUT('/posts/{id}', { params: { path: { id: postId } }, body: content })),
		onSuccess(post) {
			updateCachedPost(queryClient, post.id, post);
			refreshPostLists(queryClient);
		},
	});
}

export function useDeletePost(postId: string): UseMutationResult<unknown, Error, void> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: () => readData(api.DELETE('/posts/{id}', { params: { path: { id: postId } } })),
		onSuccess() {
			removeListedPost(queryClient, postId);
			queryClient.removeQueries({ queryKey: boardKeys.post(postId) });
			queryClient.removeQueries({ queryKey: boardKeys.comments(postId) });
		},
	});
}

export function useSetPostLike(
	postId: string,
): UseMutationResult<Schemas['PostLikes'], Error, boolean> {
	const api = useApi();
	const queryClient = useQueryClient();
	const options = { params: { path: { id: postId } } };
	return useMutation({
		// Sends quick taps one after another, so that the last one decides.
		scope: { id: `like:${postId}` },
		mutationFn: (isLiked) =>
			isLiked
				? readData(api.PUT('/posts/{id}/like', options))
				: readData(api.DELETE('/posts/{id}/like', options)),
		onSuccess: (likes) => updateCachedPost(queryClient, postId, likes),
	});
}
