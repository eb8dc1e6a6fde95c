import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { Post } from '../../api/posts';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PressableScale } from '../../components/PressableScale';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing, useAppTheme } from '../../theme';
import { PostCounts } from './PostCounts';
import { PostMenu } from './PostMenu';
import { PostTags } from './PostTags';

const THUMBNAIL_SIZE = 68;

export function PostCard({ post }: { post: Post }): ReactElement {
	const { t } = useTranslation();
	const { formatRelativeTime } = useFormatters();
	const navigation = useAppNavigation();
	const openPost = (): void => navigation.navigate('Post', { postId: post.id });

	return (
		<Card style={styles.card}>
			<PressableScale onPress={openPost} style={styles.content}>
				<PostTags post={post} />
				<View style={styles.summary}>
					<View style={styles.texts}>
						<AppText variant="bodyStrong" numberOfLines={2}>
							{post.title}
						</AppText>
						{!!post.body && (
							<AppText variant="small" color="supportingText" numberOfLines={2}>
								{post.body.replace(/\s+/g, ' ')}
							</AppText>
						)}
					</View>
					<Thumbnail photos={post.photos} />
				</View>
			</PressableScale>
			<View style={styles.footer}>
				<AppText variant="small" color="supportingText" numberOfLines={1} style={styles.author}>
					{post.author?.nickname ?? t('anonymous')}
				</AppText>
				<AppText variant="small" color="supportingText" numberOfLines={1} style={styles.time}>
					{`· ${formatRelativeTime(post.createdAt)}`}
				</AppText>
				<PostCounts post={post} onPressComments={openPost} />
			</View>
			<View style={styles.menu}>
				<PostMenu key={post.id} post={post} />
			</View>
		</Card>
	);
}

function Thumbnail({ photos }: Pick<Post, 'photos'>): ReactElement | null {
	const { colors } = useAppTheme();
	const [firstPhoto, ...otherPhotos] = photos;
	if (!firstPhoto) {
		return null;
	}

	return (
		<View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.inputSurface }]}>
			<Image
				key={firstPhoto.path}
				source={{ uri: firstPhoto.thumbnailUrl }}
				style={StyleSheet.absoluteFill}
			/>
			{otherPhotos.length > 0 && (
				<View style={[styles.photoCount, { backgroundColor: colors.scrim }]}>
					<AppText variant="captionStrong" color="onPrimary">{`+${otherPhotos.length}`}</AppText>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	card: { padding: 0 },
	content: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
	summary: { flexDirection: 'row', gap: spacing.md },
	texts: { flex: 1, gap: 2 },
	footer: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.xs,
		paddingLeft: spacing.lg,
		paddingRight: spacing.sm,
	},
	author: { flexShrink: 1 },
	time: { flexShrink: 0, maxWidth: '35%', marginRight: 'auto' },
	menu: { position: 'absolute', top: 3, right: 0 },
	thumbnail: {
		width: THUMBNAIL_SIZE,
		height: THUMBNAIL_SIZE,
		alignItems: 'flex-end',
		justifyContent: 'flex-end',
		borderRadius: radii.md,
		overflow: 'hidden',
	},
	photoCount: { margin: spacing.xs, paddingHorizontal: 6, borderRadius: radii.sm },
});
