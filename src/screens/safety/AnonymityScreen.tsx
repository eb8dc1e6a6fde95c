import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldGroup } from '../../components/FieldGroup';
import { FormScreen } from '../../components/FormScreen';
import { Row } from '../../components/Row';
import { IntroductionCard } from './IntroductionCard';

const SECTIONS = [
	{
		name: 'disclosures',
		tone: 'info',
		topics: [
			['votes', 'vote-outline'],
			['answers', 'tooltip-question-outline'],
			['board', 'clipboard-text-outline'],
			['interest', 'heart-outline'],
			['named', 'account-outline'],
		],
	},
	{
		name: 'protections',
		tone: 'success',
		topics: [
			['moderators', 'shield-check-outline'],
			['timing', 'clock-outline'],
			['smallGrades', 'account-group-outline'],
			['photos', 'image-outline'],
			['authenticity', 'check-decagram-outline'],
		],
	},
	{
		name: 'limits',
		tone: 'warning',
		topics: [
			['writing', 'pencil-outline'],
			['comparison', 'forum-outline'],
			['blocking', 'account-cancel-outline'],
			['operator', 'database-outline'],
		],
	},
] as const;

export function AnonymityScreen(): ReactElement {
	const { t } = useTranslation('safety', { keyPrefix: 'anonymity' });

	return (
		<FormScreen title={t('title')}>
			<IntroductionCard color="violet" emoji="🔒" title={t('heading')} message={t('message')} />
			{SECTIONS.map(({ name, tone, topics }) => (
				<FieldGroup key={name} title={t(`sections.${name}`)}>
					{topics.map(([topic, icon]) => (
						<Row
							key={topic}
							icon={icon}
							tone={tone}
							title={t(`topics.${topic}.title`)}
							subtitle={t(`topics.${topic}.message`)}
						/>
					))}
				</FieldGroup>
			))}
		</FormScreen>
	);
}
