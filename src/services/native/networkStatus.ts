import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatusService } from '../networkStatus';

export function createNetworkStatusService(): NetworkStatusService {
	// By default NetInfo polls a Google URL on iOS, and the app contacts only its own server.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	return {
		// `isConnected` is null while the state is unknown, which must not show the offline banner.
		subscribe: (listener) =>
			NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
	};
}
