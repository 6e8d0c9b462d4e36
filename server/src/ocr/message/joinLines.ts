import { getWidth } from '../image/geometry';
import { HAN_CHARACTER } from '../recognition/readLine';
import type { RecognizedLine } from '../recognition/recognizeLines';
import { getCenterY, isLeftAligned, isSameRow, type PageMetrics } from './layout';

// In text heights.
const MAX_LINE_PITCH = 2.1;
/** A space, and the error of a width that is estimated from a character count. */
const WRAP_TOLERANCE = 0.7;

/** No app wraps text in a column that is narrower than this share of the screen. */
const MIN_COLUMN_WIDTH_RATIO = 0.55;

/** `(周`, `会,`, `video-`, `Engineer`: the start of a line, up to where it could have wrapped. */
const UNBREAKABLE_START = /^\p{P}*(?:\p{Script=Han}\p{P}*|[^\s\p{Script=Han}-]*-?)/u;

/** `Meeting ID: `, `面试时间:` */
const LABEL_START =
  /^(?:[A-Z][A-Za-z]*(?: [A-Za-z]+){0,2} ?:(?: |$)|\p{Script=Han}{2,5}(?: ?ID)? ?[:：])/u;

/** `- `, `2. `, `[岗位]`, `> ` */
const LIST_ITEM_START = /^(?:[-•*+] (?!\d)|>|\d[.)] |[[【][^\]】]+[\]】])/;

const SENTENCE_END = /[。!?！？]$/;

/** `https://acme.zo`, `meet.google.com/abc-` */
const TRAILING_LINK = /(?:https?:|\w\.[a-z]{2,3}\/)[!-~]*$/;
const LINK_BREAK_CHARACTER = /[-?/=&%_]$/;
const LINK_START = /^<?https?:/;
const PROSE_START = /^[A-Za-z][a-z]*,? /;

/** `follow-`, `10:00–` */
const TRAILING_HYPHEN = /\S[-–]$/;

/** A Chinese character is as wide as two Latin ones. */
function countColumns(text: string): number {
  return [...text].reduce((count, character) => count + (HAN_CHARACTER.test(character) ? 2 : 1), 0);
}

/** The distance from the end of `line` to the right edge of its text column. */
function getRemainingWidth(
  line: RecognizedLine,
  lines: RecognizedLine[],
  page: PageMetrics,
): number {
  const rightEdges = lines.filter(other => isLeftAligned(line, other)).map(other => other.right);
  return Math.max(line.left + page.width * MIN_COLUMN_WIDTH_RATIO, ...rightEdges) - line.right;
}

function getFirstWordWidth(line: RecognizedLine): number {
  const firstWord = UNBREAKABLE_START.exec(line.text)?.[0] ?? '';
  return (getWidth(line) * countColumns(firstWord)) / countColumns(line.text);
}

/** The separator between `text` and a next line whose first word had no room after `text`. */
function getWrapSeparator(text: string, nextText: string, isLineFull: boolean): string {
  if (LABEL_START.test(nextText) || LIST_ITEM_START.test(nextText) || LINK_START.test(nextText)) {
    return '\n';
  }
  if (TRAILING_LINK.test(text)) {
    const isLinkBroken =
      text.endsWith('-') ||
      ((isLineFull || LINK_BREAK_CHARACTER.test(text)) && !PROSE_START.test(nextText));
    return isLinkBroken || nextText.startsWith('pwd=') ? '' : '\n';
  }
  if (SENTENCE_END.test(text)) {
    return '\n';
  }
  const isChineseBreak = HAN_CHARACTER.test(text.slice(-1) + nextText[0]);
  return isChineseBreak || TRAILING_HYPHEN.test(text) ? '' : ' ';
}

/** Joins the lines that the screen wrapped, and keeps the line breaks that the sender typed. */
export function joinLines(lines: RecognizedLine[], page: PageMetrics): string {
  function getSeparator(text: string, line: RecognizedLine, nextLine: RecognizedLine): string {
    if (isSameRow(line, nextLine)) {
      return '  ';
    }
    if (getCenterY(nextLine) - getCenterY(line) > page.textHeight * MAX_LINE_PITCH) {
      return '\n\n';
    }
    const freeWidth = getRemainingWidth(line, lines, page) - page.textHeight * WRAP_TOLERANCE;
    return freeWidth < getFirstWordWidth(nextLine)
      ? getWrapSeparator(text, nextLine.text, freeWidth < 0)
      : '\n';
  }

  return lines.reduce(
    (text, line, index) =>
      index === 0 ? line.text : text + getSeparator(text, lines[index - 1], line) + line.text,
    '',
  );
}
