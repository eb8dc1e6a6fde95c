/** A WebAuthn structure in its JSON form, with binary fields in base64url. */
export type WebAuthnJson = Record<string, unknown>;

export type PasskeyResult =
	| { status: 'completed'; credential: WebAuthnJson }
	| { status: 'cancelled' }
	/** From `getPasskey`: the device has no passkey for this app. */
	| { status: 'notFound' }
	/** From `createPasskey`: the device already has a passkey for this account. */
	| { status: 'alreadyRegistered' };

/** `options` is the `publicKey` member of the server's challenge. Other failures reject. */
export interface PasskeyService {
	isSupported(): boolean;
	createPasskey(options: WebAuthnJson): Promise<PasskeyResult>;
	getPasskey(options: WebAuthnJson): Promise<PasskeyResult>;
}
