import { extractLines } from '../../__tests__/extractLines';

describe('e-mails', () => {
  it('skips the date header', () => {
    const result = extractLines(
      'From: Dana <dana@acme.example>',
      'Date: 8 March 2027 09:15',
      '',
      'We will send you some times soon.',
    );

    expect(result.startLocal).toBeNull();
  });

  it('counts a relative date from the sent date', () => {
    const result = extractLines(
      'From: Dana <dana@acme.example>',
      'Sent: 7 March 2027 18:00',
      '',
      'Your interview is tomorrow at 3pm.',
    );

    expect(result.startLocal).toBe('2027-03-08T15:00');
  });

  it('prefers a reply to the message that it quotes', () => {
    const result = extractLines(
      'See you on March 12 at 2pm.',
      '',
      'On Mar 5, 2027, Dana wrote:',
      '> Interview time: March 9 at 10am',
    );

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it('takes from a quoted message what the reply omits', () => {
    const result = extractLines(
      'See you on March 12 at 2pm.',
      '',
      '> https://zoom.us/j/81234567890',
    );

    expect(result.meetingUrl).toBe('https://zoom.us/j/81234567890');
  });
});

describe('chats', () => {
  it('takes the time of the latest message', () => {
    const result = extractLines(
      '[08/03/2027, 09:01] Dana: Interview Wednesday 10am?',
      '[08/03/2027, 09:05] Sam: I have an exam',
      '[08/03/2027, 09:09] Dana: Friday 2pm',
    );

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it('separates messages by speaker name', () => {
    const result = extractLines(
      '王经理：周三上午10点面试可以吗',
      '我：那天要考试',
      '王经理：周五下午2点呢',
    );

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it('skips the status bar and timestamps of a screenshot', () => {
    const result = extractLines(
      '9:41',
      'Sarah (HR)',
      'Today 08:02',
      'We would like to interview you soon.',
    );

    expect(result.startLocal).toBeNull();
  });
});
