import type { LocationFix, LocationResult, LocationService } from '../../../src/services/location';
import { SCHOOL_COORDINATES } from '../../seed/coordinates';
import { deviceState, updateDeviceSettings, type LocationSetting } from './deviceState';

/** About 2.2 km north of the school. */
const FAR_LATITUDE = SCHOOL_COORDINATES.latitude + 0.02;

function createLocatedResult(overrides: Partial<LocationFix> = {}): LocationResult {
	return {
		status: 'located',
		fix: { ...SCHOOL_COORDINATES, accuracyMeters: 15, isMocked: false, ...overrides },
	};
}

const results: Record<LocationSetting, LocationResult> = {
	atSchool: createLocatedResult(),
	far: createLocatedResult({ latitude: FAR_LATITUDE }),
	inaccurate: createLocatedResult({ latitude: FAR_LATITUDE, accuracyMeters: 3000 }),
	mocked: createLocatedResult({ isMocked: true }),
	unavailable: { status: 'unavailable' },
	denied: { status: 'denied' },
	blocked: { status: 'blocked' },
};

export const location: LocationService = {
	getCurrentLocation: async () => results[deviceState.settings.read().location],
	// Acts as a user who grants the permission in the system settings.
	openSettings: async () => updateDeviceSettings({ location: 'atSchool' }),
};
