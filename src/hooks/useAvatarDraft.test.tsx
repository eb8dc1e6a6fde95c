import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderInApp } from '../../test/renderApp';
import { AvatarField } from '../components/AvatarField';
import { useAvatarDraft } from './useAvatarDraft';

function SavedAvatarForm() {
	const draft = useAvatarDraft('https://hallnote.invalid/avatar.jpg');
	return (
		<>
			<AvatarField draft={draft} nickname="Mina" />
			<Text>{JSON.stringify({ avatar: draft.requestValue })}</Text>
		</>
	);
}

test('an unchanged avatar is omitted from the request', async () => {
	await renderInApp(<SavedAvatarForm />);

	expect(screen.getByText('{}')).toBeOnTheScreen();
});

test('a removed avatar is null in the request', async () => {
	const { user } = await renderInApp(<SavedAvatarForm />);

	await user.press(screen.getByRole('button', { name: 'Change profile photo' }));
	await user.press(screen.getByRole('button', { name: 'Remove photo' }));

	expect(await screen.findByText('{"avatar":null}')).toBeOnTheScreen();
});
