import { createI18n } from '.';
import { createFormatters, formatCountdown } from './formatters';

const now = new Date('2027-03-12T15:42:00');
const english = createFormatters('en', createI18n('en').t);
const korean = createFormatters('ko', createI18n('ko').t);

test.each([
	['2027-03-12T15:41:30', 'Just now', '방금'],
	['2027-03-12T14:43:00', '59 min ago', '59분 전'],
	['2027-03-12T14:42:00', '1 h ago', '1시간 전'],
	['2027-03-11T15:42:00', 'Yesterday', '어제'],
	['2027-03-09T09:00:00', 'Tuesday', '화요일'],
	['2027-03-05T09:00:00', 'Mar 5', '3월 5일'],
	['2026-12-24T09:00:00', 'Dec 24, 2026', '2026년 12월 24일'],
])('formatRelativeTime renders %s as "%s"', (timestamp, expectedEnglish, expectedKorean) => {
	expect(english.formatRelativeTime(timestamp, now)).toBe(expectedEnglish);
	expect(korean.formatRelativeTime(timestamp, now)).toBe(expectedKorean);
});

test('formatRelativeTime treats a timestamp ahead of the device clock as now', () => {
	expect(english.formatRelativeTime('2027-03-12T15:50:00', now)).toBe('Just now');
});

test.each([
	['2027-03-12', 'Today'],
	['2027-03-13', 'Tomorrow'],
	['2027-03-15', 'In 3 days'],
])('formatDaysUntil renders the calendar day %s as "%s"', (date, expected) => {
	expect(english.formatDaysUntil(date, now)).toBe(expected);
});

test('formatClockTime puts the day period where each language expects it', () => {
	expect(english.formatClockTime(now)).toBe('3:42 PM');
	expect(korean.formatClockTime(now)).toBe('오후 3:42');
});

test.each([
	[3600, '60:00'],
	[65, '1:05'],
	[0, '0:00'],
])('formatCountdown renders %d seconds as %s', (seconds, expected) => {
	expect(formatCountdown(seconds)).toBe(expected);
});
