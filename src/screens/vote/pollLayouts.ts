import type { TextStyle, ViewStyle } from 'react-native';
import { spacing, type TextVariant, typography } from '../../theme';

export interface PollLayout {
	padding: number;
	emojiSize: number;
	questionStyle: TextStyle;
	optionStyle: ViewStyle;
	avatarSize: number;
	nicknameVariant: TextVariant;
	nicknameAlign: 'center' | 'left';
	buttonSize: 'medium' | 'small';
}

const large: PollLayout = {
	padding: spacing.lg,
	emojiSize: 76,
	questionStyle: typography.headline,
	optionStyle: { minHeight: 102 },
	avatarSize: 44,
	nicknameVariant: 'bodyStrong',
	nicknameAlign: 'center',
	buttonSize: 'medium',
};

const medium: PollLayout = {
	...large,
	emojiSize: 56,
	questionStyle: { ...typography.title, lineHeight: 30 },
	optionStyle: { minHeight: 80 },
	avatarSize: 34,
};

const small: PollLayout = {
	padding: spacing.md,
	emojiSize: 40,
	questionStyle: { ...typography.title, fontSize: 20, lineHeight: 25 },
	optionStyle: { minHeight: 52, flexDirection: 'row', justifyContent: 'flex-start' },
	avatarSize: 28,
	nicknameVariant: 'smallStrong',
	nicknameAlign: 'left',
	buttonSize: 'small',
};

/** The largest layout whose card, with a three-line question, fits `availableHeight` unscrolled. */
export function selectPollLayout(availableHeight: number): PollLayout {
	if (availableHeight >= 630) {
		return large;
	}
	return availableHeight >= 540 ? medium : small;
}
