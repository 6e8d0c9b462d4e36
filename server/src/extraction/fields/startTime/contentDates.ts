import type { SourceSpan } from '../../../../../contract';
import type { Invitation } from '../../invitation';
import { getLineAt, type Line } from '../../segmentation/lines';
import type { DateMention } from '../../temporal/dateMentions';
import { getWeekday } from '../../temporal/epochDays';
import { resolveDate, type ResolvedDate } from '../../temporal/resolveDate';

export interface ContentDate extends ResolvedDate {
  span: SourceSpan;
  line: Line;
}

/** `next week` reaches this many characters ahead: `Next week I have Tuesday or Thursday`. */
const WEEK_SCOPE_LENGTH = 100;

/** A weekday refers to a full date elsewhere in the text that is at most this much later. */
const MAX_WEEKDAY_REFERENCE_DAYS = 14;

function isBareWeekday(mention: DateMention): boolean {
  const { weekday, day, unorderedNumbers, dayOffset, weekOffset } = mention;
  return (
    weekday !== undefined && (day ?? unorderedNumbers ?? dayOffset ?? weekOffset) === undefined
  );
}

function inheritWeekOffset(mention: DateMention, earlierMentions: DateMention[]): DateMention {
  const weekMention = earlierMentions.findLast(({ weekOffset }) => weekOffset !== undefined);
  const isInScope =
    weekMention && mention.span.startIndex - weekMention.span.endIndex <= WEEK_SCOPE_LENGTH;
  return isInScope && isBareWeekday(mention) && Number(weekMention.weekOffset) > 0
    ? { ...mention, weekOffset: weekMention.weekOffset }
    : mention;
}

/** Resolves each date outside headers and timestamps from the day on which its message was sent. */
export function resolveContentDates(invitation: Invitation): ContentDate[] {
  const { dateMentions, dateContext, lines } = invitation;
  const dates: (ContentDate & { mention: DateMention })[] = [];
  for (const [mentionIndex, writtenMention] of dateMentions.entries()) {
    const mention = inheritWeekOffset(writtenMention, dateMentions.slice(0, mentionIndex));
    const { span } = mention;
    const line = getLineAt(lines, span.startIndex);
    const previousDate = mention.isAfterPreviousDate ? dates.at(-1) : undefined;
    const anchorDay = previousDate?.epochDay ?? line.message.sentDay;
    const date = resolveDate(mention, { ...dateContext, anchorDay });
    if (date && span.startIndex >= line.contentIndex) {
      dates.push({ ...date, span, line, mention });
    }
  }

  const fullDates = dates.filter(({ flagReason }) => flagReason === undefined);
  return dates.map(({ mention, ...date }) => {
    const referencedDate =
      isBareWeekday(mention) &&
      fullDates.find(
        ({ epochDay }) =>
          getWeekday(epochDay) === mention.weekday &&
          epochDay >= date.epochDay &&
          epochDay < date.epochDay + MAX_WEEKDAY_REFERENCE_DAYS,
      );
    return referencedDate ? { ...date, epochDay: referencedDate.epochDay } : date;
  });
}
