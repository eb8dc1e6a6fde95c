import { setTimeout } from 'node:timers/promises';
import type { Schemas } from '../../../src/api/types';
import type { Deployment } from './deployment';
import { createApi, type SignedInStudent } from './students';
import { waitUntil } from './waitUntil';

const STEP_INTERVAL_MS = 50;

export interface VoteLog {
	student: SignedInStudent;
	acknowledgedVoteCount: number;
	errorCodes: Schemas['ErrorCode'][];
}

/** Votes until `stopSignal` aborts, and spends coins on a hint after each round. */
export async function runVoteLoad(
	{ proxyUrl, database }: Deployment,
	student: SignedInStudent,
	stopSignal: AbortSignal,
): Promise<VoteLog> {
	const log: VoteLog = { student, acknowledgedVoteCount: 0, errorCodes: [] };
	const api = createApi(proxyUrl, student);
	api.use({
		async onResponse({ response }) {
			if (!response.ok) {
				log.errorCodes.push((await response.clone().json()).code);
			}
		},
	});

	/** Returns undefined if the vote may or may not have been stored. */
	async function attemptVote(body: Schemas['CastVoteRequest']) {
		const result = await api.POST('/votes', { body }).catch(() => undefined);
		return result && result.response.status < 500 ? result : undefined;
	}

	async function castVote(poll: Schemas['Poll']) {
		const body = { pollId: poll.id, targetId: poll.options[0].id };
		const { error } = await waitUntil('a vote is stored or refused', () => attemptVote(body));
		// `duplicate_vote` acknowledges an earlier attempt.
		if (!error || error.code === 'duplicate_vote') {
			log.acknowledgedVoteCount++;
		}
	}

	async function buyHint() {
		const vote = (await api.GET('/inbox')).data?.items[0];
		if (vote) {
			await api.POST('/votes/{id}/hints/class', { params: { path: { id: vote.id } } });
		}
	}

	async function endCooldown() {
		await database.query('update voters set round_locked_until = now() where user_id = $1', [
			student.id,
		]);
	}

	async function runStep() {
		const { data: votingState } = await api.GET('/votes/next');
		if (votingState?.kind === 'poll') {
			await castVote(votingState);
		} else if (votingState?.kind === 'cooldown') {
			await buyHint();
			await endCooldown();
		}
	}

	while (!stopSignal.aborted) {
		// A step throws when its server process or PostgreSQL is down.
		await runStep().catch(() => {});
		await setTimeout(STEP_INTERVAL_MS);
	}
	return log;
}
