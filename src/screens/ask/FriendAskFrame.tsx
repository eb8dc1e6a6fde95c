import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FriendAsk } from '../../api/asks';
import { Avatar } from '../../components/Avatar';
import { FormScreen } from '../../components/FormScreen';
import { GradientCard } from '../../components/GradientCard';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { spacing } from '../../theme';
import { FriendAskMenu } from './FriendAskMenu';
import { QuestionText } from './QuestionText';

interface FriendAskFrameProps {
	ask: FriendAsk;
	footer?: ReactNode;
	children: ReactNode;
}

/** A screen that shows a friend's question above `children`. */
export function FriendAskFrame({ ask, footer, children }: FriendAskFrameProps): ReactElement {
	const { t } = useTranslation('ask');
	const isSmallScreen = useIsSmallScreen();
	const { nickname, avatarUrl } = ask.owner;

	return (
		<FormScreen
			title={t('answer.title', { nickname })}
			backButton="close"
			headerActions={<FriendAskMenu ask={ask} />}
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
