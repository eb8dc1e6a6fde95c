import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppTheme } from '../theme';
import { ScrollContent } from './ScrollContent';

/** A page for app-wide failures. It depends on neither a navigator nor the account query. */
export function HeaderlessScreen({ children }: PropsWithChildren): ReactElement {
	const { colors, dark } = useAppTheme();

	return (
		<SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
			<StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
			<ScrollContent>{children}</ScrollContent>
		</SafeAreaView>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
});
