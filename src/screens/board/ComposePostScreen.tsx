import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
	type Post,
	type PostCategory,
	type PostContent,
	useCreatePost,
	usePost,
	useUpdatePost,
} from '../../api/posts';
import { useClientId } from '../../hooks/useClientId';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { getPostDraft, hasSameContent } from './postDraft';
import { PostFallback } from './PostFallback';
import { PostForm } from './PostForm';
import { useBoardPermissions } from './useBoardPermissions';

export function ComposePostScreen({ route }: ScreenProps<'ComposePost'>): ReactElement {
	const { postId, category = 'general' } = route.params ?? {};
	return postId ? <EditPostForm postId={postId} /> : <NewPostForm category={category} />;
}

function NewPostForm({ category }: { category: PostCategory }): ReactElement {
	const { t } = useTranslation('board', { keyPrefix: 'compose' });
	const { replaceScreen } = useScreenExit();
	const { showToast } = useToast();
	const { canBeAnonymous } = useBoardPermissions();
	const { clientId } = useClientId();
	const createPost = useCreatePost();
	const updatePost = useUpdatePost();

	async function publishPost(content: PostContent, anonymous: boolean): Promise<Post> {
		const post = await createPost.mutateAsync({ ...content, anonymous, clientId });
		// A retry returns the post of an attempt whose response was lost. Later changes to the draft
		// become an edit, unless they were written for the other identity.
		const needsEdit = !hasSameContent(post, content) && anonymous === (post.author === null);
		return needsEdit ? updatePost.mutateAsync({ postId: post.id, content }) : post;
	}

	function openPost(post: Post): void {
		showToast(t(post.author ? 'postedNamed' : 'postedAnonymous'));
		replaceScreen('Post', { postId: post.id });
	}

	return (
		<PostForm
			initialDraft={{ category, title: '', body: '', eventDate: null, anonymous: canBeAnonymous }}
			onSubmit={publishPost}
			onSaved={openPost}
		/>
	);
}

function EditPostForm({ postId }: { postId: string }): ReactElement {
	const { t } = useTranslation('board', { keyPrefix: 'compose' });
	const { closeScreen } = useScreenExit();
	const { showToast } = useToast();
	const updatePost = useUpdatePost();
	const postQuery = usePost(postId);
	// The first copy is kept, so that a failed refetch cannot replace the form and lose the draft.
	const [post, setPost] = useState(postQuery.data);
	if (!post && postQuery.data) {
		setPost(postQuery.data);
	}

	function closeForm(): void {
		showToast(t('saved'));
		closeScreen();
	}

	if (!post) {
		return <PostFallback title={t('editTitle')} query={postQuery} />;
	}
	return (
		<PostForm
			isEditing
			initialDraft={getPostDraft(post)}
			initialPhotos={post.photos}
			onSubmit={(content) => updatePost.mutateAsync({ postId, content })}
			onSaved={closeForm}
		/>
	);
}
