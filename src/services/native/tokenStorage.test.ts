import { setGenericPassword } from 'react-native-keychain';

import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => {
	const entries = new Map();
	return {
		ACCESSIBLE: {},
		STORAGE_TYPE: {},
		getGenericPassword: async ({ service }) => entries.get(service) ?? false,
		resetGenericPassword: async ({ service }) => entries.delete(service),
		setGenericPassword: jest.fn(async (username, password, { service }) => {
			entries.set(service, { username, password });
			return { service };
		}),
	};
});

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

test('loads the tokens that were saved', async () => {
	await tokenStorage.saveTokens(TOKENS);

	expect(await tokenStorage.loadTokens()).toEqual(TOKENS);
});

test('loads null after the tokens are cleared', async () => {
	await tokenStorage.saveTokens(TOKENS);

	await tokenStorage.clearTokens();

	expect(await tokenStorage.loadTokens()).toBeNull();
});

test('rejects when the keychain does not store the tokens', async () => {
	setGenericPassword.mockResolvedValueOnce(false);

	await expect(tokenStorage.saveTokens(TOKENS)).rejects.toThrow('did not store');
});
