import type { SourceSpan } from '../../../../../contract';
import type { Phrase } from '../../phrases/findPhrases';
import { casedRegex, HAN_CHARACTER, matchAt, regex } from '../../text/patterns';
import { findCompanyPrefix, findOwner } from '../company/companyNames';
import { SKILL_WORDS } from './chineseTitleTerms';

/** `Java ` before `开发工程师` */
const SKILL_PREFIX = regex`(?:高级|资深|初级|中级)? ?${SKILL_WORDS} (?![^])`;

/** `HGV `, `class 2 ` before a lower-case title; `3rd ` before `Grade Teacher` */
const LOWERCASE_TITLE_PREFIX =
  /\b(?:[A-Z][A-Z\d/-]{1,6}|(?:class|level|grade|band|tier|year) \d|(?:head|director|vp) of) $/;
const ORDINAL_PREFIX = /\b\d\d?(?:st|nd|rd|th) $/;

/** A rank that needs the field after it: `Associate‹, Transaction Surveillance›` */
const BARE_RANK = regex`^(?:(?:senior|sr\.?|assistant|associate|deputy|vice) )?(?:associate|manager|director|vp|president|analyst|lead|officer|executive|specialist|coordinator)$`;
const FIELD_QUALIFIER = casedRegex`(?:,| -)(?: (?:[A-Z][\w&/-]{1,20}|(?:&|and)(?= [A-Z]))){1,4}`;

/** What remains of `数据分析师` or `软件工程师` when its first words are mistaken for a company. */
const BARE_CHINESE_HEAD = /^(?:.?|工程师|设计师|分析师|经理|专员|主管|总监|助理|顾问|专家|实习生)$/;

function getCompanyPrefixLength({ text }: Phrase): number {
  if (!HAN_CHARACTER.test(text)) {
    const owner = findOwner(text);
    return owner ? `${owner}'s `.length : 0;
  }
  const prefixLength = findCompanyPrefix(text)?.length ?? 0;
  const department =
    /^.{1,8}?(?:事业部|事业群|部门|[^干内外]部|团队|中心|[^门酒药网]店(?!长|员))(?=.{3})/.exec(
      text.slice(prefixLength),
    );
  const length = prefixLength + (department?.[0].length ?? 0);
  return BARE_CHINESE_HEAD.test(text.slice(length)) ? 0 : length;
}

/** Drops the company before the title in `phrase`, and adds the neighbouring words of the title. */
export function getTitleSpan(text: string, phrase: Phrase): SourceSpan {
  const { startIndex, endIndex } = phrase.span;
  const companyPrefixLength = getCompanyPrefixLength(phrase);
  if (companyPrefixLength > 0) {
    return { startIndex: startIndex + companyPrefixLength, endIndex };
  }
  let prefixPattern = phrase.isLowercase ? LOWERCASE_TITLE_PREFIX : ORDINAL_PREFIX;
  if (HAN_CHARACTER.test(phrase.text)) {
    prefixPattern = SKILL_PREFIX;
  }
  const precedingText = text.slice(Math.max(0, startIndex - 16), startIndex);
  const prefix = prefixPattern.exec(precedingText)?.[0].trimStart() ?? '';
  const qualifier = BARE_RANK.test(phrase.text) ? matchAt(text, endIndex, FIELD_QUALIFIER) : '';
  return { startIndex: startIndex - prefix.length, endIndex: endIndex + (qualifier?.length ?? 0) };
}
