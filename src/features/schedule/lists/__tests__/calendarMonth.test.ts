import { buildInterview } from '../../../../../test/buildInterview';
import { buildCalendarWeeks } from '../calendarMonth';
import { getDayIndex, getIsoDate, getMonthIndex } from '../dayIndex';
import { buildScheduleEntries } from '../scheduleEntries';

const NOW_MS = Date.parse('2027-05-12T11:18:00Z');

function buildDays(month, firstWeekday, interviews = []) {
  const monthIndex = getMonthIndex(getDayIndex(Date.parse(month), 'UTC'));
  return buildCalendarWeeks(
    buildScheduleEntries(interviews, 'UTC'),
    monthIndex,
    firstWeekday,
    NOW_MS,
  ).flat();
}

function getMarkers(days, date) {
  return days.find(day => getIsoDate(day.dayIndex) === date).markers;
}

it.each([
  ['2027-02', 1, '2027-02-01', '2027-02-28'],
  ['2028-02', 1, '2028-01-31', '2028-03-05'],
  ['2027-05', 1, '2027-04-26', '2027-06-06'],
  ['2027-05', 0, '2027-04-25', '2027-06-05'],
  ['2027-05', 6, '2027-05-01', '2027-06-04'],
])('lays out %s with first weekday %i from %s to %s', (month, firstWeekday, ...expectedDates) => {
  const dates = buildDays(month, firstWeekday).map(day => getIsoDate(day.dayIndex));

  expect([dates.at(0), dates.at(-1)]).toEqual(expectedDates);
});

it('counts 29 days in February of a leap year', () => {
  expect(buildDays('2028-02', 1).filter(day => day.isInMonth)).toHaveLength(29);
});

it('marks each interview of a day by its state', () => {
  const interviews = ['08:00', '08:30', '13:00', '15:00', '15:30'].map(time =>
    buildInterview({ startUtc: `2027-05-12T${time}:00.000Z` }),
  );

  expect(getMarkers(buildDays('2027-05', 1, interviews), '2027-05-12')).toEqual([
    'past',
    'past',
    'upcoming',
    'conflict',
    'conflict',
  ]);
});

it('marks the visible days of the next month', () => {
  const interviews = [buildInterview({ startUtc: '2027-06-06T08:00:00.000Z' })];

  expect(getMarkers(buildDays('2027-05', 1, interviews), '2027-06-06')).toEqual(['upcoming']);
});
