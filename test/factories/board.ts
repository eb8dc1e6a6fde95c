import { randomUUID } from 'node:crypto';
import type { Comment } from '../../src/api/comments';
import type { Post } from '../../src/api/posts';
import { FakeApi } from '../fakeApi';
import { buildPage } from './pagination';

/** An anonymous post by another student. */
export function buildPost(overrides: Partial<Post> = {}): Post {
	return {
		id: randomUUID(),
		category: 'general',
		title: 'Found a pencil case',
		body: 'It is at the front desk.',
		photos: [],
		eventDate: null,
		author: null,
		isAuthor: false,
		hidden: false,
		isRemoved: false,
		isLiked: false,
		likeCount: 0,
		commentCount: 0,
		createdAt: new Date().toISOString(),
		editedAt: null,
		...overrides,
	};
}

/** An anonymous comment by another student. */
export function buildComment(overrides: Partial<Comment> = {}): Comment {
	return {
		id: randomUUID(),
		postId: randomUUID(),
		text: 'Thanks for sharing',
		author: null,
		pseudonymNumber: 1,
		hasAuthorLabel: false,
		isAuthor: false,
		hidden: false,
		isRemoved: false,
		createdAt: new Date().toISOString(),
		...overrides,
	};
}

/** A Board whose only content is `post` and its `comments`. */
export function createBoardApi(post = buildPost(), comments: Comment[] = []): FakeApi {
	return new FakeApi()
		.setReply('GET /posts/upcoming', { items: [] })
		.setReply('GET /posts/mine', buildPage([]))
		.setReply('GET /posts/search', buildPage([]))
		.setReply('GET /posts', buildPage([post]))
		.setReply('GET /posts/{id}', post)
		.setReply('GET /posts/{id}/comments', buildPage(comments));
}
