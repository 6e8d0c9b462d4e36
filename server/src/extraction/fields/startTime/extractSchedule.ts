import type { FlagReason } from '../../../../../contract';
import type { Invitation } from '../../invitation';
import type { ContextRules } from '../../ranking/contextRules';
import { preferRecent } from '../../ranking/preferRecent';
import {
  flagCandidate,
  MIN_CANDIDATE_SCORE,
  rankCandidates,
  type Candidate,
} from '../../ranking/rankCandidates';
import { applyOrder } from './applyOrder';
import { ARRIVAL_RULES, DISTRACTOR_RULES } from './distractorRules';
import { WITHDRAWAL_RULES } from './revisionRules';
import { scoreSlot } from './scoreSlot';
import { groupSlots } from './slotGroups';
import { findSlots, type Slot } from './slots';

export interface Schedule {
  start: Candidate;
  alternativeStarts: string[];
  /** The text presents the start as replacing an earlier time. */
  isRevision: boolean;
  /** From the end of a range, or from the last session of an agenda. */
  duration?: Candidate<number>;
}

/** Without a meridiem, 6:30 is read as 18:30 and 7:30 as 07:30, and either may be wrong. */
const AMBIGUOUS_HOURS = [7, 18];

function getFlagReason({ flagReason, clockTime }: Slot): FlagReason | undefined {
  const isMeridiemAmbiguous =
    !clockTime.hasMeridiem && AMBIGUOUS_HOURS.includes(Math.floor(clockTime.minuteOfDay / 60));
  return flagReason ?? (isMeridiemAmbiguous ? 'ambiguous_meridiem' : undefined);
}

function rankSlots(
  invitation: Invitation,
  distractorRules: ContextRules,
  flagReason?: FlagReason,
): Schedule | undefined {
  const slots = findSlots(invitation).map(slot => scoreSlot(invitation, slot, distractorRules));
  const groups = groupSlots(invitation, slots).filter(({ score }) => score >= MIN_CANDIDATE_SCORE);
  const orderedGroups = applyOrder(invitation.maskedText, groups);
  const start = rankCandidates(preferRecent(orderedGroups, invitation.lines));
  const group = groups.find(({ span }) => span === start?.span);
  if (!start || !group) {
    return undefined;
  }
  return {
    start: flagCandidate(start, getFlagReason(group) ?? flagReason),
    alternativeStarts: group.alternativeStarts,
    isRevision: group.isRevision,
    duration: groups.find(({ value, duration }) => value === start.value && duration)?.duration,
  };
}

export function extractSchedule(invitation: Invitation): Schedule | undefined {
  const rules = { ...DISTRACTOR_RULES, ...WITHDRAWAL_RULES };
  return (
    rankSlots(invitation, { ...rules, ...ARRIVAL_RULES }) ??
    rankSlots(invitation, rules, 'low_confidence')
  );
}

/** The time that a cancellation withdraws tells the user which interview it means. */
export function extractCancelledSchedule(invitation: Invitation): Schedule | undefined {
  return rankSlots(invitation, { ...DISTRACTOR_RULES, ...ARRIVAL_RULES });
}
