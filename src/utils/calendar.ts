import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

/** The calendar day of `date` in the device's time zone, such as "2027-03-04". */
export function formatLocalDate(date: Date): string {
	return formatISO(date, { representation: 'date' });
}

export function getToday(): string {
	return formatLocalDate(new Date());
}

/** The week that contains `date`. It starts on Sunday, as in Korea and the US. */
export function listWeekDays(date: Date): Date[] {
	return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(startOfWeek(date), index));
}

/** Always six weeks, so that a calendar keeps its height from month to month. */
export function listMonthWeeks(month: Date): Date[][] {
	return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_, index) =>
		listWeekDays(addDays(startOfMonth(month), index * DAYS_PER_WEEK)),
	);
}
