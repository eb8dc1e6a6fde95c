import { createTextSchema, getFirstGrapheme, getTextLength } from './graphemes';

test.each([
	['a joined emoji', '👩‍👩‍👧‍👦', 1],
	['a flag', '🇰🇷', 1],
	['decomposed Hangul', '한글'.normalize('NFD'), 2],
	['text with surrounding whitespace', ' a b\n', 3],
])('getTextLength counts %s', (_description, text, expected) => {
	expect(getTextLength(text)).toBe(expected);
});

test('getFirstGrapheme keeps an emoji with its skin tone', () => {
	expect(getFirstGrapheme('👋🏽hi')).toBe('👋🏽');
});

test.each([
	['가', false],
	['가나', true],
	['🇰🇷🇰🇷🇰🇷', true],
	['🇰🇷🇰🇷🇰🇷a', false],
	[' a ', false],
])('a schema of 2 to 3 graphemes validates "%s" as %s', (text, expected) => {
	expect(createTextSchema({ min: 2, max: 3 }).isValidSync(text)).toBe(expected);
});
