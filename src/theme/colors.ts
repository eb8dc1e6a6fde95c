/** Colors that are the same in both themes, because they sit on a gradient or carry the brand. */
const fixedColors = {
	primary: '#1463F3',
	onPrimary: '#FFFFFF',
	coin: '#FFC533',
	onCoin: '#2B1D00',
	badge: '#E0243F',
	/** A white tile or button on a gradient, and the text on it. */
	paper: '#FFFFFF',
	paperText: '#12151C',
	paperSupportingText: '#586072',
	/** Translucent fills for controls on a gradient or on the header. */
	darkOverlay: 'rgba(0, 0, 0, 0.2)',
	lightOverlay: 'rgba(255, 255, 255, 0.3)',
	scrim: 'rgba(8, 10, 16, 0.6)',
};

export const lightColors = {
	...fixedColors,
	headerBackground: '#1463F3',
	accentText: '#1259D9',
	accentSurface: '#E7EFFE',
	background: '#F4F6FA',
	card: '#FFFFFF',
	text: '#12151C',
	supportingText: '#586072',
	border: '#E1E5ED',
	inputSurface: '#ECEFF5',
	controlTrack: '#B9C0CE',
	successText: '#0B7A4B',
	successSurface: '#E0F5EA',
	warningText: '#8A5300',
	warningSurface: '#FFF3D6',
	errorText: '#C8233B',
	errorSurface: '#FDE8EB',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
	...fixedColors,
	headerBackground: '#12306E',
	accentText: '#7FB0FF',
	accentSurface: '#172A4F',
	background: '#0D0F14',
	card: '#1A1D25',
	text: '#EEF0F5',
	supportingText: '#A0A8B8',
	border: '#2C313D',
	inputSurface: '#262B36',
	controlTrack: '#4A5162',
	successText: '#5BD69B',
	successSurface: '#12301F',
	warningText: '#FFC861',
	warningSurface: '#372A0E',
	errorText: '#FF8A98',
	errorSurface: '#3B171D',
};

export interface ColorPair {
	text: ColorName;
	surface: ColorName;
}

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export const tones: Record<Tone, ColorPair> = {
	neutral: { text: 'supportingText', surface: 'inputSurface' },
	info: { text: 'accentText', surface: 'accentSurface' },
	success: { text: 'successText', surface: 'successSurface' },
	warning: { text: 'warningText', surface: 'warningSurface' },
	error: { text: 'errorText', surface: 'errorSurface' },
};

export const cardColors = ['rose', 'violet', 'blue', 'teal', 'orange'] as const;
export type CardColor = (typeof cardColors)[number];
export type GradientName = CardColor | 'prime';

/** Stops from top left to bottom right. */
export const gradients: Record<GradientName, readonly [string, string]> = {
	violet: ['#8B3DF0', '#4A2BD8'],
	rose: ['#DE2A55', '#A8168A'],
	teal: ['#00826F', '#0A5FA8'],
	orange: ['#CF4A00', '#C81E55'],
	blue: ['#1463F3', '#4A2BD8'],
	prime: ['#2A2470', '#12122E'],
};

export const avatarColors = [
	{ text: '#A8123A', surface: '#FFDFE6' },
	{ text: '#124BB5', surface: '#DCEAFF' },
	{ text: '#0A6640', surface: '#D9F4E5' },
	{ text: '#7D4B00', surface: '#FFEBC7' },
	{ text: '#5A24BF', surface: '#EADFFF' },
	{ text: '#075F70', surface: '#D3F2F7' },
] as const;
