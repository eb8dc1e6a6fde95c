import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` through the screen reader whenever it changes. iOS has no live regions. */
export function useAnnouncement(message?: string): void {
	useEffect(() => {
		if (message) {
			AccessibilityInfo.announceForAccessibility(message);
		}
	}, [message]);
}
