import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export interface Secrets {
	jwtSecret: string;
	billingPublicKey: string;
	billingPrivateKey: string;
}

/** Reads the secrets in `dataDirectory`, generating them on first use so that sessions survive a restart. */
export function loadSecrets(dataDirectory: string): Secrets {
	const filePath = path.join(dataDirectory, 'secrets.json');
	if (!existsSync(filePath)) {
		writeFileSync(filePath, JSON.stringify(generateSecrets()), { mode: 0o600 });
	}
	return JSON.parse(readFileSync(filePath, 'utf8'));
}

function generateSecrets(): Secrets {
	const { publicKey, privateKey } = generateKeyPairSync('ec', {
		namedCurve: 'P-256',
		publicKeyEncoding: { type: 'spki', format: 'pem' },
		privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
	});
	return {
		jwtSecret: randomBytes(32).toString('hex'),
		billingPublicKey: publicKey,
		billingPrivateKey: privateKey,
	};
}
