import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type GradientName, radii } from '../theme';
import { Card, type CardProps } from './Card';
import { GradientFill } from './GradientFill';

interface GradientCardProps extends CardProps {
	color: GradientName;
}

export function GradientCard({
	color,
	style,
	children,
	...cardProps
}: GradientCardProps): ReactElement {
	return (
		<Card {...cardProps} style={[styles.card, style]}>
			<GradientFill color={color} />
			<View style={styles.circle} />
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: {
		borderWidth: 0,
		borderRadius: radii.xl,
		backgroundColor: 'transparent',
		overflow: 'hidden',
	},
	circle: {
		position: 'absolute',
		top: -100,
		right: -90,
		width: 260,
		height: 260,
		borderRadius: radii.pill,
		backgroundColor: 'rgba(255, 255, 255, 0.08)',
		pointerEvents: 'none',
	},
});
