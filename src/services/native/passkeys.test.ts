import { Passkey } from 'react-native-passkey';

import { passkeys } from './passkeys';

jest.mock('react-native-passkey', () => ({ Passkey: { create: jest.fn(), get: jest.fn() } }));

const OPTIONS = { challenge: 'Y2hhbGxlbmdl', rpId: 'hallnote.example' };

test('returns the credential that answers the challenge', async () => {
	const credential = { id: 'a2V5', response: { signature: 'c2lnbmF0dXJl' } };
	Passkey.get.mockResolvedValue(credential);

	expect(await passkeys.getPasskey(OPTIONS)).toEqual({ status: 'completed', credential });
	expect(Passkey.get).toHaveBeenCalledWith(OPTIONS);
});

test.each([
	['UserCancelled', 'cancelled'],
	['NoCredentials', 'notFound'],
])('reports %s during sign-in as %s', async (code, status) => {
	Passkey.get.mockRejectedValue({ error: code, message: 'From the system' });

	expect(await passkeys.getPasskey(OPTIONS)).toEqual({ status });
});

test('reports a passkey that the device already has', async () => {
	Passkey.create.mockRejectedValue({ error: 'CredentialAlreadyExists', message: 'Excluded' });

	expect(await passkeys.createPasskey(OPTIONS)).toEqual({ status: 'alreadyRegistered' });
});

test('rejects with the code of any other failure', async () => {
	Passkey.create.mockRejectedValue({ error: 'BadConfiguration', message: 'No associated domain' });

	await expect(passkeys.createPasskey(OPTIONS)).rejects.toThrow('BadConfiguration');
});
