import { WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { createLabelPattern } from '../../text/labels';
import { SENDER_LABELS } from '../../text/labelTerms';
import { HAN, IN_CLAUSE, IN_SENTENCE, regex } from '../../text/patterns';
import { TIME_MASKS } from '../../text/spans';
import { CHINESE_TITLE_HEAD, ENGLISH_TITLE_HEAD } from '../position/jobTitles';
import { CHINESE_DEPARTMENT_WORDS } from './chineseCompanyTerms';
import { AGENCY_WORDS, DEPARTMENT_WORDS } from './englishCompanyTerms';
import { QUOTE, OPTIONAL_THE } from './ruleFragments';

/** The text names this as the sender's organization, which is the employer unless it is an agency. */
export const SENDER_RULES: ContextRules = {
  /** `This is Dana from ‹Acme›` */
  selfIntroduction: {
    before: regex`
      (?:\b(?:this is|it'?s|i'?m|i am|my name is)\b(?! \w+ing\b)
      (?:${IN_SENTENCE}|(?<=\b[dm]rs?|\bms)\.){1,50}
      |\bhere,?|(?:^|[,.!-] )[a-z]+(?: in \w+)?)
      [ ](?:from|at|with|w\/|@|(?<=${ENGLISH_TITLE_HEAD} )of) ${OPTIONAL_THE}`,
    weight: WEIGHT.medium,
  },
  /** `这里是‹青梧科技›` */
  selfIntroductionChinese: {
    before: regex`(?:(?:我们?|这[里边]|呢度|我哋)[是系](?:${IN_CLAUSE}{0,6}那个)?)${QUOTE}`,
    weight: WEIGHT.medium,
  },
  /** `我们‹蜀巷火锅›` */
  afterWeChinese: {
    before: regex`(?:我们|咱们|我哋)${QUOTE}`,
    after: regex`(?<=[${HAN}])`,
    weight: WEIGHT.weak,
  },
  /** `我是‹青梧›的小李` */
  ownOrganizationChinese: {
    before: regex`(?:我[们哋]?|这[里边]|呢度)[是系]${QUOTE}`,
    after: regex`
      ${QUOTE}[的嘅]|(?<=(?:我们|这[里边])是.{2,3})[,。]|(?<=[^是系]{4})(?<!我是 ?[a-z ]+(?=[,。]))`,
    weight: WEIGHT.good,
  },
  /** `‹Acme› Talent Acquisition`, `‹青梧科技›人力资源部` */
  beforeDepartment: {
    after: regex`
      (?: | [-|] )(?!application)${DEPARTMENT_WORDS}
      |(?:[ ·|-]{0,3}|(?<=^[${HAN}]{2,12})\n(?=.{2,6}(?:[部处组]|中心)))
      (?:[的嘅] ?|负责.{0,3})?(?:${CHINESE_DEPARTMENT_WORDS}|recruiter)
      | ?[·|] ?[${HAN}]{0,6}${CHINESE_TITLE_HEAD}$`,
    weight: WEIGHT.medium,
  },
  /** `Recruiting Coordinator | ‹Acme›` */
  afterSenderTitle: {
    before: regex`
      (?:${ENGLISH_TITLE_HEAD}|${DEPARTMENT_WORDS}|founder|acquisition|people|culture|operations)
      (?:,| [|@·(-]| at|\n) ?${OPTIONAL_THE}
      |^[\w ]{0,20}${ENGLISH_TITLE_HEAD} of [\w &]{2,30}(?:,| [|@·-]| at|\n) ?`,
    after: regex`(?: ?[,|·().:<]| - |$| [^\w])`,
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
  /** `HR小鹿(‹蜂巢云盘›):`, `‹金桂轩› Amy姐:` as the sender of a chat message */
  chatSender: {
    before: regex`^(?:\[.{1,30}\] )?(?:[^:(\n]{1,16}\()?`,
    after: regex`(?<=[${HAN}])\):| \S{1,6}(?:[姐哥总]|先生|女士|经理|老师):`,
    weight: WEIGHT.medium,
  },
  /** `Reply YES. -‹Acme›` */
  trailingSignature: {
    before: regex`(?:[.!\d] |\n)- ?`,
    after: regex`\.?(?![^])`,
    weight: WEIGHT.slight,
  },
  /** `【‹南方航空›】` */
  smsSignature: {
    before: regex`(?:^|[:。.!] ?|(?=.{4,20}\]$))\[`,
    after: regex`
      (?<!${CHINESE_TITLE_HEAD})(?:招聘|校招|校园招聘|人事部?|人力资源部?|hr)?\]
      (?!:|(?<=\n.*)[${TIME_MASKS}])
      (?:(?!\n)|(?<!^\[.*))(?:(?<=[${HAN}]\])|(?= ?[${HAN}]))`,
    weight: WEIGHT.good,
  },
  /** `‹Pinecrest Hardware›: Good news` */
  messagePrefix: {
    before: regex`(?<![^])|^(?=[^:\n]{1,50}: (?:reminder|good news))`,
    after: regex`: \S+ \S+ \S+`,
    weight: WEIGHT.medium,
  },
  /** `From: ‹Bosch Group›` */
  senderHeader: { before: regex`${createLabelPattern(SENDER_LABELS)}"?`, weight: WEIGHT.weak },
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
    after: regex`
      [ ]is (?:an equal|committed|proud|a (?:leading|limited|registered|company))|[成创]立于
      |始建于|是一家`,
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
    before: regex`^ ?${OPTIONAL_THE}`,
    after: regex`(?:, \w+\.?)?(?:$| [|·])`,
    weight: WEIGHT.slight,
  },
};

/** The sender recruits for someone else. */
export const AGENCY_WORDING = regex`
  \b(?:my|our|the|end)(?: \w+)? client\b(?! (?:services?|success|team|meeting))|^client(?: name)?:
  |\bheadhunter
  |(?:\bthis is|\bit'?s|\bhere) ${IN_CLAUSE}{1,40}${AGENCY_WORDS}(?=[.,]| here)|猎头|人事顾问|我们客户
  |客户(?:公司|方|确认)|(?<![去在到])客户那边|受.{2,20}委托`;
