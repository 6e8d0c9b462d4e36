import type { SourceSpan } from '../../../../../contract';
import { areSameName } from '../../phrases/areSameName';
import type { Phrase } from '../../phrases/findPhrases';
import { casedRegex, HAN_CHARACTER, matchAt, regex } from '../../text/patterns';
import { CHINESE_ORGANIZATION_TYPES } from '../company/chineseCompanyTerms';
import { findCompanyPrefix } from '../company/companySpans';
import { getNameForm } from '../company/nameForms';
import { SKILL_WORDS } from './chineseTitleTerms';
import { ENGLISH_TITLE_HEAD, isJobTitle, JOB_NOUN } from './jobTitles';

/** `Java ` before `开发工程师` */
const SKILL_PREFIX = regex`(?:高级|资深|初级|中级)? ?${SKILL_WORDS} (?![^])`;

/** `HGV `, `class 2 ` before a lower-case title; `3rd ` before `Grade Teacher` */
const LOWERCASE_TITLE_PREFIX = casedRegex`
  \b(?:(?:senior|junior|founding|lead|staff|principal|trainee|[js]r) )?
  (?:[a-z]?[A-Z][\w+#/-]{1,8}|(?:class|level|grade|band|tier|year) \d|(?:head|director|vp|front) of
  |video|office|team|call|evening|day) (?![^])`;
const ORDINAL_PREFIX = /\b\d\d?(?:st|nd|rd|th) $/;

/** A rank that says nothing without its field: `‹Deputy Manager› - Quality` */
const BARE_RANK = casedRegex`
  (?<![A-Z]\w* )(?:(?:Senior|Sr\.?|Assistant|Asst\.?|Associate|Deputy|General|Vice) )?
  (?:Associate|Manager|Director|A?VP|President|Analyst|Lead|Head|Officer|Executive|Specialist)`;

/** `Scientist II‹, Protein Engineering›`, where the qualifier clearly ends */
const QUALIFIER_WORDS = casedRegex`
  (?: (?:(?!Interview|Role|Position)[A-Z][\w&/-]{0,20}|(?:&|and)(?= [A-Z]))){1,4}`;
const FIELD_QUALIFIER = casedRegex`
  ,${QUALIFIER_WORDS}(?= ?[.!|()]|$| - | (?:at|with|[Ii]nterviews?|is|has|on)\b| ${JOB_NOUN})
  | -${QUALIFIER_WORDS}(?= ${JOB_NOUN})|(?<=${BARE_RANK}) -${QUALIFIER_WORDS}`;

/** `软件工程师‹(影像方向)›`, `Assistant Manager‹ (Rolling Stock)›` */
const BRACKETED_FIELD = casedRegex`
  [ ]?\([^()\n]{1,16}方向\)|(?<=${BARE_RANK}) \([A-Z][a-z]+(?: [A-Z&][a-z]*){0,3}\)`;

/** Without capitals, only the head word shows where a title ends: `‹narrative designer› contract` */
const UP_TO_LAST_HEAD = regex`.*${ENGLISH_TITLE_HEAD}(?: de \w+)?`;

const NAME_SEPARATOR = /(?:'s)? /;
const MAX_TITLE_PREFIX_LENGTH = 24;

/** `争议解决部` before `律师助理`; not the line of business in `投资银行分析师` */
const DEPARTMENT_PREFIX = regex`
  (?:(?!(?:私人|投资|零售|商业)银行).{2,}${CHINESE_ORGANIZATION_TYPES}
  |.{1,8}?(?:事业[部群]|部门|[^干内外]部|团队|[^据]中心|[^门酒药网]店(?![长员])))(?=.{3}|[^主经总院]{2})`;

function getCompanyPrefixLength({ text }: Phrase, companyName: string): number {
  const namePrefix =
    text.startsWith(companyName) && companyName ? companyName : findCompanyPrefix(text);
  const isCompany = namePrefix && namePrefix !== text && areSameName(namePrefix, companyName);
  const nameLength = isCompany ? namePrefix.length : 0;
  const separator =
    matchAt(text, nameLength, DEPARTMENT_PREFIX) ?? matchAt(text, nameLength, NAME_SEPARATOR);
  return nameLength + (separator?.length ?? 0);
}

function getQualifierLength(text: string, titleEndIndex: number, companyName: string): number {
  const qualifier =
    matchAt(text, titleEndIndex, FIELD_QUALIFIER) ??
    matchAt(text, titleEndIndex, BRACKETED_FIELD) ??
    '';
  const qualifierWords = qualifier.replace(/^[ ,(-]+|\)$/g, '');
  const isOtherName =
    areSameName(qualifier, companyName) ||
    ['location', 'person', 'legal'].includes(getNameForm(qualifierWords));
  return isOtherName ? 0 : qualifier.length;
}

function getTitlePrefixLength(text: string, phrase: Phrase): number {
  const { startIndex } = phrase.span;
  const latinPattern = phrase.isLowercase ? LOWERCASE_TITLE_PREFIX : ORDINAL_PREFIX;
  const pattern = HAN_CHARACTER.test(phrase.text) ? SKILL_PREFIX : latinPattern;
  const precedingText = text.slice(Math.max(0, startIndex - MAX_TITLE_PREFIX_LENGTH), startIndex);
  return pattern.exec(precedingText)?.[0].trimStart().length ?? 0;
}

/** Drops the company before the title in `phrase`, and adds the neighbouring words of the title. */
export function getTitleSpan(text: string, phrase: Phrase, companyName: string): SourceSpan {
  const { startIndex } = phrase.span;
  const titleText = (phrase.isLowercase && matchAt(phrase.text, 0, UP_TO_LAST_HEAD)) || phrase.text;
  const endIndex = startIndex + titleText.length;
  const companyPrefixLength = getCompanyPrefixLength(phrase, companyName);
  const startOffset = companyPrefixLength || -getTitlePrefixLength(text, phrase);
  const qualifierLength = isJobTitle(titleText)
    ? getQualifierLength(text, endIndex, companyName)
    : 0;
  return { startIndex: startIndex + startOffset, endIndex: endIndex + qualifierLength };
}
