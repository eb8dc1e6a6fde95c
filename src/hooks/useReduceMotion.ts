import { useContext } from 'react';
import { ReduceMotionContext } from '../providers/ReduceMotionProvider';

/** Whether the system asks for fades in place of movement. */
export function useReduceMotion(): boolean {
	return useContext(ReduceMotionContext);
}
