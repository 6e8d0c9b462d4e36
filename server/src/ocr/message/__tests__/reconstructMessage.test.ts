import { reconstructMessage } from '../reconstructMessage';

const FULL_WIDTH = { right: 700 };
const GRAY = { textLevel: 140 };
const CENTERED_GRAY = { ...GRAY, left: 280, right: 460 };
const RIGHT_ALIGNED = { left: 600, right: 700 };
const BODY_TEXT = 'We look forward to meeting you at the interview.';

function buildLine(rowIndex, text, { confidence = 95, ...overrides } = {}) {
  const words = [...text.matchAll(/\S+/g)].map(match => ({
    text: match[0],
    confidence,
    right: (match.index + match[0].length) * 14,
  }));
  const top = rowIndex * 42;
  return {
    text,
    words,
    left: 30,
    right: 30 + text.length * 14,
    top,
    bottom: top + 28,
    textLevel: 0,
    ...overrides,
  };
}

function reconstructText(...lines) {
  return reconstructMessage(lines, 739).text;
}

it('returns no text for no lines', () => {
  expect(reconstructText()).toBe('');
});

describe('after a line that fills its column', () => {
  it.each([
    ['a sentence', 'for the Staff Content', ' ', 'Designer role is:'],
    ['a Chinese word', '邀请你参加后', '', '端开发的面试'],
    ['a hyphenated word', 'a 45-', '', 'minute call'],
    ['a meeting ID', '会议号 736 209', ' ', '481 记得准时'],
    ['a link', 'https://meeting.tencent.com/s/tB', '', '7qMx4EoHc1'],
    ['the digits of a link', 'https://zoom.us/j/842709', '', '15533'],
    ['a title with a slash', 'for the role of Node.js/React', ' ', 'Engineer'],
    ['a job title', 'Dilmun Jets - Senior Operations', ' ', 'Manager - Panel Interview'],
    ['a name before a colon', 'Reminder from Calder Moor NHS', ' ', 'Trust: your interview'],
    ['a Meet code', 'https://meet.google.com/gyo-', '', 'pzcn-ebu'],
  ])('rejoins %s', (_name, firstText, separator, secondText) => {
    const text = reconstructText(buildLine(0, firstText, FULL_WIDTH), buildLine(1, secondText));

    expect(text).toBe(firstText + separator + secondText);
  });

  it.each([
    ['a label', 'Role: Engineer', 'Meeting ID: 123'],
    ['an entry of a schedule', '13:00-14:00 Dana', '14:00-15:00 Sam'],
    ['a company under a job title', 'Dana Lee | General Manager', 'Tarnwick Robotics'],
    ['a phone number', 'One tap mobile', '+13126266799'],
    ['a link without a scheme', 'Join with Google Meet', 'meet.google.com/pxs-gvtb-aoe'],
    ['an entry of a chat export', 'Is Thursday fine?', '23/03/2027, 5:10 pm - Wei'],
    ['a list item', 'Bring these', '- Passport'],
    ['prose that follows a link', 'https://zoom.us/j/81234567890', 'Please be on time'],
    ['a sign-off that follows a link', 'https://zoom.us/j/81234567890', 'Thanks!'],
    ['a chat entry that follows a link', 'https://meet.google.com/hwe-kzyn-cdo', '16:30 Dana'],
    ['a message under its sender', '王丽 2027/04/15 15:02', '明天见'],
  ])('starts a line for %s', (_name, firstText, secondText) => {
    const text = reconstructText(buildLine(0, firstText, FULL_WIDTH), buildLine(1, secondText));

    expect(text).toBe(`${firstText}\n${secondText}`);
  });
});

it('rejoins a Chinese label that wrapped in the middle', () => {
  const text = reconstructText(buildLine(0, '即将开始,会', FULL_WIDTH), buildLine(1, '议号: 692'));

  expect(text).toBe('即将开始，会议号：692');
});

it('rejoins a value that wrapped in a row with its label', () => {
  const text = reconstructText(
    buildLine(0, 'Company'),
    buildLine(0, 'Peepal Leaf', { left: 400, ...FULL_WIDTH }),
    buildLine(1, 'Publishers'),
  );

  expect(text).toBe('Company  Peepal Leaf Publishers');
});

