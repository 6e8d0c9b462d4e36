import type { SourceSpan } from '../../../../contract';
import {
  casedRegex,
  HAN,
  HAN_CHARACTER,
  isFollowedBy,
  isPrecededBy,
  regex,
} from '../text/patterns';
import { sliceSpan } from '../text/spans';
import { BOUNDARY_TERMS } from './chineseTerms';
import { startsWithVerb } from './dictionaries';

/** `Pemberton Yau and London`, `night porter`: a joined or lower-case name has no clear ends. */
const UNMARKED_LATIN_NAME = casedRegex` and |^[a-z]+ `;

/** `Curator of Works‹ on Paper›`, `Baird‹, Okafor & Lund›` */
const POSSIBLE_LATIN_CONTINUATION = casedRegex`(?: (?:on|in|of|to)(?: the)?| ?\/|, [A-Z]\w+ &) [A-Z]`;

/** `‹founding› ML Engineer`, `‹Applied› Scientist`, `‹Baird,› Okafor & Lund` */
const POSSIBLE_LATIN_MODIFIER = casedRegex`
  (?:\b(?:an?|the) [a-z]+|\b[A-Z][a-z]+)(?:ed|ing) |\b[A-Z][a-z]+, (?=\w+ & )`;

/** `JR024 Engineer`, `Accountant (£48k)`: a code, a price or a note came with the name. */
const EMBEDDED_REMARK = /\d\d|[$£€¥₹:!?]| - |(?<!方向)\)$/;
const LATIN_LETTER = /[A-Za-z]/;

/** What reliably ends or starts a Chinese name: punctuation, 的, 是 or a listed boundary term. */
const CHINESE_BOUNDARY = regex`^|$|[^${HAN}]|[的是]|招聘|人[事力]|${BOUNDARY_TERMS}`;

/** True when the name is probably right but may have a word too many or too few. */
export function hasAmbiguousBoundary(text: string, span: SourceSpan): boolean {
  const name = sliceSpan(text, span);
  if (EMBEDDED_REMARK.test(name)) {
    return true;
  }
  if (HAN_CHARACTER.test(name)) {
    return (
      startsWithVerb(name) ||
      isPrecededBy(text, span.startIndex, LATIN_LETTER) ||
      !isPrecededBy(text, span.startIndex, CHINESE_BOUNDARY) ||
      !isFollowedBy(text, span.endIndex, CHINESE_BOUNDARY)
    );
  }
  return (
    UNMARKED_LATIN_NAME.test(name) ||
    isPrecededBy(text, span.startIndex, POSSIBLE_LATIN_MODIFIER) ||
    isFollowedBy(text, span.endIndex, POSSIBLE_LATIN_CONTINUATION)
  );
}
