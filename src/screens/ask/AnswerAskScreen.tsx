import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../../api/asks';
import { hasErrorCode } from '../../api/errors';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { QueryView } from '../../components/QueryView';
import type { ScreenProps } from '../../navigation/types';
import { AnswerForm } from './AnswerForm';
import { AskSkeleton } from './AskSkeleton';
import { SentAnswer } from './SentAnswer';
import { UnavailableAsk } from './UnavailableAsk';

export function AnswerAskScreen({ route, navigation }: ScreenProps<'AnswerAsk'>): ReactElement {
	const { t } = useTranslation('ask', { keyPrefix: 'ownLink' });
	const { askId } = route.params;
	const query = useAsk(askId);

	if (hasErrorCode(query.error, 'not_found')) {
		return <UnavailableAsk />;
	}
	if (query.data?.viewer === 'recipient') {
		const { ask, anonymityLevel } = query.data;
		return ask.ownAnswerText === null ? (
			<AnswerForm ask={ask} anonymityLevel={anonymityLevel} />
		) : (
			<SentAnswer ask={ask} />
		);
	}

	return (
		<FormScreen backButton="close">
			<QueryView query={query} skeleton={<AskSkeleton cardCount={1} />}>
				{({ ask }) => (
					<EmptyState
						emoji="🔗"
						color={ask.color}
						title={t('title')}
						message={t('message', { question: ask.text })}
						action={{
							label: t('action'),
							onPress: () => navigation.replace('AskAnswers', { askId }),
						}}
					/>
				)}
			</QueryView>
		</FormScreen>
	);
}
