import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, spacing, useAppTheme } from '../theme';
import { PressableScale } from './PressableScale';

export interface CardProps {
	/** Makes the whole card one button, so it must then contain no other control. */
	onPress?(): void;
	'aria-label'?: string;
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
	const { colors } = useAppTheme();
	const cardStyle = [
		styles.card,
		{ backgroundColor: colors.card, borderColor: colors.border },
		style,
	];

	return onPress ? (
		<PressableScale {...viewProps} onPress={onPress} style={cardStyle} />
	) : (
		<View {...viewProps} style={cardStyle} />
	);
}

const styles = StyleSheet.create({
	card: { padding: spacing.lg, borderWidth: 1, borderRadius: radii.md },
});
