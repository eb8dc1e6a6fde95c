import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { TabScreen } from '../../components/TabScreen';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import { useOpenTab } from '../../hooks/useOpenTab';
import { CoinRewardAnimation, type CoinReward } from './CoinRewardAnimation';
import { VotingView } from './VotingView';

export function VoteScreen(): ReactElement {
	const { t } = useTranslation(['vote', 'common']);
	const isSuspended = useIsSuspended();
	const openTab = useOpenTab();
	const coinChipRef = useRef<View>(null);
	const [reward, setReward] = useState<CoinReward>();

	return (
		<View style={styles.screen}>
			<TabScreen
				title={t('common:tabs.vote')}
				offlineMessage={t('offline')}
				coinChipRef={coinChipRef}
			>
				{isSuspended ? (
					<ScrollContent>
						<EmptyState
							emoji="⏳"
							color="orange"
							title={t('suspended.title')}
							message={t('suspended.message')}
							action={{ label: t('suspended.action'), onPress: () => openTab('InboxTab') }}
						/>
					</ScrollContent>
				) : (
					<VotingView onReward={setReward} />
				)}
			</TabScreen>
			{reward && (
				<CoinRewardAnimation
					key={reward.pollId}
					reward={reward}
					destinationRef={coinChipRef}
					onEnd={() => setReward(undefined)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
});
