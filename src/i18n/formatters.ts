import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { Language } from '.';

/** A `Date`, an ISO 8601 timestamp, or an ISO date (read as a local calendar day). */
export type DateInput = Date | string;

export interface Formatters {
	/** "Just now", "5 min ago", "2 h ago", then as `formatDay`. */
	formatRelativeTime(input: DateInput, now?: Date): string;
	/** "Today", "Yesterday", "Tuesday", then as `formatDate`. */
	formatDay(input: DateInput, now?: Date): string;
	/** "Tomorrow", "In 3 days"; today and past days as `formatDay`. */
	formatDaysUntil(input: DateInput, now?: Date): string;
	/** "Mar 4", with the year when it is not the current one. */
	formatDate(input: DateInput, now?: Date): string;
	/** "3:42 PM". */
	formatClockTime(input: DateInput): string;
	/** "Mar 4, 3:42 PM". */
	formatDateTime(input: DateInput): string;
	/** Any date-fns pattern, in the current language's locale. */
	formatPattern(input: DateInput, pattern: string): string;
}

interface DateConventions {
	locale: Locale;
	date: string;
	dateWithYear: string;
	clockTime: string;
	dateTime: string;
}

const dateConventions: Record<Language, DateConventions> = {
	en: {
		locale: enUS,
		date: 'MMM d',
		dateWithYear: 'MMM d, y',
		clockTime: 'h:mm a',
		dateTime: 'MMM d, h:mm a',
	},
	ko: {
		locale: ko,
		date: 'M월 d일',
		dateWithYear: 'y년 M월 d일',
		clockTime: 'a h:mm',
		dateTime: 'M월 d일 a h:mm',
	},
};

function parseDate(input: DateInput): Date {
	return typeof input === 'string' ? parseISO(input) : input;
}

export function createFormatters(language: Language, t: TFunction): Formatters {
	const conventions = dateConventions[language];

	function formatPattern(input: DateInput, pattern: string): string {
		return format(parseDate(input), pattern, { locale: conventions.locale });
	}

	function formatDate(input: DateInput, now = new Date()): string {
		const isCurrentYear = parseDate(input).getFullYear() === now.getFullYear();
		return formatPattern(input, isCurrentYear ? conventions.date : conventions.dateWithYear);
	}

	function formatDay(input: DateInput, now = new Date()): string {
		const elapsedDays = differenceInCalendarDays(now, parseDate(input));
		if (elapsedDays === 0) {
			return t('time.today');
		}
		if (elapsedDays === 1) {
			return t('time.yesterday');
		}
		return elapsedDays > 1 && elapsedDays < 7
			? formatPattern(input, 'EEEE')
			: formatDate(input, now);
	}

	function formatDaysUntil(input: DateInput, now = new Date()): string {
		const days = differenceInCalendarDays(parseDate(input), now);
		if (days <= 0) {
			return formatDay(input, now);
		}
		return days === 1 ? t('time.tomorrow') : t('time.inDays', { days });
	}

	function formatRelativeTime(input: DateInput, now = new Date()): string {
		const minutes = differenceInMinutes(now, parseDate(input));
		if (minutes < 1) {
			return t('time.justNow');
		}
		if (minutes < 60) {
			return t('time.minutesAgo', { minutes });
		}
		const hours = Math.floor(minutes / 60);
		return hours < 24 ? t('time.hoursAgo', { hours }) : formatDay(input, now);
	}

	return {
		formatRelativeTime,
		formatDay,
		formatDaysUntil,
		formatDate,
		formatPattern,
		formatClockTime: (input) => formatPattern(input, conventions.clockTime),
		formatDateTime: (input) => formatPattern(input, conventions.dateTime),
	};
}

/** "47:32". Minutes do not roll over into hours, so a full cooldown reads "60:00". */
export function formatCountdown(totalSeconds: number): string {
	const seconds = String(totalSeconds % 60).padStart(2, '0');
	return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** "1,250". English and Korean group digits in the same way. */
export function formatNumber(value: number): string {
	return value.toLocaleString('en-US');
}
