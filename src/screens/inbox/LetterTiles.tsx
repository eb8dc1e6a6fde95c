import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FlipOnChange } from '../../components/FlipOnChange';
import { Icon } from '../../components/Icon';
import { radii, spacing, useAppTheme } from '../../theme';

interface LetterTilesProps {
	letters: string[];
	isComplete: boolean;
}

/** The bought letters and, until the last one, a single blank: the nickname's length is secret. */
export function LetterTiles({ letters, isComplete }: LetterTilesProps): ReactElement {
	const { t } = useTranslation('inbox');
	const { colors } = useAppTheme();
	const tiles = isComplete ? letters : [...letters, undefined];

	return (
		<View
			accessible
			role="img"
			aria-label={t('hints.nickname.letters', { letters: letters.join(', ') })}
			aria-hidden={letters.length === 0}
			style={styles.tiles}
		>
			{tiles.map((letter, index) => (
				<FlipOnChange key={index} value={letter} axis="y">
					<View
						style={[
							styles.tile,
							letter
								? { backgroundColor: colors.accentSurface }
								: [styles.blankTile, { borderColor: colors.controlTrack }],
						]}
					>
						<AppText variant="title" color={letter ? 'accentText' : 'supportingText'}>
							{letter ?? '?'}
						</AppText>
					</View>
				</FlipOnChange>
			))}
			{!isComplete && <Icon name="dots-horizontal" size={28} color="supportingText" />}
		</View>
	);
}

const styles = StyleSheet.create({
	tiles: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		gap: spacing.sm,
		// Starts under the text of the row above, past its icon.
		paddingLeft: 68,
		paddingRight: spacing.lg,
		paddingBottom: spacing.lg,
	},
	tile: {
		alignItems: 'center',
		justifyContent: 'center',
		minWidth: 44,
		minHeight: 52,
		paddingHorizontal: spacing.xs,
		borderRadius: radii.md,
	},
	blankTile: { borderWidth: 2, borderStyle: 'dashed' },
});
