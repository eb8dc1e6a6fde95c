import NetInfo from '@react-native-community/netinfo';

import { createNetworkStatusService } from './networkStatus';

jest.mock('@react-native-community/netinfo', () =>
	require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
	[true, true],
	[false, false],
	[null, true],
])('reports isConnected=%s as isOnline=%s', (isConnected, expectedIsOnline) => {
	NetInfo.addEventListener.mockImplementation((handleState) => handleState({ isConnected }));
	const listener = jest.fn();

	createNetworkStatusService().subscribe(listener);

	expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('turns off the reachability requests to a third party', () => {
	createNetworkStatusService();

	expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
