import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_TARGET, radii, spacing, useAppTheme } from '../../theme';
import { formatLocalDate, getToday, listMonthWeeks, listWeekDays } from '../../utils/calendar';

interface MonthCalendarProps {
	/** An ISO date. */
	selectedDate: string | null;
	onSelect(date: string): void;
}

/** Picks today or a later day. */
export function MonthCalendar({ selectedDate, onSelect }: MonthCalendarProps): ReactElement {
	const { t } = useTranslation('board', { keyPrefix: 'date' });
	const { formatPattern } = useFormatters();
	const today = getToday();
	const [month, setMonth] = useState(() =>
		parseISO(selectedDate && selectedDate > today ? selectedDate : today),
	);

	return (
		<View style={styles.calendar}>
			<View style={styles.row}>
				<IconButton
					icon="chevron-left"
					label={t('previousMonth')}
					disabled={isSameMonth(month, parseISO(today))}
					onPress={() => setMonth(addMonths(month, -1))}
				/>
				<AppText aria-live="polite" variant="bodyStrong" align="center" style={styles.cell}>
					{formatPattern(month, t('monthPattern'))}
				</AppText>
				<IconButton
					icon="chevron-right"
					label={t('nextMonth')}
					onPress={() => setMonth(addMonths(month, 1))}
				/>
			</View>
			<View aria-hidden style={[styles.row, styles.weekdays]}>
				{listWeekDays(month).map((day) => (
					<AppText
						key={day.getDay()}
						variant="captionStrong"
						color="supportingText"
						align="center"
						style={styles.cell}
					>
						{formatPattern(day, 'EEEEE')}
					</AppText>
				))}
			</View>
			{listMonthWeeks(month).map((week, weekIndex) => (
				<View key={weekIndex} style={[styles.row, styles.week]}>
					{week.map((day) => (
						<View key={day.getDay()} style={styles.cell}>
							{isSameMonth(day, month) && (
								<DayButton day={day} selectedDate={selectedDate} onSelect={onSelect} />
							)}
						</View>
					))}
				</View>
			))}
		</View>
	);
}

function DayButton({
	day,
	selectedDate,
	onSelect,
}: MonthCalendarProps & { day: Date }): ReactElement {
	const { t } = useTranslation('board', { keyPrefix: 'date' });
	const { colors } = useAppTheme();
	const { formatPattern } = useFormatters();
	const date = formatLocalDate(day);
	const isSelected = date === selectedDate;
	const isPast = date < getToday();

	return (
		<PressableScale
			role="radio"
			aria-label={formatPattern(day, t('dayPattern'))}
			aria-checked={isSelected}
			disabled={isPast}
			isDimmed={isPast}
			onPress={() => onSelect(date)}
			style={styles.dayButton}
		>
			<View
				style={[
					styles.dayCircle,
					date === getToday() && { backgroundColor: colors.accentSurface },
					isSelected && { backgroundColor: colors.primary },
				]}
			>
				<AppText
					variant={isSelected ? 'bodyStrong' : 'body'}
					color={isSelected ? 'onPrimary' : 'text'}
					maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
				>
					{day.getDate()}
				</AppText>
			</View>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	// Uses part of the sheet's padding, so that a day is 44 dp wide on a 320 dp screen.
	calendar: { marginHorizontal: -spacing.md },
	row: { flexDirection: 'row', alignItems: 'center' },
	weekdays: { paddingVertical: spacing.xs },
	week: { height: MIN_TOUCH_TARGET },
	cell: { flex: 1 },
	dayButton: { height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
	dayCircle: {
		width: 40,
		height: 40,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: radii.pill,
	},
});
