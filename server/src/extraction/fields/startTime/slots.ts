import type { FlagReason, SourceSpan } from '../../../../../contract';
import type { Invitation } from '../../invitation';
import { combineWeights, getContextWeights, WEIGHT } from '../../ranking/contextRules';
import { sortByScore } from '../../ranking/rankCandidates';
import { getLineAt, type Line } from '../../segmentation/lines';
import type { ClockTime } from '../../temporal/clockTimes';
import type { EpochDay } from '../../temporal/epochDays';
import { matchesEntirely, regex } from '../../text/patterns';
import {
  areInOneSentence,
  CLOCK_MASK,
  joinSpans,
  sliceBetween,
  sortByStartIndex,
  ZONE_MASK,
} from '../../text/spans';
import { resolveContentDates, type ContentDate } from './contentDates';
import { DISTRACTOR_RULES } from './distractorRules';
import { findImpliedSlots } from './impliedSlots';
import { WITHDRAWAL_RULES } from './revisionRules';
import { START_RULES } from './startRules';
import { TIME_CONNECTORS } from './startTerms';

/** A clock time with the date that it belongs to. */
export interface Slot {
  /** Includes the date when that is written beside the time. */
  span: SourceSpan;
  line: Line;
  clockTime: ClockTime;
  epochDay: EpochDay;
  dateSource: 'adjacent' | 'sentence' | 'context' | 'none';
  flagReason?: FlagReason;
}

type ScoredDate = ContentDate & { weights: number[] };

/** `Monday‹, at ›2pm`, `3月10日‹ 北京时间 ›14:00` */
const DATE_TO_TIME_GAP = regex`
  (?:[ \t,.:()\[\]@·|/${ZONE_MASK}-]|${TIME_CONNECTORS}){0,40}`;

/** `2pm‹ ET on ›Monday`, `10am‹ or 11am on ›Monday` */
const TIME_TO_DATE_GAP = regex`
  (?:(?:,| or| and) ${CLOCK_MASK}+){0,3}(?:[ ,()·|${ZONE_MASK}-]|\b(?:on|the|this|sharp)\b){0,60}`;

/** The score of a date falls to half at this distance from the time. */
const HALF_SCORE_DISTANCE = 200;

function findAdjacentDate(
  maskedText: string,
  { span }: ClockTime,
  dates: ContentDate[],
  previousSlot: Slot | undefined,
): ContentDate | undefined {
  const dateBefore = dates.findLast(date => date.span.endIndex <= span.startIndex);
  const dateAfter = dates.find(date => date.span.startIndex >= span.endIndex);
  const isBeforeAdjacent =
    dateBefore &&
    matchesEntirely(sliceBetween(maskedText, dateBefore.span, span), DATE_TO_TIME_GAP);
  const isAfterAdjacent =
    dateAfter && matchesEntirely(sliceBetween(maskedText, span, dateAfter.span), TIME_TO_DATE_GAP);
  // In "10am Tuesday, 2pm Wednesday" the date before 2pm already ends the previous slot.
  const isBeforeTaken = dateBefore?.span.endIndex === previousSlot?.span.endIndex;
  if (isAfterAdjacent && (!isBeforeAdjacent || isBeforeTaken)) {
    return dateAfter;
  }
  return isBeforeAdjacent ? dateBefore : undefined;
}

/** Ranks the dates elsewhere in the text for a time that has none beside it. */
function findDistantDate(maskedText: string, span: SourceSpan, line: Line, dates: ScoredDate[]) {
  const { recency, sentDay } = line.message;
  const candidates = dates
    .filter(date => date.line.message.recency <= recency)
    .map(date => {
      const isBefore = date.span.startIndex < span.startIndex;
      const distance = Math.abs(date.span.startIndex - span.startIndex);
      const isInSentence = areInOneSentence(maskedText, date.span, span);
      const score = combineWeights([
        ...date.weights,
        isInSentence && WEIGHT.certain,
        !isInSentence && WEIGHT.doubtful,
        !isInSentence && maskedText[date.span.startIndex - 1] === '(' && WEIGHT.doubtful,
        !isBefore && (isInSentence ? WEIGHT.doubtful : WEIGHT.unlikely),
        date.line.message !== line.message && WEIGHT.doubtful,
        date.epochDay < sentDay && WEIGHT.improbable,
      ]);
      return { date, isInSentence, score: score / (1 + distance / HALF_SCORE_DISTANCE) };
    });
  return sortByScore(candidates).at(0);
}

export function findSlots(invitation: Invitation): Slot[] {
  const { maskedText, lines, clockTimes } = invitation;
  const dates = resolveContentDates(invitation).map(date => ({
    ...date,
    weights: [
      WEIGHT.strong,
      ...getContextWeights(maskedText, date.span, START_RULES),
      ...getContextWeights(maskedText, date.span, DISTRACTOR_RULES),
      ...getContextWeights(maskedText, date.span, WITHDRAWAL_RULES),
    ],
  }));

  const slots: Slot[] = [];
  for (const clockTime of clockTimes) {
    const line = getLineAt(lines, clockTime.span.startIndex);
    if (clockTime.span.startIndex < line.contentIndex) {
      continue;
    }
    const adjacentDate = findAdjacentDate(maskedText, clockTime, dates, slots.at(-1));
    if (adjacentDate) {
      const span = joinSpans(adjacentDate.span, clockTime.span);
      slots.push({ ...adjacentDate, span, line, clockTime, dateSource: 'adjacent' });
      continue;
    }
    const { span } = clockTime;
    const distantDate = findDistantDate(maskedText, span, line, dates);
    if (distantDate) {
      const dateSource = distantDate.isInSentence ? 'sentence' : 'context';
      const { weights, flagReason } = distantDate.date;
      // The best date can still be a deadline or a withdrawn day, when the real one was not read.
      const isDoubtful = dateSource === 'context' && weights.some(weight => weight < 0);
      slots.push({
        ...distantDate.date,
        span,
        line,
        clockTime,
        dateSource,
        flagReason: flagReason ?? (isDoubtful ? 'low_confidence' : undefined),
      });
    } else {
      const epochDay = line.message.sentDay;
      slots.push({
        span,
        line,
        clockTime,
        epochDay,
        dateSource: 'none',
        flagReason: 'relative_date',
      });
    }
  }
  return sortByStartIndex([...slots, ...findImpliedSlots(maskedText, dates, slots)]);
}
