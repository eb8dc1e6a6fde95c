import { hasErrorCode } from '../../api/errors';
import { type Enrollment, useVerifyLocation } from '../../api/verifications';
import { useServices } from '../../providers/ServicesProvider';

/** A less accurate fix can fail the check although the student is at school. */
const MAX_RELIABLE_ACCURACY_METERS = 200;

export type PermissionRefusal = 'denied' | 'blocked';
export type LocationFailure = 'tooFar' | 'inaccurate' | 'mocked' | 'unavailable' | 'rateLimited';
type LocationOutcome = 'verified' | PermissionRefusal | LocationFailure;

/** Returns a function that reads one fix and has the server check it. Other errors reject. */
export function useLocationCheck(): (enrollment: Enrollment) => Promise<LocationOutcome> {
	const { location } = useServices();
	const verifyLocation = useVerifyLocation();

	return async (enrollment) => {
		const result = await location.getCurrentLocation();
		if (result.status !== 'located') {
			return result.status;
		}
		const { fix } = result;
		if (fix.isMocked) {
			return 'mocked';
		}

		try {
			await verifyLocation.mutateAsync({ enrollment, fix });
			return 'verified';
		} catch (error) {
			if (hasErrorCode(error, 'too_far_from_school')) {
				return fix.accuracyMeters > MAX_RELIABLE_ACCURACY_METERS ? 'inaccurate' : 'tooFar';
			}
			if (hasErrorCode(error, 'rate_limited')) {
				return 'rateLimited';
			}
			throw error;
		}
	};
}
