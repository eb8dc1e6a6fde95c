import {
	Passkey,
	type PasskeyCreateRequest,
	type PasskeyError,
	type PasskeyGetRequest,
} from 'react-native-passkey';

import type { PasskeyResult, PasskeyService } from '../passkeys';

async function completeCeremony(ceremony: Promise<object>): Promise<PasskeyResult> {
	try {
		return { status: 'completed', credential: { ...(await ceremony) } };
	} catch (rejection) {
		// The library rejects with plain objects rather than Error instances.
		const { error: code, message } = rejection as PasskeyError;
		switch (code) {
			case 'UserCancelled':
				return { status: 'cancelled' };
			case 'NoCredentials':
				return { status: 'notFound' };
			case 'CredentialAlreadyExists':
				return { status: 'alreadyRegistered' };
			default:
				throw new Error(`The passkey request failed with ${code}: ${message}`);
		}
	}
}

export const passkeys: PasskeyService = {
	isSupported: () => Passkey.isSupported(),
	createPasskey: (options) =>
		completeCeremony(Passkey.create(options as unknown as PasskeyCreateRequest)),
	getPasskey: (options) => completeCeremony(Passkey.get(options as unknown as PasskeyGetRequest)),
};
