import type { ReactElement } from 'react';
import type { Me } from '../../api/account';
import type { School } from '../../api/schools';
import { CommunityRulesScreen } from '../../screens/onboarding/CommunityRulesScreen';
import { ProfileSetupScreen } from '../../screens/onboarding/ProfileSetupScreen';
import { SchoolProofScreen } from '../../screens/onboarding/SchoolProofScreen';
import { SchoolSearchScreen } from '../../screens/onboarding/SchoolSearchScreen';
import { VerificationStatusScreen } from '../../screens/onboarding/VerificationStatusScreen';
import { Stack } from '../Stack';

export type OnboardingParamList = {
	CommunityRules: undefined;
	SchoolSearch: undefined;
	SchoolProof: { school: School };
	VerificationStatus: undefined;
	ProfileSetup: undefined;
};

/** The first screen returned is the one that the account starts on. */
export function renderOnboardingScreens(user: Me): ReactElement {
	if (user.status === 'verified' || user.status === 'suspended') {
		return <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />;
	}
	if (!user.hasAcceptedRules) {
		return <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />;
	}
	const hasStatusToExplain = user.status !== 'unverified' || user.requiresPhotoVerification;
	return (
		<>
			{hasStatusToExplain && (
				<Stack.Screen name="VerificationStatus" component={VerificationStatusScreen} />
			)}
			<Stack.Screen name="SchoolSearch" component={SchoolSearchScreen} />
			<Stack.Screen name="SchoolProof" component={SchoolProofScreen} />
		</>
	);
}
