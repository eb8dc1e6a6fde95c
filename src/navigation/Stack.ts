import type { Theme } from '@react-navigation/native';
import {
	createNativeStackNavigator,
	type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { AppTheme } from '../theme';
import type { AppParamList } from './types';

/** Used by the root navigator and by the stack inside each tab. */
export const Stack = createNativeStackNavigator<AppParamList>();

/**
 * A form that slides up over the tabs. It stays a card, because a native modal on iOS would cover
 * the toast and the dialog, and would offset the keyboard avoidance.
 */
export function getModalOptions({ theme }: { theme: Theme }): NativeStackNavigationOptions {
	return {
		animation: (theme as AppTheme).shouldReduceMotion ? 'fade' : 'slide_from_bottom',
		animationDuration: 300,
		gestureEnabled: false,
	};
}

/** A route that renders `SheetFrame` over the previous screen. */
export const sheetOptions: NativeStackNavigationOptions = {
	presentation: 'transparentModal',
	animation: 'fade',
};
