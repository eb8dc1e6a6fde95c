import { type ReactElement, type ReactNode, useEffect } from 'react';
import { RealtimeContext } from '../realtime/hooks';
import { startRealtime } from '../realtime/lifecycle';
import type { AppRuntime } from '../runtime';
import { useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/sessionSlice';

interface RealtimeProviderProps {
	runtime: AppRuntime;
	children: ReactNode;
}

/** Keeps the socket open while an account is signed in, verified or not. */
export function RealtimeProvider({ runtime, children }: RealtimeProviderProps): ReactElement {
	const isSignedIn = useAppSelector(selectIsSignedIn);
	useEffect(() => (isSignedIn ? startRealtime(runtime) : undefined), [isSignedIn, runtime]);

	return <RealtimeContext value={runtime.realtime}>{children}</RealtimeContext>;
}
