import { avatarColors, darkColors, gradients, lightColors, tones } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function getRelativeLuminance(hexColor) {
	const [red, green, blue] = [1, 3, 5].map((offset) => {
		const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
	const luminances = hexColors.map(getRelativeLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const pageTextColors = ['text', ...Object.values(tones).map((tone) => tone.text)];
const textPairs = [
	...pageTextColors.flatMap((text) => [
		[text, 'background'],
		[text, 'card'],
	]),
	...Object.values(tones).flatMap(({ text, surface }) => [
		[text, surface],
		['text', surface],
	]),
	['supportingText', 'border'],
	['onPrimary', 'primary'],
	['onPrimary', 'headerBackground'],
	['onPrimary', 'badge'],
	['onCoin', 'coin'],
	['paperText', 'paper'],
	['paperSupportingText', 'paper'],
];

test('the contrast formula gives 21:1 for black on white', () => {
	expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
	['light', lightColors],
	['dark', darkColors],
])('%s theme', (_themeName, colors) => {
	test.each(textPairs)('%s on %s reaches 4.5:1', (text, surface) => {
		expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(
			MIN_CONTRAST_RATIO,
		);
	});
});

test.each(Object.values(gradients).flat())('white on gradient stop %s reaches 4.5:1', (stop) => {
	expect(getContrastRatio(lightColors.onPrimary, stop)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

test.each(avatarColors)('avatar initial $text on $surface reaches 4.5:1', ({ text, surface }) => {
	expect(getContrastRatio(text, surface)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
