import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReceivedVote } from '../../api/inbox';
import { EmojiTile } from '../../components/EmojiTile';
import { Icon } from '../../components/Icon';
import { IconLabel } from '../../components/IconLabel';
import { Row } from '../../components/Row';
import { UnreadDot } from '../../components/UnreadDot';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuestionText } from '../../hooks/useQuestionText';
import { genderIcons } from './genderIcons';

interface ReceivedVoteRowProps {
	vote: ReceivedVote;
	onPress(): void;
}

export function ReceivedVoteRow({ vote, onPress }: ReceivedVoteRowProps): ReactElement {
	const { t } = useTranslation('inbox');
	const { formatRelativeTime } = useFormatters();
	const questionText = useQuestionText()(vote.question);
	const details = `${t(`voter.${vote.voterGender}`)} · ${formatRelativeTime(vote.visibleAt)}`;
	const label = `${questionText} ${details}`;

	return (
		<Row
			aria-label={vote.isRead ? label : `${t('unread')}: ${label}`}
			leading={<EmojiTile emoji={vote.question.emoji} color={vote.question.color} />}
			title={questionText}
			titleVariant={vote.isRead ? 'body' : 'bodyStrong'}
			subtitle={<IconLabel icon={genderIcons[vote.voterGender]} label={details} />}
			trailing={
				vote.isRead ? <Icon name="chevron-right" size={22} color="supportingText" /> : <UnreadDot />
			}
			onPress={onPress}
		/>
	);
}
