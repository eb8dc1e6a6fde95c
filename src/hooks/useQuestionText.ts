import type { PollQuestion } from '../api/votes';
import { useLanguage } from './useLanguage';

/** Returns a function that reads a poll question in the interface's language. */
export function useQuestionText(): (question: PollQuestion) => string {
	const language = useLanguage();
	return ({ textEn, textKo }) => ({ en: textEn, ko: textKo })[language];
}
