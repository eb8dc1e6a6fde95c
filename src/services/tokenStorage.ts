export interface Tokens {
	accessToken: string;
	refreshToken: string;
}

export interface TokenStorage {
	/** Resolves to `null` when no tokens are stored. */
	loadTokens(): Promise<Tokens | null>;
	saveTokens(tokens: Tokens): Promise<void>;
	clearTokens(): Promise<void>;
}
