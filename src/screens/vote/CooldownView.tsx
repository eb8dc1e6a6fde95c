import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBadges } from '../../api/account';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CountdownRing } from '../../components/CountdownRing';
import { EmojiTile } from '../../components/EmojiTile';
import { FieldGroup } from '../../components/FieldGroup';
import { Headline } from '../../components/Headline';
import { NavigationRow } from '../../components/NavigationRow';
import { ScrollContent } from '../../components/ScrollContent';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useOpenTab } from '../../hooks/useOpenTab';
import { spacing } from '../../theme';
import { EarnedCoins } from './EarnedCoins';
import { ReminderButton } from './ReminderButton';

interface CooldownViewProps {
	cooldown: Schemas['VoteCooldown'];
	/** When `cooldown` arrived, by the device's clock. An offset of that clock cancels out. */
	receivedAt: number;
	onRefresh(): Promise<unknown>;
}

export function CooldownView({ cooldown, receivedAt, onRefresh }: CooldownViewProps): ReactElement {
	const { t } = useTranslation('vote', { keyPrefix: 'cooldown' });
	const isOnline = useIsOnline();
	const isSmallScreen = useIsSmallScreen();
	const endsAt = receivedAt + cooldown.remainingSeconds * 1000;
	const remainingSeconds = useCountdown(endsAt);
	const hasEnded = remainingSeconds === 0;
	const loadNextRound = useEffectEvent(onRefresh);
	useAnnouncement(t('title'));

	useEffect(() => {
		if (hasEnded) {
			void loadNextRound();
		}
	}, [hasEnded]);

	return (
		<ScrollContent onRefresh={onRefresh}>
			<Card style={!isSmallScreen && styles.spaciousCard}>
				<Headline title={t('title')} message={t('message', { count: cooldown.roundVoteCount })} />
				<CountdownRing
					remainingSeconds={remainingSeconds}
					totalSeconds={cooldown.durationSeconds}
					caption={t('caption')}
				/>
				<EarnedCoins amount={cooldown.earnedCoins} />
				{hasEnded ? (
					<Button label={t('startRound')} disabled={!isOnline} onPress={onRefresh} />
				) : (
					<ReminderButton deliverAt={endsAt} />
				)}
			</Card>
			<SuggestedActions />
		</ScrollContent>
	);
}

function SuggestedActions(): ReactElement {
	const { t } = useTranslation('vote', { keyPrefix: 'cooldown' });
	const openTab = useOpenTab();
	const unreadVoteCount = useBadges().data?.unreadVoteCount ?? 0;

	return (
		<FieldGroup title={t('suggestionsTitle')}>
			{unreadVoteCount > 0 && (
				<NavigationRow
					leading={<EmojiTile emoji="💌" color="rose" />}
					title={t('newVotes', { count: unreadVoteCount })}
					subtitle={t('newVotesMessage')}
					onPress={() => openTab('InboxTab')}
				/>
			)}
			<NavigationRow
				leading={<EmojiTile emoji="💬" color="teal" />}
				title={t('askTitle')}
				subtitle={t('askMessage')}
				onPress={() => openTab('AskTab')}
			/>
		</FieldGroup>
	);
}

const styles = StyleSheet.create({
	spaciousCard: { gap: spacing.md, paddingTop: spacing.xl },
});