it('keeps the line breaks and blank lines that the sender typed', () => {
  const text = reconstructText(buildLine(0, 'Thanks'), buildLine(2, 'Dana'), buildLine(3, 'Acme'));

  expect(text).toBe('Thanks\n\nDana\nAcme');
});

it('rejoins a quote marker and the link that wrapped after it', () => {
  const text = reconstructText(
    buildLine(0, '> Hi'),
    buildLine(1, '>'),
    buildLine(2, 'https://zoom.us/j/81234567890'),
  );

  expect(text).toBe('> Hi\n> https://zoom.us/j/81234567890');
});

it('keeps the first character of a label that is padded with spaces', () => {
  const text = reconstructText(
    buildLine(0, '职'),
    buildLine(0, '位: 会计', { left: 150, right: 300 }),
  );

  expect(text).toBe('职  位：会计');
});

describe('in a calendar event', () => {
  it.each([
    ['unfolds a property', ['SUMMARY:First inter', 'view'], 'SUMMARY:First interview'],
    ['restores a semicolon', ['LOCATIONiLANGUAGE=en:Zoom'], 'LOCATION;LANGUAGE=en:Zoom'],
    ['removes spaces from a time', ['DTSTART:20270727 T170000'], 'DTSTART:20270727T170000'],
  ])('%s', (_title, lineTexts, expectedProperty) => {
    const lines = ['BEGIN:VEVENT', ...lineTexts, 'END:VEVENT'].map((text, index) =>
      buildLine(index, text),
    );

    expect(reconstructText(...lines)).toBe(`BEGIN:VEVENT\n${expectedProperty}\nEND:VEVENT`);
  });
});

describe('app chrome', () => {
  it.each([
    ['the status bar', [buildLine(0, '9:41'), buildLine(0, 'all 5G', RIGHT_ALIGNED)]],
    ['a navigation button', [buildLine(0, '< Inbox')]],
    ['a button in Traditional Chinese', [buildLine(0, '轉發')]],
    ['an avatar initial', [buildLine(0, 'T')]],
    ['an icon', [buildLine(0, 'GB Q', { confidence: 30 })]],
    ['a chat time stamp', [buildLine(0, 'Mon 4:18 PM', GRAY)]],
    ['a time stamp of today', [buildLine(0, 'Today at 10:12', GRAY)]],
    ['a dated chat time stamp', [buildLine(0, '3月5日 下午4:18', CENTERED_GRAY)]],
  ])('drops %s', (_name, lines) => {
    expect(reconstructText(...lines, buildLine(4, BODY_TEXT))).toBe(BODY_TEXT);
  });

  it.each([
    ['an uncertain time', [buildLine(0, '14:00', { confidence: 20 })]],
    ['a message that is only a time', [buildLine(0, 'Monday 14:00')]],
    [
      'a first row with a start and an end',
      [buildLine(0, '14:00'), buildLine(0, '15:00', RIGHT_ALIGNED)],
    ],
    [
      'a gray value beside its label',
      [buildLine(0, 'Starts'), buildLine(0, '14:00', { ...GRAY, ...RIGHT_ALIGNED })],
    ],
    [
      'a gray value beside a Traditional label',
      [buildLine(0, '開始'), buildLine(0, '14:00', { ...GRAY, ...RIGHT_ALIGNED })],
    ],
    [
      'a colored time after a colon',
      [buildLine(0, '改到:'), buildLine(0, '14:00', { ...GRAY, left: 110, right: 180 })],
    ],
    [
      'a gray time under a gray date',
      [buildLine(0, 'May 26, 2027', GRAY), buildLine(1, '14:00', GRAY)],
    ],
  ])('keeps %s', (_name, lines) => {
    expect(reconstructText(...lines, buildLine(4, BODY_TEXT))).toContain('14:00');
  });

  it('drops a time stamp under a colored link', () => {
    const text = reconstructText(
      buildLine(0, BODY_TEXT),
      buildLine(1, 'https://zoom.us/j/81234567890', GRAY),
      buildLine(2, '11:26 AM', GRAY),
    );

    expect(text).not.toContain('11:26');
  });

  it('keeps the name of a sender only above the first of their messages', () => {
    const text = reconstructText(
      ...[0, 3].flatMap(rowIndex => [
        buildLine(rowIndex, 'Dana Lee'),
        buildLine(rowIndex, '4:05 PM', { ...GRAY, left: 160, right: 240 }),
        buildLine(rowIndex + 1, BODY_TEXT),
      ]),
    );

    expect(text).toBe(`Dana Lee\n${BODY_TEXT}\n\n${BODY_TEXT}`);
  });

  it('keeps a gray name that starts like a weekday', () => {
    expect(reconstructText(buildLine(0, 'Monzo', GRAY), buildLine(4, BODY_TEXT))).toContain(
      'Monzo',
    );
  });

  it('keeps a line of a paragraph that reads like a button', () => {
    expect(reconstructText(buildLine(0, 'Dana Lee'), buildLine(1, 'Forward'))).toBe(
      'Dana Lee\nForward',
    );
  });
});

