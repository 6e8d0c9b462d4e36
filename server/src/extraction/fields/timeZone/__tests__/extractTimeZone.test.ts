import { extractLines } from '../../../__tests__/extractLines';

describe('the time zone', () => {
  it.each([
    ['March 16 at 9am PT', 'America/Los_Angeles'],
    ['April 6, 15:00 CET', 'Europe/Berlin'],
    ['July 6, 9am PST', 'America/Los_Angeles'],
    ['3月12日 10:00 CST', 'Asia/Shanghai'],
    ['March 12, 10am CST with our Chicago team', 'America/Chicago'],
    ['March 12, 10am IST in our Dublin office', 'Europe/Dublin'],
    ['March 12, 10am MST with our Arizona team', 'America/Phoenix'],
    ['March 12, 10:00 Munich time', 'Europe/Berlin'],
    ['March 12, 10:00 (GMT+5:30)', 'Asia/Kolkata'],
    ['July 6, 2pm (UTC-05:00) Eastern Time (US & Canada)', 'America/New_York'],
    ['美东时间3月12日晚上9点', 'America/New_York'],
    ['伦敦时间3月12日上午9:30（北京时间17:30）', 'Europe/London'],
  ])('reads %s', (text, expectedTimeZone) => {
    expect(extractLines(text).timeZone).toBe(expectedTimeZone);
  });

  it('is not a word that spells an abbreviation', () => {
    const result = extractLines('March 12, 11:15am Get there early');

    expect(result).toMatchObject({ startLocal: '2027-03-12T11:15', timeZone: null });
  });

  it('is not the zone of a mail header', () => {
    const result = extractLines(
      'From: Dana',
      'Sent: March 8, 2027 1:00 AM PST',
      '',
      'Interview on March 12 at 2pm',
    );

    expect(result.timeZone).toBeNull();
  });

  it('is flagged when nothing resolves CST', () => {
    const result = extractLines('March 12, 10am CST');

    expect(result.flagReasons.timeZone).toBe('ambiguous_time_zone');
  });
});

it('applies a zone that is given once below the slots', () => {
  const result = extractLines('Interview on Tue 3/16: 9am or 1:30pm', 'All Pacific. Pick one.');

  expect(result.timeZone).toBe('America/Los_Angeles');
});
