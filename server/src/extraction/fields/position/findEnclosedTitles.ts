import type { SourceSpan } from '../../../../../contract';
import { casedRegex, findMatchesOfEach, HAN, LETTER, UPPERCASE } from '../../text/patterns';
import { JOB_NOUN } from './jobTitles';

const CAPITALIZED_WORD = casedRegex`[(.]?[${UPPERCASE}][${LETTER}/-]{0,24}\)?`;
const CONNECTOR = /,? | (?:and|of|to|to the|on|&|\/) /;

/** `薪酬与`, `海外 KOL ` */
const CHINESE_MODIFIER = casedRegex`(?![你您我])[${HAN}]{2}[与及和]|(?:(?![我本])[${HAN}]{2})? ?[A-Z]{2,5} `;

const ENCLOSED_TITLE_PATTERNS = {
  /** `the ‹Order to Cash Analyst› role` */
  english: casedRegex`
    \b(?:the|our) (?<value>(?:${CAPITALIZED_WORD}${CONNECTOR}){1,6}${CAPITALIZED_WORD})
    (?<!\)) ${JOB_NOUN}`,
  /** `参加‹薪酬与绩效专员›岗位` */
  chinese: casedRegex`
    (?:参加|应[聘征]|投递|申请|的) ?
    (?<value>(?!.?的)${CHINESE_MODIFIER}(?:(?![的这那])[${HAN}]){2,10}?)(?:[岗职]位|一职)`,
};

/** The words on both sides delimit these titles, so they may contain what otherwise ends a phrase. */
export function findEnclosedTitles(text: string): SourceSpan[] {
  return findMatchesOfEach(ENCLOSED_TITLE_PATTERNS, text).map(({ span }) => span);
}
