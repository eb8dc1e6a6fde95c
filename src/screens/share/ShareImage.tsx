import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../api/account';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Emoji } from '../../components/Emoji';
import { GradientCard } from '../../components/GradientCard';
import { HallnoteMark } from '../../components/HallnoteMark';
import type { SharedContent } from '../../navigation/flows/share';
import { SHARE_IMAGE_SIZE } from '../../services/sharing';
import { FLOATING_SHADOW, radii, spacing, useAppTheme } from '../../theme';
import { getTextLength } from '../../utils/graphemes';

const PIXELS_PER_DP = 3;
const MAX_HEADLINE_LENGTH = 50;

/** The size in dp at which the image is laid out on every phone. */
export const SHARE_IMAGE_LAYOUT = {
	width: SHARE_IMAGE_SIZE.width / PIXELS_PER_DP,
	height: SHARE_IMAGE_SIZE.height / PIXELS_PER_DP,
};

interface ShareImageProps {
	content: SharedContent;
	ref?: Ref<View>;
}

export function ShareImage({ content, ref }: ShareImageProps): ReactElement {
	const { t } = useTranslation(['share', 'common']);
	const { colors } = useAppTheme();
	const { nickname, avatarUrl } = useCurrentUser();
	const { kind, text, color } = content;
	const paperStyle = { backgroundColor: colors.paper };

	return (
		<View ref={ref} collapsable={false} style={SHARE_IMAGE_LAYOUT}>
			<GradientCard color={color} style={styles.background}>
				<View style={styles.content}>
					<View style={[styles.note, paperStyle]}>
						<View style={[styles.avatar, paperStyle]}>
							<Avatar nickname={nickname ?? ''} avatarUrl={avatarUrl} size={72} />
						</View>
						<ImageText variant="bodyStrong" color="paperSupportingText">
							{t(`${kind}.caption`, { nickname })}
						</ImageText>
						{content.kind === 'vote' && <Emoji emoji={content.emoji} size={56} />}
						<ImageText
							variant={getTextLength(text) > MAX_HEADLINE_LENGTH ? 'heading' : 'headline'}
							color="paperText"
						>
							{text}
						</ImageText>
					</View>
					<ImageText variant="heading" color="onPrimary">
						{t(`${kind}.invitation`)}
					</ImageText>
				</View>
				<View style={styles.brand}>
					<HallnoteMark size={28} />
					<ImageText variant="heading" color="onPrimary">
						{t('common:appName')}
					</ImageText>
				</View>
			</GradientCard>
		</View>
	);
}

/** The image has a fixed size, so its text ignores the system's text size. */
function ImageText(props: AppTextProps): ReactElement {
	return <AppText {...props} align="center" allowFontScaling={false} />;
}

const styles = StyleSheet.create({
	background: { flex: 1, borderRadius: 0, padding: spacing.xl },
	content: { flex: 1, justifyContent: 'center', gap: spacing.xxl },
	note: {
		gap: spacing.sm,
		marginTop: 40,
		paddingHorizontal: 20,
		paddingBottom: spacing.xxl,
		borderRadius: 28,
		boxShadow: FLOATING_SHADOW,
		transform: [{ rotate: '-3deg' }],
	},
	avatar: { alignSelf: 'center', marginTop: -40, padding: spacing.xs, borderRadius: radii.pill },
	brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
