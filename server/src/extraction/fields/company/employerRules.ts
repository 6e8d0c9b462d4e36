import { WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { HAN, regex } from '../../text/patterns';
import { ROUND_MASK } from '../../text/spans';
import { CHINESE_TITLE_HEAD, ENGLISH_TITLE_HEAD, JOB_NOUN } from '../position/jobTitles';
import { HIRING_VERBS } from './englishCompanyTerms';
import { HIRING_STEP_NOUN, QUOTE, OPTIONAL_THE } from './ruleFragments';

/** Rejects a description in place of a name: `my client (‹family owned dealership›` */
const NOT_LOWERCASE_END = /(?<![ (][a-z]{4,})/;

/** `Account Executive‹, Group Sales›` */
const TITLE_QUALIFIER = /(?:,| -)(?: [\w&]{1,20}){1,3}/;

/** The text says that this is the employer. These rules also apply to a vendor's name. */
export const EMPLOYER_RULES: ContextRules = {
  /** `the Data Engineer role at ‹Acme›`, `Line Cook with ‹Acme›` */
  afterJob: {
    before: regex`
      (?:${JOB_NOUN}|${ENGLISH_TITLE_HEAD}(?: [iv\d]{1,3})?${TITLE_QUALIFIER}?)"?
      (?: \([^()\n]{1,30}\))? (?:here |over |with us |open )?(?:at|@|with|within) ${OPTIONAL_THE}`,
    weight: WEIGHT.good,
  },
  /** `your interview at ‹Acme›` */
  afterInterviewAt: {
    before: regex`${HIRING_STEP_NOUN} (?:with us )?(?:here )?(?:at|@) ${OPTIONAL_THE}`,
    weight: WEIGHT.good,
  },
  /** `Thank you for your interest in ‹Acme›` */
  afterApplication: {
    before: regex`
      \b(?:interest in(?: joining| working (?:at|with|for))?
      |appl(?:ying|ied|ication) (?:to|with|at)(?: join| work at)?
      |(?:career|employment|candidacy|opportunities) (?:at|with)
      |considering|on behalf of) ${OPTIONAL_THE}`,
    weight: WEIGHT.good,
  },
  /** `our client ‹Acme›`, `The company is ‹Acme›` */
  afterClient: {
    before: regex`
      (?:\b(?:client|company|employer)(?:,| is(?: called)?| called| -)? \(?${OPTIONAL_THE}
      |(?:客户|公司|企业|单位|甲方)(?:公司)?[是叫为]|客户${QUOTE})`,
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
    after: regex`
      (?:'s)? (?:(?:phone|video|virtual|on-?site) )?
      (?:(?:interview|application|on-?site)\b|${ROUND_MASK})`,
    weight: WEIGHT.weak,
  },
  /** `‹青梧科技›诚邀您` */
  beforeInvitingVerbChinese: {
    after: regex`
      ${QUOTE}(?:\([${HAN}]{2,8})?\)?
      (?:[${HAN}]{2,4}(?:办公室|团队|部))?(?:[想现特已]|诚挚|希望|这边|那边){0,2}
      (?:诚?邀|[请约][你您]|[向为给帮][你您](?=发|安排|约|排|把)|通知|回话|反馈|(?<!不)[还正]?在?招(?![聘募生商满到])
      |对[你您]的|看[了过][你您])| ?那边`,
    weight: WEIGHT.medium,
  },
  /** `感谢您应聘‹青梧›。` */
  afterThanksChinese: {
    before: regex`谢[你您]?(?:对|应聘|应征|投递|申请|关注)${QUOTE}`,
    after: regex`(?<!${CHINESE_TITLE_HEAD})${QUOTE}(?:[。,!]|的(?!岗位|职位))`,
    weight: WEIGHT.good,
  },
  /** `您投递的‹青梧科技›` */
  afterApplicationChinese: {
    before: regex`
      (?:应聘|应征|投递|申请|报考|报名|关注|加入|内推|推荐|欢迎来|来自|感谢[你您]对|[你您]在
      |[投报][了的过])[了的过]?${QUOTE}`,
    weight: WEIGHT.weak,
  },
  /** `‹青梧科技›的后端工程师` */
  beforeJobChinese: {
    after: regex`
      ${QUOTE}(?:的|[-·_]| ?20\d\d[${HAN}]{0,6})?${QUOTE}
      (?:(?![你您我请约的是在和与])[${HAN}a-z+/]){0,12}
      (?:${CHINESE_TITLE_HEAD}|岗位|职位)| ?的 ?[a-z ]{0,30}${ENGLISH_TITLE_HEAD}`,
    weight: WEIGHT.weak,
  },
  /** `‹青梧› 面试通知` */
  noticeTitleChinese: {
    before: regex`(?:^|:|来自)${QUOTE}`,
    after: regex`
      (?<!${CHINESE_TITLE_HEAD})${QUOTE}[-|·的]? ?
      (?:视频|线上|线下|在线)?(?:面试|${ROUND_MASK}+)(?:通知|邀请|邀约|确认|安排|提醒|取消|改期|时间)`,
    weight: WEIGHT.good,
  },
  /** `‹青梧科技›的面试`, `‹比亚迪›2028届校园招聘` */
  beforeEventChinese: {
    after: regex`
      ${QUOTE}的?(?:(?:视频|线上|线下|电话|现场|在线)?面[试谈]|(?<=[${HAN}] ?)${ROUND_MASK}
      |(?:20)?\d\d ?[届年校春秋实]|[校社秋春]招|公开招聘)`,
    weight: WEIGHT.weak,
  },
};
