const callbacks: Array<() => unknown> = [];

/** Runs `callback` after the current test, once its components are unmounted. */
export function registerTeardown(callback: () => unknown) {
	callbacks.push(callback);
}

/** Runs the callbacks in reverse order of registration. */
export async function runTeardowns() {
	for (const callback of callbacks.splice(0).reverse()) {
		await callback();
	}
}
