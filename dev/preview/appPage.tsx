import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createAppConfig } from '../../src/config';
import { createBrowserServices } from '../stand-ins/browser';
import { API_PATH } from '../toolsClient';
import './app.css';

export async function renderPage(container: HTMLElement): Promise<void> {
	document.documentElement.classList.toggle('system-bars', window.frameElement !== null);
	const { origin } = window.location;
	const config = createAppConfig(origin + API_PATH);
	// In a browser, the link that launched the app is the page's own URL.
	config.linkPrefixes.push(origin);
	createRoot(container).render(<App services={await createBrowserServices()} config={config} />);
}
