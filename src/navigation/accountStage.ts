import { isOnboardedStudent, type Me } from '../api/account';

/** Decides which screens exist. */
export type AccountStage = 'signedOut' | 'loading' | 'onboarding' | 'student' | 'moderator';

export function getAccountStage(isSignedIn: boolean, user: Me | undefined): AccountStage {
	if (!isSignedIn) {
		return 'signedOut';
	}
	if (!user) {
		return 'loading';
	}
	if (user.role === 'moderator') {
		return 'moderator';
	}
	return isOnboardedStudent(user) ? 'student' : 'onboarding';
}
