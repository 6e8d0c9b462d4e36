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

/** `Pemberton Yau and London`, `night porter`: a joined or lower-case name has no clear ends. */
const UNMARKED_LATIN_NAME = casedRegex` and |^[a-z]+ `;

/** `Curator of Works‹ on Paper›`, `Staff Nurse‹, Acute› care` */
const POSSIBLE_LATIN_CONTINUATION = casedRegex`(?: (?:on|in|of|to)(?: the)?| ?\/) [A-Z]`;

/** What reliably ends or starts a Chinese name: punctuation, 的, 是 or a listed boundary term. */
const CHINESE_BOUNDARY = regex`^|$|[^${HAN}]|[的是]|招聘|人[事力]|${BOUNDARY_TERMS}`;

/** True when the name is probably right but may have a word too many or too few. */
export function hasDoubtfulBoundary(text: string, span: SourceSpan): boolean {
  const name = sliceSpan(text, span);
  if (HAN_CHARACTER.test(name)) {
    return (
      /\d\d/.test(name) ||
      !isPrecededBy(text, span.startIndex, CHINESE_BOUNDARY) ||
      !isFollowedBy(text, span.endIndex, CHINESE_BOUNDARY)
    );
  }
  return (
    UNMARKED_LATIN_NAME.test(name) || isFollowedBy(text, span.endIndex, POSSIBLE_LATIN_CONTINUATION)
  );
}
