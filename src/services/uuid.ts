export interface UuidService {
	/** Returns a random version 4 UUID. */
	createUuid(): string;
}
