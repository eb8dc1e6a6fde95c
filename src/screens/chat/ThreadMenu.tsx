import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Thread } from '../../api/threads';
import { OverflowMenu } from '../../components/OverflowMenu';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBlockStudent } from '../../hooks/useBlockStudent';
import { useScreenExit } from '../../hooks/useScreenExit';

interface ThreadMenuProps {
	peer: Thread['peer'];
	/** Called before the screen closes. */
	onBlocked(): void;
}

export function ThreadMenu({ peer, onBlocked }: ThreadMenuProps): ReactElement {
	const { t } = useTranslation('chat');
	const navigation = useAppNavigation();
	const { closeScreen } = useScreenExit();
	const blockStudent = useBlockStudent();
	const { nickname } = peer;

	async function blockPeer(): Promise<void> {
		if (await blockStudent(peer)) {
			onBlocked();
			closeScreen();
		}
	}

	return (
		<OverflowMenu
			title={nickname}
			actions={[
				{
					label: t('thread.report', { nickname }),
					icon: 'flag-outline',
					onPress: () =>
						navigation.navigate('Report', { targetType: 'user', targetId: peer.id, author: peer }),
				},
				{
					label: t('thread.block', { nickname }),
					icon: 'cancel',
					isDestructive: true,
					onPress: blockPeer,
				},
			]}
		/>
	);
}
