const callbacks: Array<() => unknown> = [];

/** Runs `callback` after the current test, once its components are unmounted. */
export function registerTeardown(callback: () => unknown) {
	callbacks.push(callback);
}

export async function runTeardowns() {
	await Promise.all(callbacks.splice(0).map((callback) => callback()));
}
