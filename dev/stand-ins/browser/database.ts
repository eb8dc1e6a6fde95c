import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Database } from '../../../src/services/database';
import { createSqlJsDatabase } from '../sqlJsDatabase';
import { deviceState } from './deviceState';

export async function openDatabase(): Promise<Database> {
	const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
	const connection = new sqlJs.Database(decodeBase64(deviceState.databaseFile.read()));
	// Nothing reads the file before the next page load, so one export replaces one per write.
	window.addEventListener('pagehide', () => {
		deviceState.databaseFile.write(encodeBase64(connection.export()));
	});
	return createSqlJsDatabase(connection);
}

function encodeBase64(bytes: Uint8Array): string {
	return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function decodeBase64(base64: string): Uint8Array {
	return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
