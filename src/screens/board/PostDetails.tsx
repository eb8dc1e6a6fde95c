import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '../../api/posts';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { getToday } from '../../utils/calendar';
import { AuthorAvatar } from './AuthorAvatar';
import { categoryTones } from './categories';
import { PhotoGrid } from './PhotoGrid';
import { PostCounts } from './PostCounts';

/** Nothing marks an anonymous post as the reader's own, so a screenshot cannot reveal its author. */
export function PostDetails({ post }: { post: Post }): ReactElement {
	const { t } = useTranslation(['board', 'common']);
	const { formatRelativeTime, formatDaysUntil, formatPattern } = useFormatters();
	const time = formatRelativeTime(post.createdAt);
	const tone = categoryTones[post.category];

	return (
		<Card style={styles.card}>
			<Row
				leading={<AuthorAvatar author={post.author} size={40} />}
				title={post.author?.nickname ?? t('common:anonymous')}
				subtitle={post.editedAt ? t('post.editedTime', { time }) : time}
				numberOfLines={1}
				trailing={<Tag label={t(`filters.${post.category}`)} tone={tone} />}
			/>
			<View style={styles.content}>
				<View style={styles.texts}>
					<AppText role="heading" variant="heading" selectable>
						{post.title}
					</AppText>
					{!!post.body && <AppText selectable>{post.body}</AppText>}
				</View>
				{!!post.eventDate && (
					<Notice
						tone={tone}
						icon="calendar-blank-outline"
						title={post.eventDate >= getToday() ? formatDaysUntil(post.eventDate) : undefined}
						message={formatPattern(post.eventDate, t('date.dayPattern'))}
					/>
				)}
				{post.photos.length > 0 && <PhotoGrid photos={post.photos} />}
			</View>
			<View style={styles.counts}>
				<PostCounts post={post} />
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingTop: 6, paddingBottom: spacing.xs, paddingHorizontal: 0 },
	content: { gap: spacing.md, paddingHorizontal: spacing.lg },
	texts: { gap: spacing.xs },
	counts: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
});
