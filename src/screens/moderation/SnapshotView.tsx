import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { ReportSnapshot } from '../../api/moderation';
import type { ReportTargetType } from '../../api/reports';
import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { PressableScale } from '../../components/PressableScale';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { radii, spacing, useAppTheme } from '../../theme';
import { sharedStyles } from './sharedStyles';

interface SnapshotViewProps {
	snapshot: ReportSnapshot;
	targetType: ReportTargetType;
	isEdited: boolean;
}

/** The text is never truncated, since the reported words may be its last ones. */
export function SnapshotView({ snapshot, targetType, isEdited }: SnapshotViewProps): ReactElement {
	const { text, parentText, photos } = snapshot;
	const { t } = useTranslation(['moderation', 'common']);
	const { colors } = useAppTheme();
	const navigation = useAppNavigation();
	const title = targetType === 'user' ? snapshot.authorNickname : snapshot.title;
	const photoUrls = photos.map(({ url }) => url);

	return (
		<View style={[styles.snapshot, { backgroundColor: colors.inputSurface }]}>
			{isEdited && (
				<IconLabel icon="pencil-outline" variant="captionStrong" label={t('content.edited')} />
			)}
			{!!parentText && (
				<IconLabel icon="reply" variant="caption" label={t('content.parent', { parentText })} />
			)}
			{!!title && <AppText variant="bodyStrong">{title}</AppText>}
			{!!text && <AppText>{text}</AppText>}
			{photos.length > 0 && (
				<View style={sharedStyles.wrappingRow}>
					{photos.map(({ path, thumbnailUrl }, index) => (
						<PressableScale
							key={path}
							aria-label={t('common:photoViewer.photo', {
								position: index + 1,
								photoCount: photos.length,
							})}
							onPress={() => navigation.navigate('PhotoViewer', { photoUrls, initialIndex: index })}
						>
							<Image
								source={{ uri: thumbnailUrl }}
								style={[styles.photo, { backgroundColor: colors.border }]}
							/>
						</PressableScale>
					))}
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	snapshot: { gap: 6, padding: spacing.md, borderRadius: radii.sm },
	photo: { width: 104, height: 104, borderRadius: radii.sm },
});
