import type { CardColor } from '../../theme';

export type ShareParamList = {
	ShareCard:
		| { kind: 'ask'; askId: string; text: string; color: CardColor }
		| { kind: 'vote'; emoji: string; text: string; color: CardColor };
};

export const shareScreens = <></>;
