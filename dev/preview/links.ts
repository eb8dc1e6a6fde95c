import { createAppConfig } from '../../src/config';
import { API_PATH } from '../toolsClient';

/** Returns the preview URL that launches the app with `link`: a shared URL, a hallnote:// URL or a path. */
export function getLaunchUrl(previewOrigin: string, link: string): string {
	const { linkPrefixes } = createAppConfig(previewOrigin + API_PATH);
	const prefix = linkPrefixes.find((candidate) => link.startsWith(candidate)) ?? '';
	return `${previewOrigin}/${link.slice(prefix.length).replace(/^\//, '')}`;
}
