import {
	createContext,
	type PropsWithChildren,
	type ReactElement,
	useEffect,
	useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReduceMotionContext = createContext(false);

/** Holds one system subscription for all animated controls. */
export function ReduceMotionProvider({ children }: PropsWithChildren): ReactElement {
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

	return <ReduceMotionContext value={isEnabled}>{children}</ReduceMotionContext>;
}