describe('misread characters', () => {
  it.each([
    ['https:/usO2web.zoom.us/j/812345678902pwd=a', 'https://us02web.zoom.us/j/81234567890?pwd=a'],
    ['meet.google.com/hrt-bcxo-Ifa', 'meet.google.com/hrt-bcxo-lfa'],
    ['meet.google.com/zuw-enka-Rgs', 'meet.google.com/zuw-enka-pgs'],
    ['teams.microsoft.com/I/meetup-join', 'teams.microsoft.com/l/meetup-join'],
    ['https:/linkedin.com', 'https://linkedin.com'],
    ['https://meeting.tencent.com/dm/DhVéou', 'https://meeting.tencent.com/dm/DhV6ou'],
    ['bttps:/lmeeting.tencent.com/dm[r7Kp', 'https://meeting.tencent.com/dm/r7Kp'],
    ['https://c.feishu.cnyi/417926083', 'https://vc.feishu.cn/j/417926083'],
    ['zoom.us/j/81234567890?7pwd=a', 'zoom.us/j/81234567890?pwd=a'],
    ['google.com/url?g=https%3A%2F', 'google.com/url?q=https%3A%2F'],
    ['[Join] (https://zoom.us)', '[Join](https://zoom.us)'],
    ['19%3ameeting ZTgx', '19%3ameeting_ZTgx'],
    ['Quillstone Al', 'Quillstone AI'],
    ['定于 ( 4月2 2日 ) 下午 2 : 3 0', '定于 (4月22日) 下午 2:30'],
    ['2027/01/1410:00', '2027/01/14 10:00'],
    ['25-08-202710:00', '25-08-2027 10:00'],
    ['2028/O1/06 10:3O', '2028/01/06 10:30'],
    ['苗女士 l 蜀锦银行', '苗女士 | 蜀锦银行'],
    ['-**岗位**', '- **岗位**'],
    ["''Acme''", '"Acme"'],
    ['<p class=“intro”>', '<p class="intro">'],
    ['teams.microsoft.com/l/meetuR=join', 'teams.microsoft.com/l/meetup-join'],
    ['Could | phone you', 'Could I phone you'],
    ['Al Engineer Il, i0S', 'AI Engineer II, iOS'],
    ['Meeting 1D: 386', 'Meeting ID: 386'],
    ['19:00一19:40', '19:00—19:40'],
    ['你和「鹿鸣文化J约的', '你和「鹿鸣文化」约的'],
    ['[猎聘】公司 : 星河 (深圳) 科技', '【猎聘】公司：星河（深圳）科技'],
  ])('repairs %s', (text, expectedText) => {
    expect(reconstructText(buildLine(0, text))).toBe(expectedText);
  });

  it.each([
    'Acme | Engineer | Berlin',
    'Ask for Al at the desk',
    '周一14:00',
    '第 一 轮',
    '会议室3 9:30',
    'Round 2: 45 minutes',
    '会议号 457 309 821 664 0',
  ])('leaves %s as it is', text => {
    expect(reconstructText(buildLine(0, text))).toBe(text);
  });
});
