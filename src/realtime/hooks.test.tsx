import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createChatBackend } from '../../test/chatBackend';
import { buildNewAccount } from '../../test/factories/account';
import { renderInApp } from '../../test/renderApp';
import { useMe } from '../api/account';
import { useConnectionStatus, useRealtimeEvent } from './hooks';

function AccountStatus({ onReady = () => {} }) {
	useRealtimeEvent('connection:ready', onReady);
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

test('a useRealtimeEvent subscription remains after a reconnection', async () => {
	const { deviceOptions, server } = createChatBackend();
	const onReady = jest.fn();
	await renderInApp(<AccountStatus onReady={onReady} />, deviceOptions);
	await screen.findByText('verified, connected');

	server.closeConnections(4401);

	await waitFor(() => expect(onReady).toHaveBeenCalledTimes(2));
});
