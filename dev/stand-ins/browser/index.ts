import type { Services } from '../../../src/services';
import type { BillingService } from '../../../src/services/billing';
import { openWebSocket } from '../../../src/services/socket';
import { createToolsClient, TOOLS_PATH } from '../../toolsClient';
import { createBillingStandIn } from '../billing';
import { openDatabase } from './database';
import { deviceState } from './deviceState';
import { location } from './location';
import { createNetworkStatus, fetchWhenOnline, uploadWhenOnline } from './network';
import { notifications } from './notifications';
import { passkeys } from './passkeys';
import { photos } from './photos';
import { clipboard, sharing } from './sharing';

function createBilling(): BillingService {
	const { settings, subscriptions } = deviceState;
	const billing = createBillingStandIn({
		issueReceipt: createToolsClient(TOOLS_PATH).issueReceipt,
		initialPurchaseResult: settings.read().purchaseResult,
		initialSubscriptions: subscriptions.read(),
		onSubscriptionsChange: subscriptions.write,
	});
	settings.subscribe(() => billing.setPurchaseResult(settings.read().purchaseResult));
	return billing;
}

export async function createBrowserServices(): Promise<Services> {
	return {
		billing: createBilling(),
		clipboard,
		database: await openDatabase(),
		fetch: fetchWhenOnline,
		haptics: { playHaptic: () => {} },
		locale: { getLanguageTags: () => [...navigator.languages] },
		location,
		networkStatus: createNetworkStatus(),
		notifications,
		openSocket: openWebSocket,
		passkeys,
		photos,
		sharing,
		splashScreen: { hideSplashScreen: async () => document.getElementById('splash')?.remove() },
		tokenStorage: {
			loadTokens: async () => deviceState.tokens.read(),
			saveTokens: async (tokens) => deviceState.tokens.write(tokens),
			clearTokens: async () => deviceState.tokens.write(null),
		},
		upload: uploadWhenOnline,
		uuid: { createUuid: () => crypto.randomUUID() },
	};
}
