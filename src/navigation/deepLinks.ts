export type DeepLink =
	| { name: 'AnswerAsk'; params: { askId: string } }
	| { name: 'Invite'; params: { inviteCode: string } };

const LINK_PATH_PATTERN = /^\/?links\/(ask|invite)\/([\w-]+)\/?(?:[?#].*)?$/;

/** The route that `url` opens, or undefined if it is not a shared link under one of `prefixes`. */
export function parseDeepLink(url: string, prefixes: string[]): DeepLink | undefined {
	const prefix = prefixes.find((candidate) => url.startsWith(candidate));
	if (prefix === undefined) {
		return undefined;
	}
	const [, linkType, identifier] = LINK_PATH_PATTERN.exec(url.slice(prefix.length)) ?? [];
	if (identifier === undefined) {
		return undefined;
	}
	return linkType === 'ask'
		? { name: 'AnswerAsk', params: { askId: identifier } }
		: { name: 'Invite', params: { inviteCode: identifier } };
}
