const callbacks: Array<() => void> = [];

/** Runs `callback` after the current test, once its components are unmounted. */
export function registerTeardown(callback: () => void) {
	callbacks.push(callback);
}

export function runTeardowns() {
	callbacks.splice(0).forEach((callback) => callback());
}
