import { ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../theme';

export type Appearance = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
	appearance: Appearance;
	children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
	const systemScheme = useColorScheme();
	const scheme = appearance === 'system' ? systemScheme : appearance;

	return (
		<NavigationThemeProvider value={scheme === 'dark' ? darkTheme : lightTheme}>
			{children}
		</NavigationThemeProvider>
	);
}
