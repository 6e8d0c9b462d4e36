import { getWidth } from '../image/geometry';
import { HAN_CHARACTER } from '../recognition/reading';
import type { RecognizedLine } from '../recognition/recognizeLines';
import { getWrapSeparator } from './getWrapSeparator';
import { getCenterY, isLeftAligned, isSameRow, type PageMetrics } from './layout';

// In text heights.
const MAX_LINE_PITCH = 2.1;
/** A space, and the error of a width that is estimated from a character count. */
const WRAP_TOLERANCE = 0.7;

/** No app wraps text in a column that is narrower than this share of the screen. */
const MIN_COLUMN_WIDTH_RATIO = 0.55;

/** `(周`, `会,`, `video-`, `Engineer`: the start of a line, up to where it could have wrapped. */
const UNBREAKABLE_START = /^\p{P}*(?:\p{Script=Han}(?: ?\p{P})*|[^\s\p{Script=Han}-]*-?)/u;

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
  const estimatedWidth = (getWidth(line) * countColumns(firstWord)) / countColumns(line.text);
  const isFollowedBySpace = line.text[firstWord.length] === ' ' && !HAN_CHARACTER.test(line.text);
  return isFollowedBySpace && line.words.length > 1 ? line.words[1].left : estimatedWidth;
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
      ? getWrapSeparator(text.slice(text.lastIndexOf('\n') + 1), nextLine.text, freeWidth < 0)
      : '\n';
  }

  return lines.reduce(
    (text, line, index) =>
      index === 0 ? line.text : text + getSeparator(text, lines[index - 1], line) + line.text,
    '',
  );
}
