import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Comment, useComments } from '../../api/comments';
import { getItems } from '../../api/pagination';
import { usePost } from '../../api/posts';
import { Button } from '../../components/Button';
import { FieldGroup } from '../../components/FieldGroup';
import { PagedList } from '../../components/PagedList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { HiddenPostNotice } from './HiddenStatus';
import { PostDetails } from './PostDetails';
import { PostFallback } from './PostFallback';
import { PostMenu } from './PostMenu';
import { useBoardPermissions } from './useBoardPermissions';
import { useCommentDraft } from './useCommentDraft';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactElement {
	const { postId } = route.params;
	const { t } = useTranslation(['board', 'common']);
	const { closeScreen } = useScreenExit();
	const { showToast } = useToast();
	const { canWrite } = useBoardPermissions();
	const postQuery = usePost(postId);
	const commentsQuery = useComments(postId);
	const draft = useCommentDraft();
	const listRef = useRef<FlashListRef<Comment>>(null);
	const [sentCommentId, setSentCommentId] = useState<string>();
	const scrollTargetId = getItems(commentsQuery.data).find(({ id }) => id === sentCommentId)?.id;

	useEffect(() => {
		if (scrollTargetId) {
			listRef.current?.scrollToEnd({ animated: true });
		}
	}, [scrollTargetId]);

	function revealComment(comment: Comment): void {
		if (commentsQuery.hasNextPage) {
			showToast(t('comment.sent'));
		} else {
			setSentCommentId(comment.id);
		}
	}

	const post = postQuery.data;
	if (!post) {
		return <PostFallback title={t('post.title')} query={postQuery} />;
	}
	const canComment = canWrite && !post.isRemoved;
	return (
		<Screen
			title={t('post.title')}
			headerActions={<PostMenu post={post} onDeleted={closeScreen} />}
			footer={
				canComment && <CommentComposer postId={postId} draft={draft} onSent={revealComment} />
			}
		>
			<PagedList
				ref={listRef}
				query={commentsQuery}
				layout="grouped"
				renderItem={(comment) => <CommentRow key={comment.id} comment={comment} />}
				getItemKey={(comment) => comment.id}
				onRefresh={postQuery.refetch}
				header={
					<>
						{post.hidden && <HiddenPostNotice isRemoved={post.isRemoved} />}
						<PostDetails post={post} />
						<SectionHeader title={t('comment.sectionTitle')} />
					</>
				}
				skeleton={<SkeletonRows count={3} />}
				errorState={
					<FieldGroup>
						<Row
							title={t('comment.loadError')}
							titleVariant="smallStrong"
							actions={
								<Button
									label={t('common:retry')}
									variant="secondary"
									size="small"
									onPress={() => commentsQuery.refetch()}
								/>
							}
						/>
					</FieldGroup>
				}
				empty={
					<FieldGroup>
						<Row
							icon="comment-text-outline"
							title={t('comment.empty')}
							subtitle={canComment ? t('comment.emptyMessage') : undefined}
						/>
					</FieldGroup>
				}
			/>
		</Screen>
	);
}
