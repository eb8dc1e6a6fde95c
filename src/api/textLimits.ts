import type { Schemas } from './types';

/** Lengths in grapheme clusters. The type is the server's literal values, so they cannot drift. */
export const TEXT_LIMITS: Schemas['TextLimits'] = {
	nickname: { min: 2, max: 12 },
	ask: { min: 5, max: 100 },
	answer: { min: 1, max: 300 },
	postTitle: { min: 1, max: 60 },
	postBody: { min: 0, max: 2000 },
	comment: { min: 1, max: 500 },
	message: { min: 1, max: 1000 },
	mutedWord: { min: 1, max: 30 },
	moderationReason: { min: 1, max: 200 },
	searchQuery: { min: 0, max: 60 },
};
