import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '../../api/posts';
import { Tag } from '../../components/Tag';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { categoryTones } from './categories';
import { HiddenTag } from './HiddenStatus';

/** The category of a post and its date. */
export function PostTags({ post }: { post: Post }): ReactElement {
	const { t } = useTranslation('board');
	const { formatDate } = useFormatters();

	return (
		<View style={styles.tags}>
			<Tag label={t(`filters.${post.category}`)} tone={categoryTones[post.category]} />
			{!!post.eventDate && (
				<Tag label={formatDate(post.eventDate)} tone="neutral" icon="calendar-blank-outline" />
			)}
			{post.hidden && <HiddenTag isRemoved={post.isRemoved} />}
		</View>
	);
}

const styles = StyleSheet.create({
	// The right margin clears the card's menu button.
	tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginRight: spacing.xxl },
});
