import { isLabel } from '../text/labels';
import { CLOCK_MASK } from '../text/spans';
import { findSpeakers, getSpeaker } from './chatSpeakers';
import { getTimestampLength } from './chatTimestamps';
import * as linePatterns from './linePatterns';
import type { Line, LineKind, Message } from './lines';
import { splitLines, type RawLine, type SegmentationInput } from './splitLines';

const MAX_TITLE_LENGTH = 130;

function isAddressHeader(line: RawLine | undefined): boolean {
  const text = line?.text ?? '';
  return linePatterns.SENDER_LINE.test(text) || linePatterns.RECIPIENT_LINE.test(text);
}

function isHeader(rawLines: RawLine[], lineIndex: number): boolean {
  const line = rawLines[lineIndex];
  if (linePatterns.DATE_LINE.test(line.text)) {
    const nearbyLines = rawLines.slice(Math.max(0, lineIndex - 2), lineIndex + 2);
    return !line.isFuture && line.hasTimestampFormat && nearbyLines.some(isAddressHeader);
  }
  return isAddressHeader(line) || linePatterns.SENT_LINE.test(line.text) || isThreadMarker(line);
}

function isThreadMarker({ text }: RawLine): boolean {
  return linePatterns.ATTRIBUTION_LINE.test(text) || linePatterns.THREAD_SEPARATOR.test(text);
}

function isSubject(line: RawLine, previousLine: RawLine | undefined, bodyLineCount: number) {
  const { text } = line;
  const followsSubjectLabel =
    previousLine && isLabel(previousLine.text) && linePatterns.SUBJECT_LINE.test(previousLine.text);
  const isTitle =
    (line.isNearTop || bodyLineCount < 2) &&
    text.length <= MAX_TITLE_LENGTH &&
    linePatterns.TITLE_MARKER.test(text) &&
    !linePatterns.SENTENCE_MARKER.test(text) &&
    !text.startsWith(CLOCK_MASK) &&
    !isLabel(text.split(':', 1)[0]);
  return followsSubjectLabel || isTitle || linePatterns.SUBJECT_LINE.test(text);
}

/** A signature or an advertisement continues to the end of its message. */
function getSectionKind(text: string, currentKind: LineKind, bodyLineCount: number): LineKind {
  if (linePatterns.SIGN_OFF_LINE.test(text) && bodyLineCount > 1) {
    return 'signature';
  }
  if (linePatterns.ADVERTISEMENT_HEADING.test(text)) {
    return 'footer';
  }
  return linePatterns.SIGNATURE_END.test(text) ? 'body' : currentKind;
}

/** Classifies each line, and assigns it to a message of the thread or chat. */
export function segmentText(input: SegmentationInput): Line[] {
  const rawLines = splitLines(input);
  const speakers = findSpeakers(rawLines);
  let message: Message = { recency: 0, sentDay: input.dateContext.anchorDay };
  let sectionKind: LineKind = 'body';
  let bodyLineCount = 0;
  const openings = new Set<string>();

  function startMessage(recencyChange: number) {
    message = { ...message, recency: message.recency + recencyChange };
    sectionKind = 'body';
    bodyLineCount = 0;
    openings.clear();
  }

  return rawLines.map((line, lineIndex): Line => {
    const { text, span } = line;
    const previousLine: RawLine | undefined = rawLines[lineIndex - 1];
    const quoteDepthChange = line.quoteDepth - (previousLine?.quoteDepth ?? 0);
    if (quoteDepthChange !== 0) {
      // Outweighs every other step, so a reply below its quotation is still the most recent.
      startMessage(-quoteDepthChange * rawLines.length);
    }

    if (isHeader(rawLines, lineIndex)) {
      if (bodyLineCount > 0 && (isThreadMarker(line) || linePatterns.SENDER_LINE.test(text))) {
        startMessage(-1);
      }
      message.sentDay = line.pastDay ?? message.sentDay;
      return { span, kind: 'header', contentIndex: span.endIndex, message };
    }

    const timestampLength = getTimestampLength(rawLines, lineIndex, message.recency > 0);
    const contentIndex = span.startIndex + timestampLength;
    if (timestampLength > 0) {
      // A time directly under a sender's address is the date of an e-mail, not a chat message.
      startMessage(isAddressHeader(previousLine) ? 0 : 1);
      message.sentDay = line.pastDay ?? message.sentDay;
      const kind = contentIndex < span.endIndex ? 'body' : 'timestamp';
      return { span, kind, contentIndex, message };
    }

    const opening = linePatterns.MESSAGE_OPENING.exec(text)?.[0];
    if (speakers.has(getSpeaker(text)) || (opening && openings.has(opening))) {
      startMessage(1);
    }
    if (opening) {
      openings.add(opening);
    }
    sectionKind = getSectionKind(text, sectionKind, bodyLineCount);
    if (sectionKind === 'body' && isSubject(line, previousLine, bodyLineCount)) {
      return { span, kind: 'subject', contentIndex, message };
    }
    bodyLineCount += 1;
    const isFooter = linePatterns.FOOTER_LINE.test(text) && !text.includes(CLOCK_MASK);
    return { span, kind: isFooter ? 'footer' : sectionKind, contentIndex, message };
  });
}
