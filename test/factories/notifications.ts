import { randomUUID } from 'node:crypto';
import type { Notification } from '../../src/api/notifications';
import { buildQuestion } from './votes';

export const HANEUL = { id: 'id-Haneul', nickname: 'Haneul', avatarUrl: null };

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
	const { kind = 'vote' } = overrides;
	return {
		id: randomUUID(),
		kind,
		isRead: false,
		visibleAt: new Date().toISOString(),
		itemId: randomUUID(),
		itemText: null,
		color: null,
		question: kind === 'vote' ? buildQuestion() : null,
		actor: null,
		...overrides,
	};
}
