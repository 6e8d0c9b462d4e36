import type { FlagReason, SourceSpan } from '../../../../contract';
import { areOverlapping } from '../text/spans';
import { combineWeights } from './contextRules';

export interface Candidate<Value = string> {
  value: Value;
  span: SourceSpan;
  /** From 0 to 1. For the winner of a ranking, the confidence of the field. */
  score: number;
  /** Reported when the final score is below the flag threshold. */
  flagReason?: FlagReason;
}

/** Below this score an empty field is better than a guess. */
export const MIN_CANDIDATE_SCORE = 0.33;

/** The confidence of a value that must be reviewed however strong its evidence is. */
const FLAGGED_SCORE = 0.6;

/** Mentions of one value are not independent, so each counts this much less than the last. */
const AGREEMENT_SHARE = 0.6;

/** A runner-up lowers the confidence in proportion to how far it comes within this margin. */
const CLEAR_MARGIN = 0.25;
const MARGIN_PENALTY = 2;

const MAX_RANKED_CANDIDATES = 16;

export function sortByScore<Item extends { score: number }>(items: Item[]): Item[] {
  return items.toSorted((first, second) => second.score - first.score);
}

export function flagCandidate<Value>(
  candidate: Candidate<Value>,
  flagReason: FlagReason | undefined,
): Candidate<Value> {
  return flagReason
    ? { ...candidate, score: Math.min(candidate.score, FLAGGED_SCORE), flagReason }
    : candidate;
}

/**
 * Groups equivalent candidates, raises each group's score by the agreement of its members, and
 * returns the best member of the best group. Of equal scores, the first in `candidates` wins.
 */
export function rankCandidates<Value>(
  candidates: Candidate<Value>[],
  areEquivalent: (first: Value, second: Value) => boolean = Object.is,
): Candidate<Value> | undefined {
  const scoredCandidates = candidates.filter(({ score }) => score > 0);
  const groups: Candidate<Value>[][] = [];
  for (const candidate of sortByScore(scoredCandidates).slice(0, MAX_RANKED_CANDIDATES)) {
    const group = groups.find(([bestMember]) => areEquivalent(bestMember.value, candidate.value));
    if (!group) {
      groups.push([candidate]);
    } else if (!group.some(member => areOverlapping(member.span, candidate.span))) {
      group.push(candidate);
    }
  }

  const [winner, runnerUp] = sortByScore(
    groups.map(([bestMember, ...others]) => ({
      ...bestMember,
      score: combineWeights([
        bestMember.score,
        ...others.map(({ score }, index) => score * AGREEMENT_SHARE ** (index + 1)),
      ]),
    })),
  ).filter(({ score }) => score >= MIN_CANDIDATE_SCORE);

  const marginDeficit = runnerUp ? CLEAR_MARGIN - (winner.score - runnerUp.score) : 0;
  return marginDeficit > 0
    ? {
        ...winner,
        score: winner.score * (1 - marginDeficit * MARGIN_PENALTY),
        flagReason: 'multiple_candidates',
      }
    : winner;
}
