import { getDayIndex, getFirstDayIndex, getIsoDate, getMonthIndex } from '../dayIndex';

it.each([
  ['2027-05-12T15:59:00Z', 'Asia/Shanghai', '2027-05-12'],
  ['2027-05-12T16:00:00Z', 'Asia/Shanghai', '2027-05-13'],
  ['2027-05-12T18:30:00Z', 'Asia/Kolkata', '2027-05-13'],
  // The days of the daylight-saving changes last 23 and 25 hours.
  ['2027-03-15T04:00:00Z', 'America/New_York', '2027-03-15'],
  ['2027-11-08T04:59:00Z', 'America/New_York', '2027-11-07'],
])('places %s in %s on %s', (instant, timeZone, expectedDate) => {
  expect(getIsoDate(getDayIndex(Date.parse(instant), timeZone))).toBe(expectedDate);
});

it('continues the month index across the end of a year', () => {
  const decemberIndex = getMonthIndex(getDayIndex(Date.parse('2027-12-31'), 'UTC'));

  expect(getIsoDate(getFirstDayIndex(decemberIndex + 1))).toBe('2028-01-01');
});
