import * as labelTerms from './labelTerms';
import { findMatches, HAN, LETTER, matchesEntirely, regex, type PatternMatch } from './patterns';
import { ALL_MASKS, sliceSpan, truncateSpan } from './spans';

const ANY_LABEL = regex`${Object.values(labelTerms).flat()}`;

/** The bullets, numbering and emoji before a label: `• `, `三、`, `(1) ` */
export const LINE_START = regex`
  ^[^${LETTER}${HAN}\n${ALL_MASKS}]{0,8}(?:[一二三四五六七八九十][、.)] ?)?`;

/** The second half of a bilingual or annotated label: ` Position`, ` (IST)` */
const LABEL_ANNOTATION = regex`
  (?:(?:(?<=[${HAN}])(?= ?[a-z])|(?<=[a-z])(?= ?[${HAN}])) ?| ?\/ ?)${ANY_LABEL}| ?\([^()\n]{1,20}\)`;
const ANNOTATED_LABEL = regex`${ANY_LABEL}${LABEL_ANNOTATION}?`;

/** `面试时间:` in the middle of a line whose breaks were lost */
export const NEXT_LABEL = regex`${ANY_LABEL} ?:|\[${ANY_LABEL}\]`;

/** A lookahead, so that the labels later on the same line are found as well. */
export const LABEL_VALUE = /(?=(?<value>\S.{0,300}))/;

export function isLabel(text: string): boolean {
  return matchesEntirely(text, ANNOTATED_LABEL);
}

/** Matches one of `labels` up to its value: `Role: `, `[岗位]`, `Role - `, or `Role` on its own line. */
export function createLabelPattern(labels: readonly string[]): RegExp {
  return regex`
    (?:${labels}${LABEL_ANNOTATION}?\]? {0,4}:-?
    |\[${labels}${LABEL_ANNOTATION}?\](?! ?:)
    |${LINE_START}${labels}${LABEL_ANNOTATION}?(?:\t| - | \| |  |$|(?<=[${HAN}]) ))
    [ \t]{0,6}\n?[ \t]{0,6}`;
}

export function createLabeledValuePattern(labels: readonly string[]): RegExp {
  return regex`${createLabelPattern(labels)}${LABEL_VALUE}`;
}

/** A value ends with its line or at the next label. */
export function findLabeledValues(labeledValuePattern: RegExp, text: string): PatternMatch[] {
  return findMatches(labeledValuePattern, text)
    .map(match => {
      const span = truncateSpan(text, match.span, NEXT_LABEL);
      return { ...match, span, value: sliceSpan(text, span) };
    })
    .filter(({ value }) => value !== '');
}
