import type { ReactElement, ReactNode } from 'react';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import type { SheetAction } from '../../components/ActionSheet';
import { FormScreen } from '../../components/FormScreen';
import { OverflowMenu } from '../../components/OverflowMenu';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSignOut } from '../../hooks/useSignOut';

const STEPS = ['school', 'proof', 'profile'] as const;

interface OnboardingScreenProps {
	step?: (typeof STEPS)[number];
	heading?: string;
	subheading?: string;
	footer?: ReactNode;
	children: ReactNode;
}

/** The frame of every onboarding screen: step dots, and the account menu. */
export function OnboardingScreen({ step, ...screenProps }: OnboardingScreenProps): ReactElement {
	const { t } = useTranslation(['onboarding', 'common']);
	const { email } = useCurrentUser();
	const signOut = useSignOut();
	const navigation = useAppNavigation();
	const route = useRoute();
	const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);

	const menuActions: SheetAction[] = [
		{
			label: t('common:header.settings'),
			icon: 'cog-outline',
			onPress: () => navigation.navigate('Settings'),
		},
		{ label: t('help'), icon: 'lifebuoy', onPress: () => navigation.navigate('Help') },
		{
			label: t('common:signOut'),
			icon: 'logout',
			description: email,
			onPress: signOut,
		},
	];

	return (
		<FormScreen
			{...screenProps}
			step={step && { current: STEPS.indexOf(step) + 1, count: STEPS.length }}
			backButton={isFirstRoute ? 'none' : 'back'}
			headerActions={<OverflowMenu title={t('account')} actions={menuActions} />}
			offlineMessage={t('offline')}
		/>
	);
}
