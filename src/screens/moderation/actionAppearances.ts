import type { ModerationAction } from '../../api/moderation';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';

export const actionAppearances: Record<ModerationAction['kind'], { icon: IconName; tone: Tone }> = {
	hide: { icon: 'eye-off-outline', tone: 'info' },
	dismiss: { icon: 'check', tone: 'neutral' },
	suspend: { icon: 'pause-octagon-outline', tone: 'error' },
	require_photo: { icon: 'card-account-details-outline', tone: 'warning' },
	lift: { icon: 'lock-open-variant-outline', tone: 'success' },
	approve: { icon: 'check-decagram-outline', tone: 'success' },
	reject: { icon: 'close-circle-outline', tone: 'warning' },
};
