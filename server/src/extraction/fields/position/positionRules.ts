import { WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { createLabelPattern, LINE_START } from '../../text/labels';
import { PERSON_LABELS } from '../../text/labelTerms';
import { casedRegex, HAN, LETTER, regex, UPPERCASE } from '../../text/patterns';
import { ROUND_MASK } from '../../text/spans';
import { QUOTE } from '../company/ruleFragments';
import { CHINESE_TITLE_HEAD, ENGLISH_TITLE_HEAD, JOB_NOUN } from './jobTitles';

const ARTICLE = '(?:(?:the|an?|our|their|your) )?(?:(?:first|next|new|open|experienced) )?"?';

/** `, Metrics Storage`, ` (m/f/d)`, `-电商履约` between a title and the word `role` */
const QUALIFIER = regex`
  (?:(?:,| -)(?: (?!(?:the|our|an?|for|about|to|your|this)\b)[\w&/-]{1,20}){1,4}| ?\([^()\n]{1,30}\)
  |-[^\s,。]{1,10})?`;

/** `投‹了我们的›` */
const CHINESE_DETERMINER = /[了的过]{0,2}是?(?:我们|[我本]?公司|我.|本.|那?个|一[位名个])?的?/;
const PREVIOUS_TITLE_HEAD = regex`(?<=${CHINESE_TITLE_HEAD}|[a-z] [a-z]+|${ENGLISH_TITLE_HEAD})`;

/** The text says that this is the job, whether or not it has a known head word. */
export const VACANCY_RULES: ContextRules = {
  /** `the ‹Data Engineer› role` */
  beforeJobNoun: {
    after: regex`${QUALIFIER}"? ?(?:[这呢]个 ?|的 ?)?${JOB_NOUN}(?! (?:description|id|number|play))`,
    weight: WEIGHT.strong,
  },
  /** `the position of ‹Data Engineer›` */
  afterJobNoun: {
    before: regex`
      ${JOB_NOUN} (?:of|as|for) ${ARTICLE}
      |${JOB_NOUN}(?: profile| title)? (?:"
      |- |(?:is (?:for )?${ARTICLE})?(?=[\w ]{1,40}${ENGLISH_TITLE_HEAD}))`,
    weight: WEIGHT.strong,
  },
  /** `your application for ‹Front of House›` */
  afterApplication: {
    before: regex`
      \b(?:appl(?:y|ied|ying|ication)|interview(?:ing)?(?: you)?|shortlisted|considered|looking?
      |hiring) for ${ARTICLE}
      |\b(?:hiring|recruiting|seeking) an? |(?:interview|${ROUND_MASK}) (?:as|for) ${ARTICLE}
      |\b(?:to be|to become|join(?:ing)? (?:us|\w+ team) as) (?=an? |our )${ARTICLE}`,
    weight: WEIGHT.medium,
  },
  /** `‹后端开发›岗位` */
  beforeJobNounChinese: {
    after: regex`
      ${QUALIFIER}${QUOTE}(?:[这那呢]个|的)?(?:岗位|职位|[一乙]职|职缺|职务|个位|(?<=个)[岗坑])(?!:)`,
    weight: WEIGHT.good,
  },
  /** `‹无人机飞手›的面试` */
  beforeInterviewChinese: {
    before: regex`[,。 的]|我[司院校行]`,
    after: regex`(?<=[${HAN}]{3})的(?:面试(?!官)|${ROUND_MASK})`,
    weight: WEIGHT.medium,
  },
  /** `您应聘的‹后端开发›`, `岗位是‹食品检验员›` */
  afterApplicationChinese: {
    before: regex`
      (?:(?:应聘|应征|投递|申请|报考|在招|[你您](?:投|报名?)(?=的))
      (?![人者信表])${CHINESE_DETERMINER}|(?:岗位|职位)[是为])${QUOTE}`,
    after: regex`${QUOTE}(?:[,。!(的一嘛啊-]|$|[岗职已这]|面试|${ROUND_MASK})|${PREVIOUS_TITLE_HEAD}| `,
    weight: WEIGHT.good,
  },
  /** `申请 Northlake 的 ‹Investment Analyst›` */
  afterEmployerChinese: {
    before: regex`(?:应聘|应征|投递|申请|报考|投了|推荐)[^,。!?\n]{2,30}的${QUOTE}`,
    after: PREVIOUS_TITLE_HEAD,
    weight: WEIGHT.medium,
  },
  /** `我们在招‹数据库工程师›`: these verbs also have other objects, so the head word is required. */
  afterHiringVerbChinese: {
    before: regex`
      (?:报名|在找|[增诚]聘|招聘(?!负责|小|系统|工作|项目)|(?<![汇校社秋春])[投报招缺]
      |找(?=一?[个位名]))${CHINESE_DETERMINER}${QUOTE}`,
    after: PREVIOUS_TITLE_HEAD,
    weight: WEIGHT.good,
  },
  /** `‹资深文案› 15-22K`, as on a job board's card */
  beforeSalary: {
    before: regex`^`,
    after: regex`${QUALIFIER} {1,3}\d{1,3}k?-\d{1,3}(?:k|元)`,
    weight: WEIGHT.strong,
  },
};

/** Contexts in which a job title often stands, but so do other phrases. */
export const TITLE_RULES: ContextRules = {
  /** `your application for ‹Data Engineer›`, `we are hiring a ‹Line Cook›` */
  afterPreposition: {
    before: regex`
      \b(?:for|as|about|regarding|re:?|to be|need|interest in|applying to|applied to) ${ARTICLE}`,
    weight: WEIGHT.good,
  },
  /** `‹Data Engineer› interview`, `‹数据分析师›的二面` */
  beforeInterview: {
    after: regex`
      ${QUALIFIER}${QUOTE}[的嘅]? ?(?:视频|线上|线下|电话|现场|(?:(?:tele)?phone|video|virtual) )?
      (?:interview|discussion|application|candidate|面[试谈](?!官)|试讲|${ROUND_MASK})`,
    weight: WEIGHT.good,
  },
  /** `‹Data Engineer› at Acme` */
  beforeEmployer: { after: regex`${QUALIFIER} (?:here )?(?:at|with|@) `, weight: WEIGHT.slight },
  /** `邀你面试‹小区保安›`, `我们越岭户外的‹亚马逊运营›` */
  afterVerbChinese: {
    before: regex`(?:面试|参加|入围|我[司院校行们]|的)[(:]?${QUOTE}`,
    weight: WEIGHT.weak,
  },
  /** `at ‹Norte Executive›`, `ask for ‹Big Ray›`, `由‹厂长›面谈` */
  otherParty: {
    before: regex`\b(?:at|from|ask for|hi|dear) |由 ?`,
    weight: WEIGHT.unlikely,
  },
  /** `「‹研究助理›」` */
  quoted: { before: /"/, after: /"/, weight: WEIGHT.medium },
  /** A line of its own, as on a job board's card */
  ownLine: { before: LINE_START, after: regex`${QUALIFIER}$`, weight: WEIGHT.weak },
};

const PERSON_NAME = casedRegex`[${UPPERCASE}][${LETTER}'-]{1,20} [${UPPERCASE}][${LETTER}'-]{1,24}`;

/** Evidence that a title is that of an interviewer or of the sender. */
export const STAFF_TITLE_RULES: ContextRules = {
  /** `with Dana Lee, ‹Head of Design›` */
  afterPersonName: {
    before: casedRegex`
      (?:\b(?:with|and|by|meet|meeting|is|for|I'm|am)|[-:·;,*.]|^) ?${PERSON_NAME}
      (?:, (?:our |the |an? )?| \()`,
    weight: WEIGHT.unlikely,
  },
  /** `Dana Lee⏎‹Engineering Manager› at Acme` */
  profileHeadline: {
    before: casedRegex`^${PERSON_NAME}\n\n?`,
    after: / (?:at|@) /,
    weight: WEIGHT.unlikely,
  },
  /** `…⏎⏎Dale Hutchins⏎‹Maintenance Manager›`: a signature without a sign-off */
  underSigner: {
    before: casedRegex`[.!?]\n[> ]*\n[> (]*${PERSON_NAME}\)?\n[> ]*`,
    weight: WEIGHT.unlikely,
  },
  /** `Dana here, ‹news director› at Acme`, `我是青梧科技的‹行政主管›` */
  selfIntroduction: {
    before: regex`
      (?:\bhere|\b(?:this is|it'?s|i'?m|i am|my name is)(?: \w+){1,2}), (?:the |an? )?
      |\bthis is |我[是系][^,。! \n]{0,20}`,
    weight: WEIGHT.improbable,
  },
  /** `算澈科技·‹技术合伙人›` above a chat */
  chatHeadline: {
    before: regex`^[^·\n]{2,16}[${HAN}] ?· ?`,
    after: regex`\)|$`,
    weight: WEIGHT.unlikely,
  },
  /** `‹技术支持›:010-5555` */
  asLabel: { before: regex`^[^\w]{0,2}`, after: regex`(?<=[${HAN}]):`, weight: WEIGHT.unlikely },
  /** `our ‹nurse manager› would like`, `ask for the ‹manager›` */
  afterPossessive: {
    before: regex`
      \b(?:our|my|their|(?:meet|ask for|to|by|and|i'm|i am)(?: the| an?)?|with (?:the|an?)
      |(?:^|[.!,] )the) `,
    after: regex`(?! interview| application| ${ROUND_MASK})`,
    weight: WEIGHT.unlikely,
  },
  /** `Interviewers: Dana Lee (‹Staff Engineer›)` */
  labeled: {
    before: regex`${createLabelPattern(PERSON_LABELS)}[^:\n]{0,120}`,
    weight: WEIGHT.improbable,
  },
  /** `‹技术总监›想和您聊聊`, `the ‹manager› will call` */
  beforeVerb: {
    after: regex`
      [ ](?:will|would|wants?|has|can|said|asked)\b
      |(?:[想会要说将]|希望|临时|亲自|出差|看[了过完]|觉得|有空|那边|这[周两几])|,? ?[你您]好`,
    weight: WEIGHT.unlikely,
  },
};
