import type { TextStyle } from 'react-native';
import { clampNumber } from '../utils/numbers';

/** Each weight is its own family: Android resolves an asset font by file name, not by `fontWeight`. */
export const fontFamilies = {
	regular: 'Pretendard-Regular',
	semiBold: 'Pretendard-SemiBold',
	extraBold: 'Pretendard-ExtraBold',
} as const;

const { regular, semiBold, extraBold } = fontFamilies;

export const typography = {
	display: { fontFamily: extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -0.6 },
	headline: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
	title: { fontFamily: extraBold, fontSize: 24, lineHeight: 32, letterSpacing: -0.2 },
	heading: { fontFamily: semiBold, fontSize: 20, lineHeight: 28 },
	body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
	bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 24 },
	small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
	smallStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
	caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
	captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** Limit for text in bars and badges, which cannot wrap or scroll. */
export const MAX_COMPACT_FONT_SCALE = 1.25;

/** Above this size in dp, an ordinary word is wider than a card on a narrow phone. */
const MAX_SCALED_FONT_SIZE = 36;

/** Body text doubles; headings grow less, as they do in the text styles of iOS and Android. */
export function getMaxFontScale(variant: TextVariant): number {
	const scale = MAX_SCALED_FONT_SIZE / typography[variant].fontSize;
	return clampNumber(scale, 1, MAX_FONT_SCALE);
}
