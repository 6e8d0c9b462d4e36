import { WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { createLabelPattern } from '../../text/labels';
import { FORMAT_LABELS, LOCATION_LABELS } from '../../text/labelTerms';
import { casedRegex, HAN, IN_CLAUSE, IN_SENTENCE, regex } from '../../text/patterns';
import { CLOCK_MASK } from '../../text/spans';

const FORMAT_LABEL = createLabelPattern([...FORMAT_LABELS, ...LOCATION_LABELS]);

/** `phone screen`, `by telephone`, `电话面试`, `Format: Phone` */
export const PHONE_INTERVIEW = regex`
  \b(?:tele)?phone (?:\w+ )?(?:screen(?:ing)?|interview|chat|call|conversation|round|discussion)\b
  |\btelephonic|\b(?:by|over the|via|over) (?:tele)?phone\b|\b(?:voice|audio|conference) call\b|\bteleconference
  |电话(?:面|初|复试|一面|二面|沟通|访谈|交流|聊|里.{0,3}聊|形式|方式)|电面|通过电话进行
  |(?=phone|telephone|电话)(?<=${FORMAT_LABEL})(?:phone|telephone|电话)`;

/** `she will call your cell`, `我打你手机` */
export const PHONE_CALL = regex`
  \b(?:call|ring|phone|dial|telephone)(?:ing)? (?:you|u|ya|your|ur|the (?:\w+ )?number)\b(?! (?:in )?for (?:the|an?) (?:\w+ )?(?:interview|round))
  |\bgive (?:you|u) a (?:\w+ )?(?:call|ring|bell|buzz)\b|\b(?:expect|receive|get) a call\b|(?:\bwill|'ll) (?:call|ring|phone)\b
  |(?:打|致电|拨打?)给?[你您]|给[你您](?:打个?|去个?|来)电|[来去]电|接听?电话|打电话给[你您]|打过[来去]|通个?电话`;

/** `in person`, `现场面试` */
export const ONSITE_INTERVIEW = regex`
  \b(?:in[- ]person|face[- ]to[- ]face|f2f|walk[- ]in|(?<!virtual |remote )on-?site(?! (?:parking|gym|role|position)))\b
  |(?:现场|线下|实体|到店|到场|到校|到厂|当面|到公司|来公司|到院)(?:面|初试|复试|终面|谈|聊|沟通|试讲)|面对面|亲临
  |(?=现场|线下|实体|on site)(?<=${FORMAT_LABEL}|改[为成到])(?:现场|线下|实体|on site)`;

/** `stop by`, `at our office`, `来店里` */
export const VISIT = regex`
  \b(?:come|pop|stop|swing|drop|call) (?:on )?(?:in|by|into|round|over|down)\b(?! \(| using| number| by)
  |\b(?:at|to|in) (?:our|the|their) (?:\w+ ){0,2}(?:offices?|store|shop|clinic|site|campus|headquarters|hq|branch|restaurant|warehouse|plant|works|factory|facility|premises
  |depot|yard|salon|studio|reception|front desk|lobby|gate)\b
  |\bask for\b|\bsame (?:place|address|venue)|\b(?:drive|travel) (?:through|out|down|over|in|up)\b|\btrial shift|\bon site\b|\bvisitor (?:badge|pass|parking)
  |[来到](?:我们?)?(?:公司|我?司|店|门店|厂|园|学?校|医?院|前台|办公室|总部|现场)|过来|上嚟|前来|携带|带上|带好|带备`;

/** `video interview`, `线上面试` */
export const VIDEO_INTERVIEW = regex`
  \b(?:video|virtual|online|remote)[- ](?:\w+ )?(?:interview|call|chat|meeting|conference|link|screen|onsite)\b
  |\b(?:by|over|via|on) video\b|(?:视频|视讯|视像|线上|在线|远程)(?:面|初试|复试|终面|一面|二面|会议|沟通|交流|形式|链接|进行|聊)
  |(?=video|virtual|online|视频|线上|视讯)(?<=${FORMAT_LABEL}|改[为成到采])(?:video|virtual|online|视频|线上|视讯)`;

/** `on Meet`: capitalized, the verb names the service. */
export const SHORT_GOOGLE_MEET_NAME = casedRegex`(?<=\b(?:on|over|via|a|the) |[用走] ?)Meet\b(?! (?:the|and|&))|\b[Mm]eet (?=link|code|链接|连结)`;

/** `our engineering ‹teams›`, `‹飞书›招聘`: the word does not name the meeting service. */
export const SERVICE_NAME_RULES: ContextRules = {
  commonNoun: {
    before: casedRegex`(?<!\b(?:on|over|via|a|ms|microsoft|by|through|thru|using|use|to|its|it's) |[${HAN}:] ?)teams`,
    after: regex`(?! ?(?:link|call|meeting|invite|interview|video|id|[${HAN}]))`,
    weight: WEIGHT.excluded,
  },
  otherProduct: {
    after: regex`招聘|文档|群|扫码| (?:street|lane|road|hill)\b`,
    weight: WEIGHT.excluded,
  },
};

export const PLATFORM_RULES: ContextRules = {
  /** `Format: ‹Zoom›` */
  labeled: { before: regex`${FORMAT_LABEL}${IN_SENTENCE}{0,16}`, weight: WEIGHT.certain },
  /** `改成‹钉钉›`, `switching to ‹Zoom›` */
  changedTo: {
    before: regex`(?:\b(?:switch|mov|chang|convert)\w+${IN_CLAUSE}{0,40} to (?:an? )?|\bnow (?:be )?(?:an? |on |via |held )?|[改换][为成用到采走]?|调整为)`,
    weight: WEIGHT.certain,
  },
  /** `on ‹Zoom› instead` */
  replacement: { after: regex`(?: \w+){0,2} instead(?! of)`, weight: WEIGHT.certain },
  /** `I'll ‹call you› at 2pm` */
  beforeTime: { after: regex`${IN_SENTENCE}{0,50}${CLOCK_MASK}`, weight: WEIGHT.weak },
  /** `明天3点‹过来›` */
  afterTime: { before: regex`${CLOCK_MASK}${IN_SENTENCE}{0,50}`, weight: WEIGHT.weak },
  /** `not on ‹Zoom›`, `不用‹来店里›` */
  negated: {
    before: regex`
      \b(?:not|no|never|skip|instead of|rather than|don'?t|won'?t|no need to|no longer|originally|was|(?:chang|switch|mov)\w+ from)(?: [\w-]+){0,3} 
      |(?:不用|不是|无需|不必|不需要?|不再|不会|不要|不走|别|原定|原来|原本|毋须|无须|(?:关闭|退出)[^,。]{0,12}|[由从](?=.{2,8}[改调]))[${HAN}]{0,4} ?`,
    weight: WEIGHT.improbable,
  },
  /** `If the link fails we will ‹call you›` */
  fallback: {
    before: regex`(?:\b(?:if|should (?:you|your|the|there)|in case|backup|fallback|otherwise)\b|如果|如遇|如有|若|万一|连不上|备用)${IN_SENTENCE}{0,80}`,
    weight: WEIGHT.unlikely,
  },
  /** `I'll ‹ring you› about other openings` */
  otherPurpose: {
    after: regex`${IN_CLAUSE}{0,40}\b(?:other|feedback|outcome|decision|afterwards|beforehand|prep)\b`,
    weight: WEIGHT.unlikely,
  },
  /** `Following your ‹phone screen›` */
  earlierStep: {
    before: regex`(?:\b(?:following|after|passed|passing|enjoyed|further to|as per|as discussed|during|since|tried to|completing|thanks? (?:you )?for)\b|通过了|经[过与和]?(?=[你您电])|如|刚才?|上次|上一?轮|此前)${IN_CLAUSE}{0,20}`,
    weight: WEIGHT.unlikely,
  },
};
