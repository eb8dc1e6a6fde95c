import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { PressableScale } from '../../components/PressableScale';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../providers/ServicesProvider';
import { type ColorName, spacing, useAppTheme } from '../../theme';
import { MessagePhoto } from './MessagePhoto';
import { describeItem, isStored, type TimelineItem } from './timeline';

export const BUBBLE_RADIUS = 21;
const JOINED_RADIUS = 6;

interface MessageBubbleProps {
	item: TimelineItem;
	/** Undefined for the student's own message. */
	senderNickname?: string;
	startsGroup: boolean;
	endsGroup: boolean;
	onOpenMenu(): void;
}

const appearances = {
	sent: { surface: 'primary', outline: 'primary', text: 'onPrimary' },
	received: { surface: 'card', outline: 'border', text: 'text' },
	waiting: { surface: 'accentSurface', outline: 'accentSurface', text: 'text' },
	failed: { surface: 'errorSurface', outline: 'errorSurface', text: 'text' },
	hidden: { surface: 'inputSurface', outline: 'border', text: 'supportingText' },
} satisfies Record<string, Record<string, ColorName>>;

function getBubbleState(item: TimelineItem, isOwn: boolean): keyof typeof appearances {
	if (!isStored(item)) {
		return item.failure ? 'failed' : 'waiting';
	}
	if (item.isHidden) {
		return 'hidden';
	}
	return isOwn ? 'sent' : 'received';
}

function getPhotoUrls({ photo }: TimelineItem): { url: string; thumbnailUrl: string } | undefined {
	return photo && 'uri' in photo
		? { url: photo.uri, thumbnailUrl: photo.uri }
		: (photo ?? undefined);
}

export function MessageBubble({
	item,
	senderNickname,
	startsGroup,
	endsGroup,
	onOpenMenu,
}: MessageBubbleProps): ReactElement {
	const { t } = useTranslation('chat');
	const { colors } = useAppTheme();
	const { haptics } = useServices();
	const navigation = useAppNavigation();

	const isOwn = senderNickname === undefined;
	const state = getBubbleState(item, isOwn);
	const { surface, outline, text } = appearances[state];
	const content = describeItem(item, t);
	const photo = getPhotoUrls(item);

	const topRadius = startsGroup ? BUBBLE_RADIUS : JOINED_RADIUS;
	const bottomRadius = endsGroup ? BUBBLE_RADIUS : JOINED_RADIUS;
	const corners: ViewStyle = isOwn
		? { borderTopRightRadius: topRadius, borderBottomRightRadius: bottomRadius }
		: { borderTopLeftRadius: topRadius, borderBottomLeftRadius: bottomRadius };

	function openMenu(): void {
		haptics.playHaptic('light');
		onOpenMenu();
	}

	return (
		<PressableScale
			aria-label={
				isOwn
					? t('message.ownLabel', { content })
					: t('message.peerLabel', { nickname: senderNickname, content })
			}
			disabled={state === 'hidden'}
			hitSlop={spacing.xs}
			onPress={photo && (() => navigation.navigate('PhotoViewer', { photoUrls: [photo.url] }))}
			onLongPress={openMenu}
			accessibilityActions={
				state === 'hidden' ? [] : [{ name: 'longpress', label: t('message.options') }]
			}
			onAccessibilityAction={openMenu}
			style={[
				styles.bubble,
				corners,
				!photo && [styles.text, { backgroundColor: colors[surface], borderColor: colors[outline] }],
			]}
		>
			{photo && <MessagePhoto uri={photo.thumbnailUrl} isDimmed={!isStored(item)} />}
			{state === 'hidden' && <IconLabel icon="eye-off-outline" label={content} />}
			{!!item.text && <AppText color={text}>{item.text}</AppText>}
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	bubble: { maxWidth: '78%', borderRadius: BUBBLE_RADIUS, overflow: 'hidden' },
	text: {
		minHeight: 42,
		justifyContent: 'center',
		paddingVertical: spacing.sm,
		paddingHorizontal: 14,
		borderWidth: 1,
	},
});
