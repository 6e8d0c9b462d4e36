import type { SourceSpan } from '../../../../../contract';
import type { Phrase } from '../../phrases/findPhrases';
import { WEIGHT } from '../../ranking/contextRules';
import { isLabel } from '../../text/labels';
import { HAN, HAN_CHARACTER, matchAt, matchesEntirely, regex } from '../../text/patterns';
import { createSpan, truncateSpan } from '../../text/spans';
import { CHINESE_TITLE_PREFIXES } from '../position/chineseTitleTerms';
import { isJobTitle } from '../position/jobTitles';
import { getZoneByName } from '../timeZone/zoneNames';
import * as chinese from './chineseCompanyTerms';
import * as english from './englishCompanyTerms';

const LEGAL_NAME = regex`. ${english.LEGAL_SUFFIXES}\.?$|.{2}${chinese.CHINESE_ORGANIZATION_TYPES}$`;
const TRADE_NAME = regex`
  . ${english.ORGANIZATION_WORDS}|^${english.ORGANIZATION_WORDS} (?:of|for) |^department (?:of|for) 
  |.{2}${chinese.CHINESE_INDUSTRY_WORDS}$|^${chinese.WELL_KNOWN_EMPLOYERS}`;
const AGENCY_NAME = regex`${english.AGENCY_WORDS}|${chinese.CHINESE_AGENCY_WORDS}`;
const VENDOR_NAME = regex`${[...english.VENDORS, ...chinese.CHINESE_VENDORS]}(?:,? ${english.LEGAL_SUFFIXES}\.?)?`;
const GENERIC_WORD = regex`
  ${[...english.GENERIC_NAME_WORDS, ...english.LEGAL_SUFFIXES]}\.?
  |${[...chinese.CHINESE_GENERIC_NAMES, ...chinese.CHINESE_ORGANIZATION_TYPES, ...chinese.CHINESE_INDUSTRY_WORDS]}`;
const ORGANIZATION_WORD = regex`${english.ORGANIZATION_WORDS}`;

const DEPARTMENT = regex`${english.DEPARTMENT_WORDS}|${chinese.CHINESE_DEPARTMENT_WORDS}(?!.{0,8}公司)`;

/** The company at the start of `青梧科技Java开发工程师`, in order of precedence. */
const CHINESE_NAME_PREFIXES = [
  regex`.{2,}${chinese.CHINESE_ORGANIZATION_TYPES}`,
  regex`${chinese.WELL_KNOWN_EMPLOYERS}(?:${chinese.CHINESE_INDUSTRY_WORDS}$|科技|汽车|.?$)?`,
  regex`(?!${CHINESE_TITLE_PREFIXES})[${HAN}a-z\d]{2,7}?${chinese.CHINESE_INDUSTRY_WORDS}(?:科技|传媒|${chinese.CHINESE_INDUSTRY_WORDS}{1,2}$)?`,
];

/** Returns the company name that starts a Chinese phrase, if one does. */
export function findCompanyPrefix(phraseText: string): string | undefined {
  return CHINESE_NAME_PREFIXES.map(pattern => matchAt(phraseText, 0, pattern)).find(Boolean);
}

/** Drops the department or the job title that follows the company in `phrase`. */
export function getCompanySpan(text: string, phrase: Phrase): SourceSpan {
  const span = truncateSpan(text, phrase.span, DEPARTMENT);
  const name = phrase.text.slice(0, span.endIndex - span.startIndex);
  const prefix = HAN_CHARACTER.test(name) ? findCompanyPrefix(name) : findOwner(name);
  return prefix ? createSpan(span.startIndex, prefix.length) : span;
}

/** `Acme` in `Acme's Data Engineer` */
export function findOwner(phraseText: string): string | undefined {
  return isJobTitle(phraseText)
    ? /^(?!children|women|men)(.+)'s /i.exec(phraseText)?.[1]
    : undefined;
}

export function hasOrganizationForm(name: string): boolean {
  return LEGAL_NAME.test(name) || TRADE_NAME.test(name);
}

export function isVendor(name: string): boolean {
  return matchesEntirely(name, VENDOR_NAME);
}

export function isAgency(name: string): boolean {
  return AGENCY_NAME.test(name);
}

export function isGenericName(name: string): boolean {
  return (
    name.length < 2 ||
    isLabel(name) ||
    matchesEntirely(name, ORGANIZATION_WORD) ||
    name.split(' ').every(word => matchesEntirely(word, GENERIC_WORD))
  );
}

/** Evidence from the name alone. */
export function getNameWeights(name: string): (number | false)[] {
  const isLegalName = LEGAL_NAME.test(name);
  return [
    isLegalName ? WEIGHT.medium : TRADE_NAME.test(name) && WEIGHT.weak,
    !isLegalName && isJobTitle(name) && !/设计$/.test(name) && WEIGHT.improbable,
    getZoneByName(name) !== undefined && WEIGHT.unlikely,
  ];
}
