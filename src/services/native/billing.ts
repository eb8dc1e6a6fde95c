import type { BillingService, BillingStatus } from '../billing';

async function getUnavailableStatus(): Promise<BillingStatus> {
	return { state: 'unavailable' };
}

/** The app links no billing library, so a release build cannot sell Prime. */
export const billing: BillingService = {
	getStatus: getUnavailableStatus,
	buy: getUnavailableStatus,
	restore: getUnavailableStatus,
	onUpdate: () => () => {},
};
