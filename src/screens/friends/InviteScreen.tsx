import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/errors';
import { type Relationship, type Schoolmate, useInviteOwner } from '../../api/friends';
import { Button, type ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldGroup } from '../../components/FieldGroup';
import { FormScreen } from '../../components/FormScreen';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { SkeletonCards } from '../../components/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFriendAction } from '../../hooks/useFriendAction';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import { useShareInvite } from '../../hooks/useShareInvite';
import type { ScreenProps } from '../../navigation/types';
import { InviteOwnerCard } from './InviteOwnerCard';

export function InviteScreen({ route, navigation }: ScreenProps<'Invite'>): ReactElement {
	const { t } = useTranslation('friends');
	const query = useInviteOwner(route.params.inviteCode);

	if (hasErrorCode(query.error, 'not_found')) {
		return (
			<FormScreen title={t('invite.title')}>
				<EmptyState
					emoji="🏫"
					title={t('invite.unavailableTitle')}
					message={t('invite.unavailableMessage')}
					action={{
						label: t('list.emptyAction'),
						onPress: () => navigation.replace('Friends', { section: 'discover' }),
					}}
				/>
			</FormScreen>
		);
	}
	return (
		<FormScreen
			title={t('invite.title')}
			footer={query.data && <InviteAction owner={query.data} />}
		>
			<QueryView query={query} skeleton={<SkeletonCards count={1} variant="gradient" />}>
				{(owner) => (
					<>
						<InviteOwnerCard owner={owner} />
						<FieldGroup title={t('invite.benefits.title')}>
							<Row icon="vote-outline" title={t('invite.benefits.vote')} />
							<Row icon="comment-question-outline" title={t('invite.benefits.ask')} />
							<Row icon="chat-outline" title={t('invite.benefits.chat')} />
						</FieldGroup>
					</>
				)}
			</QueryView>
		</FormScreen>
	);
}

function InviteAction({ owner }: { owner: Schoolmate }): ReactElement {
	const { t } = useTranslation(['friends', 'common']);
	const navigation = useAppNavigation();
	const runAction = useFriendAction(owner);
	const shareInvite = useShareInvite();
	const isSuspended = useIsSuspended();

	const buttons: Record<Relationship, ButtonProps> = {
		none: { label: t('actions.send'), disabled: isSuspended, onPress: () => runAction('send') },
		request_sent: {
			label: t('common:done'),
			variant: 'secondary',
			onPress: () => navigation.goBack(),
		},
		request_received: {
			label: t('actions.accept'),
			disabled: isSuspended,
			onPress: () => runAction('accept'),
		},
		friend: {
			label: t('actions.message'),
			icon: 'chat-outline',
			onPress: () => navigation.navigate('Thread', { friendId: owner.id }),
		},
		self: { label: t('inviteCard.action'), icon: 'share-variant-outline', onPress: shareInvite },
	};
	return <Button {...buttons[owner.relationship]} />;
}
