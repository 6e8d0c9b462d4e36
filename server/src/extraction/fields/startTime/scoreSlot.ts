import { MAX_DURATION_MIN } from '../../../../../contract';
import type { Invitation } from '../../invitation';
import {
  combineWeights,
  getContextWeights,
  WEIGHT,
  type ContextRules,
} from '../../ranking/contextRules';
import type { Candidate } from '../../ranking/rankCandidates';
import { formatWallTime } from '../../temporal/epochDays';
import { SCHEDULING_HORIZON_DAYS } from '../../temporal/resolveDate';
import { REVISION_RULES } from './revisionRules';
import type { Slot } from './slots';
import { START_RULES } from './startRules';

export interface ScoredSlot extends Slot, Candidate {
  isRevision: boolean;
  isDistractor: boolean;
}

const FOUR_DIGIT_YEAR = /^\d{4}-/;

export function scoreSlot(
  { maskedText, clockTimes }: Invitation,
  slot: Slot,
  distractorRules: ContextRules,
): ScoredSlot {
  const { span, line, clockTime, epochDay, dateSource } = slot;
  const { sentDay, recency } = line.message;
  const revisionWeights = getContextWeights(maskedText, span, REVISION_RULES);
  const isRevision = revisionWeights.length > 0;
  const distractorWeights = isRevision ? [] : getContextWeights(maskedText, span, distractorRules);
  const startWeights = getContextWeights(maskedText, span, START_RULES);
  // A past time is usually a timestamp or an earlier step, but users also record past interviews.
  const isOnlyStatedStart =
    clockTimes.length === 1 && startWeights.some(weight => weight >= WEIGHT.medium);
  const hasOwnDate = dateSource === 'adjacent' || dateSource === 'sentence';
  const isInChat = recency > 1;
  const value = formatWallTime(epochDay, clockTime.minuteOfDay);
  const score = combineWeights([
    dateSource === 'adjacent' ? WEIGHT.medium : WEIGHT.weak,
    ...startWeights,
    ...revisionWeights,
    ...distractorWeights,
    clockTime.durationMin !== undefined && WEIGHT.slight,
    (isInChat || line.kind === 'subject') && WEIGHT.weak,
    clockTime.needsDate && !hasOwnDate && !isRevision && WEIGHT.unlikely,
    dateSource === 'none' && WEIGHT.doubtful,
    Number(clockTime.durationMin) >= MAX_DURATION_MIN && WEIGHT.unlikely,
    line.kind === 'signature' && WEIGHT.doubtful,
    line.kind === 'footer' && WEIGHT.improbable,
    epochDay < sentDay && !isOnlyStatedStart && WEIGHT.unlikely,
    epochDay > sentDay + SCHEDULING_HORIZON_DAYS && WEIGHT.doubtful,
    !FOUR_DIGIT_YEAR.test(value) && WEIGHT.excluded,
  ]);
  return { ...slot, value, score, isRevision, isDistractor: distractorWeights.length > 0 };
}
