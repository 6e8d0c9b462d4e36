import { WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { createLabelPattern } from '../../text/labels';
import { LOCATION_LABELS, SENDER_LABELS } from '../../text/labelTerms';
import { HAN, IN_CLAUSE, IN_SENTENCE, regex } from '../../text/patterns';
import { ROUND_MASK } from '../../text/spans';
import { CHINESE_TITLE_HEAD, ENGLISH_TITLE_HEAD, JOB_NOUN } from '../position/jobTitles';
import { CHINESE_DEPARTMENT_WORDS } from './chineseCompanyTerms';
import { AGENCY_WORDS, DEPARTMENT_WORDS, HIRING_VERBS } from './englishCompanyTerms';

const MEETING_NOUN = regex`\b(?:interview\w*|call|chat|conversation|meeting|screen|round|stage|onsite|visit|discussion|trial|schedule|application|appointment)|${ROUND_MASK}`;

/** Rejects a description in place of a name: `my client (‹family owned dealership›` */
const NOT_LOWERCASE_END = /(?<![ (][a-z]{4,})/;
const THE = '(?:the |m/s\\.? )?';
const QUOTE = '[ "\\[\\]]{0,2}';

/** The text says that this is the employer. These rules also apply to a vendor's name. */
export const EMPLOYER_RULES: ContextRules = {
  /** `the Data Engineer role at ‹Acme›`, `Line Cook with ‹Acme›` */
  afterJob: {
    before: regex`(?:${JOB_NOUN}|${ENGLISH_TITLE_HEAD}(?: [iv\d]{1,3})?)"?(?: \([^()\n]{1,30}\))? (?:here |over |with us |open )?(?:at|@|with|within) ${THE}`,
    weight: WEIGHT.good,
  },
  /** `your interview at ‹Acme›` */
  afterInterviewAt: {
    before: regex`${MEETING_NOUN} (?:with us )?(?:here )?(?:at|@) ${THE}`,
    weight: WEIGHT.good,
  },
  /** `Thank you for your interest in ‹Acme›` */
  afterApplication: {
    before: regex`
      \b(?:interest in(?: joining| working (?:at|with|for))?|appl(?:ying|ied|ication) (?:to|with|at)(?: join| work at)?
      |(?:career|employment|candidacy|opportunities) (?:at|with)|considering|on behalf of) ${THE}`,
    weight: WEIGHT.good,
  },
  /** `our client ‹Acme›`, `The company is ‹Acme›` */
  afterClient: {
    before: regex`(?:\b(?:client|company|employer)(?:,| is(?: called)?| called| -)? \(?${THE}|(?:客户|公司|企业|单位|甲方)(?:公司)?[是叫为]|客户${QUOTE})`,
    after: NOT_LOWERCASE_END,
    weight: WEIGHT.strong,
  },
  /** `受‹诺禾康医药›委托` */
  commissioning: { after: regex`${QUOTE}的?委托`, weight: WEIGHT.strong },
  /** `‹Acme› would like to meet you`, `‹Acme› have come back to me` */
  beforeHiringVerb: {
    after: regex`(?: (?:has|have|is|are|just|really|also|now|very)){0,3} ${HIRING_VERBS}`,
    weight: WEIGHT.medium,
  },
  /** `‹Acme› interview` */
  beforeInterview: {
    after: regex`(?:'s)? (?:(?:phone|video|virtual|on-?site) )?(?:(?:interview|application|on-?site)\b|${ROUND_MASK})`,
    weight: WEIGHT.weak,
  },
  /** `‹青梧科技›诚邀您` */
  beforeInvitingVerbChinese: {
    after: regex`${QUOTE}(?:\([${HAN}]{2,8})?\)?
      (?:[${HAN}]{2,4}(?:办公室|团队|部))?(?:[想现特已]|诚挚|希望|这边|那边){0,2}(?:诚?邀|[请约][你您]|[向为给帮][你您]|通知|回话|反馈|还?在招|正在招|对[你您]的)|那边`,
    weight: WEIGHT.medium,
  },
  /** `感谢您应聘‹青梧科技›` */
  afterApplicationChinese: {
    before: regex`(?:应聘|应征|投递|申请|报考|报名|关注|加入|内推|推荐|欢迎来|来自|感谢[你您]对|[你您]在|[投报][了的过])[了的过]?${QUOTE}`,
    weight: WEIGHT.weak,
  },
  /** `‹青梧科技›的后端工程师` */
  beforeJobChinese: {
    after: regex`${QUOTE}(?:的|[-·_]| ?20\d\d[${HAN}]{0,6})?${QUOTE}(?:(?![你您我请约的是在和与])[${HAN}a-z+/]){0,12}(?:${CHINESE_TITLE_HEAD}|岗位|职位)`,
    weight: WEIGHT.weak,
  },
  /** `‹青梧› 面试通知` */
  noticeTitleChinese: {
    before: regex`(?:^|:|来自)${QUOTE}`,
    after: regex`${QUOTE}[-|·的]? ?(?:视频|线上|线下|在线)?(?:面试|${ROUND_MASK}+)(?:通知|邀请|邀约|确认|安排|提醒|取消|改期|时间)`,
    weight: WEIGHT.good,
  },
  /** `‹青梧科技›的面试`, `‹比亚迪›2028届校园招聘` */
  beforeEventChinese: {
    after: regex`${QUOTE}的?(?:(?:视频|线上|线下|电话|现场|在线)?面[试谈]|(?<=[${HAN}] ?)${ROUND_MASK}|(?:20)?\d\d ?[届年校春秋实]|[校社秋春]招|公开招聘)`,
    weight: WEIGHT.weak,
  },
};

/** The text names this as the sender's organization, which is the employer unless it is an agency. */
export const SENDER_RULES: ContextRules = {
  /** `This is Dana from ‹Acme›` */
  selfIntroduction: {
    before: regex`
      (?:\b(?:this is|it'?s|i'?m|i am|my name is)\b(?:${IN_SENTENCE}|(?<=\b[dm]rs?|\bms)\.){1,50}|\bhere,?|(?:^|[,.!-] )[a-z]+(?: in \w+)?) (?:from|at|with|w\/|@) ${THE}`,
    weight: WEIGHT.medium,
  },
  /** `这里是‹青梧科技›` */
  selfIntroductionChinese: {
    before: regex`(?:(?:我们?|这[里边]|呢度|我哋)[是系](?:${IN_CLAUSE}{0,6}那个)?|我们|咱们)${QUOTE}`,
    weight: WEIGHT.medium,
  },
  /** `我是‹青梧›的小李` */
  ownOrganizationChinese: {
    before: regex`(?:我[们哋]?|这[里边]|呢度)[是系]${QUOTE}`,
    after: regex`${QUOTE}[的嘅]|(?<=[^是系]{4})`,
    weight: WEIGHT.good,
  },
  /** `‹Acme› Talent Acquisition`, `‹青梧科技›人力资源部` */
  beforeDepartment: {
    after: regex`(?: | [-|] )(?!application)${DEPARTMENT_WORDS}|[ ·|-]{0,3}(?:[的嘅] ?|负责.{0,3})?(?:${CHINESE_DEPARTMENT_WORDS}|recruiter)`,
    weight: WEIGHT.medium,
  },
  /** `Recruiting Coordinator | ‹Acme›` */
  afterSenderTitle: {
    before: regex`(?:${ENGLISH_TITLE_HEAD}|${DEPARTMENT_WORDS}|founder|acquisition|people|culture|operations)(?:,| [|@·-]| at|\n) ?${THE}
      |^[\w ]{0,20}${ENGLISH_TITLE_HEAD} of [\w &]{2,30}(?:,| [|@·-]| at|\n) ?`,
    after: regex`(?: ?[,|·(.:<]| - |$| [^\w])`,
    weight: WEIGHT.weak,
  },
  /** `詹妮@‹宁德时代›`, `组织者:闻佳(‹电驿新能源›)` */
  accountNameChinese: {
    before: regex`[${HAN}]@|(?:组织|发起)[者人][: ]{1,2}[${HAN}]{2,3} ?\(`,
    weight: WEIGHT.good,
  },
  /** `this is kate from ‹sunny days›` */
  namedIntroduction: {
    before: regex`\b(?:this is|it'?s|i'?m) [a-z]+ (?:from|at) `,
    after: /[,.!]| here/,
    weight: WEIGHT.good,
  },
  /** `Noel in ‹Acme› here` */
  beforeHere: { before: /\b(?:in|at|from|with) /, after: / here\b/, weight: WEIGHT.medium },
  /** `Reply YES. -‹Acme›` */
  trailingSignature: {
    before: regex`(?:[.!\d] |\n)- ?`,
    after: regex`\.?(?![^])`,
    weight: WEIGHT.slight,
  },
  /** `【‹南方航空›】` */
  smsSignature: {
    before: regex`(?:^|[:。.!] ?|(?=.{2,20}\]$))\[`,
    after: regex`(?:招聘|校招|校园招聘|人事部?|人力资源部?|hr)?\](?!:)`,
    weight: WEIGHT.medium,
  },
  /** `‹Pinecrest Hardware›: Good news` */
  messagePrefix: { before: regex`(?<![^])`, after: regex`: \S+ \S+ \S+`, weight: WEIGHT.weak },
  /** `From: ‹Bosch Group›` */
  senderHeader: { before: regex`${createLabelPattern(SENDER_LABELS)}"?`, weight: WEIGHT.slight },
  /** `Forklift Operator - Nights⏎‹Acme›`, as on a job board's card */
  underJobTitle: {
    before: regex`${ENGLISH_TITLE_HEAD}(?:(?:,| -| \().{1,30})?\n`,
    after: regex`$| [-·|] `,
    weight: WEIGHT.slight,
  },
  /** `© 2027 ‹Acme›` */
  copyright: { before: regex`(?:©|copyright) ?(?:20\d\d )?`, weight: WEIGHT.weak },
  /** `‹Acme› is an equal opportunity employer`, `About ‹Acme›` */
  selfDescription: {
    after: regex` is (?:an equal|committed|proud|a leading)`,
    weight: WEIGHT.medium,
  },
  /** A Chinese letter ends with the sender's organization. */
  closingLineChinese: {
    before: regex`\n《?`,
    after: regex`(?<=[${HAN}])[^,。\n]{0,14}(?:\n{1,2}[^,。\n]{1,30}){0,3}(?![^])`,
    weight: WEIGHT.slight,
  },
  /** A line of its own, as in a signature or a letterhead */
  ownLine: {
    before: regex`^ ?${THE}`,
    after: regex`(?:, \w+\.?)?(?:$| [|·])`,
    weight: WEIGHT.slight,
  },
};

/** Positions in which a company name often stands, but so do the names of people and places. */
export const NAME_POSITION_RULES: ContextRules = {
  /** `your interview with ‹Acme›` */
  afterInterviewWith: {
    before: regex`(?:(?:${MEETING_NOUN}|confirmed|booked|scheduled) (?:with|w\/)|you're meeting|heard back from) ${THE}`,
    weight: WEIGHT.medium,
  },
  /** `the team at ‹Acme›` */
  afterAt: { before: regex`(?:\bat| @) ${THE}`, weight: WEIGHT.weak },
  /** `the 2028 intake at ‹Acme›.` */
  endsClauseAfterAt: { before: /\bat /, after: /[.!]| and | for /, weight: WEIGHT.slight },
  /** `a message from ‹Acme›` */
  afterPreposition: {
    before: regex`\b(?:from|with|of|for|join|joining) ${THE}`,
    weight: WEIGHT.slight,
  },
  /** `Greetings from ‹Acme›`, `the HR department of ‹Acme›` */
  afterOrigin: {
    before: regex`(?:\b(?:greetings|holidays|hello|news|reminder|update|invitation) from|${DEPARTMENT_WORDS}(?: \w+)? (?:of|at|for)
      |(?:founder|owner|ceo|cto|principal) of|\bi (?:run|own|manage)) ${THE}`,
    weight: WEIGHT.medium,
  },
  /** `‹Acme› has decided` */
  sentenceSubject: { after: regex` (?:is|has|have|invites|requires)\b`, weight: WEIGHT.slight },
  /** `the ‹Acme› team` */
  beforeTeam: { before: regex`\bthe `, after: regex` (?:team|crew|family)\b`, weight: WEIGHT.weak },
  /** `here at ‹Acme›` */
  afterTeamAt: {
    before: regex`\b(?:team|here|us|everyone|work|working|having you) at ${THE}`,
    weight: WEIGHT.medium,
  },
  /** `欢迎参加‹骋越汽车›`, `与‹远岫新材料›的面试` */
  afterVerbChinese: {
    before: regex`(?:参加|进入|通过|[与和来在])了?${QUOTE}`,
    weight: WEIGHT.slight,
  },
  /** `Your six years at ‹Honeywell›` */
  formerEmployer: {
    before: regex`
      \b(?:(?:years?|yrs|experience|background|time|built|worked|notice|currently|your work|current (?:role|job|position))(?: \w+)? (?:at|with)
      |\b(?:you(?:'ve| have)? (?:did|done|led|ran|built)|your (?:\w+ )?(?:work|experience|background))${IN_CLAUSE}{0,30} at
      |(?:current|previous|former) (?:employer|company):?|formerly|ex)[ -]|(?:前公司|目前在|之前在|曾在|毕业于|就读于)${QUOTE}`,
    weight: WEIGHT.improbable,
  },
  /** `I have a similar role with ‹Acme›` */
  otherVacancy: {
    before: regex`\b(?:similar|another|other|different) (?:\w+ ){1,2}(?:at|with) `,
    weight: WEIGHT.unlikely,
  },
  /** `Venue: ‹Hilton Hotel›` */
  venue: { before: regex`${createLabelPattern(LOCATION_LABELS)}.{0,80}`, weight: WEIGHT.doubtful },
  /** `Powered by ‹Acme›` */
  toolCredit: {
    before: regex`(?:\b(?:(?:powered|sent) by|outside(?: of)?(?: the)?|via|through|sent from(?: my)?|scheduled with) |技术支持:)`,
    weight: WEIGHT.improbable,
  },
};

/** For a whole part of a subject line. */
export const SUBJECT_RULES: ContextRules = {
  /** `‹Acme› | Data Engineer` */
  beforeJobTitle: {
    before: regex`(?:^|[-|/·:_\]]) ?`,
    after: regex` ?[-|/·:_] ?[^-|/·:_\n]{0,40}(?:${ENGLISH_TITLE_HEAD}|${CHINESE_TITLE_HEAD})`,
    weight: WEIGHT.slight,
  },
  /** `Software Engineer, ‹Backend›` */
  titleQualifier: { before: regex`${ENGLISH_TITLE_HEAD}, `, weight: WEIGHT.doubtful },
  /** `仓储主管(‹谷雨鲜生›)`, `Data Engineer | ‹Acme›` */
  afterJobTitle: {
    before: regex`${ENGLISH_TITLE_HEAD} ?[@|] ?|${CHINESE_TITLE_HEAD} ?[(@|] ?`,
    after: regex`\)|$| ?[|-]`,
    weight: WEIGHT.slight,
  },
};

/** The sender recruits for someone else. */
export const AGENCY_VOICE = regex`
  \b(?:my|our|the|end)(?: \w+)? client\b(?! (?:services?|success|team|meeting))|^client(?: name)?:|\bheadhunter
  |(?:\bthis is|\bit'?s|\bhere) ${IN_CLAUSE}{1,40}${AGENCY_WORDS}(?=[.,]| here)|猎头|人事顾问|我们客户|客户(?:那边|公司|方|确认)|委托`;
