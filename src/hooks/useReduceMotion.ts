import { useAppTheme } from '../theme';

/** Whether the system asks for fades in place of movement. */
export function useReduceMotion(): boolean {
	return useAppTheme().shouldReduceMotion;
}
