import type { RecognizedLine } from '../recognition/recognizeLines';
import { CHROME_LABELS } from './chromeTerms';
import { isTimestamp } from './isTimestamp';
import { isLeftAligned, isSameRow, type PageMetrics } from './layout';

/** `9:41`, `下午3:05`, with any notification icons that were read as characters. */
const STATUS_BAR_CLOCK = /^.{0,3}\d:\d\d\D{0,8}$/;

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/gu;

/** `7qMx4EoHc1`: part of a link, which has a low confidence even when it is right. */
const LINK_FRAGMENT = /[A-Za-z\d]{5}/;

const MIN_TEXT_CONFIDENCE = 60;

/** `< ` before `Inbox` */
const LEADING_ICON = /^[^\p{L}\p{N}]+/u;

/** The status bar is a first row with a clock, and icons to the right of that. */
function removeStatusBar(lines: RecognizedLine[]): RecognizedLine[] {
  const firstRow = lines.filter(line => isSameRow(lines[0], line));
  const hasClock = firstRow.slice(0, -1).some(line => STATUS_BAR_CLOCK.test(line.text));
  return hasClock ? lines.filter(line => !firstRow.includes(line)) : lines;
}

/** Icons and avatar initials are read as a few stray characters. */
function isIcon(
  line: RecognizedLine,
  previousLine: RecognizedLine | undefined,
  page: PageMetrics,
): boolean {
  const continuesParagraph =
    previousLine !== undefined &&
    isLeftAligned(previousLine, line) &&
    line.top - previousLine.bottom < page.textHeight;
  if (line.text !== '' && continuesParagraph) {
    return false;
  }
  const characterCount = line.text.match(LETTER_OR_DIGIT)?.length ?? 0;
  const isLegible =
    line.words.some(word => word.confidence >= MIN_TEXT_CONFIDENCE) ||
    LINK_FRAGMENT.test(line.text);
  return characterCount < 2 || !isLegible;
}

/** Keeps the lines of the message, without what the phone and the app drew around it. */
export function removeChrome(lines: RecognizedLine[], page: PageMetrics): RecognizedLine[] {
  return removeStatusBar(lines)
    .filter((line, index, allLines) => !isIcon(line, allLines[index - 1], page))
    .filter((line, index, textLines) => !isTimestamp(line, textLines[index - 1], page))
    .filter(line => !CHROME_LABELS.has(line.text.replace(LEADING_ICON, '')));
}
