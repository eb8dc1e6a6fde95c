import type { Tokens, TokenStorage } from '../services/tokenStorage';
import { ApiError, hasErrorCode } from './errors';

interface Session {
	tokens: Tokens;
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
		this.session = tokens && { tokens };
		return this.session !== null;
	}

	async startSession({ accessToken, refreshToken }: Tokens): Promise<void> {
		const tokens = { accessToken, refreshToken };
		await this.options.tokenStorage.saveTokens(tokens);
		this.session = { tokens };
	}

	async endSession(): Promise<void> {
		this.session = null;
		await this.options.tokenStorage.clearTokens();
	}

	getRefreshToken(): string | undefined {
		return this.session?.tokens.refreshToken;
	}

	/** As `withAccessToken`, with the token as a header. Without a session, `send` gets no header. */
	sendAuthorized<Result>(
		send: (headers: Record<string, string>) => Promise<Result>,
	): Promise<Result> {
		return this.session
			? this.withAccessToken((token) => send({ Authorization: `Bearer ${token}` }))
			: send({});
	}

	/**
	 * Calls `send` with the access token, and once more with a new one if the server refuses it.
	 * Rejects if the session ends meanwhile, so that no result reaches the next account.
	 */
	async withAccessToken<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result> {
		const { session } = this;
		if (!session) {
			throw createSessionEndedError();
		}
		const sendWithToken = async (token: string): Promise<Result> => {
			const result = await send(token);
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
		await tokenStorage.saveTokens(session.tokens);
		return accessToken;
	}

	private assertCurrentSession(session: Session): void {
		if (session !== this.session) {
			throw createSessionEndedError();
		}
	}
}
