import type { PostCategory } from '../../api/posts';
import type { Tone } from '../../theme';

export const POST_CATEGORIES: PostCategory[] = ['exam', 'event', 'general'];

export const categoryTones: Record<PostCategory, Tone> = {
	exam: 'error',
	event: 'success',
	general: 'info',
};
