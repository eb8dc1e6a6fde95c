import {
	ACCESSIBLE,
	getGenericPassword,
	resetGenericPassword,
	setGenericPassword,
	STORAGE_TYPE,
} from 'react-native-keychain';

import type { Tokens, TokenStorage } from '../tokenStorage';

const KEYCHAIN_SERVICE = 'app.hallnote.session';

export const tokenStorage: TokenStorage = {
	async loadTokens() {
		const entry = await getGenericPassword({ service: KEYCHAIN_SERVICE });
		return entry ? (JSON.parse(entry.password) as Tokens) : null;
	},

	async saveTokens(tokens) {
		const result = await setGenericPassword('tokens', JSON.stringify(tokens), {
			service: KEYCHAIN_SERVICE,
			// A refresh token that a backup restored on a second device would revoke the session.
			accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
			storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
		});
		if (!result) {
			throw new Error(`The keychain did not store the entry ${KEYCHAIN_SERVICE}`);
		}
	},

	async clearTokens() {
		await resetGenericPassword({ service: KEYCHAIN_SERVICE });
	},
};
