import type { QueryClient } from '@tanstack/react-query';
import { getItems, type PagedData, updateCachedItems } from './pagination';
import type { Schemas } from './types';

type Post = Schemas['Post'];

export const boardKeys = {
	all: ['board'],
	postLists: ['board', 'postList'],
	upcomingDates: ['board', 'upcomingDates'],
	post: (postId: string) => ['board', 'post', postId],
	commentLists: ['board', 'comments'],
	comments: (postId: string) => ['board', 'comments', postId],
} as const;

export function findListedPost(queryClient: QueryClient, postId: string): Post | undefined {
	return queryClient
		.getQueriesData<PagedData<Post>>({ queryKey: boardKeys.postLists })
		.flatMap(([, data]) => getItems(data))
		.find((post) => post.id === postId);
}

function updatePostLists(queryClient: QueryClient, updatePosts: (posts: Post[]) => Post[]): void {
	updateCachedItems(queryClient, boardKeys.postLists, updatePosts);
	// A write marks every list fresh, although each may still lack newer posts.
	void queryClient.invalidateQueries({ queryKey: boardKeys.postLists, refetchType: 'none' });
}

export function updateListedPost(
	queryClient: QueryClient,
	postId: string,
	changes: Partial<Post>,
): void {
	updatePostLists(queryClient, (posts) =>
		posts.map((post) => (post.id === postId ? { ...post, ...changes } : post)),
	);
}

export function updateCachedPost(
	queryClient: QueryClient,
	postId: string,
	changes: Partial<Post>,
): void {
	updateListedPost(queryClient, postId, changes);
	queryClient.setQueryData<Post>(boardKeys.post(postId), (post) => post && { ...post, ...changes });
	// Replaces a request in flight, whose response would lack the changes.
	void queryClient.invalidateQueries({ queryKey: boardKeys.post(postId), fetchStatus: 'fetching' });
}

export function removeListedPost(queryClient: QueryClient, postId: string): void {
	updatePostLists(queryClient, (posts) => posts.filter((post) => post.id !== postId));
	void queryClient.invalidateQueries({ queryKey: boardKeys.upcomingDates });
}

export function refreshPostLists(queryClient: QueryClient): void {
	void queryClient.invalidateQueries({ queryKey: boardKeys.postLists });
	void queryClient.invalidateQueries({ queryKey: boardKeys.upcomingDates });
}
