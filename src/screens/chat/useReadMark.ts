import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import type { Message } from '../../api/messageHistory';
import { type ThreadDetails, useMarkThreadRead } from '../../api/threads';
import { useConnectionStatus } from '../../realtime/hooks';

/** Marks the peer's messages as read while the thread is on screen and the app is in the foreground. */
export function useReadMark(thread: ThreadDetails, messages: Message[]): void {
	const { mutate: markRead } = useMarkThreadRead(thread.id);
	const isScreenFocused = useIsFocused();
	const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
	const isConnected = useConnectionStatus() === 'connected';
	const canMarkRead = isScreenFocused && isAppActive && isConnected;
	const sequenceNumber = messages.find(
		(message) => message.senderId === thread.peer.id,
	)?.sequenceNumber;

	useEffect(() => {
		if (canMarkRead && sequenceNumber !== undefined) {
			markRead(sequenceNumber);
		}
	}, [canMarkRead, markRead, sequenceNumber]);
}
