import type { ExtractedField, ExtractionResult } from '../contract';
import type { Language } from '../src/domain/language';
import { buildExtractionResult } from '../test/buildExtractionResult';

function buildSource(sourceText: string, excerpts: Partial<Record<ExtractedField, string>>) {
  const spanEntries = Object.entries(excerpts).map(([field, excerpt]) => {
    const startIndex = sourceText.indexOf(excerpt);
    return [field, { startIndex, endIndex: startIndex + excerpt.length }];
  });
  return { sourceText, sourceSpans: Object.fromEntries(spanEntries) };
}

const ENGLISH_TEXT = `Hi Sam,

We'd like to invite you to a second round for the Platform Engineer role at Halden Robotics. \
Would Thursday 13 May at 10:00 work? Friday 14 May at 15:30 is open too.

Microsoft Teams
Meeting ID: 284 119 605 772
Passcode: Kf7nQ2`;

const CHINESE_TEXT = `小林你好：

远岸物流邀请你参加平台工程师岗位的二面。5月13日（周四）10:00 方便吗？5月14日（周五）15:30 也可以。

飞书会议
会议号：284 119 605
密码：Kf7nQ2`;

/** An invitation that offers two slots and names no time zone. */
export const SAMPLE_RESULTS: Record<Language, ExtractionResult> = {
  en: buildExtractionResult({
    company: 'Halden Robotics',
    position: 'Platform Engineer',
    round: 'Second round',
    startLocal: '2027-05-13T10:00',
    alternativeStartsLocal: ['2027-05-14T15:30'],
    platform: 'teams',
    meetingId: '284 119 605 772',
    passcode: 'Kf7nQ2',
    ...buildSource(ENGLISH_TEXT, {
      company: 'Halden Robotics',
      position: 'Platform Engineer',
      round: 'second round',
      startLocal: 'Thursday 13 May at 10:00',
      platform: 'Microsoft Teams',
      meetingId: '284 119 605 772',
      passcode: 'Kf7nQ2',
    }),
  }),
  zh: buildExtractionResult({
    company: '远岸物流',
    position: '平台工程师',
    round: '二面',
    startLocal: '2027-05-13T10:00',
    alternativeStartsLocal: ['2027-05-14T15:30'],
    platform: 'feishu',
    meetingId: '284 119 605',
    passcode: 'Kf7nQ2',
    ...buildSource(CHINESE_TEXT, {
      company: '远岸物流',
      position: '平台工程师',
      round: '二面',
      startLocal: '5月13日（周四）10:00',
      platform: '飞书会议',
      meetingId: '284 119 605',
      passcode: 'Kf7nQ2',
    }),
  }),
};
