import { extractLines } from './extractLines';

describe('a thread with an old and a new invitation', () => {
  const oldSms = '【青梧招聘】您的初试时间为3月2日14:30，腾讯会议号482-915-367，密码1205。';
  const newSms = '【青梧招聘】您的复试时间为3月12日16:15，腾讯会议号207-664-158。';

  it.each([
    ['last', [oldSms, newSms]],
    ['first', [newSms, oldSms]],
    ['under a timestamp', ['3月1日 08:50', oldSms, '今天 08:45', newSms]],
  ])('takes every detail from the new SMS when it comes %s', (_, lines) => {
    expect(extractLines(...lines)).toMatchObject({
      startLocal: '2027-03-12T16:15',
      round: '复试',
      meetingId: '207-664-158',
      passcode: null,
    });
  });

  it('takes every detail from the second of two meeting blocks', () => {
    const result = extractLines(
      'Dana is inviting you to a scheduled Zoom meeting.',
      'Topic: First interview',
      'Time: Mar 9, 2027 10:00 AM',
      'https://zoom.us/j/81111111111',
      'Passcode: 1111',
      'Dana is inviting you to a scheduled Zoom meeting.',
      'Topic: Final interview',
      'Time: Mar 12, 2027 02:00 PM',
      'https://zoom.us/j/82222222222',
      'Passcode: 2222',
    );

    expect(result).toMatchObject({
      startLocal: '2027-03-12T14:00',
      round: 'Final interview',
      meetingUrl: 'https://zoom.us/j/82222222222',
      passcode: '2222',
    });
  });

  it('does not pair a new meeting ID with the old link', () => {
    const result = extractLines(
      'Your first interview is on March 2 at 10am: https://zoom.us/j/81111111111',
      'Your final interview is on March 12 at 2pm, Zoom ID 822 2222 2222.',
    );

    expect(result).toMatchObject({ meetingUrl: null, meetingId: '822 2222 2222' });
  });

  it('keeps the old link when the new message only moves the time', () => {
    const result = extractLines(
      'We have moved your interview to March 12 at 2pm.',
      '> Your interview is on March 9 at 10am: https://zoom.us/j/81111111111',
    );

    expect(result.meetingUrl).toBe('https://zoom.us/j/81111111111');
  });

  it('flags a round that only the old invitation names', () => {
    const result = extractLines(oldSms, newSms.replace('复试', '面试'));

    expect(result.flagReasons.round).toBe('low_confidence');
  });
});
