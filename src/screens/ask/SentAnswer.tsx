import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FriendAsk } from '../../api/asks';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme';
import { FriendAskFrame } from './FriendAskFrame';

export function SentAnswer({ ask }: { ask: FriendAsk }): ReactElement {
	const { t } = useTranslation(['ask', 'common']);
	const navigation = useAppNavigation();
	useAnnouncement(t('answer.sentTitle'));

	return (
		<FriendAskFrame
			ask={ask}
			footer={<Button label={t('common:done')} variant="secondary" onPress={navigation.goBack} />}
		>
			<Notice tone="success" title={t('answer.sentTitle')} message={t('answer.sentMessage')} />
			<Card style={styles.answer}>
				<IconLabel icon="incognito" label={t('answer.label')} />
				<AppText>{ask.ownAnswerText}</AppText>
			</Card>
		</FriendAskFrame>
	);
}

const styles = StyleSheet.create({
	answer: { gap: spacing.sm },
});
