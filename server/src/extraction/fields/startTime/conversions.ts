import moment from 'moment-timezone';
import type { Invitation } from '../../invitation';
import { WEIGHT } from '../../ranking/contextRules';
import { MINUTES_PER_DAY } from '../../temporal/epochDays';
import { matchesEntirely, regex } from '../../text/patterns';
import { sliceBetween, TIME_MASKS } from '../../text/spans';
import { extractTimeZone } from '../timeZone/extractTimeZone';
import type { ScoredSlot } from './scoreSlot';

/** The start, given once more in another zone: `12:00 PM ET / ‹6:00 PM› CET` */
export interface Conversion {
  wallTime: string;
  isSameInstant: boolean;
}

/** ` ET / `, ` PT, which is ` */
const CONVERSION_GAP = regex`[ (${TIME_MASKS}]{0,60}[^.!?。]{0,16}[ :${TIME_MASKS}]{0,30}`;

export function findConversion(
  invitation: Invitation,
  start: ScoredSlot,
  slots: ScoredSlot[],
): Conversion | undefined {
  const nextSlot = slots.find(({ span }) => span.startIndex >= start.span.endIndex);
  const gap = nextSlot && sliceBetween(invitation.maskedText, start.span, nextSlot.span);
  if (!gap || !matchesEntirely(gap, CONVERSION_GAP)) {
    return undefined;
  }
  const startZone = extractTimeZone(invitation, start);
  const zoneMentions = invitation.zoneMentions.filter(({ span }) => span !== startZone?.span);
  const nextZone = extractTimeZone({ ...invitation, zoneMentions }, nextSlot);
  if (
    !startZone ||
    !nextZone ||
    nextZone.score < WEIGHT.strong ||
    nextZone.value === startZone.value
  ) {
    return undefined;
  }
  const differenceMin = moment
    .tz(nextSlot.value, nextZone.value)
    .diff(moment.tz(start.value, startZone.value), 'minutes');
  // When the two times share one written date, the second may fall on the day before or after it.
  const hasTwoDates = start.dateSource === 'adjacent' && nextSlot.dateSource === 'adjacent';
  return {
    wallTime: nextSlot.value,
    isSameInstant: (hasTwoDates ? differenceMin : differenceMin % MINUTES_PER_DAY) === 0,
  };
}
