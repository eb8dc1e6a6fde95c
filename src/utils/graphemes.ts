import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { string, type StringSchema } from 'yup';

export interface LengthLimits {
	min: number;
	max: number;
}

/** The length that the server checks: grapheme clusters of the trimmed text. */
export function getTextLength(text: string): number {
	return countGraphemes(text.trim());
}

export function getFirstGrapheme(text: string): string {
	const [firstGrapheme = ''] = splitGraphemes(text.trim());
	return firstGrapheme;
}

/** A yup schema for trimmed text of `min` to `max` grapheme clusters, inclusive. */
export function createTextSchema(
	{ min, max }: LengthLimits,
	message?: string,
): StringSchema<string> {
	return string()
		.defined()
		.trim()
		.test({
			name: 'graphemeLength',
			message,
			params: { min, max },
			skipAbsent: true,
			test: (text) => {
				const length = getTextLength(text);
				return length >= min && length <= max;
			},
		});
}
