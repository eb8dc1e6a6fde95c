import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FriendAction, Relationship, Schoolmate } from '../../api/friends';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBlockStudent } from '../../hooks/useBlockStudent';
import { useFriendAction } from '../../hooks/useFriendAction';
import { useIsSuspended } from '../../hooks/useIsSuspended';

interface StudentActionSheetProps {
	student: Schoolmate;
	isOpen: boolean;
	onClose(): void;
}

export function StudentActionSheet({
	student,
	...sheetProps
}: StudentActionSheetProps): ReactElement {
	const { t } = useTranslation(['friends', 'interests', 'common']);
	const navigation = useAppNavigation();
	const runAction = useFriendAction(student);
	const blockStudent = useBlockStudent();
	const isSuspended = useIsSuspended();
	const { id, nickname } = student;

	function buildFriendAction(action: FriendAction): SheetAction {
		const isAdding = action === 'send' || action === 'accept';
		return {
			label: t(`actions.${action}`),
			icon: isAdding ? 'account-plus-outline' : 'account-minus-outline',
			disabled: isAdding && isSuspended,
			onPress: () => runAction(action),
		};
	}

	const messageAction: SheetAction = {
		label: t('actions.message'),
		icon: 'chat-outline',
		onPress: () => navigation.navigate('Thread', { friendId: id }),
	};
	const relationshipActions: Record<Relationship, SheetAction[]> = {
		none: [buildFriendAction('send')],
		request_sent: [buildFriendAction('cancel')],
		request_received: [buildFriendAction('accept'), buildFriendAction('decline')],
		friend: [messageAction, buildFriendAction('remove')],
		self: [],
	};
	const interestAction: SheetAction = {
		label: t('interests:send.title'),
		description: t('interests:send.description'),
		icon: 'heart-outline',
		disabled: isSuspended,
		onPress: () => navigation.navigate('SendInterest', { targetId: id, nickname }),
	};
	const safetyActions: SheetAction[] = [
		{
			label: t('common:report'),
			icon: 'flag-outline',
			isDestructive: true,
			onPress: () =>
				navigation.navigate('Report', {
					targetType: 'user',
					targetId: id,
					author: { id, nickname },
				}),
		},
		{
			label: t('actions.block'),
			icon: 'account-cancel-outline',
			isDestructive: true,
			onPress: () => blockStudent(student),
		},
	];

	return (
		<ActionSheet
			{...sheetProps}
			title={nickname}
			actions={[...relationshipActions[student.relationship], interestAction, ...safetyActions]}
		/>
	);
}
