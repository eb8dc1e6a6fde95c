import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVotingState, type VotingState } from '../../api/votes';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollContent } from '../../components/ScrollContent';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { CoinReward } from './CoinRewardAnimation';
import { CooldownView } from './CooldownView';
import { DisclosureLink } from './DisclosureLink';
import { NeedsFriendsView } from './NeedsFriendsView';
import { PollCard } from './PollCard';
import { largeTextLayout, selectPollLayout } from './pollLayouts';
import { PollSkeleton } from './PollSkeleton';
import { SlideTransition } from './SlideTransition';

interface VotingViewProps {
	onReward(reward: CoinReward): void;
}

/** Shows the poll, the cooldown or the request for more friends, and slides from one to the next. */
export function VotingView({ onReward }: VotingViewProps): ReactElement {
	const query = useVotingState();
	const isLargeText = useIsLargeText();
	const [availableHeight, setAvailableHeight] = useState(Infinity);
	useRefetchOnFocus(query);

	function renderState(state: VotingState): ReactElement {
		switch (state.kind) {
			case 'poll':
				return (
					<PollCard
						key={state.question.id}
						poll={state}
						layout={isLargeText ? largeTextLayout : selectPollLayout(availableHeight)}
						onReward={onReward}
					/>
				);
			case 'cooldown':
				return (
					<CooldownView
						key={state.kind}
						cooldown={state}
						receivedAt={query.dataUpdatedAt}
						onRefresh={() => query.refetch()}
					/>
				);
			case 'needs_friends':
				return (
					<NeedsFriendsView key={state.kind} shortage={state} onRefresh={() => query.refetch()} />
				);
		}
	}

	return (
		<View
			style={styles.container}
			onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
		>
			{query.data ? (
				<SlideTransition>{renderState(query.data)}</SlideTransition>
			) : (
				<ScrollContent>
					<QueryFallback query={query} skeleton={<PollSkeleton />} />
				</ScrollContent>
			)}
			{query.data?.kind === 'poll' && <DisclosureLink />}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1 },
});
