import { MAX_DURATION_MIN, type FlagReason } from '../../../../../contract';
import type { Invitation } from '../../invitation';
import {
  combineWeights,
  getContextWeights,
  WEIGHT,
  type ContextRules,
} from '../../ranking/contextRules';
import { preferRecent } from '../../ranking/preferRecent';
import {
  flagCandidate,
  MIN_CANDIDATE_SCORE,
  rankCandidates,
  type Candidate,
} from '../../ranking/rankCandidates';
import { formatWallTime } from '../../temporal/epochDays';
import { SCHEDULING_HORIZON_DAYS } from '../../temporal/resolveDate';
import { regex } from '../../text/patterns';
import { sliceBetween } from '../../text/spans';
import { groupSlots, type SlotGroup } from './slotGroups';
import { findSlots, type Slot } from './slots';
import { DISTRACTOR_RULES, REVISION_RULES, START_RULES, WITHDRAWAL_RULES } from './startRules';
import { UNAVAILABLE_TERMS } from './startTerms';

export interface Schedule {
  start: Candidate;
  alternativeStarts: string[];
  /** The text presents the start as replacing an earlier time. */
  isRevision: boolean;
  /** From the end of a range, or from the last session of an agenda. */
  duration?: Candidate<number>;
}

export interface ScoredSlot extends Slot, Candidate {
  isRevision: boolean;
  isDistractor: boolean;
}

/** The first time in a message leads unless a later one is better by more than these ratios. */
const MAX_ERROR_RATIO = 5;
const MIN_SCORE_RATIO = 0.75;

/** Without a meridiem, both readings of a time from 6:00 to 7:59 are plausible. */
const AMBIGUOUS_HOURS = [7, 18];

function scoreSlot(
  { maskedText }: Invitation,
  slot: Slot,
  distractorRules: ContextRules,
): ScoredSlot {
  const { span, line, clockTime, epochDay, dateSource } = slot;
  const { sentDay, recency } = line.message;
  const revisionWeights = getContextWeights(maskedText, span, REVISION_RULES);
  const isRevision = revisionWeights.length > 0;
  const distractorWeights = isRevision ? [] : getContextWeights(maskedText, span, distractorRules);
  const hasOwnDate = dateSource === 'adjacent' || dateSource === 'sentence';
  const isInChat = recency > 1;
  const score = combineWeights([
    dateSource === 'adjacent' ? WEIGHT.medium : WEIGHT.weak,
    ...getContextWeights(maskedText, span, START_RULES),
    ...revisionWeights,
    ...distractorWeights,
    clockTime.durationMin !== undefined && WEIGHT.slight,
    (isInChat || line.kind === 'subject') && WEIGHT.weak,
    clockTime.needsDate && !hasOwnDate && !isRevision && WEIGHT.unlikely,
    dateSource === 'none' && WEIGHT.doubtful,
    Number(clockTime.durationMin) >= MAX_DURATION_MIN && WEIGHT.unlikely,
    line.kind === 'signature' && WEIGHT.doubtful,
    line.kind === 'footer' && WEIGHT.improbable,
    epochDay < sentDay && WEIGHT.unlikely,
    epochDay > sentDay + SCHEDULING_HORIZON_DAYS && WEIGHT.doubtful,
  ]);
  const value = formatWallTime(epochDay, clockTime.minuteOfDay);
  return { ...slot, value, score, isRevision, isDistractor: distractorWeights.length > 0 };
}

/** `⏎sorry I'm working then`, `⏎ok you're on for`: a reply that declines a time or settles the next */
const NEGOTIATING_REPLY = regex`
  \n(?!.*(?:\b(?:if|should|we)\b|[如若请]))(?=.{0,100}$).{0,60}
  (?:${UNAVAILABLE_TERMS}|\b(?:sorry|later|earlier|how about|what about|any chance|at work|working)\b|能不能|能否|换|[早晚]一?点|上班|不好意思)
  |\n.*\b(?:could|can) (?:we|i) (?:do|make|come)\b.*\?\n(?!\n)
  |\n(?:(?:ok|okay|sure|perfect|great|done|yes|yep|yeah|cool|no problem|no worries|np)\b(?! news)|好的|行[, ]|没问题|可以[, 的]).{0,60}(?![^])`;

/** A chat that was copied without timestamps reads as one message, so its replies mark the revisions. */
function markCounterProposals({ maskedText }: Invitation, groups: SlotGroup[]): SlotGroup[] {
  return groups.map((group, groupIndex) => {
    const previousGroup: SlotGroup | undefined = groups[groupIndex - 1];
    const gap = previousGroup ? sliceBetween(maskedText, previousGroup.span, group.span) : '';
    return !group.isDistractor && NEGOTIATING_REPLY.test(gap)
      ? { ...group, isRevision: true }
      : group;
  });
}

/** Within one message the last revision holds, and without one the first credible time does. */
function applyOrder(group: SlotGroup, groups: SlotGroup[]): SlotGroup {
  const peers = groups.filter(({ line }) => line.message === group.line.message);
  const revision = peers.findLast(({ isRevision }) => isRevision);
  const bestScore = Math.max(...peers.map(({ score }) => score));
  const leader =
    revision ??
    peers.find(
      ({ score }) =>
        1 - score <= (1 - bestScore) * MAX_ERROR_RATIO && score >= bestScore * MIN_SCORE_RATIO,
    );
  if (!leader || leader.value === group.value) {
    return group;
  }
  const penalty = revision ? WEIGHT.unlikely : WEIGHT.doubtful;
  return { ...group, score: combineWeights([group.score, penalty]) };
}

function getFlagReason({ flagReason, clockTime }: Slot): FlagReason | undefined {
  const isMeridiemAmbiguous =
    !clockTime.hasMeridiem && AMBIGUOUS_HOURS.includes(Math.floor(clockTime.minuteOfDay / 60));
  return flagReason ?? (isMeridiemAmbiguous ? 'ambiguous_meridiem' : undefined);
}

function rankSlots(invitation: Invitation, distractorRules: ContextRules): Schedule | undefined {
  const slots = findSlots(invitation).map(slot => scoreSlot(invitation, slot, distractorRules));
  const groups = groupSlots(invitation, slots).filter(({ score }) => score >= MIN_CANDIDATE_SCORE);
  const markedGroups = markCounterProposals(invitation, groups);
  const orderedGroups = markedGroups.map(group => applyOrder(group, markedGroups));
  const start = rankCandidates(preferRecent(orderedGroups, invitation.lines));
  const group = groups.find(({ span }) => span === start?.span);
  if (!start || !group) {
    return undefined;
  }
  return {
    start: flagCandidate(start, getFlagReason(group)),
    alternativeStarts: group.alternativeStarts,
    isRevision: group.isRevision,
    duration: groups.find(({ value, duration }) => value === start.value && duration)?.duration,
  };
}

export function extractSchedule(invitation: Invitation): Schedule | undefined {
  return rankSlots(invitation, { ...DISTRACTOR_RULES, ...WITHDRAWAL_RULES });
}

/** The time that a cancellation withdraws tells the user which interview it means. */
export function extractCancelledSchedule(invitation: Invitation): Schedule | undefined {
  return rankSlots(invitation, DISTRACTOR_RULES);
}
