import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getItems } from '../../../api/pagination';
import { findListedThread, type Thread, useThreads } from '../../../api/threads';
import { useNotificationToggles } from '../../../hooks/useNotificationToggles';
import { buildThreadLink, THREAD_LIST_LINK } from '../../../navigation/notificationLinks';
import { type Banner, useBanners } from './useBanners';
import { useVisibleRoute } from './useVisibleRoute';

/** Displays the last unread message of each thread. The socket keeps the thread list current. */
export function MessageBanners(): null {
	const { t } = useTranslation('notifications', { keyPrefix: 'banners' });
	const queryClient = useQueryClient();
	const { isEnabled } = useNotificationToggles();
	const getVisibleRoute = useVisibleRoute();
	const threads = getItems(useThreads().data);

	function isThreadVisible(threadId: string): boolean {
		const route = getVisibleRoute();
		const target = route?.name === 'Thread' && route.params;
		return !!target && findListedThread(queryClient, target)?.id === threadId;
	}

	function buildBanner({ id, peer, lastMessage, unreadCount }: Thread): Banner | undefined {
		if (unreadCount === 0 || lastMessage?.senderId !== peer.id || lastMessage.isHidden) {
			return undefined;
		}
		return {
			id,
			sourceId: lastMessage.id,
			title: peer.nickname,
			body: isEnabled('messagePreviews') ? (lastMessage.text ?? t('photo')) : t('message'),
			link: buildThreadLink(id),
			isSilenced: () => !isEnabled('messages') || isThreadVisible(id),
		};
	}

	useBanners({
		channel: 'messages',
		banners: threads.map(buildBanner).filter((banner) => banner !== undefined),
		buildSummary: (threadCount) => ({
			title: t('messageSummary', { threadCount }),
			link: THREAD_LIST_LINK,
		}),
	});
	return null;
}
