import { type Theme, useTheme } from '@react-navigation/native';
import { type Colors, darkColors, lightColors } from './colors';
import { fontFamilies } from './typography';

export interface AppTheme extends Theme {
	colors: Theme['colors'] & Colors;
}

const fonts: Theme['fonts'] = {
	regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
	medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
	bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
	heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
};

export const lightTheme: AppTheme = {
	dark: false,
	fonts,
	colors: { ...lightColors, notification: lightColors.badge },
};

export const darkTheme: AppTheme = {
	dark: true,
	fonts,
	colors: { ...darkColors, notification: darkColors.badge },
};

export function useAppTheme(): AppTheme {
	return useTheme() as AppTheme;
}
