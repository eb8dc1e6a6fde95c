import { type RefObject, useLayoutEffect, useRef } from 'react';

/** Holds `value` of the latest committed render, for code that outlives the render that created it. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
	const ref = useRef(value);
	useLayoutEffect(() => {
		ref.current = value;
	});
	return ref;
}
