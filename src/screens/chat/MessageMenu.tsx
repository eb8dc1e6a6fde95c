import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Thread } from '../../api/threads';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../providers/ServicesProvider';
import { useConnectionStatus } from '../../realtime/hooks';
import { isStored, type TimelineItem } from './timeline';
import { useDiscardEntry } from './useDiscardEntry';

interface MessageMenuProps {
	item: TimelineItem;
	peer: Thread['peer'];
	isOpen: boolean;
	onClose(): void;
}

export function MessageMenu({ item, peer, ...sheetProps }: MessageMenuProps): ReactElement {
	const { t } = useTranslation('chat', { keyPrefix: 'message' });
	const { showToast, showErrorToast } = useToast();
	const { clipboard } = useServices();
	const navigation = useAppNavigation();
	const discardEntry = useDiscardEntry();
	const isConnected = useConnectionStatus() === 'connected';

	const actions: SheetAction[] = [];
	const { text } = item;
	if (text) {
		const copyText = (): Promise<void> =>
			clipboard.copyText(text).then(() => showToast(t('copied')), showErrorToast);
		actions.push({ label: t('copy'), icon: 'content-copy', onPress: copyText });
	}
	if (isStored(item) && item.senderId === peer.id) {
		actions.push({
			label: t('report'),
			icon: 'flag-outline',
			isDestructive: true,
			onPress: () =>
				navigation.navigate('Report', { targetType: 'message', targetId: item.id, author: peer }),
		});
	}
	if (!isStored(item)) {
		actions.push({
			label: t('discard'),
			icon: 'trash-can-outline',
			isDestructive: true,
			// A message that is being sent can no longer be taken back.
			disabled: isConnected && !item.failure,
			onPress: () => discardEntry(item.clientId),
		});
	}

	return (
		<ActionSheet
			{...sheetProps}
			isOpen={sheetProps.isOpen && actions.length > 0}
			title={t('options')}
			// The sheet can cover the selected bubble.
			header={
				!!text && (
					<AppText color="supportingText" numberOfLines={3}>
						“{text}”
					</AppText>
				)
			}
			actions={actions}
		/>
	);
}
