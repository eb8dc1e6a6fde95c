import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../../providers/ServicesProvider';
import type { LocalNotification, NotificationChannel } from '../../../services/notifications';
import { claimUnannouncedIds } from '../../../storage/announcedItems';

/** More new banners than this at one time become one summary. */
const MAX_SEPARATE_BANNER_COUNT = 3;

export interface Banner extends Omit<LocalNotification, 'channel'> {
	/** The notification or message that the banner announces. */
	sourceId: string;
	isSilenced(): boolean;
}

interface BannerOptions {
	channel: NotificationChannel;
	/** One for each unread item. */
	banners: Banner[];
	buildSummary(bannerCount: number): Pick<LocalNotification, 'title' | 'link'>;
}

/**
 * Displays each banner once, also across launches, and removes it from the system's tray when its
 * item is read or disappears.
 */
export function useBanners({ channel, banners, buildSummary }: BannerOptions): void {
	const { database, notifications } = useServices();
	const previousIdsRef = useRef<string[]>([]);
	const summaryId = `${channel}-summary`;

	const cancelOutdatedBanners = useEffectEvent(async () => {
		const currentIds = banners.length > 0 ? [summaryId, ...banners.map(({ id }) => id)] : [];
		const outdatedIds = previousIdsRef.current.filter((id) => !currentIds.includes(id));
		previousIdsRef.current = currentIds;
		await Promise.all(outdatedIds.map((id) => notifications.cancelNotification(id)));
	});

	const sourceIds = banners.map(({ sourceId }) => sourceId);
	const displayNewBanners = useEffectEvent(async () => {
		const newIds = await claimUnannouncedIds(database, channel, sourceIds);
		const newBanners = banners.filter(
			(banner) => newIds.includes(banner.sourceId) && !banner.isSilenced(),
		);
		if (newBanners.length > MAX_SEPARATE_BANNER_COUNT) {
			const summary = buildSummary(newBanners.length);
			return notifications.displayNotification({ ...summary, id: summaryId, channel });
		}
		// The lists are newest first, and the banner that is displayed last stays on top.
		for (const { id, title, body, link } of newBanners.reverse()) {
			await notifications.displayNotification({ id, channel, title, body, link });
		}
	});

	const sourceKey = sourceIds.join();
	useEffect(() => {
		// A failure needs no message: the badges and lists still show the item.
		void Promise.allSettled([cancelOutdatedBanners(), displayNewBanners()]);
	}, [sourceKey]);
}
