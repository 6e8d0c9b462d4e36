import type { SourceSpan } from '../../../../../contract';
import { areSameName } from '../../phrases/areSameName';
import type { Phrase } from '../../phrases/findPhrases';
import { casedRegex, HAN_CHARACTER, matchAt, regex } from '../../text/patterns';
import { CHINESE_ORGANIZATION_TYPES } from '../company/chineseCompanyTerms';
import { findCompanyPrefix } from '../company/companyNames';
import { SKILL_WORDS } from './chineseTitleTerms';
import { ENGLISH_TITLE_HEAD } from './jobTitles';

/** `Java ` before `开发工程师` */
const SKILL_PREFIX = regex`(?:高级|资深|初级|中级)? ?${SKILL_WORDS} (?![^])`;

/** `HGV `, `class 2 ` before a lower-case title; `3rd ` before `Grade Teacher` */
const LOWERCASE_TITLE_PREFIX =
  /\b(?:[A-Z][A-Z\d/-]{1,6}|(?:class|level|grade|band|tier|year) \d|(?:head|director|vp) of) $/;
const ORDINAL_PREFIX = /\b\d\d?(?:st|nd|rd|th) $/;

/** A rank that needs the field after it: `Associate‹, Transaction Surveillance›` */
const BARE_RANK = regex`^(?:(?:senior|sr\.?|assistant|associate|deputy|vice) )?(?:associate|manager|director|vp|president|analyst|lead|officer|executive|specialist|coordinator)$`;
const FIELD_QUALIFIER = casedRegex`(?:,| -)(?: (?:[A-Z][\w&/-]{1,20}|(?:&|and)(?= [A-Z]))){1,4}`;

/** Without capitals, only the head word shows where a title ends: `‹narrative designer› contract` */
const UP_TO_LAST_HEAD = regex`.*${ENGLISH_TITLE_HEAD}(?: de \w+)?`;

const NAME_SEPARATOR = /(?:'s)? /;
const MAX_TITLE_PREFIX_LENGTH = 16;

/** `争议解决部` before `律师助理` */
const DEPARTMENT_PREFIX = regex`
  (?:.{2,}${CHINESE_ORGANIZATION_TYPES}|.{1,8}?(?:事业[部群]|部门|[^干内外]部|团队|[^据]中心|[^门酒药网]店(?![长员])))(?=.{2})`;

function getCompanyPrefixLength({ text }: Phrase, companyName: string): number {
  const namePrefix =
    text.startsWith(companyName) && companyName ? companyName : findCompanyPrefix(text);
  const isCompany = namePrefix && namePrefix !== text && areSameName(namePrefix, companyName);
  const nameLength = isCompany ? namePrefix.length : 0;
  const separator =
    matchAt(text, nameLength, DEPARTMENT_PREFIX) ?? matchAt(text, nameLength, NAME_SEPARATOR);
  return nameLength + (separator?.length ?? 0);
}

/** Drops the company before the title in `phrase`, and adds the neighbouring words of the title. */
export function getTitleSpan(text: string, phrase: Phrase, companyName: string): SourceSpan {
  const { startIndex } = phrase.span;
  const titleText = (phrase.isLowercase && matchAt(phrase.text, 0, UP_TO_LAST_HEAD)) || phrase.text;
  const endIndex = startIndex + titleText.length;
  const companyPrefixLength = getCompanyPrefixLength(phrase, companyName);
  if (companyPrefixLength > 0) {
    return { startIndex: startIndex + companyPrefixLength, endIndex };
  }
  let prefixPattern = phrase.isLowercase ? LOWERCASE_TITLE_PREFIX : ORDINAL_PREFIX;
  if (HAN_CHARACTER.test(phrase.text)) {
    prefixPattern = SKILL_PREFIX;
  }
  const precedingText = text.slice(Math.max(0, startIndex - MAX_TITLE_PREFIX_LENGTH), startIndex);
  const prefix = prefixPattern.exec(precedingText)?.[0].trimStart() ?? '';
  const qualifier = BARE_RANK.test(phrase.text) ? matchAt(text, endIndex, FIELD_QUALIFIER) : '';
  return { startIndex: startIndex - prefix.length, endIndex: endIndex + (qualifier?.length ?? 0) };
}
