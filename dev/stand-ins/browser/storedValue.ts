import type { Unsubscribe } from '../../../src/services/subscription';

export interface StoredValue<Value> {
	key: string;
	read(): Value;
	write(value: Value): void;
	subscribe(listener: () => void): Unsubscribe;
}

/**
 * A JSON value in sessionStorage. It survives a reload, the panel shares it with the app's iframe,
 * and each browser tab has its own, so two tabs are two phones.
 */
export function createStoredValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
	return {
		key,
		read: () => {
			const json = sessionStorage.getItem(key);
			return json === null ? defaultValue : JSON.parse(json);
		},
		write: (value) => {
			sessionStorage.setItem(key, JSON.stringify(value));
			// The browser fires this event only in the tab's other documents.
			window.dispatchEvent(new StorageEvent('storage', { key }));
		},
		subscribe: (listener) => {
			const handleStorage = (event: StorageEvent): void => {
				if (event.key === key) {
					listener();
				}
			};
			window.addEventListener('storage', handleStorage);
			return () => window.removeEventListener('storage', handleStorage);
		},
	};
}
