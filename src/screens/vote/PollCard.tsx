import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Poll } from '../../api/votes';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Emoji } from '../../components/Emoji';
import { FadeIn } from '../../components/FadeIn';
import { GradientCard } from '../../components/GradientCard';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollContent } from '../../components/ScrollContent';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQuestionText } from '../../hooks/useQuestionText';
import { spacing } from '../../theme';
import type { CoinReward } from './CoinRewardAnimation';
import { DisclosureSheet } from './DisclosureSheet';
import { OptionTile } from './OptionTile';
import type { PollLayout } from './pollLayouts';
import { useFirstVoteDisclosure } from './useFirstVoteDisclosure';
import { usePollActions } from './usePollActions';

interface PollCardProps {
	poll: Poll;
	layout: PollLayout;
	onReward(reward: CoinReward): void;
}

const replacementButtons = [
	{ replacement: 'shuffle', icon: 'shuffle-variant' },
	{ replacement: 'skip', icon: 'skip-next' },
] as const;

export function PollCard({ poll, layout, onReward }: PollCardProps): ReactElement {
	const { t } = useTranslation('vote');
	const isOnline = useIsOnline();
	const questionText = useQuestionText()(poll.question);
	const { selectedId, pendingReplacement, castVote, replacePoll } = usePollActions(poll);
	const { sheetProps, confirmVote } = useFirstVoteDisclosure(poll.hasVotedBefore);
	const isBusy = selectedId !== undefined || pendingReplacement !== undefined;
	const position = poll.roundVoteCount + 1;
	useAnnouncement(questionText);

	function chooseFriend(friendId: string, tileCenter: CoinReward['tileCenter']): void {
		const reward = { pollId: poll.id, amount: poll.coinsPerVote, tileCenter };
		confirmVote(() => castVote(friendId, () => onReward(reward)));
	}

	return (
		<ScrollContent contentStyle={styles.content}>
			<GradientCard color={poll.question.color} style={[styles.card, { padding: layout.padding }]}>
				<View style={styles.progress}>
					<ProgressBar
						label={t('poll.progress', { position, roundSize: poll.roundSize })}
						value={position}
						segmentCount={poll.roundSize}
						variant="overlay"
					/>
					<AppText aria-hidden variant="smallStrong" color="onPrimary">
						{`${position} / ${poll.roundSize}`}
					</AppText>
				</View>
				<View style={styles.question}>
					<Emoji emoji={poll.question.emoji} size={layout.emojiSize} />
					<AppText
						role="heading"
						variant={layout.questionVariant}
						color="onPrimary"
						align="center"
						style={layout.questionStyle}
					>
						{questionText}
					</AppText>
				</View>
				<FadeIn key={poll.id} offsetY={spacing.md} style={styles.options}>
					{poll.options.map((friend) => (
						<OptionTile
							key={friend.id}
							friend={friend}
							layout={layout}
							isSelected={friend.id === selectedId}
							isDimmed={!isOnline || (selectedId !== undefined && friend.id !== selectedId)}
							disabled={!isOnline || isBusy}
							onPress={(tileCenter) => chooseFriend(friend.id, tileCenter)}
						/>
					))}
				</FadeIn>
				<View style={styles.buttons}>
					{replacementButtons.map(({ replacement, icon }) => (
						<Button
							key={replacement}
							label={t(`poll.${replacement}`)}
							icon={icon}
							variant="overlay"
							size={layout.buttonSize}
							disabled={!isOnline}
							isLoading={pendingReplacement === replacement}
							onPress={() => !isBusy && replacePoll(replacement)}
							style={[styles.button, { width: layout.minColumnWidth }]}
						/>
					))}
				</View>
			</GradientCard>
			<DisclosureSheet {...sheetProps} />
		</ScrollContent>
	);
}

const GRID_GAP = 10;

const styles = StyleSheet.create({
	content: { gap: 0, paddingBottom: 0 },
	card: { flexGrow: 1 },
	progress: { alignItems: 'center', gap: 6, paddingTop: spacing.xs },
	question: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingBottom: spacing.md },
	options: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
	buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP, marginTop: GRID_GAP },
	button: { flexGrow: 1 },
});
