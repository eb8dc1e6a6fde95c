import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldGroup } from '../../components/FieldGroup';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useAccountFlag } from '../../hooks/useAccountFlag';

/** Links to what a vote reveals about its voter. The sheet opens by itself before the first vote. */
export function DisclosureLink({ isFirstVote }: { isFirstVote: boolean }): ReactElement {
	const { t } = useTranslation('vote', { keyPrefix: 'disclosure' });
	const isFocused = useIsFocused();
	const [isAcknowledged, setAcknowledged] = useAccountFlag('hasSeenVoteDisclosure');
	const [isRequested, setIsRequested] = useState(false);

	function closeSheet(): void {
		setAcknowledged();
		setIsRequested(false);
	}

	return (
		<>
			<Button
				label={t('title')}
				icon="shield-check-outline"
				variant="text"
				size="small"
				onPress={() => setIsRequested(true)}
				style={styles.link}
			/>
			<Sheet
				isOpen={isFocused && (isRequested || (isFirstVote && !isAcknowledged))}
				title={t('title')}
				onClose={closeSheet}
				footer={<Button label={t('confirm')} onPress={closeSheet} />}
			>
				<AppText color="supportingText">{t('introduction')}</AppText>
				<FieldGroup>
					<Row
						icon="school-outline"
						tone="success"
						title={t('freeTitle')}
						subtitle={t('freeMessage')}
					/>
					<Row icon="door" title={t('classTitle')} subtitle={t('classMessage')} />
					<Row
						icon="format-letter-case"
						title={t('nicknameTitle')}
						subtitle={t('nicknameMessage')}
					/>
				</FieldGroup>
				<Notice tone="warning" icon="eye-outline" message={t('warning')} />
			</Sheet>
		</>
	);
}

const styles = StyleSheet.create({
	link: { alignSelf: 'center', maxWidth: '100%', marginVertical: 6 },
});
