import type { ReactElement } from 'react';
import type { Me } from '../../api/account';
import { BlankScreen } from '../BlankScreens';
import { Stack } from '../Stack';

export type OnboardingParamList = {
	CommunityRules: undefined;
	SchoolSearch: undefined;
	SchoolProof: { schoolId: string };
	VerificationStatus: undefined;
	ProfileSetup: undefined;
};

/** The first screen returned is the one that the account starts on. */
export function renderOnboardingScreens(_user: Me): ReactElement {
	return <Stack.Screen name="CommunityRules" component={BlankScreen} />;
}
