import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
	openSettings,
	PERMISSIONS,
	request,
	requestLocationAccuracy,
	requestMultiple,
} from 'react-native-permissions';

import type { LocationResult, LocationService } from '../location';
import type { PermissionStatus } from '../permission';
import { convertPermissionStatus } from './permissions';

const FIX_TIMEOUT_MS = 15_000;
/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const FULL_ACCURACY_PURPOSE_KEY = 'SchoolVerification';

async function requestIosPermission(): Promise<PermissionStatus> {
	const status = convertPermissionStatus(await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE));
	if (status === 'granted') {
		// Prompts only if Precise Location is off. If the prompt fails, the fix is approximate.
		await requestLocationAccuracy({ purposeKey: FULL_ACCURACY_PURPOSE_KEY }).catch(() => {});
	}
	return status;
}

async function requestAndroidPermission(): Promise<PermissionStatus> {
	// Android 12 ignores a request for the fine permission alone. Either choice in its prompt,
	// precise or approximate, grants the coarse permission.
	const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
	const statuses = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
	return convertPermissionStatus(statuses[ACCESS_COARSE_LOCATION]);
}

function readLocationFix(): Promise<LocationResult> {
	return new Promise((resolve) => {
		Geolocation.getCurrentPosition(
			({ coords: { latitude, longitude, accuracy }, mocked = false }) =>
				resolve({
					status: 'located',
					fix: { latitude, longitude, accuracyMeters: accuracy, isMocked: mocked },
				}),
			() => resolve({ status: 'unavailable' }),
			{
				accuracy: { android: 'high', ios: 'hundredMeters' },
				maximumAge: 0,
				timeout: FIX_TIMEOUT_MS,
			},
		);
	});
}

export const location: LocationService = {
	async getCurrentLocation() {
		const status =
			Platform.OS === 'ios' ? await requestIosPermission() : await requestAndroidPermission();
		return status === 'granted' ? readLocationFix() : { status };
	},
	openSettings: () => openSettings('application'),
};
