import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Notification, NotificationKind } from '../../api/notifications';
import { Avatar } from '../../components/Avatar';
import { EmojiTile } from '../../components/EmojiTile';
import { GradientFill } from '../../components/GradientFill';
import { Icon, type IconName } from '../../components/Icon';
import { type GradientName, radii, useAppTheme } from '../../theme';

const PICTURE_SIZE = 48;

const APPEARANCES: Record<NotificationKind, { icon: IconName; color: GradientName }> = {
	vote: { icon: 'vote', color: 'violet' },
	ask: { icon: 'help', color: 'teal' },
	answer: { icon: 'message-reply-text', color: 'teal' },
	comment: { icon: 'clipboard-text', color: 'blue' },
	interest: { icon: 'heart', color: 'rose' },
	friend_request: { icon: 'account-plus', color: 'violet' },
	friend_accepted: { icon: 'check-bold', color: 'teal' },
	verification_approved: { icon: 'check-decagram', color: 'teal' },
	verification_rejected: { icon: 'card-account-details', color: 'orange' },
	report_removed: { icon: 'shield-check', color: 'blue' },
	report_kept: { icon: 'shield-search', color: 'blue' },
};

const UNKNOWN_KIND_APPEARANCE = { icon: 'bell', color: 'blue' } as const;

/** The poll's tile, the named student's avatar with a mark of the kind, or a tile of the kind. */
export function NotificationPicture({
	notification,
}: {
	notification: Notification;
}): ReactElement {
	const { colors } = useAppTheme();
	const { kind, question, actor } = notification;
	const { icon, color } = APPEARANCES[kind] ?? UNKNOWN_KIND_APPEARANCE;

	if (question) {
		return <EmojiTile emoji={question.emoji} color={question.color} size={PICTURE_SIZE} />;
	}
	const symbol = (
		<View style={[styles.symbol, actor ? styles.mark : styles.tile]}>
			<GradientFill color={notification.color ?? color} />
			<Icon name={icon} size={actor ? 13 : 26} color="onPrimary" />
		</View>
	);
	if (!actor) {
		return symbol;
	}
	return (
		<View>
			<Avatar nickname={actor.nickname} avatarUrl={actor.avatarUrl} size={PICTURE_SIZE} />
			<View style={[styles.markOutline, { backgroundColor: colors.card }]}>{symbol}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	symbol: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
	tile: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: PICTURE_SIZE * 0.3 },
	mark: { width: 22, height: 22, borderRadius: radii.pill },
	markOutline: {
		position: 'absolute',
		right: -5,
		bottom: -5,
		padding: 2,
		borderRadius: radii.pill,
	},
});
