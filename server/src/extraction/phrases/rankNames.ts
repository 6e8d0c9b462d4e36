import { flagCandidate, rankCandidates, type Candidate } from '../ranking/rankCandidates';
import { areSameName } from './areSameName';
import { hasDoubtfulBoundary } from './hasDoubtfulBoundary';

/** Ranks names, and flags a winner whose ends no mention marks clearly. */
export function rankNames(text: string, candidates: Candidate[]): Candidate | undefined {
  const winner = rankCandidates(candidates, areSameName);
  const isDelimited = candidates.some(
    ({ value, span }) => value === winner?.value && !hasDoubtfulBoundary(text, span),
  );
  return (
    winner &&
    flagCandidate(winner, isDelimited ? undefined : (winner.flagReason ?? 'low_confidence'))
  );
}
