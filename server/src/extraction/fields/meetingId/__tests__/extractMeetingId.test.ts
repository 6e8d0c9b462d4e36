import { extractLines } from '../../../__tests__/extractLines';

describe('the meeting ID', () => {
  it.each([
    ['Meeting ID: 934 1827 0556', '934 1827 0556'],
    ['腾讯会议305817264密码1205', '305817264'],
    ['Meeting number (access code): 2493 517 6608', '2493 517 6608'],
    ['https://vc.feishu.cn/j/385702649', '385702649'],
    ['https://meet.google.com/abc-defg-hij', 'abc-defg-hij'],
  ])('reads %s', (text, expectedMeetingId) => {
    expect(extractLines(text).meetingId).toBe(expectedMeetingId);
  });

  it('keeps the written form when the link has the same ID', () => {
    const result = extractLines('https://zoom.us/j/81234567890', 'Meeting ID: 812 3456 7890');

    expect(result.meetingId).toBe('812 3456 7890');
  });

  it('is not a requisition number', () => {
    const result = extractLines('Zoom interview for Job ID: 3104772');

    expect(result.meetingId).toBeNull();
  });
});

it('prefers the interview room to a test room', () => {
  const result = extractLines(
    'Zoom test room, Meeting ID: 811 0000 2468',
    'Interview, Meeting ID: 927 4410 6835',
  );

  expect(result.meetingId).toBe('927 4410 6835');
});
