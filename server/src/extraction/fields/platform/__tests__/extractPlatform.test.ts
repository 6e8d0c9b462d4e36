import { extractLines } from '../../../__tests__/extractLines';

describe('the platform', () => {
  it.each([
    ["It's on teams", 'teams'],
    ['We use VooV', 'tencent_meeting'],
    ['Lark video meeting', 'feishu'],
    ['钉钉视频面试', 'dingtalk'],
    ['She will call your cell', 'phone'],
    ['Format: In person', 'onsite'],
    ['面试地点：杭州市余杭区文澜路76号', 'onsite'],
  ])('reads %s', (text, expectedPlatform) => {
    expect(extractLines(text).platform).toBe(expectedPlatform);
  });

  it('is not the common noun "teams"', () => {
    const result = extractLines('You will meet two of our product teams.');

    expect(result.platform).toBe('other');
  });

  it('is not a fallback', () => {
    const result = extractLines('We will meet on Zoom. If it fails, we will call you.');

    expect(result.platform).toBe('zoom');
  });

  it('is not that of an earlier round', () => {
    const result = extractLines('Following your phone screen, we would like to meet in person.');

    expect(result.platform).toBe('onsite');
  });

  it('drops the link that a later message replaces with a visit', () => {
    const result = extractLines(
      'We will now meet in person instead.',
      '',
      '> https://zoom.us/j/81234567890',
    );

    expect(result).toMatchObject({ platform: 'onsite', meetingUrl: null });
  });

  it.each(['Please report to the main entrance at 9am.', '请于明天10:00到售楼处面试'])(
    'is on site without an address in %s',
    text => {
      expect(extractLines(text).platform).toBe('onsite');
    },
  );
});

it('skips a service that the sender rejects afterwards', () => {
  expect(extractLines('明天下午3点面试，钉钉用不了，我打你手机。').platform).toBe('phone');
});
