import { searchTimeZones } from '..';

const SUMMER_MS = Date.parse('2027-07-15T12:00:00Z');
const WINTER_MS = Date.parse('2027-01-15T12:00:00Z');

function findTimeZones(query, referenceMs = SUMMER_MS) {
  return searchTimeZones(query, 'en', referenceMs).map(match => match.timeZone);
}

it.each([
  ['Beijing', 'Asia/Shanghai'],
  ['北京', 'Asia/Shanghai'],
  ['San Francisco', 'America/Los_Angeles'],
  ['seat', 'America/Los_Angeles'],
  ['Munich', 'Europe/Berlin'],
  ['慕尼黑', 'Europe/Berlin'],
  ['Germany', 'Europe/Berlin'],
  ['India', 'Asia/Kolkata'],
  ['日本', 'Asia/Tokyo'],
  ['美东', 'America/New_York'],
  ['太平洋时间', 'America/Los_Angeles'],
  ['PT', 'America/Los_Angeles'],
  ['EST', 'America/New_York'],
  ['cet', 'Europe/Berlin'],
  ['BST', 'Europe/London'],
  ['utc', 'UTC'],
  ['sao paulo', 'America/Sao_Paulo'],
  ["xi'an", 'Asia/Shanghai'],
  ['york', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['Calcutta', 'Asia/Kolkata'],
  [' ｔｏｋｙｏ ', 'Asia/Tokyo'],
  ['GMT+8', 'Asia/Shanghai'],
  ['utc +5:45', 'Asia/Kathmandu'],
  ['-7', 'America/Los_Angeles'],
])('ranks "%s" first as %s', (query, expectedTimeZone) => {
  expect(findTimeZones(query)[0]).toBe(expectedTimeZone);
});

it('offers both common meanings of CST first', () => {
  expect(findTimeZones('CST').slice(0, 2)).toEqual(['Asia/Shanghai', 'America/Chicago']);
});

it('matches an offset at the reference instant', () => {
  expect(findTimeZones('GMT−4', SUMMER_MS)).toContain('America/New_York');
  expect(findTimeZones('GMT−4', WINTER_MS)).not.toContain('America/New_York');
});

it('reports the matched city in the interface language', () => {
  expect(searchTimeZones('Seattle', 'zh', SUMMER_MS)).toEqual([
    { timeZone: 'America/Los_Angeles', matchedCity: '西雅图' },
  ]);
});

it('reports no other city when the zone’s own city matches', () => {
  expect(searchTimeZones('new yo', 'en', SUMMER_MS)).toEqual([
    { timeZone: 'America/New_York', matchedCity: null },
  ]);
});

it('does not match the middle of an English word', () => {
  expect(findTimeZones('erlin')).toEqual([]);
});
