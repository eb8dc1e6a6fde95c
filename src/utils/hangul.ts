const WORD_JOINER = '\u2060';
const CHARACTER_INSIDE_HANGUL_WORD = /[가-힣](?=[가-힣\w])|\w(?=[가-힣])/g;

/** Inserts invisible word joiners, so that a line breaks between Korean words and not inside one. */
export function joinHangulSyllables(text: string): string {
	return text.replace(CHARACTER_INSIDE_HANGUL_WORD, `$&${WORD_JOINER}`);
}
