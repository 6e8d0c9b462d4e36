import { foldText } from '../../extraction/text/foldText';
import { getMeanConfidence } from '../recognition/reading';
import type { RecognizedLine } from '../recognition/recognizeLines';
import { CHROME_LABELS } from './chromeTerms';
import { isTimestamp } from './isTimestamp';
import {
  getCenterY,
  isLeftAligned,
  isMuted,
  isSameRow,
  MAX_LINE_PITCH,
  type PageMetrics,
} from './layout';

/** `9:41`, `下午3:05`, with any notification icons that were read as characters. */
const STATUS_BAR_CLOCK = /^.{0,3}\d:\d\d\D{0,8}$/;

/** `7qMx4EoHc1`, `2.30`: a link or a time can have a low confidence even when it is right. */
const LINK_FRAGMENT_OR_TIME = /[A-Za-z\d]{5}|\d[:.]\d\d/;

/** `职位:`, when the sender padded it with spaces to the width of a longer label. */
const TWO_CHARACTER_LABEL = /^\p{Script=Han}{2} ?:/u;

/** `T  Dana Lee` */
const AVATAR_PREFIX = /^\S +/;

const MIN_TEXT_CONFIDENCE = 60;

/** Spaces, and icons that were read as punctuation: `< Inbox` */
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]/gu;

const CHROME_LABEL_KEYS = new Set(CHROME_LABELS.map(label => label.replace(NON_ALPHANUMERIC, '')));

/** The status bar is a first row with a clock, and with icons in its right half. */
function removeStatusBar(lines: RecognizedLine[], page: PageMetrics): RecognizedLine[] {
  const firstRow = lines.filter(line => isSameRow(lines[0], line));
  const hasClock = firstRow.some(line => STATUS_BAR_CLOCK.test(line.text));
  const hasIcons = firstRow.some(
    line => line.left > page.width / 2 && !STATUS_BAR_CLOCK.test(line.text),
  );
  return hasClock && hasIcons ? lines.filter(line => !firstRow.includes(line)) : lines;
}

function continuesParagraph(
  line: RecognizedLine,
  previousLine: RecognizedLine | undefined,
  page: PageMetrics,
): boolean {
  return (
    previousLine !== undefined &&
    previousLine.text.length > 1 &&
    isLeftAligned(previousLine, line) &&
    getCenterY(line) - getCenterY(previousLine) < page.textHeight * MAX_LINE_PITCH
  );
}

function startsPaddedLabel(line: RecognizedLine, nextLine: RecognizedLine | undefined): boolean {
  return (
    nextLine !== undefined &&
    isSameRow(line, nextLine) &&
    TWO_CHARACTER_LABEL.test(line.text + nextLine.text)
  );
}

/** Icons and avatar initials are read as a few stray characters. */
function isIcon(line: RecognizedLine): boolean {
  const isLegible =
    getMeanConfidence(line) >= MIN_TEXT_CONFIDENCE || LINK_FRAGMENT_OR_TIME.test(line.text);
  return line.text.replace(NON_ALPHANUMERIC, '').length < 2 || !isLegible;
}

/** Also drops the name beside a time stamp when it repeats the one before, as a feed does. */
function removeTimestamps(lines: RecognizedLine[], page: PageMetrics): RecognizedLine[] {
  const timestamps = lines.filter((line, index) => isTimestamp(line, lines[index - 1], page));
  const senders = lines.filter(
    (line, index) => timestamps.includes(lines[index + 1]) && isSameRow(line, lines[index + 1]),
  );
  const names = senders.map(({ text }) => text.replace(AVATAR_PREFIX, ''));
  const repeatedSenders = senders.filter((_, index) => names[index] === names[index - 1]);
  return lines.filter(line => !timestamps.includes(line) && !repeatedSenders.includes(line));
}

/** Keeps the lines of the message, without what the phone and the app drew around it. */
export function removeChrome(lines: RecognizedLine[], page: PageMetrics): RecognizedLine[] {
  const textLines = removeStatusBar(lines, page)
    .filter(line => line.text !== '')
    .filter((line, index, allLines) => {
      const isChromeLabel = CHROME_LABEL_KEYS.has(
        foldText(line.text).replace(NON_ALPHANUMERIC, ''),
      );
      return continuesParagraph(line, allLines[index - 1], page)
        ? !(isChromeLabel && isMuted(line, page))
        : startsPaddedLabel(line, allLines[index + 1]) || !(isChromeLabel || isIcon(line));
    });
  return removeTimestamps(textLines, page);
}
