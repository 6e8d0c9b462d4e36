import fc from 'fast-check';
import moment from 'moment-timezone';
import { getWallTime, resolveWallTime } from '../wallTime';

it.each([
  ['2027-07-15T09:00', 'America/New_York', '2027-07-15T13:00Z', null],
  ['2027-03-14T02:30', 'America/New_York', '2027-03-14T06:30Z', 'skipped'],
  ['2027-03-14T03:00', 'America/New_York', '2027-03-14T07:00Z', null],
  ['2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30Z', 'repeated'],
  ['2027-10-03T02:15', 'Australia/Lord_Howe', '2027-10-02T15:15Z', 'skipped'],
])('resolves %s in %s to %s', (wallTime, timeZone, expectedUtc, expectedTransition) => {
  expect(resolveWallTime(wallTime, timeZone)).toEqual({
    instantMs: Date.parse(expectedUtc),
    transition: expectedTransition,
  });
});

it('reads the wall time of an instant', () => {
  expect(getWallTime(Date.parse('2027-05-12T20:00Z'), 'Asia/Kolkata')).toBe('2027-05-13T01:30');
});

describe("around every zone's transitions from 2027 to 2028", () => {
  const transitions = moment.tz.names().flatMap(timeZone =>
    moment.tz
      .zone(timeZone)
      .untils.filter(untilMs => untilMs > Date.UTC(2027, 0) && untilMs < Date.UTC(2029, 0))
      .map(transitionMs => ({ timeZone, transitionMs })),
  );

  // With this global setting, moment is an independent implementation of the same rule.
  beforeAll(() => (moment.tz.moveInvalidForward = false));
  afterAll(() => (moment.tz.moveInvalidForward = true));

  function findMismatches(shiftMin) {
    return transitions.filter(({ timeZone, transitionMs }) => {
      const wallTime = moment
        .utc(getWallTime(transitionMs, timeZone))
        .add(shiftMin, 'minutes')
        .format('YYYY-MM-DDTHH:mm');
      return (
        resolveWallTime(wallTime, timeZone).instantMs !== moment.tz(wallTime, timeZone).valueOf()
      );
    });
  }

  it('takes the earlier instant', () => {
    expect(transitions.length).toBeGreaterThan(500);
    fc.assert(
      fc.property(fc.integer({ min: -130, max: 130 }), shiftMin => {
        expect(findMismatches(shiftMin)).toEqual([]);
      }),
      { seed: 2027, numRuns: 10, examples: [[-61], [-60], [-1], [0], [59], [60]] },
    );
  });
});
