import { billing } from './billing';

test.each(['getStatus', 'buy', 'restore'])('%s reports billing as unavailable', async (method) => {
	expect(await billing[method]('account-1')).toEqual({ state: 'unavailable' });
});
