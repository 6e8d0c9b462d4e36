import type { SourceSpan } from '../../../../../contract';
import { endsWithNoun, isEnglishWord, startsWithOrdinaryWord } from '../../phrases/dictionaries';
import type { Phrase } from '../../phrases/findPhrases';
import { WEIGHT } from '../../ranking/contextRules';
import { isLabel } from '../../text/labels';
import {
  HAN,
  HAN_CHARACTER,
  isFollowedBy,
  matchAt,
  matchesEntirely,
  regex,
} from '../../text/patterns';
import { createSpan, sliceSpan, truncateSpan } from '../../text/spans';
import { CHINESE_TITLE_PREFIXES } from '../position/chineseTitleTerms';
import { CHINESE_TITLE_HEAD, hasInnerTitleHead, isJobTitle } from '../position/jobTitles';
import { isCityOrCountry } from '../timeZone/zoneNames';
import * as chinese from './chineseCompanyTerms';
import * as english from './englishCompanyTerms';
import { CITY_NAMES } from './placeTerms';

const MAX_CHINESE_BRAND_LENGTH = 6;

/** `交易‹中心›`, `检验‹所›`; not the department `研发中心`, nor the start of `院长` or `社区` */
const INSTITUTION_ENDING = regex`(?<!研发|技术|运营|营销|客服|数据|招聘|产品|设计)中心|管理处|(?<![总分本])[所院馆厂局社](?![长员工区群会交务有])`;

const LEGAL_NAME = regex`. ${english.LEGAL_SUFFIXES}\.?$|.{2}${chinese.CHINESE_ORGANIZATION_TYPES}$`;

/** `‹Bureau of› Reclamation`, `‹Studio› Marelle` */
const LEADING_ORGANIZATION_WORD = regex`
  (?:${english.ORGANIZATION_WORDS}|department|office|board|town|state|port|church|diocese) (?:of|for)\b
  |(?:studio|hotel|caf[eé]|restaurant|maison|atelier|banco|banque|groupe|grupo|clinique|trattoria|club) \S`;

const TRADE_NAME = regex`
  . ${english.ORGANIZATION_WORDS}|^${LEADING_ORGANIZATION_WORD}|. [a-z]{3,}(?:ics|ologies|tech|ware|works)$
  |.{2}${chinese.CHINESE_INDUSTRY_WORDS}(?:$|(?=..$)(?!${CHINESE_TITLE_HEAD}))|.{3}${INSTITUTION_ENDING}$
  |^${[...english.WELL_KNOWN_EMPLOYERS, ...chinese.WELL_KNOWN_EMPLOYERS]}`;

/** `Guest Services`, `Asset Management` */
const DEPARTMENT_LIKE_NAME = regex`^\w+ (?:services?|management|engineering|finance|security|legal|practice|resources|communications|travel)$`;

const AGENCY_NAME = regex`${english.AGENCY_WORDS}|${chinese.CHINESE_AGENCY_WORDS}`;
const VENDOR_NAME = regex`${[...english.VENDORS, ...chinese.CHINESE_VENDORS]}(?:,? ${english.LEGAL_SUFFIXES}\.?)?`;
const GENERIC_WORD = regex`
  ${[...english.GENERIC_NAME_WORDS, ...english.LEGAL_SUFFIXES]}\.?
  |${[...chinese.CHINESE_GENERIC_NAMES, ...chinese.CHINESE_ORGANIZATION_TYPES, ...chinese.CHINESE_INDUSTRY_WORDS]}`;
/** `704118BR`, `12位` */
const QUANTITY_OR_CODE = /\d{4}|\d[a-z]+\d|\dk$|\d[位个名份人分]/i;
const ORGANIZATION_WORD = regex`${english.ORGANIZATION_WORDS}`;

const DEPARTMENT = regex`${english.DEPARTMENT_WORDS}| team$|${chinese.CHINESE_DEPARTMENT_WORDS}(?!.{0,8}公司)`;

/** The company at the start of `青梧科技Java开发工程师`, in order of precedence. */
const CHINESE_NAME_PREFIXES = [
  regex`.{2,}${chinese.CHINESE_ORGANIZATION_TYPES}`,
  regex`.{3,}${INSTITUTION_ENDING}`,
  regex`${chinese.WELL_KNOWN_EMPLOYERS}(?:${chinese.CHINESE_INDUSTRY_WORDS}$|科技|汽车)?`,
  regex`(?!${CHINESE_TITLE_PREFIXES})[${HAN}a-z\d]{2,7}?${chinese.CHINESE_INDUSTRY_WORDS}(?:科技|传媒|${chinese.CHINESE_INDUSTRY_WORDS}{1,2}$)?(?![师员])`,
];

/** `温泉‹会馆›`: an unlisted second word for the trade, as opposed to a branch or a job */
const SHORT_REMAINDER = regex`[^部岗店]{1,2}$(?<!${CHINESE_TITLE_HEAD}|总院|团队|官网)`;

