import { formatLocalDate, listMonthWeeks } from './calendar';

test.each([0, 23])('a time in local hour %i belongs to the local day', (hour) => {
	expect(formatLocalDate(new Date(2027, 2, 4, hour, 30))).toBe('2027-03-04');
});

test('the weeks cover a month of 31 days that starts on a Saturday', () => {
	const days = listMonthWeeks(new Date(2027, 4, 15))
		.flat()
		.map(formatLocalDate);

	expect([days[0], days.at(-1)]).toEqual(['2027-04-25', '2027-06-05']);
});
