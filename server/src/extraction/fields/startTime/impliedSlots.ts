import { getContextWeights } from '../../ranking/contextRules';
import { isFollowedBy, isPrecededBy, regex } from '../../text/patterns';
import { CLOCK_MASK } from '../../text/spans';
import type { ContentDate } from './contentDates';
import { REVISION_RULES } from './revisionRules';
import type { Slot } from './slots';

/** `Thursday, same time`, `改到周四,时间不变` */
const SAME_TIME = regex`
  \bsame (?:start )?(?:time|slot)|\btime (?:is |stays |remains )+(?:unchanged|the same)|同一?时间
  |时间(?:.{0,5}不变|照旧|一样)|老时间`;

const TIME_LATER_IN_SENTENCE = regex`[^.!?。\n]{0,60}${CLOCK_MASK}`;
const TIME_EARLIER_IN_CLAUSE = regex`${CLOCK_MASK}[^.,!?。\n]{0,8}`;

/**
 * A message can settle on a date without repeating the time: it accepts one of the offered slots
 * ("Thursday works"), or it moves the interview to the same time on another day.
 */
export function findImpliedSlots(maskedText: string, dates: ContentDate[], slots: Slot[]): Slot[] {
  const keepsTime = SAME_TIME.test(maskedText);
  return dates
    .filter(
      ({ span }) =>
        getContextWeights(maskedText, span, REVISION_RULES).length > 0 &&
        !isFollowedBy(maskedText, span.endIndex, TIME_LATER_IN_SENTENCE) &&
        !isPrecededBy(maskedText, span.startIndex, TIME_EARLIER_IN_CLAUSE),
    )
    .flatMap(date => {
      const earlierSlots = slots.filter(
        ({ line, span }) =>
          line.message.recency < date.line.message.recency ||
          (line.message === date.line.message && span.endIndex <= date.span.startIndex),
      );
      const sourceSlot =
        earlierSlots.findLast(({ epochDay }) => epochDay === date.epochDay) ??
        (keepsTime ? (earlierSlots.at(0) ?? slots.at(0)) : undefined);
      return sourceSlot ? { ...date, clockTime: sourceSlot.clockTime, dateSource: 'adjacent' } : [];
    });
}
