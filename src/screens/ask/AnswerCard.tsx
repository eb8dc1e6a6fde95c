import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SheetAction } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FlipOnChange } from '../../components/FlipOnChange';
import { IconLabel } from '../../components/IconLabel';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Tag } from '../../components/Tag';
import { ANSWER_REMOVAL_ICONS, useAnswerRemoval } from '../../hooks/useAnswerRemoval';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { type AnswerHintProps, AnswerHintRow } from './AnswerHintRow';

interface AnswerCardProps extends AnswerHintProps {
	/** False for an Ask to chosen friends, whose answers can only be removed. */
	canMuteSender: boolean;
}

export function AnswerCard({
	answer,
	canMuteSender,
	onNotEnoughCoins,
}: AnswerCardProps): ReactElement {
	const { t } = useTranslation(['ask', 'common']);
	const navigation = useAppNavigation();
	const { formatRelativeTime } = useFormatters();
	const removal = canMuteSender ? 'mute' : 'remove';
	const removeAnswer = useAnswerRemoval(removal);

	const actions: SheetAction[] = [
		{
			label: t(`removal.${removal}.action`),
			description: t(`removal.${removal}.description`),
			icon: ANSWER_REMOVAL_ICONS[removal],
			onPress: () => removeAnswer(answer.id),
		},
		{
			label: t('common:report'),
			description: t('answers.reportDescription'),
			icon: 'flag-outline',
			isDestructive: true,
			onPress: () =>
				navigation.navigate('Report', { targetType: 'answer', targetId: answer.id, canMuteSender }),
		},
	];

	return (
		<Card style={styles.card}>
			<View style={styles.header}>
				<View style={styles.byline}>
					<IconLabel
						icon="incognito"
						label={`${t('common:anonymous')} · ${formatRelativeTime(answer.visibleAt)}`}
					/>
				</View>
				{!answer.isRead && <Tag label={t('answers.unread')} />}
				<OverflowMenu
					label={t('answers.answerOptions')}
					title={t('answers.answerOptions')}
					color="supportingText"
					actions={actions}
				/>
			</View>
			<AppText style={styles.text}>{answer.text}</AppText>
			<Divider />
			<FlipOnChange value={answer.hint.status} axis="x">
				<AnswerHintRow answer={answer} onNotEnoughCoins={onNotEnoughCoins} />
			</FlipOnChange>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { padding: 0 },
	header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
	byline: { flex: 1 },
	text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
