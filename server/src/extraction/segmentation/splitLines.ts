import type { SourceSpan } from '../../../../contract';
import type { ClockTime } from '../temporal/clockTimes';
import type { DateMention } from '../temporal/dateMentions';
import type { EpochDay } from '../temporal/epochDays';
import { resolveDate, type DateContext } from '../temporal/resolveDate';
import { areOverlapping, CLOCK_MASK, createSpan, DATE_MASK, sliceSpan } from '../text/spans';

export interface SegmentationInput {
  foldedText: string;
  maskedText: string;
  dateMentions: DateMention[];
  clockTimes: ClockTime[];
  dateContext: DateContext;
}

/** A line that is not blank, before it is classified. */
export interface RawLine {
  /** Masked, and without its quote prefix and indentation. */
  text: string;
  span: SourceSpan;
  quoteDepth: number;
  isNearTop: boolean;
  /** False when a person wrote the first time on the line (`2pm`, `两点`), or it is a range. */
  hasTimestampFormat: boolean;
  /** These three describe the first date on the line. */
  isFuture: boolean;
  isWeekdayOnly: boolean;
  pastDay?: EpochDay;
}

/** Bounds the work on repetitive input. Later text counts as part of the last line. */
const MAX_LINE_COUNT = 600;

const TOP_LINE_COUNT = 8;
const QUOTE_PREFIX = /^[>\s]*/;

function describeDate(mention: DateMention | undefined, dateContext: DateContext) {
  const date = mention && resolveDate(mention, dateContext);
  if (!date) {
    return { isFuture: false, isWeekdayOnly: false };
  }
  const isFuture = date.epochDay > dateContext.anchorDay;
  const isWeekdayOnly =
    date.flagReason === 'relative_date' && 'weekday' in mention && !('weekOffset' in mention);
  const lastOccurrence = isWeekdayOnly ? date.epochDay - 7 : undefined;
  return { isFuture, isWeekdayOnly, pastDay: isFuture ? lastOccurrence : date.epochDay };
}

export function splitLines(input: SegmentationInput): RawLine[] {
  const lines: RawLine[] = [];
  let startIndex = 0;
  for (const quotedText of input.maskedText.split('\n', MAX_LINE_COUNT)) {
    const text = quotedText.replace(QUOTE_PREFIX, '');
    const prefix = quotedText.slice(0, quotedText.length - text.length);
    const span = createSpan(startIndex + prefix.length, text.length);
    const isOnLine = (mention: { span: SourceSpan }) => areOverlapping(mention.span, span);
    if (text !== '' || lines.length === 0) {
      const firstDate = text.includes(DATE_MASK) ? input.dateMentions.find(isOnLine) : undefined;
      const firstTime = text.includes(CLOCK_MASK) ? input.clockTimes.find(isOnLine) : undefined;
      lines.push({
        text,
        span,
        quoteDepth: prefix.split('>').length - 1,
        isNearTop: lines.length < TOP_LINE_COUNT,
        hasTimestampFormat:
          !firstTime ||
          (firstTime.durationMin === undefined &&
            sliceSpan(input.foldedText, firstTime.span).includes(':')),
        ...describeDate(firstDate, input.dateContext),
      });
    }
    startIndex += quotedText.length + 1;
  }
  return lines;
}
