import { WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { createLabelPattern } from '../../text/labels';
import { LOCATION_LABELS, POSITION_LABELS } from '../../text/labelTerms';
import { casedRegex, HAN, IN_CLAUSE, regex } from '../../text/patterns';
import { SKILL_WORDS } from '../position/chineseTitleTerms';
import { CHINESE_TITLE_HEAD, ENGLISH_TITLE_HEAD, JOB_NOUN } from '../position/jobTitles';
import { CAREER_TERMS, FORMER_EMPLOYER_LABELS, TOOL_CREDITS } from './contextTerms';
import { DEPARTMENT_WORDS } from './englishCompanyTerms';
import { HIRING_STEP_NOUN, QUOTE, OPTIONAL_THE } from './ruleFragments';

/** Contexts in which a company name often stands, but so do the names of people and locations. */
export const NAME_CONTEXT_RULES: ContextRules = {
  /** `your interview with ‹Acme›` */
  afterInterviewWith: {
    before: regex`
      (?:(?:${HIRING_STEP_NOUN}|confirmed|booked|scheduled|steps?) (?:with|w\/)|you're meeting
      |heard back from) ${OPTIONAL_THE}`,
    weight: WEIGHT.medium,
  },
  /** `your interview with ‹Acme› (Data Engineer)` */
  beforeJob: {
    before: regex`\b(?:with|at) ${OPTIONAL_THE}`,
    after: regex` (?:\(|- |for (?:the |an? )?)[\w ]{0,40}(?:${ENGLISH_TITLE_HEAD}|${JOB_NOUN})`,
    weight: WEIGHT.weak,
  },
  /** `the team at ‹Acme›` */
  afterAt: { before: regex`(?:\bat| @) ${OPTIONAL_THE}`, weight: WEIGHT.weak },
  /** `a message from ‹Acme›` */
  afterPreposition: {
    before: regex`\b(?:from|with|of|for|join|joining) ${OPTIONAL_THE}`,
    weight: WEIGHT.slight,
  },
  /** `Greetings from ‹Acme›`, `the HR department of ‹Acme›` */
  afterOrigin: {
    before: regex`
      (?:\b(?:greetings|holidays|hello|news|reminder|update|invitation|message) from
      |${DEPARTMENT_WORDS}(?: \w+)? (?:of|at|for)
      |(?:founder|owner|ceo|cto|principal|managing partner|president) of
      |\bi (?:run|own|manage)) ${OPTIONAL_THE}`,
    weight: WEIGHT.medium,
  },
  /** `‹Acme› has decided` */
  sentenceSubject: { after: regex` (?:is|has|have|invites|requires)\b`, weight: WEIGHT.slight },
  /** `the ‹Acme› team` */
  beforeTeam: { before: regex`\bthe `, after: regex` (?:team|crew|family)\b`, weight: WEIGHT.weak },
  /** `here at ‹Acme›` */
  afterTeamAt: {
    before: regex`\b(?:team|here|us|everyone|work|working|having you) at ${OPTIONAL_THE}`,
    weight: WEIGHT.medium,
  },
  /** `欢迎参加‹骋越汽车›`, `与‹远岫新材料›的面试` */
  afterVerbChinese: {
    before: regex`(?:参加|进入|通过|[与和来在])了?${QUOTE}`,
    weight: WEIGHT.slight,
  },
  /** `Your six years at ‹Honeywell›` */
  afterCareerTerm: {
    before: regex`${CAREER_TERMS}(?: \w+(?<!${ENGLISH_TITLE_HEAD}))? (?:at|with) `,
    weight: WEIGHT.improbable,
  },
  /** `what you did with paid social at ‹Namshi›`, `your two seasons at ‹Chalkridge›` */
  afterAchievement: {
    before: regex`
      \b(?:you(?:'ve| have)? (?:did|done|led|ran|built)|your (?:\d+|two|three|four|five) \w+s
      |your (?:\w+ ){0,3}(?:work|experience|background|internship|placement))${IN_CLAUSE}{0,30} at `,
    weight: WEIGHT.improbable,
  },
  /** `Current employer: ‹Greystar›` */
  formerEmployer: {
    before: regex`${FORMER_EMPLOYER_LABELS}:?[\n-]?${QUOTE}`,
    weight: WEIGHT.improbable,
  },
  /** `Post: Staff Nurse - ‹Acute Medical Unit›` */
  inLabeledPosition: {
    before: regex`${createLabelPattern(POSITION_LABELS)}[^:|。\n]{0,60}(?<! at | with )`,
    weight: WEIGHT.unlikely,
  },
  /** `Staff Nurse (‹Acute Medicine›)` */
  titleQualifier: {
    before: regex`${ENGLISH_TITLE_HEAD}(?:[ -]\w{1,3})? \(`,
    weight: WEIGHT.doubtful,
  },
  /** `‹Java›开发工程师` */
  skillInChineseTitle: {
    after: regex`(?<=${SKILL_WORDS}|\b[a-z]{2,3}) ?(?![的招人])[${HAN}]{0,6}${CHINESE_TITLE_HEAD}`,
    weight: WEIGHT.unlikely,
  },
  /** `本公司‹前海办事处›`, `我校‹材料学院›` */
  ownUnitChinese: { before: regex`[本我](?:公司|集团|[司校院行])的?`, weight: WEIGHT.unlikely },
  /** `Venue: ‹Hilton Hotel›` */
  venue: { before: regex`${createLabelPattern(LOCATION_LABELS)}.{0,80}`, weight: WEIGHT.doubtful },
  /** `Powered by ‹Acme›` */
  toolCredit: {
    before: regex`${TOOL_CREDITS} ?`,
    weight: WEIGHT.improbable,
  },
};

/** For a whole part of a subject line. */
export const SUBJECT_RULES: ContextRules = {
  /** `‹Acme› | Data Engineer` */
  beforeJobTitle: {
    before: regex`(?:^|[-|/·:_\]]|<>| x) ?`,
    after: regex` ?[-|/·:_(] ?[^-|/·:_\n]{0,40}(?:${ENGLISH_TITLE_HEAD}|${CHINESE_TITLE_HEAD})`,
    weight: WEIGHT.weak,
  },
  /** `仓储主管(‹谷雨鲜生›)`, `Data Engineer | ‹Acme›` */
  afterJobTitle: {
    before: regex`(?:${ENGLISH_TITLE_HEAD}(?: \w{1,3})?|${CHINESE_TITLE_HEAD}) ?[@|/-] ?|[${HAN}]\(`,
    after: regex`\)|$| ?[|@(/-]`,
    weight: WEIGHT.weak,
  },
};

/** Contexts in which a name such as `Marlowe Finch` can only be a firm's. They add no score. */
export const NOT_A_PERSON_RULES: ContextRules = {
  /** `at ‹Marlowe Finch›` */
  afterAt: { before: /\bat /, weight: WEIGHT.none },
  /** `This is Rasha from ‹Marlowe Finch›` */
  afterIntroduction: {
    before: /(?:\bhere|(?:[,.!] |\bis |'[sm] )[A-Z][a-z]+) (?:from|in) /,
    weight: WEIGHT.none,
  },
  /** `Thanks, Tess, ‹Marlowe Finch›` */
  afterSigner: {
    before: casedRegex`(?:[.!,-] ?|^)(?!Thanks|Cheers|Best|Regards)[A-Z][a-z]+(?:, | \()`,
    after: regex`\)?\.?(?![^])`,
    weight: WEIGHT.none,
  },
  /** `Office Manager⏎‹Marlowe Finch›`, `Data Engineer | ‹Marlowe Finch›` */
  afterTitle: {
    before: regex`(?:${ENGLISH_TITLE_HEAD}|${DEPARTMENT_WORDS}|office)(?:\n|, | \| | of )`,
    weight: WEIGHT.none,
  },
  /** `‹Marlowe Finch› have confirmed`: only an organization takes a plural verb. */
  beforePluralVerb: {
    before: /(?<! and |& )/,
    after: regex` (?:have|are|were|want|need|has filled)\b| ?那边`,
    weight: WEIGHT.none,
  },
  /** `the ‹Marlowe Finch› office` */
  afterDeterminer: { before: regex`\b(?:the|an?|your) `, weight: WEIGHT.none },
  /** `Welcome to ‹Marlowe Finch›`, `来‹万家汇›` */
  destination: {
    before: regex`\b(?:into|welcom\w+(?: you)? to) |[来在]|加入|投递|应聘`,
    weight: WEIGHT.none,
  },
  /** `‹万家汇›⏎人力资源部`, `‹万家汇›的收银员` */
  beforeHiringTermChinese: {
    after: regex`
      \s?(?:人力|人事[部处科]|(?:校园|[校社秋春在])?招|20\d\d ?[届年][校春秋])
      |的[${HAN}]{1,6}${CHINESE_TITLE_HEAD}|向您发出|诚挚?邀`,
    weight: WEIGHT.none,
  },
};
