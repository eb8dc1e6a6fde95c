import { ShareCardScreen } from '../../screens/share/ShareCardScreen';
import type { CardColor } from '../../theme';
import { getModalOptions, Stack } from '../Stack';

/** A vote has no field for its voter's gender or its hints, so the image cannot show them. */
export type SharedContent =
	| { kind: 'ask'; shareUrl: string; text: string; color: CardColor }
	| { kind: 'vote'; emoji: string; text: string; color: CardColor };

export type ShareParamList = {
	ShareCard: SharedContent;
};

export const shareScreens = (
	<Stack.Screen name="ShareCard" component={ShareCardScreen} options={getModalOptions} />
);
