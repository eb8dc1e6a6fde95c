import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceCard } from '../../components/ChoiceCard';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../theme';

const CHOICES = ['keep', 'erase'] as const;

interface AnonymousTextSheetProps {
	isOpen: boolean;
	onClose(): void;
	onSubmit(erasesAnonymousText: boolean): void;
}

/** Neither choice is preselected, because each has a cost that only the student can weigh. */
export function AnonymousTextSheet({
	isOpen,
	onClose,
	onSubmit,
}: AnonymousTextSheetProps): ReactElement {
	const { t } = useTranslation(['settings', 'common']);
	const [selectedChoice, setSelectedChoice] = useState<(typeof CHOICES)[number]>();

	function submitChoice(): void {
		onClose();
		onSubmit(selectedChoice === 'erase');
	}

	return (
		<Sheet
			isOpen={isOpen}
			title={t('anonymousText.title')}
			onClose={onClose}
			footer={
				<Button label={t('common:continue')} disabled={!selectedChoice} onPress={submitChoice} />
			}
		>
			<AppText color="supportingText">{t('anonymousText.message')}</AppText>
			<View role="radiogroup" style={styles.choices}>
				{CHOICES.map((choice) => (
					<ChoiceCard
						key={choice}
						title={t(`anonymousText.${choice}.title`)}
						subtitle={t(`anonymousText.${choice}.message`)}
						isSelected={choice === selectedChoice}
						onPress={() => setSelectedChoice(choice)}
					/>
				))}
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	choices: { gap: spacing.md },
});
