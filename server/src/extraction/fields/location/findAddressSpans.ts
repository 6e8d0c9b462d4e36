import type { SourceSpan } from '../../../../../contract';
import {
  casedRegex,
  findMatches,
  findMatchesOfEach,
  HAN,
  LETTER,
  matchAt,
  regex,
  UPPERCASE,
} from '../../text/patterns';
import { removeOverlaps } from '../../text/spans';
import * as terms from './addressTerms';

const FLOOR = /\d\d?(?:st|nd|rd|th) floor/;

/** `Unit 6, `, `3rd Floor, ` */
const UNIT = regex`(?:${terms.UNIT_TYPES}\.? \w{1,4}|${FLOOR}),? `;

/** `41-45 `, `9b, ` */
const HOUSE_NUMBER = /\b\d{1,5}[a-z]?(?:[-/]\d{1,4})?,? /;
const STREET_WORD = regex`(?!${terms.NON_STREET_WORDS} )[${LETTER}\d'.-]{1,20} `;

/** In order of precedence. */
const STREET_PATTERNS = {
  /** `Unit 6 Tollgate Business Park` */
  unitOnEstate: regex`${UNIT}${STREET_WORD}{1,4}${terms.STREET_TYPES}`,
  /** `Level 2, 118 Gertrude Street` */
  numberFirst: regex`${UNIT}?${HOUSE_NUMBER}${STREET_WORD}{1,4}${terms.STREET_TYPES}`,
  /** `66 Route 9`, `1185 Avenue of the Americas` */
  typeFirst: regex`
    ${UNIT}?${HOUSE_NUMBER}(?:${terms.LEADING_STREET_TYPES} (?:of the |de la |d[eu]s? )?\w+|broadway)`,
  /** `Avenue Louise 326` */
  numberLast: regex`${terms.LEADING_STREET_TYPES} ${STREET_WORD}{1,3}\d{1,4}(?=,)`,
  /** `Lausitzer Straße 58` */
  germanic: regex`
    (?<![${LETTER}])[${LETTER}-]{3,24} ?(?:${terms.STREET_SUFFIXES.join('|')})\.? \d{1,4}[a-z]?\b`,
  /** `Plot 812`, before a comma and the name of its area */
  unitOnly: regex`\b(?:(?:plot|unit|level|blk)(?: no\.?)? \d{1,4}[a-z]?|${FLOOR}|\d\d?\/f)(?=,)`,
};

/** `, Suite 4, Dayton, OH 45419` */
const LATIN_ADDRESS_TAIL = casedRegex`(?:(?:\.?,)? (?!I\b)[${UPPERCASE}\d#][${LETTER}\d'/-]{0,20}){0,12}`;

/** `One Snowhill, Birmingham B4 6GH`: an address that only its postcode gives away */
const POSTCODE =
  /[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}|[A-Z]{2} \d{5}|(?:NSW|VIC|QLD|[SW]A) \d{4}|[A-Z]\d[A-Z] \d[A-Z]\d/;
const POSTCODE_ADDRESS = casedRegex`\b(?:[${UPPERCASE}\d][${LETTER}\d'-]{0,20},? ){3,10}${POSTCODE}\b`;

/** `Mill Lane, Wexcombe` */
const UNNUMBERED_STREET =
  /\b(?:[A-Z][a-z]{1,20} ){1,2}(?:Street|Road|Lane|Avenue), [A-Z][a-z]+(?=[.)]|$)/m;

/** Words that come before an address in a sentence, and so are not part of it. */
export const CHINESE_ADDRESS_PREFIX = regex`地址|地点|前往|[到在于是为系来至去的喺]`;
export const CHINESE_NAME_CHARACTER = regex`(?!${CHINESE_ADDRESS_PREFIX}|[址点])[${HAN}]`;

/** `成都市高新区锦晖西二街186号汇锦中心B座9楼` */
const CHINESE_ADDRESS = regex`
  (?<!${CHINESE_NAME_CHARACTER})
  (?:${CHINESE_NAME_CHARACTER}{2,8}[市区县][${HAN}]{1,16}|${CHINESE_NAME_CHARACTER}{2,16})
  (?:[路街道巷弄里段村] ?\d{1,5}(?:-\d{1,4})? ?[号弄巷](?!线)
  |(?:大厦|广场|中心|园区?|大楼|[东南西北]区)[a-z\d一二三四五六七八九十]{1,4}(?:[座栋幢楼层期]|号楼)
  |[a-z\d]{1,4}(?:[座栋幢]|号楼))
  (?:(?!面试|参加|进行|举行|[的从]|找|候考|报到|签到|联系)[${HAN}a-z\d#-]){0,30}`;

export function findAddressSpans(maskedText: string): SourceSpan[] {
  const streetAddresses = findMatchesOfEach(STREET_PATTERNS, maskedText).map(({ span }) => {
    const tail = matchAt(maskedText, span.endIndex, LATIN_ADDRESS_TAIL) ?? '';
    return { span: { ...span, endIndex: span.endIndex + tail.length } };
  });
  return removeOverlaps([
    ...streetAddresses,
    ...findMatches(POSTCODE_ADDRESS, maskedText),
    ...findMatches(UNNUMBERED_STREET, maskedText),
    ...findMatches(CHINESE_ADDRESS, maskedText),
  ]).map(({ span }) => span);
}
