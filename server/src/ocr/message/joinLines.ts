import { HAN_CHARACTER } from '../recognition/reading';
import type { RecognizedLine } from '../recognition/recognizeLines';
import { getWrapSeparator } from './getWrapSeparator';
import { getCenterY, isLeftAligned, isSameRow, MAX_LINE_PITCH, type PageMetrics } from './layout';

/** A space and the side bearings of a word, in text heights. */
const WRAP_TOLERANCE = 0.55;

/** No app wraps text in a column that is narrower than this share of the screen. */
const MIN_COLUMN_WIDTH_RATIO = 0.55;

/** `(周`, `会,`, `video-`, `Engineer`: the start of a line, up to where it could have wrapped. */
const UNBREAKABLE_START = /^\p{P}*(?:\p{Script=Han}(?: ?\p{P})*|[^\s\p{Script=Han}-]*-?)/u;

/** The distance from the end of `line` to the right edge of its text column. */
function getRemainingWidth(
  line: RecognizedLine,
  lines: RecognizedLine[],
  page: PageMetrics,
): number {
  const rightEdges = lines.filter(other => isLeftAligned(line, other)).map(other => other.right);
  return Math.max(line.left + page.width * MIN_COLUMN_WIDTH_RATIO, ...rightEdges) - line.right;
}

function getFirstWordWidth({ text, words }: RecognizedLine, page: PageMetrics): number {
  const firstWord = UNBREAKABLE_START.exec(text)?.[0].replaceAll(' ', '') ?? '';
  return HAN_CHARACTER.test(firstWord)
    ? firstWord.length * page.textHeight
    : (words[0].right * firstWord.length) / words[0].text.length;
}

/** Joins the cells of each row with two spaces, as the extractor expects of a label and its value. */
function mergeRows(lines: RecognizedLine[]): RecognizedLine[] {
  const rows: RecognizedLine[] = [];
  for (const line of lines) {
    const row = rows.at(-1);
    if (row && isSameRow(row, line)) {
      rows[rows.length - 1] = { ...row, text: `${row.text}  ${line.text}`, right: line.right };
    } else {
      rows.push(line);
    }
  }
  return rows;
}

/** Joins the lines that the screen wrapped, and keeps the line breaks that the sender typed. */
export function joinLines(lines: RecognizedLine[], page: PageMetrics): string {
  function getSeparator(text: string, row: RecognizedLine, nextRow: RecognizedLine): string {
    if (getCenterY(nextRow) - getCenterY(row) > page.textHeight * MAX_LINE_PITCH) {
      return '\n\n';
    }
    const freeWidth = getRemainingWidth(row, lines, page) - page.textHeight * WRAP_TOLERANCE;
    return freeWidth < getFirstWordWidth(nextRow, page)
      ? getWrapSeparator(text.slice(text.lastIndexOf('\n') + 1), nextRow.text, freeWidth < 0)
      : '\n';
  }

  return mergeRows(lines).reduce(
    (text, row, index, rows) =>
      index === 0 ? row.text : text + getSeparator(text, rows[index - 1], row) + row.text,
    '',
  );
}
