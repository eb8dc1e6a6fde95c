import { useEffect, useReducer } from 'react';

/** Whole seconds until `deadline`, re-rendering each second; 0 once it has passed or is absent. */
export function useCountdown(deadline: Date | string | number | null | undefined): number {
	const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
	// Read from the clock on every render, because timers pause while the app is in the background.
	const remainingMs = new Date(deadline ?? 0).getTime() - Date.now();
	const isRunning = remainingMs > 0;

	useEffect(() => {
		if (!isRunning) {
			return;
		}
		const interval = setInterval(rerender, 1000);
		return () => clearInterval(interval);
	}, [isRunning]);

	return isRunning ? Math.ceil(remainingMs / 1000) : 0;
}