/** `‹Acme›'s Data Engineer`, `‹Acme Robotics› Senior Firmware Engineer` */
const ENGLISH_NAME_PREFIX = regex`
  (?!children|women|men).+(?='s )|.+ ${english.LEGAL_SUFFIXES}(?= \w+ )
  |.+ ${english.ORGANIZATION_WORDS}(?= (?:senior|junior|graduate|[js]r)\b)|${english.WELL_KNOWN_EMPLOYERS}(?= \w+ )`;

/** `徽州大道1388号` or `HR Office of ` before the company */
const NAME_PREAMBLE = regex`.*[路街道]\d+号|${english.DEPARTMENT_WORDS}(?: \w+)? of `;

/** Returns the company that starts `name`, when other words may follow it. */
export function findCompanyPrefix(name: string): string | undefined {
  if (HAN_CHARACTER.test(name)) {
    const prefix = CHINESE_NAME_PREFIXES.map(pattern => matchAt(name, 0, pattern)).find(Boolean);
    const isTradeContinued =
      prefix &&
      !isLegalName(prefix) &&
      isFollowedBy(name, prefix.length, SHORT_REMAINDER) &&
      endsWithNoun(name);
    return isTradeContinued ? name : prefix;
  }
  return isJobTitle(name) ? matchAt(name, 0, ENGLISH_NAME_PREFIX) : undefined;
}

/** Drops the words before the company in `phrase`, and the department or job title after it. */
export function getCompanySpan(text: string, phrase: Phrase): SourceSpan {
  const startIndex = phrase.span.startIndex + (matchAt(phrase.text, 0, NAME_PREAMBLE)?.length ?? 0);
  const span = truncateSpan(text, { ...phrase.span, startIndex }, DEPARTMENT);
  const isBracketed =
    text[startIndex - 1] === '[' && text[span.endIndex] === ']' && !isJobTitle(phrase.text);
  const prefix = isBracketed ? undefined : findCompanyPrefix(sliceSpan(text, span));
  return prefix ? createSpan(startIndex, prefix.length) : span;
}

export function getFirstWord(name: string): string {
  return name.split(' ', 1)[0];
}

export function isLegalName(name: string): boolean {
  return LEGAL_NAME.test(name);
}

export function hasOrganizationForm(name: string): boolean {
  return LEGAL_NAME.test(name) || TRADE_NAME.test(name);
}

export function hasDepartment(name: string): boolean {
  return DEPARTMENT.test(name);
}

export function isVendor(name: string): boolean {
  return matchesEntirely(name, VENDOR_NAME);
}

export function isAgency(name: string): boolean {
  return AGENCY_NAME.test(name);
}

export function isPlaceName(name: string): boolean {
  return isCityOrCountry(name) || CITY_NAMES.includes(name.toLowerCase());
}

export function isGenericName(name: string): boolean {
  return (
    name.length < 2 ||
    QUANTITY_OR_CODE.test(name) ||
    isLabel(name) ||
    matchesEntirely(name, ORGANIZATION_WORD) ||
    name
      .split(' ')
      .every(word => matchesEntirely(word, GENERIC_WORD) || (word !== name && isPlaceName(word)))
  );
}

/** `池一诺`, `Osric Nwachukwu` */
export function isLikePersonName(name: string): boolean {
  const nameWords = name.split(' ');
  return HAN_CHARACTER.test(name)
    ? name.length <= 3 && chinese.CHINESE_SURNAMES.includes(name[0])
    : nameWords.length > 1 && !name.includes('&') && !nameWords.some(isEnglishWord);
}

/** Evidence from the name alone. */
export function getNameWeights(name: string): (number | false)[] {
  if (LEGAL_NAME.test(name)) {
    return [WEIGHT.good];
  }
  if (TRADE_NAME.test(name)) {
    const isLikeDepartment = DEPARTMENT_LIKE_NAME.test(name) && startsWithOrdinaryWord(name);
    return [
      isLikeDepartment ? WEIGHT.slight : WEIGHT.medium,
      !HAN_CHARACTER.test(name) && isJobTitle(name) && WEIGHT.improbable,
    ];
  }
  return [
    isJobTitle(name) && WEIGHT.improbable,
    hasInnerTitleHead(name) && startsWithOrdinaryWord(name) && WEIGHT.unlikely,
    isPlaceName(name) && WEIGHT.improbable,
    name.length === 2 &&
      HAN_CHARACTER.test(name) &&
      startsWithOrdinaryWord(name) &&
      !endsWithNoun(name) &&
      WEIGHT.improbable,
  ];
}

/** Doubts that a name without an organization word is a company, unless the text says it is one. */
export function getPlainNameWeights(name: string): (number | false)[] {
  const isChinese = HAN_CHARACTER.test(name);
  const isBrandAndTrade = isChinese && name.length >= 4 && endsWithNoun(name);
  return [
    isChinese && (!isBrandAndTrade || startsWithOrdinaryWord(name)) && WEIGHT.doubtful,
    isChinese && startsWithOrdinaryWord(name) && !isBrandAndTrade && WEIGHT.unlikely,
    isChinese && name.length > MAX_CHINESE_BRAND_LENGTH && WEIGHT.unlikely,
  ];
}
