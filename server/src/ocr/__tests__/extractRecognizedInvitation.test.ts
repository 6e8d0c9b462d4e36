import { FLAG_CONFIDENCE_THRESHOLD } from '../../../../contract';
import { extractRecognizedInvitation } from '../extractRecognizedInvitation';

function extractScreenshot({ passcode = '530918', ...recognition }) {
  const text = `Your interview is confirmed.
Company: Acme
Time: May 12, 2027 14:00
Join: https://zoom.us/j/81234567890
Meeting ID: 812 3456 7890
Passcode: ${passcode}`;
  return extractRecognizedInvitation(
    { text, uncertainWords: [], originalWidth: 739, ...recognition },
    '2027-05-01T09:00:00+08:00',
  );
}

it('flags only the link of a clearly read invitation', () => {
  expect(extractScreenshot({}).flagReasons).toEqual({ meetingUrl: 'ocr_token' });
});

it('flags a passcode with letters', () => {
  const { flagReasons, confidence } = extractScreenshot({ passcode: 'Hn5tR8' });

  expect(flagReasons.passcode).toBe('ocr_token');
  expect(confidence.passcode).toBeLessThan(FLAG_CONFIDENCE_THRESHOLD);
});

it('does not flag a number that only contains the digit of an uncertain word', () => {
  expect(extractScreenshot({ uncertainWords: ['8'] }).flagReasons.meetingId).toBeUndefined();
});

it.each(['Acme', 'Company:Acme,'])('flags a field that is read as the uncertain word %s', word => {
  expect(extractScreenshot({ uncertainWords: [word] }).flagReasons.company).toBe('low_confidence');
});

it('flags every found field of a narrow image, and no empty one', () => {
  expect(extractScreenshot({ originalWidth: 449 }).flagReasons).toEqual({
    company: 'narrow_image',
    startLocal: 'narrow_image',
    platform: 'narrow_image',
    meetingUrl: 'narrow_image',
    meetingId: 'narrow_image',
    passcode: 'narrow_image',
  });
});

it('flags the platform of a link with an unknown host', () => {
  const text =
    'Your interview is on May 12 at 14:00.\nMeeting link: https://zoorn.us/j/81234567890';

  expect(extractScreenshot({ text }).flagReasons.platform).toBe('low_confidence');
});
