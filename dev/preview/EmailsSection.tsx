import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { createToolsClient, TOOLS_PATH } from '../toolsClient';

const POLL_INTERVAL_MS = 1000;
const MAX_EMAIL_COUNT = 3;

export function EmailsSection(): ReactElement {
	const { data: emails = [], isError } = useQuery({
		queryKey: ['emails'],
		queryFn: createToolsClient(TOOLS_PATH).listEmails,
		refetchInterval: POLL_INTERVAL_MS,
	});

	return (
		<section>
			<h2>Received emails</h2>
			{isError && <p role="alert">Can’t load emails. Is “npm run dev” still running?</p>}
			{emails.length === 0 && <p>Sign in with any address, and its code appears here.</p>}
			{emails.slice(0, MAX_EMAIL_COUNT).map(({ id, recipient, subject, text, code }) => (
				<details key={id}>
					<summary>
						{recipient} <code>{code}</code>
					</summary>
					<p>{`${subject}\n\n${text}`}</p>
				</details>
			))}
		</section>
	);
}
