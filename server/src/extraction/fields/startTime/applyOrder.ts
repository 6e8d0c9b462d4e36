import { combineWeights, WEIGHT } from '../../ranking/contextRules';
import { sliceBetween } from '../../text/spans';
import { containsReply } from './containsReply';
import type { SlotGroup } from './slotGroups';

/** The first time in a message leads unless a later one is better by more than these ratios. */
const MAX_ERROR_RATIO = 5;
const MIN_SCORE_RATIO = 0.75;

/** A chat that was copied without timestamps reads as one message, so its replies mark the revisions. */
function markCounterProposals(maskedText: string, groups: SlotGroup[]): SlotGroup[] {
  return groups.map((group, groupIndex) => {
    const gap =
      groupIndex > 0 ? sliceBetween(maskedText, groups[groupIndex - 1].span, group.span) : '';
    return containsReply(gap) && !group.isDistractor ? { ...group, isRevision: true } : group;
  });
}

function findPreferredGroup(messageGroups: SlotGroup[]): SlotGroup | undefined {
  const bestScore = Math.max(...messageGroups.map(({ score }) => score));
  const isCredible = ({ score }: SlotGroup) =>
    1 - score <= (1 - bestScore) * MAX_ERROR_RATIO && score >= bestScore * MIN_SCORE_RATIO;
  return messageGroups.findLast(({ isRevision }) => isRevision) ?? messageGroups.find(isCredible);
}

/** Within one message the last revision holds, and without one the first credible time does. */
export function applyOrder(maskedText: string, groups: SlotGroup[]): SlotGroup[] {
  const markedGroups = markCounterProposals(maskedText, groups);
  return markedGroups.map(group => {
    const preferredGroup = findPreferredGroup(
      markedGroups.filter(({ line }) => line.message === group.line.message),
    );
    const penalty = preferredGroup?.isRevision ? WEIGHT.unlikely : WEIGHT.doubtful;
    return {
      ...group,
      score: combineWeights([group.score, preferredGroup?.value !== group.value && penalty]),
    };
  });
}
