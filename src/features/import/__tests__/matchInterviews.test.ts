import { buildExtractionResult } from '../../../../test/buildExtractionResult';
import { buildInterview } from '../../../../test/buildInterview';
import { matchInterviews } from '../matchInterviews';

const SAVED_INTERVIEW = buildInterview({
  company: 'Acme',
  startUtc: '2027-05-13T08:00:00.000Z',
  eventTimeZone: 'Europe/Berlin',
  meetingId: '123 456 789',
  meetingUrl: 'https://zoom.us/j/123456789',
});

function getMatchKinds(resultFields, interview = SAVED_INTERVIEW) {
  return matchInterviews(buildExtractionResult(resultFields), [interview], Date.now()).map(
    match => match.kind,
  );
}

it.each([
  { company: 'ACME, Inc.' },
  { meetingId: '123-456-789' },
  { meetingUrl: 'https://zoom.us/j/123456789' },
])('matches on %j', resultFields => {
  expect(getMatchKinds(resultFields)).toEqual(['related']);
});

it('does not match another company at the same time', () => {
  expect(getMatchKinds({ company: 'Globex', startLocal: '2027-05-13T10:00' })).toEqual([]);
});

it('does not match an interview that has ended', () => {
  const pastInterview = buildInterview({ startUtc: '2027-05-01T08:00:00.000Z' });

  expect(getMatchKinds({ company: 'Acme' }, pastInterview)).toEqual([]);
});

it('offers every upcoming interview for a reschedule that names no company or meeting', () => {
  expect(getMatchKinds({ messageType: 'reschedule', startLocal: '2027-05-14T10:00' })).toEqual([
    'reschedule',
  ]);
});

it('treats the same instant in another zone as a repeat', () => {
  expect(
    getMatchKinds({ company: 'Acme', startLocal: '2027-05-13T16:00', timeZone: 'Asia/Shanghai' }),
  ).toEqual(['duplicate']);
});

it('treats an invitation whose second slot was saved as a repeat', () => {
  expect(
    getMatchKinds({
      company: 'Acme',
      startLocal: '2027-05-13T09:00',
      alternativeStartsLocal: ['2027-05-13T10:00'],
    }),
  ).toEqual(['duplicate']);
});

it('treats new details with the same start as an update', () => {
  expect(
    getMatchKinds({ company: 'Acme', startLocal: '2027-05-13T10:00', passcode: '4321' }),
  ).toEqual(['update']);
});

it('does not match a cancellation that names another day', () => {
  expect(
    getMatchKinds({ messageType: 'cancellation', company: 'Acme', startLocal: '2027-05-20T10:00' }),
  ).toEqual([]);
});
