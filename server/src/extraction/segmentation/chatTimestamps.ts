import { isLabel } from '../text/labels';
import { CLOCK_MASK, DATE_MASK } from '../text/spans';
import {
  DAY_SEPARATOR_LINE,
  GENERATED_SENDER_TEXT,
  INLINE_TIMESTAMP,
  LEADING_TIMESTAMP,
  NOT_A_SENDER,
  STATUS_BAR_LINE,
  TIMESTAMP_LINE,
} from './linePatterns';
import type { RawLine } from './splitLines';

const MAX_SENDER_WORD_COUNT = 7;

function isFutureDate(line: RawLine): boolean {
  return line.isFuture && !line.isWeekdayOnly && DAY_SEPARATOR_LINE.test(line.text);
}

/** A time under `Time`, under `Slots:` or under a future date belongs to the interview. */
function introducesValue(line: RawLine | undefined): boolean {
  return (
    line !== undefined &&
    (isLabel(line.text) ||
      line.text.endsWith(':') ||
      (line.isFuture &&
        line.text.endsWith(DATE_MASK) &&
        (!line.isWeekdayOnly || DAY_SEPARATOR_LINE.test(line.text)) &&
        !line.text.includes(CLOCK_MASK)))
  );
}

function isSender(text: string): boolean {
  return (
    GENERATED_SENDER_TEXT.test(text) ||
    (text.split(' ').length <= MAX_SENDER_WORD_COUNT && !NOT_A_SENDER.test(text))
  );
}

/**
 * Returns the length of the chat timestamp that starts `line`, or 0. What sets a timestamp apart
 * from an interview time of the same form is that it is never in the future.
 */
export function getTimestampLength(lines: RawLine[], lineIndex: number, isInChat: boolean): number {
  const line = lines[lineIndex];
  const previousLine: RawLine | undefined = lines[lineIndex - 1];
  const nextLine = lines.at(lineIndex + 1);
  const { text } = line;
  if (!previousLine && STATUS_BAR_LINE.test(text)) {
    return text.length;
  }
  const prefix = INLINE_TIMESTAMP.exec(text) ?? (isInChat ? LEADING_TIMESTAMP.exec(text) : null);
  const isFuture = line.isFuture && (prefix?.[0] ?? text).includes(DATE_MASK);
  const sender = TIMESTAMP_LINE.exec(text)?.groups?.sender;
  // Chat apps label the last six days by weekday alone, which otherwise reads as a future day.
  const isWeekdayTimestamp = line.isWeekdayOnly && (isInChat || Boolean(sender) || line.isNearTop);
  if ((isFuture && !isWeekdayTimestamp) || !line.hasTimestampFormat) {
    return 0;
  }
  if (prefix) {
    return prefix[0].length;
  }
  if (sender) {
    return isSender(sender) ? text.length : 0;
  }
  const isStandalone = sender === '' || (text.includes(DATE_MASK) && DAY_SEPARATOR_LINE.test(text));
  return isStandalone &&
    !introducesValue(previousLine) &&
    (nextLine ? !isFutureDate(nextLine) : isInChat)
    ? text.length
    : 0;
}
