import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSmallScreen } from '../hooks/useIsSmallScreen';
import { type CardColor, spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Headline } from './Headline';
import { NoteIllustration } from './NoteIllustration';

interface EmptyStateProps {
	emoji: string;
	color?: CardColor;
	title: string;
	message?: string;
	action?: ButtonProps;
}

export function EmptyState({
	emoji,
	color,
	title,
	message,
	action,
}: EmptyStateProps): ReactElement {
	const isSmallScreen = useIsSmallScreen();

	return (
		<View style={[styles.container, isSmallScreen && styles.compact]}>
			<NoteIllustration emoji={emoji} color={color} />
			<Headline title={title} message={message} />
			{action && <Button style={styles.action} {...action} />}
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		flexGrow: 1,
		justifyContent: 'center',
		gap: spacing.lg,
		padding: spacing.lg,
	},
	// Keeps the action in view below a list's filters.
	compact: { gap: spacing.md, padding: 0 },
	action: { alignSelf: 'center', minWidth: 200, maxWidth: '100%' },
});
