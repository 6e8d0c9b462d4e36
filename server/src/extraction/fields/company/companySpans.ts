import type { SourceSpan } from '../../../../../contract';
import { endsWithNoun } from '../../phrases/dictionaries';
import type { Phrase } from '../../phrases/findPhrases';
import {
  HAN,
  HAN_CHARACTER,
  isFollowedBy,
  isPrecededBy,
  matchAt,
  regex,
} from '../../text/patterns';
import { createSpan, sliceSpan, truncateSpan } from '../../text/spans';
import { CHINESE_TITLE_PREFIXES } from '../position/chineseTitleTerms';
import { CHINESE_TITLE_HEAD, isJobTitle } from '../position/jobTitles';
import * as chinese from './chineseCompanyTerms';
import * as english from './englishCompanyTerms';
import { getNameForm, INSTITUTION_ENDING } from './nameForms';

/** `Acme ‹Talent Acquisition›`, `青梧科技‹人力资源›部` */
export const DEPARTMENT = regex`
  (?<! of )${english.DEPARTMENT_WORDS}| team$
  |(?:海外|总部)?${chinese.CHINESE_DEPARTMENT_WORDS}(?!.{0,8}公司)`;

/** The company at the start of `青梧科技Java开发工程师`, in order of precedence. */
const CHINESE_NAME_PREFIXES = [
  regex`.{2,}公司`,
  regex`.{2,}科技(?=研究院)|.{2,}${chinese.CHINESE_ORGANIZATION_TYPES}`,
  regex`.{3,}${INSTITUTION_ENDING}`,
  regex`${chinese.WELL_KNOWN_EMPLOYERS}(?:${chinese.CHINESE_INDUSTRY_WORDS}$|科技|汽车)?`,
  regex`
    (?!${CHINESE_TITLE_PREFIXES})[${HAN}a-z\d]{2,7}?${chinese.CHINESE_INDUSTRY_WORDS}
    (?:科技|传媒|${chinese.CHINESE_INDUSTRY_WORDS}{1,2}$)?(?![师员])`,
];

/** `温泉‹会馆›`: an unlisted second word for the trade, as opposed to a branch or a job */
const SHORT_REMAINDER = regex`[^部岗店]{1,2}$(?<!${CHINESE_TITLE_HEAD}|总院|团队|官网)`;

/** What remains when the start of `管理培训‹生›` or `筹款传播‹经理›` is mistaken for a company */
const BARE_TITLE_HEAD = regex`(?:[生师员岗]|经理|主管|总监|专员|助理|顾问|专家|工程师|实习生)$`;

/** `‹Acme›'s Data Engineer`, `‹Acme Robotics› Senior Firmware Engineer` */
const ENGLISH_NAME_PREFIX = regex`
  (?!children|women|men).+(?='s )|.+ ${english.LEGAL_SUFFIXES}(?= \w+ )
  |.+ ${english.ORGANIZATION_WORDS}(?= (?:senior|junior|graduate|[js]r)\b)
  |${english.WELL_KNOWN_EMPLOYERS}(?= \w+ )`;

/** `徽州大道1388号` or `HR Office of ` before the company */
const NAME_PREAMBLE = regex`
  .*[路街道]\d+号|${english.DEPARTMENT_WORDS}
  (?: \w+)? of |(?:talent acquisition|human resources) (?=\S+ \S)|board of \w+ of (?:the )?`;

/** `between ‹Acme› and Dana Lee` */
const PAIR_OPENER = /between /;

/** `, Inc.`, ` (Pty) Ltd` */
const LEGAL_TAIL =
  /, (?:Inc|Ltd|LLC|LLP|PLLC)\b| \([A-Z][A-Za-z]{1,12}\) (?:Pte\.? )?(?:Ltd|Limited)\b/;

/** `‹深势云图›机器学习工程师`: up to a word that starts titles, else the usual four characters */
const BRAND_BEFORE_TITLE = regex`
  (?!${CHINESE_TITLE_PREFIXES})(?:[${HAN}]{3,6}?(?=${CHINESE_TITLE_PREFIXES}..)|[${HAN}]{4}(?=.{4}))`;

function findBrandPrefix(name: string): string | undefined {
  const prefix = isJobTitle(name) ? matchAt(name, 0, BRAND_BEFORE_TITLE) : undefined;
  return prefix && getNameForm(prefix) === 'brand' ? prefix : undefined;
}

/** Returns the company that starts `name`, when other words may follow it. */
export function findCompanyPrefix(name: string): string | undefined {
  if (HAN_CHARACTER.test(name)) {
    const prefix = CHINESE_NAME_PREFIXES.map(pattern => matchAt(name, 0, pattern)).find(Boolean);
    const isTradeContinued =
      prefix &&
      getNameForm(prefix) !== 'legal' &&
      isFollowedBy(name, prefix.length, SHORT_REMAINDER) &&
      endsWithNoun(name);
    if (prefix && isFollowedBy(name, prefix.length, BARE_TITLE_HEAD)) {
      return undefined;
    }
    return isTradeContinued ? name : (prefix ?? findBrandPrefix(name));
  }
  return isJobTitle(name) ? matchAt(name, 0, ENGLISH_NAME_PREFIX) : undefined;
}

/** Drops the words before the company in `phrase`, and the department or job title after it. */
export function getCompanySpan(text: string, phrase: Phrase): SourceSpan {
  const startIndex = phrase.span.startIndex + (matchAt(phrase.text, 0, NAME_PREAMBLE)?.length ?? 0);
  const span = truncateSpan(text, { ...phrase.span, startIndex }, DEPARTMENT);
  if (isPrecededBy(text, startIndex, PAIR_OPENER)) {
    return truncateSpan(text, span, / and /);
  }
  const isBracketed =
    text[startIndex - 1] === '[' && text[span.endIndex] === ']' && !isJobTitle(phrase.text);
  const prefix = isBracketed ? undefined : findCompanyPrefix(sliceSpan(text, span));
  const legalTail = matchAt(text, span.endIndex, LEGAL_TAIL) ?? '';
  return createSpan(startIndex, (prefix ?? sliceSpan(text, span) + legalTail).length);
}
