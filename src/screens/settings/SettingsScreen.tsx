import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOnboardedStudent, useCurrentUser } from '../../api/account';
import { FieldGroup } from '../../components/FieldGroup';
import { FormScreen } from '../../components/FormScreen';
import { NavigationRow } from '../../components/NavigationRow';
import { Row } from '../../components/Row';
import { useSignOut } from '../../hooks/useSignOut';
import type { ScreenProps } from '../../navigation/types';
import { CommunityRulesRow } from './CommunityRulesRow';
import { ExportRow } from './ExportRow';
import { PreferencesGroup } from './PreferencesGroup';
import { PrivacyGroup } from './PrivacyGroup';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
	const { t } = useTranslation(['settings', 'common', 'passkeys', 'safety']);
	const user = useCurrentUser();
	const isStudent = isOnboardedStudent(user);
	const signOut = useSignOut({ alwaysConfirms: true });

	return (
		<FormScreen title={t('common:header.settings')}>
			{(isStudent || user.role === 'moderator') && <ProfileCard user={user} />}
			<PreferencesGroup hasNotifications={isStudent} />
			{isStudent && <PrivacyGroup />}
			<FieldGroup title={t('support')}>
				<CommunityRulesRow />
				<NavigationRow
					icon="incognito"
					title={t('safety:anonymity.title')}
					onPress={() => navigation.navigate('Anonymity')}
				/>
				<NavigationRow
					icon="lifebuoy"
					title={t('safety:help.title')}
					onPress={() => navigation.navigate('Help')}
				/>
			</FieldGroup>
			<FieldGroup title={t('account')}>
				<Row icon="email-outline" title={t('email')} titleVariant="body" subtitle={user.email} />
				<NavigationRow
					icon="fingerprint"
					title={t('passkeys:title')}
					onPress={() => navigation.navigate('Passkeys')}
				/>
				{isStudent && (
					<NavigationRow
						icon="school-outline"
						title={t('changeSchool.title')}
						onPress={() => navigation.navigate('ChangeSchool')}
					/>
				)}
				<ExportRow />
			</FieldGroup>
			<FieldGroup>
				<Row icon="logout" tone="neutral" title={t('common:signOut')} onPress={signOut} />
				<NavigationRow
					icon="trash-can-outline"
					tone="error"
					title={t('deleteAccount.title')}
					onPress={() => navigation.navigate('DeleteAccount')}
				/>
			</FieldGroup>
		</FormScreen>
	);
}
