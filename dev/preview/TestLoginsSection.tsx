import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Tokens } from '../../src/services/tokenStorage';
import { testLogins } from '../seed/testLogins';
import { createToolsClient, TOOLS_PATH } from '../toolsClient';

interface TestLoginsSectionProps {
	onSignIn: (tokens: Tokens) => void;
}

export function TestLoginsSection({ onSignIn }: TestLoginsSectionProps): ReactElement {
	const {
		mutate: signIn,
		isPending,
		error,
	} = useMutation({
		mutationFn: createToolsClient(TOOLS_PATH).signIn,
		onSuccess: onSignIn,
	});

	return (
		<section>
			<h2>Test logins</h2>
			<div className="grid">
				{Object.values(testLogins).map(({ name, description, email }) => (
					<button key={email} title={email} disabled={isPending} onClick={() => signIn({ email })}>
						{name}
						<small>{description}</small>
					</button>
				))}
				<button
					disabled={isPending}
					onClick={() => signIn({ email: `new-${Date.now()}@hanbit.example` })}
				>
					New account
					<small>Not verified yet</small>
				</button>
			</div>
			{error && <p role="alert">{error.message}</p>}
		</section>
	);
}
