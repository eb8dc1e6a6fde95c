import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FriendAsk } from '../../api/asks';
import type { SheetAction } from '../../components/ActionSheet';
import { Avatar } from '../../components/Avatar';
import { FormScreen } from '../../components/FormScreen';
import { GradientCard } from '../../components/GradientCard';
import { OverflowMenu } from '../../components/OverflowMenu';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { spacing } from '../../theme';
import { QuestionText } from './QuestionText';

interface FriendAskFrameProps {
	ask: FriendAsk;
	footer?: ReactNode;
	children: ReactNode;
}

/** A screen that shows a friend's question above `children`. */
export function FriendAskFrame({ ask, footer, children }: FriendAskFrameProps): ReactElement {
	const { t } = useTranslation(['ask', 'common']);
	const navigation = useAppNavigation();
	const isSmallScreen = useIsSmallScreen();
	const { id, nickname, avatarUrl } = ask.owner;

	const actions: SheetAction[] = [
		{
			label: t('answer.anonymity'),
			icon: 'shield-check-outline',
			onPress: () => navigation.navigate('Anonymity'),
		},
		{
			label: t('common:report'),
			icon: 'flag-outline',
			isDestructive: true,
			onPress: () =>
				navigation.navigate('Report', {
					targetType: 'ask',
					targetId: ask.id,
					author: { id, nickname },
				}),
		},
	];

	return (
		<FormScreen
			title={t('answer.title', { nickname })}
			backButton="close"
			headerActions={<OverflowMenu actions={actions} />}
			footer={footer}
		>
			<GradientCard color={ask.color} style={!isSmallScreen && styles.tallCard}>
				{!isSmallScreen && <Avatar nickname={nickname} avatarUrl={avatarUrl} size={56} />}
				<QuestionText text={ask.text} align="center" />
			</GradientCard>
			{children}
		</FormScreen>
	);
}

const styles = StyleSheet.create({
	tallCard: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
});
