import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
	PERMISSIONS,
	request,
	requestLocationAccuracy,
	requestMultiple,
} from 'react-native-permissions';

import { location } from './location';

jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function setPosition({ accuracy = 12, mocked = undefined } = {}) {
	Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
		onSuccess({ coords: { latitude: 37.55, longitude: 126.92, accuracy }, mocked }),
	);
}

function setAndroidPermissions({ fine, coarse }) {
	requestMultiple.mockResolvedValue({
		[PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: fine,
		[PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: coarse,
	});
}

beforeEach(() => {
	jest.clearAllMocks();
	setPosition();
});

describe('on iOS', () => {
	beforeEach(() => {
		jest.replaceProperty(Platform, 'OS', 'ios');
		request.mockResolvedValue('granted');
	});

	test('returns the fix with its accuracy', async () => {
		expect(await location.getCurrentLocation()).toEqual({
			status: 'located',
			fix: { latitude: 37.55, longitude: 126.92, accuracyMeters: 12, isMocked: false },
		});
	});

	test('does not accept a cached fix', async () => {
		await location.getCurrentLocation();

		expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({ maximumAge: 0 });
	});

	test('reads no fix when the permission is blocked', async () => {
		request.mockResolvedValue('blocked');

		expect(await location.getCurrentLocation()).toEqual({ status: 'blocked' });
		expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
	});

	test('returns an approximate fix when the request for full accuracy fails', async () => {
		requestLocationAccuracy.mockRejectedValueOnce(new Error('prompt declined'));
		setPosition({ accuracy: 4800 });

		expect(await location.getCurrentLocation()).toMatchObject({ fix: { accuracyMeters: 4800 } });
		expect(requestLocationAccuracy).toHaveBeenCalledTimes(1);
	});

	test('reports a timeout as unavailable', async () => {
		Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
			onError({ code: 3, message: 'Location request timed out.' }),
		);

		expect(await location.getCurrentLocation()).toEqual({ status: 'unavailable' });
	});
});

describe('on Android', () => {
	beforeEach(() => {
		jest.replaceProperty(Platform, 'OS', 'android');
	});

	test.each(['denied', 'blocked'])('reads no fix when the permission is %s', async (status) => {
		setAndroidPermissions({ fine: status, coarse: status });

		expect(await location.getCurrentLocation()).toEqual({ status });
		expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
	});

	test('returns an approximate fix when only the coarse permission is granted', async () => {
		setAndroidPermissions({ fine: 'denied', coarse: 'granted' });
		setPosition({ accuracy: 2000 });

		expect(await location.getCurrentLocation()).toMatchObject({ fix: { accuracyMeters: 2000 } });
	});

	test('flags a fix from a mock provider', async () => {
		setAndroidPermissions({ fine: 'granted', coarse: 'granted' });
		setPosition({ mocked: true });

		expect(await location.getCurrentLocation()).toMatchObject({ fix: { isMocked: true } });
	});
});
