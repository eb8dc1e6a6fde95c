import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import type { Tokens } from '../../src/services/tokenStorage';
import { deviceState } from '../stand-ins/browser/deviceState';
import { DeviceSettingsFields } from './DeviceSettingsFields';
import { EmailsSection } from './EmailsSection';
import { getLaunchUrl } from './links';
import { LinksSection } from './LinksSection';
import { SelectField } from './SelectField';
import { TestLoginsSection } from './TestLoginsSection';

const screenStyles = {
	regular: { width: 390, height: 844, borderRadius: 52 },
	small: { width: 320, height: 568, borderRadius: 16 },
};
const screenLabels = { regular: '390 × 844', small: '320 × 568' };
const FRAME_MARGIN = 64;

function subscribeToResize(listener: () => void): () => void {
	window.addEventListener('resize', listener);
	return () => window.removeEventListener('resize', listener);
}

export function Preview(): ReactElement {
	const [appUrl, setAppUrl] = useState<string | null>(window.location.href);
	const [screenSize, setScreenSize] = useState<keyof typeof screenStyles>('regular');
	const windowHeight = useSyncExternalStore(subscribeToResize, () => window.innerHeight);
	const screenStyle = screenStyles[screenSize];
	const scale = Math.min(1, windowHeight / (screenStyle.height + FRAME_MARGIN));

	/** Removes the iframe at once, so that the app has saved its database when this returns. */
	function stopApp(): void {
		flushSync(() => setAppUrl(null));
	}

	function restartApp(link = '/'): void {
		stopApp();
		setAppUrl(getLaunchUrl(window.location.origin, link));
	}

	function switchAccount(tokens: Tokens): void {
		stopApp();
		deviceState.databaseFile.write('');
		deviceState.tokens.write(tokens);
		restartApp();
	}

	return (
		<div className="preview">
			<main>
				{appUrl && (
					<iframe
						title="Hallnote"
						src={appUrl}
						style={{ ...screenStyle, transform: `scale(${scale})` }}
					/>
				)}
			</main>
			<aside>
				<header>
					<h1>Hallnote preview</h1>
					<p>Each browser tab is a separate phone.</p>
				</header>
				<TestLoginsSection onSignIn={switchAccount} />
				<section>
					<h2>Phone</h2>
					<div className="grid">
						<DeviceSettingsFields />
						<SelectField
							label="Screen"
							options={screenLabels}
							value={screenSize}
							onChange={setScreenSize}
						/>
						<button onClick={() => restartApp()}>Restart app</button>
					</div>
				</section>
				<EmailsSection />
				<LinksSection onOpenLink={restartApp} />
			</aside>
		</div>
	);
}
