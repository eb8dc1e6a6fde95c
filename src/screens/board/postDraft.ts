import type { TFunction } from 'i18next';
import { boolean, object, type ObjectSchema, string } from 'yup';
import type { Post, PostContent } from '../../api/posts';
import { TEXT_LIMITS } from '../../api/textLimits';
import { createTextSchema } from '../../utils/graphemes';
import { POST_CATEGORIES } from './categories';

export const MAX_PHOTO_COUNT = 4;

/** The values of the post form. Photos have state of their own. */
export interface PostDraft extends Omit<PostContent, 'photoUrls'> {
	anonymous: boolean;
}

export function createPostDraftSchema(t: TFunction<'board'>): ObjectSchema<PostDraft> {
	const { postTitle, postBody } = TEXT_LIMITS;
	return object({
		category: string().oneOf(POST_CATEGORIES).defined(),
		title: createTextSchema(postTitle, t('compose.invalidTitle', postTitle)),
		body: createTextSchema(postBody, t('compose.invalidBody', postBody)),
		eventDate: string().nullable().defined(),
		anonymous: boolean().defined(),
	});
}

export function getPostDraft({ category, title, body, eventDate, author }: Post): PostDraft {
	return { category, title, body, eventDate, anonymous: author === null };
}

/** The draft keeps its date while the category is General, in case the student switches back. */
export function getPostContent(
	{ category, title, body, eventDate }: PostDraft,
	photoUrls: string[],
): PostContent {
	return { category, title, body, eventDate: category === 'general' ? null : eventDate, photoUrls };
}

export function hasSamePhotos(photos: Post['photos'], paths: string[]): boolean {
	return photos.length === paths.length && photos.every(({ path }, index) => path === paths[index]);
}

export function hasSameContent(post: Post, content: PostContent): boolean {
	const fields = ['category', 'title', 'body', 'eventDate'] as const;
	return (
		fields.every((field) => post[field] === content[field]) &&
		hasSamePhotos(post.photos, content.photoUrls)
	);
}
