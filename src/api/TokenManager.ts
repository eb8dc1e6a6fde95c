import type { Tokens, TokenStorage } from '../services/tokenStorage';
import { ApiError, hasErrorCode } from './errors';

/** A third of the lifetime that the server gives an access token. */
const FRESH_TOKEN_MAX_AGE_MS = 5 * 60_000;

interface Session {
	tokens: Tokens;
	/** Device time at which `tokens` arrived, or 0 if they were loaded from storage. */
	receivedAt: number;
	pendingRefresh?: Promise<string>;
}

interface TokenManagerOptions {
	tokenStorage: TokenStorage;
	exchangeRefreshToken: (refreshToken: string) => Promise<Tokens>;
	/** Called when the server refuses the refresh token, never when it is unreachable. */
	onSessionExpired: () => void;
}

function createSessionEndedError(): ApiError {
	return new ApiError(401, { code: 'unauthenticated', message: 'the session has ended' });
}

/** Holds the tokens of the signed-in account and rotates them. */
export class TokenManager {
	private readonly options: TokenManagerOptions;
	private session: Session | null = null;

	constructor(options: TokenManagerOptions) {
		this.options = options;
	}

	/** Resolves to whether the storage held a session. */
	async loadSession(): Promise<boolean> {
		const tokens = await this.options.tokenStorage.loadTokens();
		this.session = tokens && { tokens, receivedAt: 0 };
		return this.session !== null;
	}

	async startSession({ accessToken, refreshToken }: Tokens): Promise<void> {
		const tokens = { accessToken, refreshToken };
		await this.options.tokenStorage.saveTokens(tokens);
		this.session = { tokens, receivedAt: Date.now() };
	}

	async endSession(): Promise<void> {
		this.session = null;
		await this.options.tokenStorage.clearTokens();
	}

	getRefreshToken(): string | undefined {
		return this.session?.tokens.refreshToken;
	}

	/**
	 * Resolves to a recently issued access token, for a client such as a WebSocket that cannot read
	 * a 401. It compares the token's age, not `exp`, because the device clock can be wrong.
	 */
	async getAccessToken(): Promise<string> {
		const { session } = this;
		if (!session) {
			throw createSessionEndedError();
		}
		const isFresh = Math.abs(Date.now() - session.receivedAt) < FRESH_TOKEN_MAX_AGE_MS;
		return isFresh ? session.tokens.accessToken : this.refreshSession(session);
	}

	/**
	 * Calls `send` with the authorization header, and once more with a new token after a 401.
	 * Rejects if the session ends meanwhile, so that no result reaches the next account.
	 */
	async sendAuthorized<Result>(
		send: (headers: Record<string, string>) => Promise<Result>,
	): Promise<Result> {
		const { session } = this;
		if (!session) {
			return send({});
		}
		const sendWithToken = async (token: string): Promise<Result> => {
			const result = await send({ Authorization: `Bearer ${token}` });
			this.assertCurrentSession(session);
			return result;
		};

		const { accessToken } = session.tokens;
		try {
			return await sendWithToken(accessToken);
		} catch (error) {
			if (!hasErrorCode(error, 'unauthenticated') || session !== this.session) {
				throw error;
			}
		}
		const isAlreadyRotated = session.tokens.accessToken !== accessToken;
		return sendWithToken(
			isAlreadyRotated ? session.tokens.accessToken : await this.refreshSession(session),
		);
	}

	private refreshSession(session: Session): Promise<string> {
		session.pendingRefresh ??= this.rotateTokens(session).finally(() => {
			session.pendingRefresh = undefined;
		});
		return session.pendingRefresh;
	}

	private async rotateTokens(session: Session): Promise<string> {
		const { tokenStorage, exchangeRefreshToken, onSessionExpired } = this.options;
		const { accessToken, refreshToken } = await exchangeRefreshToken(
			session.tokens.refreshToken,
		).catch((error: unknown) => {
			if (hasErrorCode(error, 'unauthenticated') && session === this.session) {
				onSessionExpired();
			}
			throw error;
		});
		this.assertCurrentSession(session);
		session.tokens = { accessToken, refreshToken };
		session.receivedAt = Date.now();
		await tokenStorage.saveTokens(session.tokens);
		return accessToken;
	}

	private assertCurrentSession(session: Session): void {
		if (session !== this.session) {
			throw createSessionEndedError();
		}
	}
}
