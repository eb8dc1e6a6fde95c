import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/errors';
import { useThread } from '../../api/threads';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { QueryFallback } from '../../components/QueryFallback';
import type { ScreenProps } from '../../navigation/types';
import { Conversation } from './Conversation';
import { SkeletonBubbles } from './SkeletonBubbles';

export function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>): ReactElement {
	const { t } = useTranslation(['chat', 'common']);
	const thread = useThread(route.params);
	const isUnavailable = hasErrorCode(thread.error, 'not_found');

	if (thread.data && !isUnavailable) {
		return <Conversation thread={thread.data} />;
	}
	return (
		<FormScreen title={t('common:tabs.chat')} hasHeaderBorder>
			{isUnavailable ? (
				<EmptyState
					emoji="🔒"
					color="blue"
					title={t('thread.unavailableTitle')}
					message={t('thread.unavailableMessage')}
					action={{ label: t('thread.unavailableAction'), onPress: navigation.goBack }}
				/>
			) : (
				<QueryFallback query={thread} skeleton={<SkeletonBubbles />} />
			)}
		</FormScreen>
	);
}
