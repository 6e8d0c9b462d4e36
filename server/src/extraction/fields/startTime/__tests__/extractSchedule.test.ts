import { extractLines } from '../../../__tests__/extractLines';

describe('the start', () => {
  it('is not a reply deadline', () => {
    const result = extractLines(
      'Please confirm by March 10 at 5pm. We will meet on March 12 at 2pm.',
    );

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it('is not the arrival time', () => {
    const result = extractLines('签到时间：3月12日13:20', '面试时间：3月12日14:00');

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it('is the arrival time when the text gives no other', () => {
    const result = extractLines('Please arrive at 2pm on 12 March for your interview.');

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it('is not a working hour', () => {
    const result = extractLines('Shift: Monday 6am - 11am', 'Come in on Friday at 2pm.');

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it('is not a phone number', () => {
    const result = extractLines('Reach me at 415-555-0134. We start March 12, 2pm ET.');

    expect(result).toMatchObject({
      startLocal: '2027-03-12T14:00',
      alternativeStartsLocal: [],
      meetingId: null,
    });
  });

  it('is the new time of a change', () => {
    const result = extractLines('面试时间由3月9日10:00调整为3月12日14:00');

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it('keeps its time when only the day moves', () => {
    const result = extractLines(
      'Your interview on March 9 at 2pm has been moved to March 12, same time.',
    );

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it('is the first of two zones that give one instant', () => {
    const result = extractLines('Interview: March 12, 2pm London time (9am ET)');

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it('takes its date from another line', () => {
    const result = extractLines('Date: 12 March', 'Format: video', 'Time: 14:00');

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it('is the last proposal of a chat without timestamps', () => {
    const result = extractLines(
      'Can you do Wednesday at 9am?',
      "sorry, I'm working then",
      'Friday 2pm?',
    );

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it('is the offered slot that a reply accepts', () => {
    const result = extractLines('Interview on Thursday 10am or Friday 2pm?', 'Friday works');

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it("is the reader's own slot in a session for all candidates", () => {
    const result = extractLines('Interviews are held on March 12, 1pm-5pm. Your slot is 2pm.');

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it('counts the following day from the previous date', () => {
    const result = extractLines('3月11日9:00笔试，次日下午2点面试');

    expect(result.startLocal).toBe('2027-03-12T14:00');
  });

  it.each([
    ['Interview March 12 10am', '2027-03-12T10:00'],
    ['面試時間：3/12 PM7:00', '2027-03-12T19:00'],
  ])('does not take the day for the hour in %s', (text, expectedStart) => {
    expect(extractLines(text).startLocal).toBe(expectedStart);
  });

  it('is empty when the text has a date and no time', () => {
    const result = extractLines('Your interview is on March 12.');

    expect(result.startLocal).toBeNull();
  });
});

describe('alternative starts', () => {
  it('lists the other offered slots', () => {
    const result = extractLines(
      'Which suits you?',
      'Tuesday, March 9 at 11am',
      'Wednesday, March 10 at 9:30am or 3:30pm',
    );

    expect(result.alternativeStartsLocal).toEqual(['2027-03-10T09:30', '2027-03-10T15:30']);
  });

  it('pairs each time with the day after it', () => {
    const result = extractLines('I can offer 10am Tuesday, 2pm Wednesday');

    expect(result.alternativeStartsLocal).toEqual(['2027-03-10T14:00']);
  });

  it('omits the sessions of an agenda', () => {
    const result = extractLines('Friday, March 12', '10:00 - 11:00 Coding', '11:15 - 12:00 Design');

    expect(result.alternativeStartsLocal).toEqual([]);
  });
});

describe('the flag of the start', () => {
  it.each([
    'Interview on Thursday, March 18 at 12:00 PM ET / 6:00 PM CET.',
    'Interview on Tuesday, March 16 at 9:00 AM PT (6:00 PM your time in Berlin).',
    'Interview on March 18 at 9pm ET (March 18 at 9am Beijing time)',
    '面试时间：3月18日 北京时间 16:30 / 巴黎时间 10:30',
  ])('reports that the zones disagree in %s', text => {
    expect(extractLines(text).flagReasons.startLocal).toBe('zone_times_disagree');
  });

  it.each([
    'Interview on March 18 at 12:00 PM ET / 5:00 PM CET.',
    'Interview on March 18 at 9pm ET (9am Beijing time)',
  ])('is absent when the zones agree in %s', text => {
    expect(extractLines(text).flagReasons).toEqual({});
  });

  it.each(['Interview on 12 November at 14:00', 'Interview on 12 May 2026 at 14:00'])(
    'reports the distant date in %s',
    text => {
      expect(extractLines(text).flagReasons.startLocal).toBe('distant_date');
    },
  );

  it.each([
    'Monday 3/15 at 9am PST',
    'Great, Monday 3/15 at 9am PST.',
    'Interview on 12 July at 14:00',
    'Interview on 5 March at 14:00',
  ])('is absent for the only time in %s', text => {
    expect(extractLines(text).confidence.startLocal).toBeGreaterThanOrEqual(0.7);
  });
});

describe('times in lists and logs', () => {
  it('takes the first of a list of checkboxes', () => {
    const result = extractLines(
      'Tick one interview slot:',
      '[  ] 15 March, 1pm',
      '[  ] 16 March, 2pm',
    );

    expect(result.startLocal).toBe('2027-03-15T13:00');
  });

  it('skips an agenda item that is not the interview', () => {
    const result = extractLines('Tuesday 16 March', '09:00  Safety induction', '10:00  Interview');

    expect(result.startLocal).toBe('2027-03-16T10:00');
  });

  it('does not take the date of a bracketed chat timestamp', () => {
    const result = extractLines(
      'Ana, [8 Mar 2027 at 9:01 AM]:',
      'Interview tomorrow 2pm?',
      'Ana, [8 Mar 2027 at 9:05 AM]:',
      'Make it 4pm',
    );

    expect(result.startLocal).toBe('2027-03-09T16:00');
  });

  it.each([
    ['01:00 UTC', '2027-03-16T01:00'],
    ['0800 Eastern', '2027-03-16T08:00'],
  ])('reads %s on the 24-hour clock', (time, expectedStart) => {
    expect(extractLines(`Your interview is on March 16, ${time}.`).startLocal).toBe(expectedStart);
  });
});

describe('a time whose date is in another sentence', () => {
  it('is flagged when the message names another upcoming date', () => {
    const result = extractLines(
      'The panel meets on March 15. It also meets on March 17.',
      'Your interview is at 2pm.',
    );

    expect(result.flagReasons.startLocal).toBe('multiple_candidates');
  });

  it('is flagged when that date was withdrawn', () => {
    const result = extractLines(
      'Please disregard the one for March 15.',
      'Your interview is at 2pm PT.',
    );

    expect(result.flagReasons.startLocal).toBe('low_confidence');
  });
});
