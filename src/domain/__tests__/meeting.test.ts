import { addDefaultScheme, isHttpUrl, normalizeMeetingId } from '../meeting';

it.each(['123 456 789', '123-456-789', '123\u00a0456–789'])(
  'normalizes the meeting ID %s',
  meetingId => {
    expect(normalizeMeetingId(meetingId)).toBe('123456789');
  },
);

it.each(['https://zoom.us/j/1?pwd=a.1', 'HTTP://meet.example/a@b'])('accepts the link %s', url => {
  expect(isHttpUrl(url)).toBe(true);
});

it.each(['zoommtg://join', 'https://', 'https://not a url', 'https:zoom.us', 'https://['])(
  'rejects the link %s',
  url => {
    expect(isHttpUrl(url)).toBe(false);
  },
);

it.each([
  ['zoom.us/j/1', 'https://zoom.us/j/1'],
  ['meet.example:8443/a', 'https://meet.example:8443/a'],
  ['http://zoom.us', 'http://zoom.us'],
  ['tel:123', 'tel:123'],
])('completes %s as %s', (url, expectedUrl) => {
  expect(addDefaultScheme(url)).toBe(expectedUrl);
});
