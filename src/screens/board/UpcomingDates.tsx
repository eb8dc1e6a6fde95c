import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { UpcomingDate } from '../../api/posts';
import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { PressableScale } from '../../components/PressableScale';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { radii, spacing, tones, useAppTheme } from '../../theme';
import { categoryTones } from './categories';

/** The fraction leaves part of the next tile in view, which shows that the row scrolls. */
const MAX_VISIBLE_TILE_COUNTS = { small: 1.7, regular: 2.1 };

export function UpcomingDates({ dates }: { dates: UpcomingDate[] }): ReactElement {
	const { width, fontScale } = useWindowDimensions();
	const maxTileCount = MAX_VISIBLE_TILE_COUNTS[useIsSmallScreen() ? 'small' : 'regular'];
	const visibleTileCount = Math.min(dates.length, Math.max(1, maxTileCount / fontScale));
	const tileWidth = (width - 2 * spacing.lg + spacing.sm) / visibleTileCount - spacing.sm;

	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			style={styles.row}
			contentContainerStyle={styles.rowContent}
		>
			{dates.map((date) => (
				<UpcomingDateTile key={date.postId} date={date} width={tileWidth} />
			))}
		</ScrollView>
	);
}

function UpcomingDateTile({ date, width }: { date: UpcomingDate; width: number }): ReactElement {
	const { colors } = useAppTheme();
	const { formatDaysUntil } = useFormatters();
	const navigation = useAppNavigation();
	const { text, surface } = tones[categoryTones[date.category]];

	return (
		<PressableScale
			onPress={() => navigation.navigate('Post', { postId: date.postId })}
			style={[styles.tile, { width, backgroundColor: colors[surface] }]}
		>
			<IconLabel
				icon="calendar-blank-outline"
				label={formatDaysUntil(date.eventDate)}
				variant="smallStrong"
				color={text}
			/>
			<AppText variant="small" numberOfLines={2}>
				{date.title}
			</AppText>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	row: { marginHorizontal: -spacing.lg },
	rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
	tile: { gap: 2, padding: spacing.md, borderRadius: radii.md },
});
