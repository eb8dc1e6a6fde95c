import { randomUUID } from 'node:crypto';
import type { PasskeySummary } from '../../src/api/passkeys';

export const PASSKEY_CHALLENGE = {
	ceremonyId: 'ceremony-1',
	options: { challenge: 'Y2hhbGxlbmdl' },
};

export function buildPasskey(overrides: Partial<PasskeySummary> = {}): PasskeySummary {
	const createdAt = new Date().toISOString();
	return { id: randomUUID(), platform: 'ios', createdAt, lastUsedAt: null, ...overrides };
}
