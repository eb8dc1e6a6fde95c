import { type Theme, useTheme } from '@react-navigation/native';
import { type Colors, darkColors, lightColors } from './colors';
import { fontFamilies } from './typography';

export interface AppTheme extends Theme {
	colors: Theme['colors'] & Colors;
	/** Part of the theme because screen options can read the theme, but cannot call hooks. */
	shouldReduceMotion: boolean;
}

const fonts: Theme['fonts'] = {
	regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
	medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
	bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
	heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
};

export function createTheme(isDark: boolean, shouldReduceMotion: boolean): AppTheme {
	const colors = isDark ? darkColors : lightColors;
	return {
		dark: isDark,
		fonts,
		colors: { ...colors, notification: colors.badge },
		shouldReduceMotion,
	};
}

export function useAppTheme(): AppTheme {
	return useTheme() as AppTheme;
}
