import { useEffect } from 'react';
import type { Message } from '../../api/messageHistory';
import { type ThreadDetails, useMarkThreadRead } from '../../api/threads';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useConnectionStatus } from '../../realtime/hooks';

/** Marks the peer's messages as read while the thread is on screen and the app is in the foreground. */
export function useReadMark(thread: ThreadDetails, messages: Message[]): void {
	const { mutate: markRead } = useMarkThreadRead(thread.id);
	const isScreenVisible = useIsScreenVisible();
	const isConnected = useConnectionStatus() === 'connected';
	const canMarkRead = isScreenVisible && isConnected;
	const sequenceNumber = messages.find(
		(message) => message.senderId === thread.peer.id,
	)?.sequenceNumber;

	useEffect(() => {
		if (canMarkRead && sequenceNumber !== undefined) {
			markRead(sequenceNumber);
		}
	}, [canMarkRead, markRead, sequenceNumber]);
}
