/** A promise that the test settles, to control the order of concurrent operations. */
export function createDeferred<Value = void>() {
	let resolve!: (value: Value) => void;
	const promise = new Promise<Value>((resolvePromise) => {
		resolve = resolvePromise;
	});
	return { promise, resolve };
}
