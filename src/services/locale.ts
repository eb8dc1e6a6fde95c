export interface LocaleService {
	/** The user's BCP 47 language tags in order of preference, such as `['ko-KR', 'en-US']`. */
	getLanguageTags(): string[];
}
