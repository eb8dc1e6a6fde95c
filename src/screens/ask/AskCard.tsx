import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FriendAsk, OwnAsk } from '../../api/asks';
import { AppText } from '../../components/AppText';
import { GradientCard } from '../../components/GradientCard';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { QuestionText } from './QuestionText';

interface AskCardProps {
	ask: FriendAsk | OwnAsk;
	/** Drawn above the question, beside its time. */
	caption: ReactNode;
	menu?: ReactNode;
	onPress?(): void;
	children?: ReactNode;
}

export function AskCard({ ask, caption, menu, onPress, children }: AskCardProps): ReactElement {
	const { formatRelativeTime } = useFormatters();

	return (
		<GradientCard color={ask.color} onPress={onPress} style={styles.card}>
			<View style={styles.header}>
				<View style={styles.caption}>{caption}</View>
				<AppText variant="small" color="onPrimary">
					{formatRelativeTime(ask.createdAt)}
				</AppText>
				{menu}
			</View>
			<QuestionText text={ask.text} />
			{children}
		</GradientCard>
	);
}

const styles = StyleSheet.create({
	card: { gap: 14 },
	header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
	caption: { flex: 1 },
});
