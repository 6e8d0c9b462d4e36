import { buildInterview } from '../../../test/buildInterview';
import { getInterviewStatus } from '../status';

const interview = buildInterview({ startUtc: '2027-05-13T10:00:00.000Z', durationMin: 60 });

it.each([
  ['2027-05-13T09:59:59Z', 'upcoming'],
  ['2027-05-13T10:00:00Z', 'in_progress'],
  ['2027-05-13T10:59:59Z', 'in_progress'],
  ['2027-05-13T11:00:00Z', 'past'],
])('at %s, an interview from 10:00 to 11:00 is %s', (nowUtc, expectedStatus) => {
  expect(getInterviewStatus(interview, Date.parse(nowUtc))).toBe(expectedStatus);
});

it('treats a cancelled interview as past before it starts', () => {
  expect(getInterviewStatus({ ...interview, outcome: 'cancelled' }, Date.parse('2027-05-01'))).toBe(
    'past',
  );
});
