import { extractLines } from '../../__tests__/extractLines';
import { normalizeText } from '../normalizeText';

describe('normalizeText', () => {
  it('reduces HTML to text and keeps its links', () => {
    const text = '<p>Meet <b>Acme</b>: <a href="https://zoom.us/j/1?a=1&amp;b=2">Join</a></p>';

    expect(normalizeText(text)).toBe('Meet Acme: Join <https://zoom.us/j/1?a=1&b=2>');
  });

  it('reduces Markdown to text and keeps its links', () => {
    const text = '## **Acme** [Join](https://zoom.us/j/1)';

    expect(normalizeText(text)).toBe('Acme Join <https://zoom.us/j/1>');
  });

  it('keeps the underscores of a link', () => {
    const text = 'https://zoom.us/j/1?pwd=_a_b_';

    expect(normalizeText(text)).toBe('https://zoom.us/j/1?pwd=_a_b_');
  });

  it('turns a table with a header into labelled lines', () => {
    const text = ['Position\tDate', 'Site Engineer\t12 March'].join('\n');

    expect(normalizeText(text)).toBe('Position: Site Engineer\nDate: 12 March');
  });

  it('turns the rows of a form into labelled lines', () => {
    const text = '岗位\t药师\t时间\t13:00';

    expect(normalizeText(text)).toBe('岗位: 药师\n时间: 13:00');
  });

  it('joins a wrapped link', () => {
    const text = ['Join<https://teams.microsoft.com/l/meetup-join/', '19%3ameeting/0>'].join('\n');

    expect(normalizeText(text)).toBe(
      'Join<https://teams.microsoft.com/l/meetup-join/19%3ameeting/0>',
    );
  });

  it('keeps the line after a complete link', () => {
    const text = ['https://zoom.us/j/81234567890', 'Thanks'].join('\n');

    expect(normalizeText(text)).toBe('https://zoom.us/j/81234567890\nThanks');
  });

  it('joins a wrapped sentence', () => {
    const text = [
      'We would like to talk to you about the Senior Revenue',
      'Accountant position.',
    ].join('\n');

    expect(normalizeText(text)).toBe(
      'We would like to talk to you about the Senior Revenue Accountant position.',
    );
  });
});

describe('iCalendar text', () => {
  it('gives the fields of its event', () => {
    const result = extractLines(
      'BEGIN:VCALENDAR',
      'BEGIN:VEVENT',
      'DTSTART;TZID=W. Europe Standard Time:20270312T140000',
      'DTEND;TZID=W. Europe Standard Time:20270312T144500',
      'SUMMARY:Interview at Ac',
      ' me',
      'END:VEVENT',
      'END:VCALENDAR',
    );

    expect(result).toMatchObject({
      company: 'Acme',
      startLocal: '2027-03-12T14:00',
      timeZone: 'Europe/Berlin',
      durationMin: 45,
    });
  });

  it('is read when it is cut off', () => {
    const result = extractLines('BEGIN:VEVENT', 'DTSTART:20270312T140000Z', 'DTEND:2027');

    expect(result).toMatchObject({ startLocal: '2027-03-12T14:00', timeZone: 'UTC' });
  });

  it('is a cancellation when its method says so', () => {
    const result = extractLines(
      'BEGIN:VCALENDAR',
      'METHOD:CANCEL',
      'BEGIN:VEVENT',
      'DTSTART:20270312T140000Z',
      'END:VEVENT',
    );

    expect(result.messageType).toBe('cancellation');
  });
});
