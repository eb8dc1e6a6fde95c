import { useRef, useState } from 'react';

interface PendingAction {
	isPending: boolean;
	runAction(): void;
}

/** Tracks the promise that `action` returns, if any, and ignores further calls until it settles. */
export function usePendingAction(action?: () => unknown): PendingAction {
	const [isPending, setIsPending] = useState(false);
	// State alone would admit a second call that arrives before the next render.
	const isPendingRef = useRef(false);

	function updateIsPending(value: boolean): void {
		isPendingRef.current = value;
		setIsPending(value);
	}

	function runAction(): void {
		if (isPendingRef.current) {
			return;
		}
		const result = action?.();
		if (result instanceof Promise) {
			updateIsPending(true);
			result.finally(() => updateIsPending(false));
		}
	}

	return { isPending, runAction };
}
