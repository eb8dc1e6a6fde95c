import Clipboard from '@react-native-clipboard/clipboard';
import { randomUUID } from 'expo-crypto';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
// Expo replaces the global `fetch` with one that rejects React Native's `{uri}` form parts.
import { fetch } from 'whatwg-fetch';

import type { Services } from '..';
import { openWebSocket } from '../socket';
import { uploadWithProgress } from '../uploadWithProgress';
import { billing } from './billing';
import { openDatabase } from './database';
import { haptics } from './haptics';
import { location } from './location';
import { createNetworkStatusService } from './networkStatus';
import { createNotificationService } from './notifications';
import { passkeys } from './passkeys';
import { photos } from './photos';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export function createNativeServices(): Services {
	return {
		billing,
		clipboard: { copyText: async (text) => Clipboard.setString(text) },
		database: openDatabase(),
		fetch,
		haptics,
		locale: { getLanguageTags: () => getLocales().map((locale) => locale.languageTag) },
		location,
		networkStatus: createNetworkStatusService(),
		notifications: createNotificationService(),
		openSocket: openWebSocket,
		passkeys,
		photos,
		sharing,
		splashScreen: { hideSplashScreen: () => BootSplash.hide({ fade: true }) },
		tokenStorage,
		upload: uploadWithProgress,
		uuid: { createUuid: randomUUID },
	};
}
