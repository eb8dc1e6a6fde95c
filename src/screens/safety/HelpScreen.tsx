import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useCurrentUser } from '../../api/account';
import { Button } from '../../components/Button';
import { FieldGroup } from '../../components/FieldGroup';
import { FormScreen } from '../../components/FormScreen';
import { NavigationRow } from '../../components/NavigationRow';
import { Row } from '../../components/Row';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { EmergencyNotice } from './EmergencyNotice';
import { IntroductionCard } from './IntroductionCard';

const HELPLINES = [
	{ name: 'schoolViolence', phoneNumber: '117' },
	{ name: 'youthCounseling', phoneNumber: '1388' },
	{ name: 'crisis', phoneNumber: '988' },
] as const;

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
	const { t } = useTranslation('safety');
	const { supportEmail } = useCurrentUser();
	const { showToast } = useToast();

	/** `openURL` rejects on a device with no phone or mail app. */
	function openContact(scheme: 'tel' | 'mailto', address: string): void {
		Linking.openURL(`${scheme}:${address}`).catch(() =>
			showToast(t(`help.openErrors.${scheme}`, { address }), 'error'),
		);
	}

	return (
		<FormScreen title={t('help.title')}>
			<IntroductionCard
				color="teal"
				emoji="💛"
				title={t('help.heading')}
				message={t('help.message')}
			/>
			<EmergencyNotice />
			<FieldGroup title={t('help.helplinesTitle')}>
				{HELPLINES.map(({ name, phoneNumber }) => (
					<Row
						key={name}
						title={t(`help.helplines.${name}.title`)}
						subtitle={t(`help.helplines.${name}.region`)}
						actions={
							<Button
								size="small"
								icon="phone"
								label={phoneNumber}
								aria-label={t('help.call', { phoneNumber })}
								onPress={() => openContact('tel', phoneNumber)}
							/>
						}
					/>
				))}
			</FieldGroup>
			<FieldGroup title={t('help.appTitle')}>
				<NavigationRow
					icon="email-outline"
					title={t('help.contact')}
					subtitle={supportEmail}
					onPress={() => openContact('mailto', supportEmail)}
				/>
				<NavigationRow
					icon="shield-check-outline"
					title={t('anonymity.title')}
					titleVariant="bodyStrong"
					onPress={() => navigation.navigate('Anonymity')}
				/>
			</FieldGroup>
		</FormScreen>
	);
}
