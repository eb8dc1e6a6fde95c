import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticKind, HapticsService } from '../haptics';

const FEEDBACK_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
	light: HapticFeedbackTypes.impactLight,
	selection: HapticFeedbackTypes.selection,
	success: HapticFeedbackTypes.notificationSuccess,
};

export const haptics: HapticsService = {
	playHaptic: (kind) => trigger(FEEDBACK_TYPES[kind]),
};
