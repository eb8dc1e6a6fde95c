import { ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import type { Preferences } from '../storage/preferences';
import { createTheme } from '../theme';

interface ThemeProviderProps {
	appearance: Preferences['appearance'];
	children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
	const systemScheme = useColorScheme();
	const scheme = appearance === 'system' ? systemScheme : appearance;
	const shouldReduceMotion = useSystemReduceMotion();
	const theme = useMemo(
		() => createTheme(scheme === 'dark', shouldReduceMotion),
		[scheme, shouldReduceMotion],
	);

	return <NavigationThemeProvider value={theme}>{children}</NavigationThemeProvider>;
}

function useSystemReduceMotion(): boolean {
	const [isEnabled, setIsEnabled] = useState(false);

	useEffect(() => {
		AccessibilityInfo.isReduceMotionEnabled().then((isInitiallyEnabled) => {
			if (isInitiallyEnabled) {
				setIsEnabled(true);
			}
		});
		const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
		return () => subscription.remove();
	}, []);

	return isEnabled;
}
