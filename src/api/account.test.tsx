import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createDeferred } from '../../test/deferred';
import { buildMe, buildModerator, buildNewAccount } from '../../test/factories/account';
import { renderInApp } from '../../test/renderApp';
import { createTestDevice } from '../../test/testDevice';
import { accountKeys, type Me, setCachedBalances, useBadges } from './account';

function BadgeStatus() {
	return <Text>{useBadges().status}</Text>;
}

test('setCachedBalances keeps the balance that it is not given', async () => {
	const me = buildMe({ coins: 5, primeCoins: 30 });
	const { queryClient } = (await createTestDevice({ me })).runtime;

	setCachedBalances(queryClient, { coins: 0 });

	expect(queryClient.getQueryData(accountKeys.me)).toEqual({ ...me, coins: 0 });
});

test('an older GET /me does not overwrite a newer balance', async () => {
	const me = buildMe({ coins: 0 });
	const { queryClient } = (await createTestDevice({ me })).runtime;
	const response = createDeferred<Me>();
	const refetch = queryClient.prefetchQuery({
		queryKey: accountKeys.me,
		queryFn: () => response.promise,
		staleTime: 0,
	});

	setCachedBalances(queryClient, { coins: 5 });
	response.resolve(me);
	await refetch;

	expect(queryClient.getQueryData(accountKeys.me)).toMatchObject({ coins: 5 });
});

test('useBadges loads for a student', async () => {
	await renderInApp(<BadgeStatus />);

	expect(await screen.findByText('success')).toBeOnTheScreen();
});

test.each([
	['a moderator', buildModerator()],
	['an unverified account', buildNewAccount()],
])('useBadges sends no request for %s', async (_description, me) => {
	const { api } = await renderInApp(<BadgeStatus />, { me });

	expect(api.getRequests('GET /me')).toHaveLength(1);
	expect(api.getRequests('GET /badges')).toEqual([]);
});
