import type { SourceSpan } from '../../../../contract';
import type { EpochDay } from '../temporal/epochDays';

/** One e-mail of a thread, or one message of a chat. */
export interface Message {
  /** Higher is more recent. It rises down a chat and falls down a quoted thread. */
  recency: number;
  /** The sent date that the text shows, else the day of the reference time. */
  sentDay: EpochDay;
}

/** `timestamp` is a chat line with only a sender and a time; `header` is an e-mail header. */
export type LineKind = 'subject' | 'header' | 'timestamp' | 'body' | 'signature' | 'footer';

export interface Line {
  span: SourceSpan;
  kind: LineKind;
  /** Dates and times before this index tell when the message was sent. */
  contentIndex: number;
  message: Message;
}

export function getLineAt(lines: Line[], index: number): Line {
  let lowIndex = 0;
  let highIndex = lines.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (lines[middleIndex].span.endIndex < index) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lines[lowIndex];
}

export function getRecencyAt(lines: Line[], span: SourceSpan): number {
  return getLineAt(lines, span.startIndex).message.recency;
}
