import { createI18n, selectLanguage } from '.';
import { en } from './en';
import { ko } from './ko';

function listEntries(resource, prefix = '') {
	return Object.entries(resource).flatMap(([key, value]) =>
		typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
	);
}

/** Korean has one plural form, so `_one` keys are optional there. */
function listRequiredKeys(resource) {
	return listEntries(resource)
		.map(([key]) => key)
		.filter((key) => !key.endsWith('_one'))
		.sort();
}

test('English and Korean have the same keys', () => {
	expect(listRequiredKeys(ko)).toEqual(listRequiredKeys(en));
});

test('no translation is blank', () => {
	expect(listEntries({ en, ko }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test.each([
	['en', 1, '1 coin'],
	['en', 5, '5 coins'],
	['ko', 1, '1코인'],
])('%s selects the plural form for count %d', (language, count, expected) => {
	expect(createI18n(language).t('coinCount', { count })).toBe(expected);
});

test('interpolated user text stays text', () => {
	const label = '<b> & $t(appName)';

	expect(createI18n('en').t('labelWithNewCount', { label, newCount: 2 })).toBe(`${label}, 2 new`);
});

test.each([
	[['ko-KR', 'en-US'], 'ko'],
	[['ja-JP', 'ko'], 'ko'],
	[['kok-IN'], 'en'],
])('selectLanguage resolves %j to %s', (languageTags, expected) => {
	expect(selectLanguage(languageTags)).toBe(expected);
});
