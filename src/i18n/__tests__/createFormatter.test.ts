import { createTimeRange, MINUTE_MS } from '../../domain/timeRange';
import { createFormatter } from '../createFormatter';
import { createI18n } from '../createI18n';

const START_MS = Date.parse('2027-05-12T13:00:00Z');

function buildFormatter(language = 'en', uses24HourClock = true) {
  return createFormatter(createI18n(language).t, language, uses24HourClock);
}

it.each([
  ['en', true, 'Wed, 12 May · 15:00'],
  ['en', false, 'Wed, 12 May · 3:00\u00a0PM'],
  ['zh', true, '5月12日 周三 · 15:00'],
  ['zh', false, '5月12日 周三 · 下午3:00'],
])('formats a start in %s with uses24HourClock %s', (language, uses24HourClock, expectedText) => {
  expect(buildFormatter(language, uses24HourClock).formatDateTime(START_MS, 'Europe/Berlin')).toBe(
    expectedText,
  );
});

it('adds the year to a date in another year', () => {
  expect(buildFormatter().formatDate(Date.parse('2028-01-03T12:00Z'), 'UTC')).toBe(
    'Mon, 3 Jan 2028',
  );
});

it.each([
  [1440, null],
  [1439, 'in 23 h'],
  [102, 'in 1 h 42 min'],
  [0.5, 'in 1 min'],
  [-4, '56 min left'],
  [-60, null],
])('%d minutes before the start, the countdown is %s', (untilStartMin, expectedText) => {
  const nowMs = START_MS - untilStartMin * MINUTE_MS;

  expect(buildFormatter().formatCountdown(createTimeRange(START_MS, 60), nowMs)).toBe(expectedText);
});
