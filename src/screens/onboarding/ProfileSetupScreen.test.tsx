import { screen, waitFor } from '@testing-library/react-native';
import { buildUploadedPhoto } from '../../../test/factories/photos';
import { buildEnrolledStudent } from '../../../test/factories/verifications';
import { createErrorResponse, failConnection, FakeApi, neverRespond } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

async function renderProfileSetup() {
	const api = new FakeApi()
		.setReply('GET /nicknames/availability', { isAvailable: true })
		.setReply('POST /me/profile', neverRespond);
	const { user } = await renderApp({ api, me: buildEnrolledStudent('verified') });
	const enterNickname = (nickname: string) =>
		user.paste(screen.getByLabelText('Nickname'), nickname);

	return {
		api,
		user,
		enterNickname,
		listSentProfiles: () => api.getRequests('POST /me/profile').map(({ body }) => body),
		async pickAvatar() {
			await user.press(screen.getByRole('button', { name: /Add a profile photo/ }));
			await user.press(screen.getByRole('button', { name: 'Choose from my photos' }));
		},
		async submitProfile(nickname = 'Mina') {
			await enterNickname(nickname);
			await user.press(screen.getByRole('radio', { name: 'Other or prefer not to say' }));
			await user.press(
				await screen.findByRole('button', { name: 'Enter Hallnote', disabled: false }),
			);
		},
	};
}

test('by default a profile has no avatar and is not suggested to classmates', async () => {
	const { submitProfile, listSentProfiles } = await renderProfileSetup();

	await submitProfile(' Mina ');

	await waitFor(() =>
		expect(listSentProfiles()).toEqual([
			{ nickname: 'Mina', gender: 'x', suggestToClassmates: false },
		]),
	);
});

test.each([
	['available', { isAvailable: true }, /nickname is available/],
	['taken', { isAvailable: false }, /already has that nickname/],
	['blocked', createErrorResponse(422, 'text_blocked', 'nickname'), /words we don’t allow/],
])('typing shows that a nickname is %s', async (_, reply, expectedText) => {
	const { api, enterNickname } = await renderProfileSetup();
	api.setReply('GET /nicknames/availability', reply);

	await enterNickname('Mina');

	expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('one emoji sequence is too short for a nickname', async () => {
	const { submitProfile, listSentProfiles } = await renderProfileSetup();

	await submitProfile('👩🏽‍🚀');

	expect(await screen.findByText('Use 2 to 12 characters.')).toBeOnTheScreen();
	expect(listSentProfiles()).toEqual([]);
});

test('a nickname taken since the check is refused and the form keeps its values', async () => {
	const { api, submitProfile } = await renderProfileSetup();
	api.setReply('POST /me/profile', createErrorResponse(409, 'nickname_taken', 'nickname'));

	await submitProfile();

	expect(await screen.findByText(/already has that nickname/)).toBeOnTheScreen();
	expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Mina');
});

test('a failed avatar upload blocks the form until its retry succeeds', async () => {
	const { api, user, pickAvatar, submitProfile, listSentProfiles } = await renderProfileSetup();
	const photo = buildUploadedPhoto();
	api.setReply('POST /uploads', failConnection);
	await pickAvatar();
	const retryButton = await screen.findByRole('button', { name: 'Try again' });
	expect(screen.getByRole('button', { name: 'Enter Hallnote' })).toBeDisabled();

	api.setReply('POST /uploads', photo);
	await user.press(retryButton);
	await submitProfile();

	await waitFor(() => expect(listSentProfiles()).toMatchObject([{ avatar: photo.path }]));
});

test('a removed avatar is not sent', async () => {
	const { api, user, pickAvatar, submitProfile, listSentProfiles } = await renderProfileSetup();
	api.setReply('POST /uploads', buildUploadedPhoto());
	await pickAvatar();

	await user.press(await screen.findByRole('button', { name: 'Change profile photo' }));
	await user.press(screen.getByRole('button', { name: 'Remove photo' }));
	await submitProfile();

	await waitFor(() => expect(listSentProfiles()).toHaveLength(1));
	expect(listSentProfiles()[0]).not.toHaveProperty('avatar');
});
