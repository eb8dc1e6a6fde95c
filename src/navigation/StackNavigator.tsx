import type { PropsWithChildren, ReactElement } from 'react';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { Stack } from './Stack';

/** A native stack without headers: `Screen` and `TabScreen` draw their own. */
export function StackNavigator({ children }: PropsWithChildren): ReactElement {
	const animation = useReduceMotion() ? 'fade' : 'default';
	return (
		<Stack.Navigator screenOptions={{ headerShown: false, animation }}>{children}</Stack.Navigator>
	);
}
