import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schoolmate } from '../../api/friends';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme';

interface StudentMenuButtonProps {
	student: Schoolmate;
	onSelect(student: Schoolmate): void;
}

export function StudentMenuButton({ student, onSelect }: StudentMenuButtonProps): ReactElement {
	const { t } = useTranslation('friends');

	return (
		<IconButton
			icon="dots-vertical"
			label={t('labels.moreOptions', { nickname: student.nickname })}
			color="supportingText"
			onPress={() => onSelect(student)}
			style={styles.button}
		/>
	);
}

const styles = StyleSheet.create({
	// The touch target extends into the row's padding, which leaves more width for the nickname.
	button: { marginRight: -spacing.lg },
});
