import { combineWeights, WEIGHT } from '../../ranking/contextRules';
import { regex } from '../../text/patterns';
import { sliceBetween } from '../../text/spans';
import type { SlotGroup } from './slotGroups';
import { ACCEPTANCE_TERMS, COUNTER_PROPOSAL_TERMS, UNAVAILABLE_TERMS } from './startTerms';

/** The first time in a message leads unless a later one is better by more than these ratios. */
const MAX_ERROR_RATIO = 5;
const MIN_SCORE_RATIO = 0.75;

/** Times that lie further apart are not a proposal and its answer. */
const MAX_GAP_LINE_COUNT = 7;

/** Each is sought in the text between two proposed times. */
const REPLY_PATTERNS = {
  /** `⏎sorry I'm working then` */
  refusal: regex`
    \n(?=.{0,100}$)(?!.*(?:\b(?:if|should|we)\b|[如若请])).{0,60}${[...UNAVAILABLE_TERMS, ...COUNTER_PROPOSAL_TERMS]}`,
  /** `⏎… Could we do Wednesday?⏎` */
  question: regex`\n.{0,300}\b(?:could|can) (?:we|i) (?:do|make|come)\b.{0,100}\?\n(?!\n)`,
  /** `⏎ok you're on for ‹…›` */
  acceptance: regex`\n(?:${ACCEPTANCE_TERMS}(?! news)|(?:行|可以)[, ]).{0,60}(?![^])`,
};

/** A chat that was copied without timestamps reads as one message, so its replies mark the revisions. */
function markCounterProposals(maskedText: string, groups: SlotGroup[]): SlotGroup[] {
  return groups.map((group, groupIndex) => {
    const gap =
      groupIndex > 0 ? sliceBetween(maskedText, groups[groupIndex - 1].span, group.span) : '';
    const followsReply =
      gap.split(/\n+/).length <= MAX_GAP_LINE_COUNT &&
      Object.values(REPLY_PATTERNS).some(pattern => pattern.test(gap));
    return followsReply && !group.isDistractor ? { ...group, isRevision: true } : group;
  });
}

function findLeader(peers: SlotGroup[]): SlotGroup | undefined {
  const bestScore = Math.max(...peers.map(({ score }) => score));
  const isCredible = ({ score }: SlotGroup) =>
    1 - score <= (1 - bestScore) * MAX_ERROR_RATIO && score >= bestScore * MIN_SCORE_RATIO;
  return peers.findLast(({ isRevision }) => isRevision) ?? peers.find(isCredible);
}

/** Within one message the last revision holds, and without one the first credible time does. */
export function applyOrder(maskedText: string, groups: SlotGroup[]): SlotGroup[] {
  const markedGroups = markCounterProposals(maskedText, groups);
  return markedGroups.map(group => {
    const leader = findLeader(
      markedGroups.filter(({ line }) => line.message === group.line.message),
    );
    const penalty = leader?.isRevision ? WEIGHT.unlikely : WEIGHT.doubtful;
    return {
      ...group,
      score: combineWeights([group.score, leader?.value !== group.value && penalty]),
    };
  });
}
