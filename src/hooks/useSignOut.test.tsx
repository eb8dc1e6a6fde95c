import { screen } from '@testing-library/react-native';
import { buildMe } from '../../test/factories/account';
import { buildOutboxEntry } from '../../test/factories/chat';
import { renderApp } from '../../test/renderApp';
import { insertOutboxRow } from '../storage/outbox';

test('signing out during a change of school warns about unsent messages', async () => {
	const { user } = await renderApp({
		me: buildMe({ status: 'unverified' }),
		configureServices: ({ database }) => insertOutboxRow(database, buildOutboxEntry()),
	});

	await user.press(screen.getByRole('button', { name: 'More options' }));
	await user.press(screen.getByRole('button', { name: /Sign out/ }));

	expect(await screen.findByText(/1 message hasn’t been sent yet/)).toBeOnTheScreen();
});
