import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schoolmate } from '../api/friends';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useFriendAction } from '../hooks/useFriendAction';
import { useIsSuspended } from '../hooks/useIsSuspended';
import { Button } from './Button';
import { IconButton } from './IconButton';

/** The main action for the viewer's relationship to `student`, sized for a row. */
export function RelationshipButton({ student }: { student: Schoolmate }): ReactElement | null {
	const { t } = useTranslation('friends');
	const navigation = useAppNavigation();
	const runAction = useFriendAction(student);
	const isSuspended = useIsSuspended();
	const { id, nickname, relationship } = student;

	switch (relationship) {
		case 'none':
			return (
				<Button
					label={t('buttons.add')}
					aria-label={t('labels.add', { nickname })}
					variant="secondary"
					size="small"
					disabled={isSuspended}
					onPress={() => runAction('send')}
				/>
			);
		case 'request_sent':
			return (
				<Button
					label={t('buttons.sent')}
					aria-label={t('labels.sent', { nickname })}
					icon="check"
					variant="neutral"
					size="small"
					onPress={() => runAction('cancel')}
				/>
			);
		case 'request_received':
			return (
				<Button
					label={t('buttons.accept')}
					aria-label={t('labels.accept', { nickname })}
					size="small"
					disabled={isSuspended}
					onPress={() => runAction('accept')}
				/>
			);
		case 'friend':
			return (
				<IconButton
					icon="chat-outline"
					label={t('labels.message', { nickname })}
					variant="secondary"
					onPress={() => navigation.navigate('Thread', { friendId: id })}
				/>
			);
		case 'self':
			return null;
	}
}
