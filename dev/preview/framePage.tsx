import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Preview } from './Preview';
import './frame.css';

export function renderPage(container: HTMLElement): void {
	document.getElementById('splash')?.remove();
	createRoot(container).render(
		<QueryClientProvider client={new QueryClient()}>
			<Preview />
		</QueryClientProvider>,
	);
}
