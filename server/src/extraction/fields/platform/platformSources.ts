import type { MeetingPlatform } from '../../../../../contract';
import { WEIGHT } from '../../ranking/contextRules';
import { casedRegex, HAN, regex } from '../../text/patterns';
import { FORMAT_LABEL } from './platformRules';
import { MEETING_SERVICES } from './platforms';
import * as terms from './platformTerms';

export interface PlatformSource {
  platform: MeetingPlatform;
  pattern: RegExp;
  weight: number;
}

/** Matches `format` as the value of a label or of a change: `Format: ‹Phone›`, `改为‹线下›` */
function createFormatValuePattern(format: RegExp): RegExp {
  return regex`(?=${format})(?<=${FORMAT_LABEL}|改[为成到采])${format}`;
}

/** `on Meet`: the verb names the service only after a preposition or in Chinese text. */
const SHORT_GOOGLE_MEET_NAME = casedRegex`
  (?<=\b(?:on|over|via) )[Mm]eet\b|(?<=\b(?:a|the) )Meet\b(?! (?:the|and|&))
  |\b[Mm]eet(?= link| code| ?[${HAN}])`;

/** `用腾讯` */
const SHORT_TENCENT_MEETING_NAME = /(?<=[用走])腾讯/;

export const SERVICE_SOURCES: PlatformSource[] = [
  ...MEETING_SERVICES.map(({ platform, names }) => ({
    platform,
    pattern: regex`${names}`,
    weight: platform === 'other' ? WEIGHT.good : WEIGHT.strong,
  })),
  { platform: 'google_meet', pattern: SHORT_GOOGLE_MEET_NAME, weight: WEIGHT.good },
  { platform: 'tencent_meeting', pattern: SHORT_TENCENT_MEETING_NAME, weight: WEIGHT.good },
];

/** `phone screen`, `电话里聊`, `Location: +1 415 555 0100` */
const PHONE_INTERVIEW = regex`
  ${terms.PHONE_INTERVIEW_TERMS}|电话里.{0,3}[聊过]
  |\b(?:tele)?phone (?:\w+ )?(?:screen(?:ing)?|interview|chat|call|conversation|round|discussion)\b
  |${createFormatValuePattern(/(?:tele)?phone|电话|\+\d/)}`;

/** `she will call your cell`, `我打你手机`; not the summons `call you for an interview` */
const PHONE_CALL = regex`
  \b(?:call|ring|phone|dial|telephone)(?:ing)? (?:you|u|ya|your|ur|the (?:\w+ )?number)\b
  (?! (?:in )?for (?:the|an?) (?:\w+ )?(?:interview|round))
  |\bgive (?:you|u) a (?:\w+ )?(?:call|ring|bell|buzz)\b|${terms.PHONE_CALL_TERMS}
  |(?:打|致电|拨打?|打电话|电话联系|call ?)给?[你您]|给[你您][打去回]个?电`;

/** `in person`, `现场面试`; not `the role is on-site` */
const ONSITE_INTERVIEW = regex`
  \b(?:in[- ]person|face[- ]to[- ]face|f2f|walk[- ]in)\b
  |\b(?<!virtual |remote |(?:role|job|position) is )on-?site\b(?! (?:parking|gym|role|position))
  |(?:现场|线下|实体|当面|到[店场校厂院]|[到来]公司)(?:面|初试|复试|终面|谈|聊|沟通|试讲)|面对面|亲临
  |${createFormatValuePattern(/现场|线下|实体|on site/)}`;

/** `stop by`, `at our office`, `in Room 214`, `来店里`, `到售楼处面试`, `在行政楼301举行` */
const VISIT = regex`
  \b(?:come|pop|stop|swing|drop|call|drive|head) (?:on )?
  (?:in|by|into|round|over|down|out to|through to|along)\b
  (?! \(| using| number| by)
  |\b(?:at|to|in) (?:our|the|their) (?:\w+ ){0,2}${terms.PREMISES}|\bin room \d|${terms.VISIT_TERMS}
  |[来到](?:我们?)?(?:公司|我?司|店|门店|厂|园|学?校|医?院|前台|办公室|工作室|总部|现场)|去(?:他们)?公司
  |(?<![收看改接挪推延换调约想得])(?:[来到去]|前往)(?![${HAN}]{0,8}(?:线上|视频|电话|会议))
  [${HAN}]{2,10}(?:面[试谈]|试[讲课工]|找我|报到|签到)
  |在[${HAN}]{0,10}(?:[楼室厅馆]|中心)[a-z\d]{0,5}室?(?:进行|举行|面试)`;

/** `video interview`, `线上面试` */
const VIDEO_INTERVIEW = regex`
  \b(?:video|virtual|online|remote)[- ](?:\w+ )?
  (?:interview|call|chat|meeting|conference|link|screen|onsite)\b
  |\b(?:by|over|via|on) video\b
  |(?:视频|视讯|视像|线上|在线|远程)(?:面|初试|复试|终面|一面|二面|会议|沟通(?!$)|交流|形式|链接|进行|聊)
  |${createFormatValuePattern(/video|virtual|online|视频|线上|视讯/)}`;

export const OFFLINE_SOURCES: PlatformSource[] = [
  { platform: 'phone', pattern: PHONE_INTERVIEW, weight: WEIGHT.good },
  { platform: 'onsite', pattern: ONSITE_INTERVIEW, weight: WEIGHT.good },
  { platform: 'onsite', pattern: VISIT, weight: WEIGHT.weak },
];

export const PHONE_CALL_SOURCE: PlatformSource = {
  platform: 'phone',
  pattern: PHONE_CALL,
  weight: WEIGHT.medium,
};

export const UNNAMED_VIDEO_SOURCE: PlatformSource = {
  platform: 'other',
  pattern: VIDEO_INTERVIEW,
  weight: WEIGHT.good,
};
