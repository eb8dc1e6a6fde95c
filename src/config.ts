export interface AppConfig {
	/** Base URL of the server, without a trailing slash. */
	apiUrl: string;
	/** URL prefixes that open the app: the URL scheme and the origin of shared links. */
	linkPrefixes: string[];
}

const URL_SCHEME_PREFIX = 'hallnote://';

export function createAppConfig(apiUrl: string): AppConfig {
	const baseUrl = apiUrl.replace(/\/$/, '');
	return { apiUrl: baseUrl, linkPrefixes: [URL_SCHEME_PREFIX, baseUrl] };
}
