import { screen } from '@testing-library/react-native';
import { buildMe, buildSuspendedMe } from '../../../test/factories/account';
import { buildUploadedPhoto } from '../../../test/factories/photos';
import { createErrorResponse, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

async function renderEditProfile(me = buildMe()) {
	const api = new FakeApi().setReply('PATCH /me', me);
	const { user } = await renderApp({ api, me, route: { name: 'EditProfile' } });
	const pressButton = async (name: string | RegExp) =>
		user.press(await screen.findByRole('button', { name, disabled: false }));

	return {
		api,
		pressButton,
		enterNickname: (nickname: string) => user.paste(screen.getByLabelText('Nickname'), nickname),
		/** Resolves to the request body. */
		async saveProfile() {
			await pressButton('Save');
			await screen.findByText('Profile saved.');
			return api.getRequests('PATCH /me')[0].body;
		},
	};
}

test('Save is disabled while nothing has changed', async () => {
	await renderEditProfile();

	expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a new nickname is sent without the avatar', async () => {
	const { enterNickname, saveProfile } = await renderEditProfile();

	await enterNickname(' Haneul ');

	expect(await saveProfile()).toEqual({ nickname: 'Haneul' });
});

test('a new photo is sent without the nickname', async () => {
	const { api, pressButton, saveProfile } = await renderEditProfile();
	const photo = buildUploadedPhoto();
	api.setReply('POST /uploads', photo);

	await pressButton(/Add a profile photo/);
	await pressButton('Choose from my photos');

	expect(await saveProfile()).toEqual({ avatar: photo.path });
});

test('a suspended student can remove the photo', async () => {
	const me = buildSuspendedMe({ avatarUrl: 'https://example.com/avatar.jpg' });
	const { pressButton, saveProfile } = await renderEditProfile(me);

	await pressButton('Remove photo');

	expect(await saveProfile()).toEqual({ avatar: null });
});

test('a suspended student is offered no new photo', async () => {
	await renderEditProfile(buildSuspendedMe());

	expect(screen.queryByRole('button', { name: /profile photo/ })).not.toBeOnTheScreen();
});

test('a suspended student cannot edit the nickname', async () => {
	await renderEditProfile(buildSuspendedMe());

	expect(screen.getByLabelText('Nickname')).toBeDisabled();
});

test('a refused nickname stays in the field with its error', async () => {
	const { api, enterNickname, pressButton } = await renderEditProfile();
	api.setReply('PATCH /me', createErrorResponse(409, 'nickname_taken', 'nickname'));
	await enterNickname('Haneul');

	await pressButton('Save');

	await screen.findByText(/already has that nickname/);
	expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Haneul');
});

test('closing with an unsaved change asks first', async () => {
	const { enterNickname, pressButton } = await renderEditProfile();
	await enterNickname('Haneul');

	await pressButton('Close');

	expect(await screen.findByText('Discard your draft?')).toBeOnTheScreen();
});
