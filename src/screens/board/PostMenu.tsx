import type { ReactElement } from 'react';
import { type Post, useDeletePost } from '../../api/posts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ItemMenu } from './ItemMenu';

interface PostMenuProps {
	post: Post;
	onDeleted?(): void;
}

export function PostMenu({ post, onDeleted }: PostMenuProps): ReactElement {
	const navigation = useAppNavigation();
	const deletePost = useDeletePost(post.id);

	return (
		<ItemMenu
			itemType="post"
			item={post}
			onEdit={() => navigation.navigate('ComposePost', { postId: post.id })}
			onDelete={() => deletePost.mutateAsync().then(() => onDeleted?.())}
		/>
	);
}
