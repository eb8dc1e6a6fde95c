import { useEffect, useState } from 'react';
import type { StoredValue } from '../stand-ins/browser/storedValue';

export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value {
	const [value, setValue] = useState(storedValue.read);
	useEffect(() => storedValue.subscribe(() => setValue(storedValue.read())), [storedValue]);
	return value;
}
