import { extractLines } from '../../../__tests__/extractLines';

describe('the meeting link', () => {
  it('is the target of a Safe Links redirect', () => {
    const result = extractLines(
      'Join https://eur01.safelinks.protection.outlook.com/?url=https%3A%2F%2Facme.zoom.us%2Fj%2F81234567890%3Fpwd%3DaB3&data=05',
    );

    expect(result).toMatchObject({
      meetingUrl: 'https://acme.zoom.us/j/81234567890?pwd=aB3',
      meetingId: '81234567890',
    });
  });

  it('is the target of a Proofpoint redirect', () => {
    const result = extractLines(
      'https://urldefense.proofpoint.com/v2/url?u=https-3A__zoom.us_j_81234567890&d=x',
    );

    expect(result.meetingUrl).toBe('https://zoom.us/j/81234567890');
  });

  it('is the copy that carries the passcode', () => {
    const result = extractLines(
      'Where: https://zoom.us/j/81234567890 Join: https://zoom.us/j/81234567890?pwd=x-Y_z.1.',
    );

    expect(result.meetingUrl).toBe('https://zoom.us/j/81234567890?pwd=x-Y_z.1');
  });

  it('is not the dial-in page', () => {
    const result = extractLines(
      'Local numbers<https://dialin.teams.microsoft.com/ab?id=5> Phone Conference ID: 555 010 22# Join<https://teams.microsoft.com/l/meetup-join/19%3am/0> Meeting ID: 234 567 890 123',
    );

    expect(result).toMatchObject({
      meetingUrl: 'https://teams.microsoft.com/l/meetup-join/19%3am/0',
      meetingId: '234 567 890 123',
    });
  });

  it('keeps the query of a personal Teams link', () => {
    const result = extractLines('https://teams.live.com/meet/9345678901234?p=Qw7');

    expect(result).toMatchObject({
      meetingUrl: 'https://teams.live.com/meet/9345678901234?p=Qw7',
      platform: 'teams',
    });
  });

  it('drops the full stop after a personal room', () => {
    const result = extractLines('Use my room: https://acme.zoom.us/my/dana.lee.');

    expect(result).toMatchObject({
      meetingUrl: 'https://acme.zoom.us/my/dana.lee',
      platform: 'zoom',
      meetingId: null,
    });
  });

  it('ends before adjoining Chinese text', () => {
    const result = extractLines('https://meeting.tencent.com/dm/Ab3dEf9h#腾讯会议：512-338-907');

    expect(result).toMatchObject({
      meetingUrl: 'https://meeting.tencent.com/dm/Ab3dEf9h',
      meetingId: '512-338-907',
    });
  });

  it('is not a look-alike host', () => {
    const result = extractLines('https://zoom.us.example.com/j/81234567890');

    expect(result).toMatchObject({ meetingUrl: null, platform: 'other' });
  });

  it('gets a scheme when it is written without one', () => {
    const result = extractLines('meet.google.com/abc-defg-hij');

    expect(result.meetingUrl).toBe('https://meet.google.com/abc-defg-hij');
  });

  it('may be on an unknown host when its label says so', () => {
    const result = extractLines('面试链接：https://hr.example.com/s/Ab3');

    expect(result.meetingUrl).toBe('https://hr.example.com/s/Ab3');
  });

  it('is not a scheduling link', () => {
    const result = extractLines('Pick a time: https://calendly.com/dana/30min');

    expect(result.meetingUrl).toBeNull();
  });
});
