import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { type PendingVerification, useDecideVerification } from '../../api/moderation';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { PressableScale } from '../../components/PressableScale';
import { Tag } from '../../components/Tag';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { radii, spacing, useAppTheme } from '../../theme';
import { actionAppearances } from './actionAppearances';
import { CardHeader } from './CardHeader';
import { sharedStyles } from './sharedStyles';

interface VerificationCardProps {
	verification: PendingVerification;
	onReject(): void;
}

const ID_CARD_ASPECT_RATIO = 1.586;

export function VerificationCard({ verification, onReject }: VerificationCardProps): ReactElement {
	const { id, grade, classNo } = verification;
	const { t } = useTranslation(['moderation', 'onboarding']);
	const runConfirmedAction = useConfirmedAction();
	const decideVerification = useDecideVerification();

	function confirmApproval(): Promise<boolean> {
		return runConfirmedAction({
			dialog: {
				title: t('approve.title'),
				message: t('approve.message'),
				confirmLabel: t('approve.action'),
				icon: actionAppearances.approve.icon,
			},
			runAction: () => decideVerification.mutateAsync({ id, body: { action: 'approve' } }),
			successMessage: t('actions.approve'),
		});
	}

	return (
		<Card style={sharedStyles.card}>
			<CardHeader
				title={t('onboarding:status.gradeAndClass', { grade, classNo })}
				time={verification.createdAt}
			/>
			{verification.isRequiredByModerator && (
				<Tag label={t('verifications.required')} tone="warning" />
			)}
			<IdPhoto url={verification.photoUrl} />
			<IconLabel icon="delete-clock-outline" label={t('verifications.deletion')} />
			<View style={sharedStyles.wrappingRow}>
				<Button
					size="medium"
					variant="destructive"
					label={t('reject.action')}
					onPress={onReject}
					style={sharedStyles.button}
				/>
				<Button
					size="medium"
					label={t('approve.action')}
					onPress={confirmApproval}
					style={sharedStyles.button}
				/>
			</View>
		</Card>
	);
}

function IdPhoto({ url }: { url: string }): ReactElement {
	const { t } = useTranslation(['moderation', 'common']);
	const { colors } = useAppTheme();
	const navigation = useAppNavigation();
	const [hasFailed, setHasFailed] = useState(false);

	return (
		<PressableScale
			aria-label={t('verifications.zoomLabel')}
			onPress={() => navigation.navigate('PhotoViewer', { photoUrls: [url], initialIndex: 0 })}
			style={[styles.photo, { backgroundColor: colors.inputSurface }]}
		>
			{hasFailed ? (
				<IconLabel icon="image-off-outline" label={t('common:photoViewer.loadError')} />
			) : (
				<Image
					source={{ uri: url }}
					resizeMode="contain"
					onError={() => setHasFailed(true)}
					style={StyleSheet.absoluteFill}
				/>
			)}
			<View style={styles.zoomTag}>
				<Tag label={t('verifications.zoom')} icon="magnify-plus-outline" />
			</View>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	photo: {
		alignItems: 'center',
		justifyContent: 'center',
		aspectRatio: ID_CARD_ASPECT_RATIO,
		borderRadius: radii.sm,
		overflow: 'hidden',
	},
	zoomTag: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
