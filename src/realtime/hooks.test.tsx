import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createChatBackend } from '../../test/chatBackend';
import { buildNewAccount } from '../../test/factories/account';
import { renderInApp } from '../../test/renderApp';
import { useMe } from '../api/account';
import { useConnectionStatus, useReconnection } from './hooks';

function AccountStatus({ onReconnection = () => {} }) {
	useReconnection(onReconnection);
	return <Text>{`${useMe().data?.status}, ${useConnectionStatus()}`}</Text>;
}

test('account:changed refetches the account of a pending student', async () => {
	const { api, deviceOptions, me, server } = createChatBackend(
		buildNewAccount({ status: 'pending' }),
	);
	await renderInApp(<AccountStatus />, deviceOptions);
	await screen.findByText('pending, connected');

	api.setReply('GET /me', { ...me, status: 'verified' });
	server.publishEvent({ event: 'account:changed' });

	expect(await screen.findByText('verified, connected')).toBeOnTheScreen();
});

test('useReconnection runs for the first connection and for each later one', async () => {
	const { deviceOptions, server } = createChatBackend();
	const onReconnection = jest.fn();
	await renderInApp(<AccountStatus onReconnection={onReconnection} />, deviceOptions);
	await screen.findByText('verified, connected');

	server.closeConnections(4401);

	await waitFor(() => expect(onReconnection).toHaveBeenCalledTimes(2));
});
