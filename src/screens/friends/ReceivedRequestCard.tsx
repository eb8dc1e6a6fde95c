import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schoolmate } from '../../api/friends';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SchoolmateRow } from '../../components/SchoolmateRow';
import { useFriendAction } from '../../hooks/useFriendAction';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import { spacing } from '../../theme';
import { StudentMenuButton } from './StudentMenuButton';

interface ReceivedRequestCardProps {
	student: Schoolmate;
	onSelect(student: Schoolmate): void;
}

export function ReceivedRequestCard({ student, onSelect }: ReceivedRequestCardProps): ReactElement {
	const { t } = useTranslation('friends');
	const runAction = useFriendAction(student);
	const isSuspended = useIsSuspended();
	const { nickname, relationship } = student;
	// An answered request stays in the list until the list has been refetched.
	const isAnswered = relationship !== 'request_received';

	return (
		<Card style={styles.card}>
			<SchoolmateRow
				student={student}
				onSelect={onSelect}
				actions={<StudentMenuButton student={student} onSelect={onSelect} />}
			/>
			<View style={styles.buttons}>
				<Button
					label={t('buttons.decline')}
					aria-label={t('labels.decline', { nickname })}
					variant="neutral"
					size="medium"
					disabled={isAnswered}
					onPress={() => runAction('decline')}
					style={styles.button}
				/>
				<Button
					label={t('buttons.accept')}
					aria-label={t('labels.accept', { nickname })}
					size="medium"
					disabled={isAnswered || isSuspended}
					onPress={() => runAction('accept')}
					style={styles.button}
				/>
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.xs, paddingTop: spacing.xs, paddingHorizontal: 0 },
	buttons: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		gap: spacing.sm,
		paddingHorizontal: spacing.lg,
	},
	button: { flexGrow: 1, minWidth: '40%' },
});
