import { extractLines } from '../../__tests__/extractLines';

describe('dates and times', () => {
  it.each([
    ['10:30am PT on March 11', '2027-03-11T10:30'],
    ['3月10日（周三）下午2:30', '2027-03-10T14:30'],
    ['明天下午两点半到四点面试', '2027-03-09T14:30'],
    ['下个礼拜三上午十点', '2027-03-17T10:00'],
    ['下下周一上午9点', '2027-03-22T09:00'],
    ['明天下午一点面试下半年入职的岗位', '2027-03-09T13:00'],
    ['面 试 时 间 : 3 月 10 日 14:30', '2027-03-10T14:30'],
    ['民國116年3月12日上午10時15分', '2027-03-12T10:15'],
    ['聽日下晝4點半', '2027-03-09T16:30'],
    ['Friday at half past two', '2027-03-12T14:30'],
    ['tmrw 630am', '2027-03-09T06:30'],
    ['Tuesday next week, 2-3pm', '2027-03-16T14:00'],
    ['12 March at 1530 hrs', '2027-03-12T15:30'],
    ['12 March, 11-1pm', '2027-03-12T11:00'],
    ['March 12 - 2pm', '2027-03-12T14:00'],
    ['25.03.2027, 14.30 h', '2027-03-25T14:30'],
  ])('reads %s', (text, expectedStartLocal) => {
    expect(extractLines(text).startLocal).toBe(expectedStartLocal);
  });

  it('rejects a day that the month lacks', () => {
    const result = extractLines('Date: 2027-02-30');

    expect(result.startLocal).toBeNull();
  });
});

describe('a date without a year', () => {
  it('stays in the past within 14 days', () => {
    const result = extractLines('Interview time: March 1 at 2pm');

    expect(result.startLocal).toBe('2027-03-01T14:00');
  });

  it('takes the next occurrence when it is further back', () => {
    const result = extractLines('Interview on January 5 at 2pm');

    expect(result.startLocal).toBe('2028-01-05T14:00');
  });

  it('takes the year that fits its weekday', () => {
    const result = extractLines('Interview time: Tuesday, January 5 at 2pm');

    expect(result.startLocal).toBe('2027-01-05T14:00');
  });
});

describe('flags on the start', () => {
  it('flags a relative date', () => {
    const result = extractLines('Interview tomorrow at 2pm');

    expect(result.flagReasons.startLocal).toBe('relative_date');
  });

  it('flags a weekday that contradicts its date', () => {
    const result = extractLines('Interview on Monday, March 12 at 2pm');

    expect(result.flagReasons.startLocal).toBe('weekday_mismatch');
  });

  it('flags a day and month that could be swapped', () => {
    const result = extractLines('Interview on 04/05/2027 at 2pm');

    expect(result.flagReasons.startLocal).toBe('ambiguous_date_order');
  });

  it('does not flag a day and month that the weekday settles', () => {
    const result = extractLines('Interview on Monday 04/05/2027 at 2pm');

    expect(result.flagReasons.startLocal).toBeUndefined();
  });

  it('flags an hour that suits morning and evening', () => {
    const result = extractLines('Interview on March 12 at 7:30');

    expect(result.flagReasons.startLocal).toBe('ambiguous_meridiem');
  });
});
