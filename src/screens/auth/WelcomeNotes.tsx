import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Emoji } from '../../components/Emoji';
import { FadeIn } from '../../components/FadeIn';
import { FLOATING_SHADOW, radii, spacing, useAppTheme } from '../../theme';

const NOTES = [
	{ key: 'fun', emoji: '😂', rotate: '-5deg', alignSelf: 'flex-start', offsetX: -48 },
	{ key: 'music', emoji: '🎧', rotate: '4deg', alignSelf: 'flex-end', offsetX: 48 },
	{ key: 'loyal', emoji: '🌱', rotate: '-2deg', alignSelf: 'flex-start', offsetX: -48 },
] as const;

interface WelcomeNotesProps {
	noteCount: number;
}

/** A picture of received votes. Screen readers skip it, and its text does not scale. */
export function WelcomeNotes({ noteCount }: WelcomeNotesProps): ReactElement {
	const { t } = useTranslation('auth');
	const { colors } = useAppTheme();

	return (
		<View aria-hidden style={styles.notes}>
			{NOTES.slice(0, noteCount).map(({ key, emoji, rotate, alignSelf, offsetX }) => (
				<FadeIn key={key} offsetX={offsetX} style={[styles.noteFrame, { alignSelf }]}>
					<View style={[styles.note, { backgroundColor: colors.paper, transform: [{ rotate }] }]}>
						<Emoji emoji={emoji} size={38} />
						<View style={styles.texts}>
							<AppText allowFontScaling={false} variant="bodyStrong" color="paperText">
								{t(`welcome.notes.${key}.title`)}
							</AppText>
							<AppText allowFontScaling={false} variant="small" color="paperSupportingText">
								{t(`welcome.notes.${key}.hint`)}
							</AppText>
						</View>
					</View>
				</FadeIn>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	notes: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingVertical: spacing.xl },
	noteFrame: { width: '86%', minWidth: 256 },
	note: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.md,
		padding: spacing.lg,
		borderRadius: radii.lg,
		boxShadow: FLOATING_SHADOW,
	},
	texts: { flex: 1 },
});
