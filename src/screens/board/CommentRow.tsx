import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Comment, useDeleteComment } from '../../api/comments';
import { AppText } from '../../components/AppText';
import { Tag } from '../../components/Tag';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { AuthorAvatar } from './AuthorAvatar';
import { HiddenTag } from './HiddenStatus';
import { ItemMenu } from './ItemMenu';

export function CommentRow({ comment }: { comment: Comment }): ReactElement {
	const { t } = useTranslation(['board', 'common']);
	const { formatRelativeTime } = useFormatters();
	const deleteComment = useDeleteComment(comment);
	const pseudonym = comment.pseudonymNumber
		? t('comment.pseudonym', { number: comment.pseudonymNumber })
		: t('common:anonymous');

	return (
		<View style={styles.row}>
			<AuthorAvatar author={comment.author} size={36} />
			<View style={styles.content}>
				<View accessible style={styles.byline}>
					<AppText variant="smallStrong" numberOfLines={1} style={styles.name}>
						{comment.author?.nickname ?? pseudonym}
					</AppText>
					{comment.hasAuthorLabel && <Tag label={t('comment.authorLabel')} />}
					<AppText variant="caption" color="supportingText">
						{formatRelativeTime(comment.createdAt)}
					</AppText>
				</View>
				{comment.hidden && <HiddenTag isRemoved={comment.isRemoved} />}
				<AppText color={comment.hidden ? 'supportingText' : 'text'}>{comment.text}</AppText>
			</View>
			<View style={styles.menu}>
				<ItemMenu itemType="comment" item={comment} onDelete={() => deleteComment.mutateAsync()} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		gap: spacing.md,
		paddingVertical: spacing.md,
		paddingHorizontal: spacing.lg,
	},
	content: { flex: 1, gap: 2 },
	byline: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		columnGap: 6,
		marginRight: spacing.xl,
	},
	name: { flexShrink: 1 },
	menu: { position: 'absolute', top: 0, right: 0 },
});
