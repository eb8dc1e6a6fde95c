import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Post, useSetPostLike } from '../../api/posts';
import { IconLabel } from '../../components/IconLabel';
import { PressableScale } from '../../components/PressableScale';
import { useToast } from '../../hooks/useToast';
import { formatNumber } from '../../i18n/formatters';
import { useServices } from '../../providers/ServicesProvider';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { useBoardPermissions } from './useBoardPermissions';

interface PostCountsProps {
	post: Post;
	onPressComments?(): void;
}

/** The like button and the comment count. */
export function PostCounts({ post, onPressComments }: PostCountsProps): ReactElement {
	const { t } = useTranslation('board');

	return (
		<View style={styles.counts}>
			<LikeButton key={post.id} post={post} />
			<PressableScale
				aria-label={t('post.commentCount', { count: post.commentCount })}
				disabled={!onPressComments}
				onPress={onPressComments}
				style={styles.button}
			>
				<IconLabel icon="comment-outline" label={formatNumber(post.commentCount)} />
			</PressableScale>
		</View>
	);
}

/** Shows the requested state while the request is pending, so a failure reverts by itself. */
function LikeButton({ post }: { post: Post }): ReactElement {
	const { t } = useTranslation('board');
	const { haptics } = useServices();
	const { showErrorToast } = useToast();
	const { canWrite } = useBoardPermissions();
	const setLike = useSetPostLike(post.id);
	const isLiked = setLike.isPending ? setLike.variables : post.isLiked;
	const likeCount = post.likeCount + Number(isLiked) - Number(post.isLiked);

	function toggleLike(): void {
		haptics.playHaptic('light');
		setLike.mutate(!isLiked, { onError: showErrorToast });
	}

	return (
		<PressableScale
			role="checkbox"
			aria-label={t('post.like', { count: likeCount })}
			aria-checked={isLiked}
			disabled={!canWrite}
			onPress={toggleLike}
			style={styles.button}
		>
			<IconLabel
				icon={isLiked ? 'heart' : 'heart-outline'}
				label={formatNumber(likeCount)}
				color={isLiked ? 'errorText' : 'supportingText'}
			/>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	counts: { flexDirection: 'row' },
	button: {
		minWidth: MIN_TOUCH_TARGET,
		minHeight: MIN_TOUCH_TARGET,
		alignItems: 'center',
		justifyContent: 'center',
		paddingHorizontal: spacing.sm,
	},
});
