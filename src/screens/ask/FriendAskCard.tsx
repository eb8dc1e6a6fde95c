import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FriendAsk } from '../../api/asks';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme';
import { AskCard } from './AskCard';
import { FriendAskMenu } from './FriendAskMenu';

export function FriendAskCard({ ask }: { ask: FriendAsk }): ReactElement {
	const { t } = useTranslation('ask', { keyPrefix: 'feed' });
	const navigation = useAppNavigation();
	const { nickname, avatarUrl } = ask.owner;
	const isAnswered = ask.ownAnswerText !== null;

	const owner = (
		<View style={styles.owner}>
			<Avatar nickname={nickname} avatarUrl={avatarUrl} size={32} />
			<AppText variant="bodyStrong" color="onPrimary" numberOfLines={1} style={styles.nickname}>
				{nickname}
			</AppText>
		</View>
	);

	return (
		<AskCard
			ask={ask}
			caption={owner}
			menu={<FriendAskMenu key={ask.id} ask={ask} color="onPrimary" style={styles.menu} />}
		>
			<Button
				label={t(isAnswered ? 'answered' : 'answer')}
				aria-label={t(isAnswered ? 'answeredLabel' : 'answerLabel', { nickname })}
				icon={isAnswered ? 'check' : 'pencil-outline'}
				variant={isAnswered ? 'overlay' : 'paper'}
				size="medium"
				onPress={() => navigation.navigate('AnswerAsk', { askId: ask.id })}
			/>
		</AskCard>
	);
}

const styles = StyleSheet.create({
	owner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
	nickname: { flexShrink: 1 },
	// Aligns the icon, not its touch target, with the card's padding.
	menu: { marginVertical: -spacing.sm, marginLeft: -20, marginRight: -spacing.lg },
});
