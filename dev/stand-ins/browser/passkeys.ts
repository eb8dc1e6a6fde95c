import type { PasskeyResult, PasskeyService } from '../../../src/services/passkeys';

async function awaitCredential(request: Promise<Credential | null>): Promise<PasskeyResult> {
	try {
		const credential = (await request) as PublicKeyCredential;
		return { status: 'completed', credential: credential.toJSON() };
	} catch (error) {
		// Browsers report a missing passkey as a cancellation, so `notFound` never occurs here.
		if (error instanceof DOMException && error.name === 'NotAllowedError') {
			return { status: 'cancelled' };
		}
		if (error instanceof DOMException && error.name === 'InvalidStateError') {
			return { status: 'alreadyRegistered' };
		}
		throw error;
	}
}

export const passkeys: PasskeyService = {
	isSupported: () => 'PublicKeyCredential' in window,
	createPasskey: (options: unknown) => {
		const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
			options as PublicKeyCredentialCreationOptionsJSON,
		);
		return awaitCredential(navigator.credentials.create({ publicKey }));
	},
	getPasskey: (options: unknown) => {
		const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
			options as PublicKeyCredentialRequestOptionsJSON,
		);
		return awaitCredential(navigator.credentials.get({ publicKey }));
	},
};
