import { useRef } from 'react';

interface ActionAfterClose {
	closeWithAction(action: () => void): void;
	/** For the `onClosed` prop of the `Sheet`. */
	runPendingAction(): void;
}

/** Closes a sheet first and then runs an action, once, so that the action may present anything. */
export function useActionAfterClose(closeSheet: () => void): ActionAfterClose {
	const pendingActionRef = useRef<() => void>(undefined);

	return {
		closeWithAction(action) {
			// The sheet still takes presses while it fades out; the first one counts.
			pendingActionRef.current ??= action;
			closeSheet();
		},
		runPendingAction() {
			pendingActionRef.current?.();
			pendingActionRef.current = undefined;
		},
	};
}
