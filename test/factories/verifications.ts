import type { Me } from '../../src/api/account';
import type { LocationFix, LocationResult } from '../../src/services/location';
import { buildMe, buildNewAccount } from './account';

/** An account that has accepted the rules and has no school yet. */
export function buildApplicant(): Me {
	return buildNewAccount({ hasAcceptedRules: true });
}

/** A student who has requested a verification and has no profile yet. */
export function buildEnrolledStudent(status: Me['status'], overrides: Partial<Me> = {}): Me {
	return buildMe({ status, nickname: null, gender: null, ...overrides });
}

export function buildLocationResult(overrides: Partial<LocationFix> = {}): LocationResult {
	return {
		status: 'located',
		fix: { latitude: 37.5, longitude: 127, accuracyMeters: 15, isMocked: false, ...overrides },
	};
}
