import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useAppTheme } from '../theme';

interface ScrimProps {
	onPress(): void;
}

/** Dims the page behind a dialog or sheet. Screen readers use that surface's own buttons instead. */
export function Scrim({ onPress }: ScrimProps): ReactElement {
	const { colors } = useAppTheme();
	return (
		<Pressable
			aria-hidden
			accessible={false}
			tabIndex={-1}
			onPress={onPress}
			style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
		/>
	);
}
