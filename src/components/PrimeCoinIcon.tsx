import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../theme';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';

interface PrimeCoinIconProps {
	size?: number;
}

export function PrimeCoinIcon({ size = 22 }: PrimeCoinIconProps): ReactElement {
	return (
		<View style={[styles.coin, { width: size, height: size }]}>
			<GradientFill color="violet" />
			<Icon name="diamond-stone" size={Math.round(size * 0.6)} color="onPrimary" />
		</View>
	);
}

const styles = StyleSheet.create({
	coin: {
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: radii.pill,
		overflow: 'hidden',
	},
});
