import type { TextStyle, ViewStyle } from 'react-native';
import { spacing, type TextVariant } from '../../theme';

export interface PollLayout {
	padding: number;
	emojiSize: number;
	questionVariant: TextVariant;
	questionStyle?: TextStyle;
	/** Of the row. Tiles and buttons grow from it, so 40% makes them wrap in pairs. */
	minColumnWidth: `${number}%`;
	optionStyle: ViewStyle;
	avatarSize: number;
	nicknameVariant: TextVariant;
	nicknameAlign: 'center' | 'left';
	buttonSize: 'medium' | 'small';
}

const large: PollLayout = {
	padding: spacing.lg,
	emojiSize: 76,
	questionVariant: 'headline',
	minColumnWidth: '40%',
	optionStyle: { minHeight: 102 },
	avatarSize: 44,
	nicknameVariant: 'bodyStrong',
	nicknameAlign: 'center',
	buttonSize: 'medium',
};

const medium: PollLayout = {
	...large,
	emojiSize: 56,
	questionVariant: 'title',
	questionStyle: { lineHeight: 30 },
	optionStyle: { minHeight: 80 },
	avatarSize: 34,
};

const small: PollLayout = {
	padding: spacing.md,
	emojiSize: 40,
	questionVariant: 'title',
	questionStyle: { fontSize: 20, lineHeight: 25 },
	minColumnWidth: '40%',
	optionStyle: { minHeight: 52, flexDirection: 'row', justifyContent: 'flex-start' },
	avatarSize: 28,
	nicknameVariant: 'smallStrong',
	nicknameAlign: 'left',
	buttonSize: 'small',
};

/** One column, in a card that scrolls. */
export const largeTextLayout: PollLayout = { ...small, minColumnWidth: '100%', avatarSize: 36 };

/** The largest layout whose card, with a three-line question, fits `availableHeight` unscrolled. */
export function selectPollLayout(availableHeight: number): PollLayout {
	if (availableHeight >= 630) {
		return large;
	}
	return availableHeight >= 540 ? medium : small;
}
