import type { FlagReason } from '../../../../../contract';
import type { Invitation } from '../../invitation';
import { getContextWeights, WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { preferRecent } from '../../ranking/preferRecent';
import {
  flagCandidate,
  MIN_CANDIDATE_SCORE,
  rankCandidates,
  type Candidate,
} from '../../ranking/rankCandidates';
import type { Line } from '../../segmentation/lines';
import { isDistantDay } from '../../temporal/resolveDate';
import { applyOrder } from './applyOrder';
import { resolveContentDates } from './contentDates';
import { findConversion, type Conversion } from './conversions';
import { demoteSharedRanges } from './demoteSharedRanges';
import { ARRIVAL_RULES, DISTRACTOR_RULES } from './distractorRules';
import { findOtherInvitationLines } from './otherInvitations';
import { WITHDRAWAL_RULES } from './revisionRules';
import { scoreSlot, type ScoredSlot } from './scoreSlot';
import { groupSlots } from './slotGroups';
import { findSlots, type Slot } from './slots';

export interface Schedule {
  start: Candidate;
  alternativeStarts: string[];
  /** The text presents the start as replacing an earlier time. */
  isRevision: boolean;
  /** From the end of a range, or from the last session of an agenda. */
  duration?: Candidate<number>;
  /** The lines that belong to another start, such as the previous round's invitation. */
  otherInvitationLines: Line[];
}

/** Without a meridiem, 6:30 is read as 18:30 and 7:30 as 07:30, and either may be wrong. */
const AMBIGUOUS_HOURS = [7, 18];

function getFlagReason(slot: Slot, conversion: Conversion | undefined): FlagReason | undefined {
  const { flagReason, clockTime, epochDay, line } = slot;
  if (conversion && !conversion.isSameInstant) {
    return 'zone_times_disagree';
  }
  if (flagReason) {
    return flagReason;
  }
  if (isDistantDay(epochDay, line.message.sentDay)) {
    return 'distant_date';
  }
  const isMeridiemAmbiguous =
    !clockTime.hasMeridiem && AMBIGUOUS_HOURS.includes(Math.floor(clockTime.minuteOfDay / 60));
  return isMeridiemAmbiguous ? 'ambiguous_meridiem' : undefined;
}

/** A date with a time needs no supporting words when the text offers no other start. */
function isOnlyCandidate(start: ScoredSlot, slots: ScoredSlot[]): boolean {
  return (
    start.dateSource === 'adjacent' &&
    !start.isDistractor &&
    slots.every(slot => slot.isDistractor || slot.value === start.value)
  );
}

/** The order of a message decides between two well-supported times, and order is weak evidence. */
function hasCompetingCandidate(start: ScoredSlot, groups: ScoredSlot[]): boolean {
  return (
    !start.isRevision &&
    groups.some(
      ({ line, value, score }) =>
        line.message === start.line.message && value !== start.value && score >= WEIGHT.good,
    )
  );
}

/** A time that took its date from another sentence may belong to any other upcoming date. */
function hasCompetingDate(invitation: Invitation, start: ScoredSlot): boolean {
  return (
    start.dateSource === 'context' &&
    resolveContentDates(invitation).some(
      ({ epochDay, line, span }) =>
        line.message === start.line.message &&
        epochDay !== start.epochDay &&
        epochDay >= line.message.sentDay &&
        getContextWeights(invitation.maskedText, span, DISTRACTOR_RULES).length === 0,
    )
  );
}

function rankSlots(
  invitation: Invitation,
  distractorRules: ContextRules,
  defaultFlagReason?: FlagReason,
): Schedule | undefined {
  const slots = demoteSharedRanges(
    invitation.maskedText,
    findSlots(invitation).map(slot => scoreSlot(invitation, slot, distractorRules)),
  );
  const groups = groupSlots(invitation, slots).filter(({ score }) => score >= MIN_CANDIDATE_SCORE);
  const orderedGroups = applyOrder(invitation.maskedText, groups);
  const winner = rankCandidates(preferRecent(orderedGroups, invitation.lines));
  const group = groups.find(({ span }) => span === winner?.span);
  if (!winner || !group) {
    return undefined;
  }
  const conversion = findConversion(invitation, group, slots);
  const score = isOnlyCandidate(group, slots) ? Math.max(winner.score, WEIGHT.good) : winner.score;
  const flagReason =
    getFlagReason(group, conversion) ??
    (hasCompetingCandidate(group, groups) || hasCompetingDate(invitation, group)
      ? 'multiple_candidates'
      : defaultFlagReason);
  return {
    start: flagCandidate({ ...winner, score }, flagReason),
    alternativeStarts: group.alternativeStarts.filter(start => start !== conversion?.wallTime),
    isRevision: group.isRevision,
    duration: groups.find(({ value, duration }) => value === winner.value && duration)?.duration,
    otherInvitationLines: findOtherInvitationLines(invitation.lines, group, slots),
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
