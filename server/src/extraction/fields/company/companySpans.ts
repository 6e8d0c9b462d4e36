import type { SourceSpan } from '../../../../../contract';
import {
  endsWithNoun,
  isProperNoun,
  isWordBoundary,
  startsWithOrdinaryWord,
} from '../../phrases/dictionaries';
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
  (?<! of )(?!application \w)${english.DEPARTMENT_WORDS}| team$
  |(?:海外|总部)?${chinese.CHINESE_DEPARTMENT_WORDS}(?!.{0,8}公司)|(?<=[${HAN}]{2})(?!门诊|俱乐|事业|.[总干])..部$`;

/** The company at the start of `青梧科技Java开发工程师`, in order of precedence. */
const CHINESE_NAME_PREFIXES = [
  regex`.{2,}公司`,
  regex`.{2,}科技(?=研究院)|.{2,}${chinese.CHINESE_ORGANIZATION_TYPES}`,
  regex`.{3,}${INSTITUTION_ENDING}`,
  regex`${chinese.WELL_KNOWN_EMPLOYERS}(?:${chinese.CHINESE_INDUSTRY_WORDS}$|科技|汽车)?`,
  regex`
    (?!${CHINESE_TITLE_PREFIXES})[${HAN}a-z\d]{2,7}?${chinese.CHINESE_INDUSTRY_WORDS}
    (?:科技|传媒|${chinese.CHINESE_INDUSTRY_WORDS}{1,2}$)?(?![师员部])`,
];

/** `温泉‹会馆›`: an unlisted second word for the trade, as opposed to a branch or a job */
const SHORT_REMAINDER = regex`[^部岗店]{1,2}$(?<!${CHINESE_TITLE_HEAD}|总院|团队|官网)`;

/** What remains when the start of `管理培训‹生›` or `筹款传播‹经理›` is mistaken for a company */
const BARE_TITLE_HEAD = regex`(?:[生师员岗]|经理|主管|总监|专员|助理|顾问|专家|(?:工程|分析)师|实习生)$`;

/** `‹Acme›'s Data Engineer`, `‹Acme Robotics› Senior Firmware Engineer` */
const ENGLISH_NAME_PREFIX = regex`
  (?!children|women|men).+(?='s )|.+ ${english.LEGAL_SUFFIXES}(?= \w+ )
  |.+ ${english.ORGANIZATION_WORDS}(?= (?:senior|junior|graduate|[js]r)\b)
  |${english.WELL_KNOWN_EMPLOYERS}(?= \w+ )`;

/** `‹Ternwell Labs› Research Scientist` */
const TRADE_NAME_PREFIX = regex`(?:\S+ ){1,2}?${english.ORGANIZATION_WORDS}(?= \w+ \w)`;

/** `徽州大道1388号` or `HR Office of ` before the company */
const NAME_PREAMBLE = regex`
  .*[路街道]\d+号|${english.DEPARTMENT_WORDS}
  (?: \w+)? of |(?:talent acquisition|human resources) (?=\S+ \S)|board of \w+ of (?:the )?
  |(?:managing )?(?:partner|president) of (?:the )?`;

/** `between ‹Acme› and Dana Lee` */
const PAIR_OPENER = /between /;

/** `, Inc.`, ` (Pty) Ltd` */
const LEGAL_TAIL =
  /, (?:Inc|Ltd|LLC|LLP|PLLC)\b| \([A-Z][A-Za-z]{1,12}\) (?:Pte\.? )?(?:Ltd|Limited)\b/;

/** `‹深势云图›机器学习工程师`: up to a word that starts titles */
const BRAND_BEFORE_TITLE = regex`[${HAN}]{3,6}?(?=${CHINESE_TITLE_PREFIXES}..)`;
const TITLE_PREFIX = regex`${CHINESE_TITLE_PREFIXES}`;

/** The most common first. */
const BRAND_LENGTHS = [4, 3];
const MIN_BRAND_LENGTH = Math.min(...BRAND_LENGTHS);
const MIN_TITLE_LENGTH = 3;

function findBrandPrefix(name: string): string | undefined {
  if (!isJobTitle(name) || isFollowedBy(name, 0, TITLE_PREFIX) || startsWithOrdinaryWord(name)) {
    return undefined;
  }
  const brandLength = BRAND_LENGTHS.find(
    length =>
      name.length - length >= MIN_TITLE_LENGTH &&
      !isFollowedBy(name, length, BARE_TITLE_HEAD) &&
      isWordBoundary(name, length),
  );
  const prefix = matchAt(name, 0, BRAND_BEFORE_TITLE) ?? name.slice(0, brandLength ?? 0);
  return HAN_CHARACTER.test(name[0]) && ['brand', 'unknown'].includes(getNameForm(prefix))
    ? prefix
    : undefined;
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
  if (!isJobTitle(name)) {
    return undefined;
  }
  const tradeName = isProperNoun(name.split(' ')[0])
    ? matchAt(name, 0, TRADE_NAME_PREFIX)
    : undefined;
  return matchAt(name, 0, ENGLISH_NAME_PREFIX) ?? tradeName;
}

/** The Chinese phrases that could be a whole company name, without their departments. */
export function listStandaloneNames(phrases: Phrase[]): string[] {
  return [...new Set(phrases.map(({ text }) => text))]
    .filter(text => HAN_CHARACTER.test(text))
    .map(text => text.split(DEPARTMENT, 1)[0])
    .filter(name => name.length >= MIN_BRAND_LENGTH && !isJobTitle(name));
}

/** Chinese has no spaces, but a name that stands alone elsewhere shows where it ends in `name`. */
function findRepeatedPrefix(name: string, standaloneNames: string[]): string | undefined {
  const repeatedPrefix = standaloneNames.find(
    prefix => name.length - prefix.length >= MIN_TITLE_LENGTH && name.startsWith(prefix),
  );
  return repeatedPrefix && getNameForm(name) !== 'legal' ? repeatedPrefix : undefined;
}

/** Drops the words before the company in `phrase`, and the department or job title after it. */
export function getCompanySpan(
  text: string,
  phrase: Phrase,
  standaloneNames: string[],
): SourceSpan {
  const startIndex = phrase.span.startIndex + (matchAt(phrase.text, 0, NAME_PREAMBLE)?.length ?? 0);
  const span = truncateSpan(text, { ...phrase.span, startIndex }, DEPARTMENT);
  if (isPrecededBy(text, startIndex, PAIR_OPENER)) {
    return truncateSpan(text, span, / and /);
  }
  const isBracketed =
    text[startIndex - 1] === '[' && text[span.endIndex] === ']' && !isJobTitle(phrase.text);
  const name = sliceSpan(text, span);
  const prefix = isBracketed
    ? undefined
    : (findCompanyPrefix(name) ?? findRepeatedPrefix(name, standaloneNames));
  const legalTail = matchAt(text, span.endIndex, LEGAL_TAIL) ?? '';
  return createSpan(startIndex, (prefix ?? name + legalTail).length);
}
