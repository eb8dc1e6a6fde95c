import {
	type QueryClient,
	useInfiniteQuery,
	useMutation,
	type UseMutationResult,
	useQueryClient,
} from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { boardKeys } from './boardCache';
import { readData } from './client';
import {
	KEYSET_PAGINATION,
	type PagedData,
	type PagedQuery,
	updateCachedItems,
} from './pagination';
import type { Schemas } from './types';

export type Comment = Schemas['Comment'];

export function useComments(postId: string): PagedQuery<Comment> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		queryKey: boardKeys.comments(postId),
		queryFn: ({ pageParam: cursor }) =>
			readData(
				api.GET('/posts/{id}/comments', { params: { path: { id: postId }, query: { cursor } } }),
			),
		// A post that is opened from a notification must show the new comment.
		staleTime: 0,
	});
}

export function useCreateComment(
	postId: string,
): UseMutationResult<Comment, Error, Schemas['CreateCommentRequest']> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (body) =>
			readData(api.POST('/posts/{id}/comments', { params: { path: { id: postId } }, body })),
		onSuccess(comment) {
			queryClient.setQueryData<PagedData<Comment>>(
				boardKeys.comments(postId),
				(data) => data && appendComment(data, comment),
			);
			refreshPostAndComments(queryClient, postId);
		},
	});
}

export function useDeleteComment({ id, postId }: Comment): UseMutationResult<unknown, Error, void> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: () => readData(api.DELETE('/comments/{id}', { params: { path: { id } } })),
		onSuccess() {
			updateCachedItems<Comment>(queryClient, boardKeys.comments(postId), (comments) =>
				omitComment(comments, id),
			);
			refreshPostAndComments(queryClient, postId);
		},
	});
}

/** Changes nothing until the last page is loaded, since that page will bring `comment`. */
function appendComment(data: PagedData<Comment>, comment: Comment): PagedData<Comment> {
	const pages = data.pages.map((page) =>
		page.nextCursor ? page : { ...page, items: [...omitComment(page.items, comment.id), comment] },
	);
	return { ...data, pages };
}

function omitComment(comments: Comment[], commentId: string): Comment[] {
	return comments.filter(({ id }) => id !== commentId);
}

function refreshPostAndComments(queryClient: QueryClient, postId: string): void {
	void queryClient.invalidateQueries({ queryKey: boardKeys.post(postId) });
	void queryClient.invalidateQueries({ queryKey: boardKeys.comments(postId) });
}
