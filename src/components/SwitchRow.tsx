import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTransitionProgress } from '../hooks/useTransitionProgress';
import { radii, useAppTheme } from '../theme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<
	RowProps,
	'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'
> {
	value: boolean;
	onChange(value: boolean): void;
}

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so it has one touch target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
	return (
		<Row
			{...rowProps}
			titleVariant="body"
			role="switch"
			aria-checked={value}
			onPress={() => onChange(!value)}
			trailing={<SwitchIndicator isOn={value} />}
		/>
	);
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
	const { colors } = useAppTheme();
	const progress = useTransitionProgress(isOn, Number(isOn));
	const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [0, THUMB_TRAVEL] });

	return (
		<View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.controlTrack }]}>
			<Animated.View
				style={[styles.thumb, { backgroundColor: colors.paper, transform: [{ translateX }] }]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	track: { width: 50, padding: 3, borderRadius: radii.pill },
	thumb: { width: 24, height: 24, borderRadius: radii.pill },
});
