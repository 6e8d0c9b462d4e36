import { WEIGHT } from '../ranking/contextRules';
import { flagCandidate, rankCandidates, type Candidate } from '../ranking/rankCandidates';
import { areSameName } from './areSameName';
import { hasAmbiguousBoundary } from './hasAmbiguousBoundary';

/** A name that the text gives only once needs this score to go unflagged. */
const MIN_UNREPEATED_SCORE = 0.78;

/** Flags a winner that has a credible competitor, only one weak mention, or no clear boundary. */
export function rankNames(text: string, candidates: Candidate[]): Candidate | undefined {
  const winner = rankCandidates(candidates, areSameName);
  if (!winner) {
    return undefined;
  }
  const mentions = candidates.filter(({ value }) => areSameName(value, winner.value));
  const isCorroborated = mentions.length > 1 || winner.score >= MIN_UNREPEATED_SCORE;
  const isDelimited = mentions.some(
    ({ value, span }) => value === winner.value && !hasAmbiguousBoundary(text, span),
  );
  const hasCompetingCandidate = candidates.some(
    candidate => candidate.score >= WEIGHT.medium && !mentions.includes(candidate),
  );
  if (hasCompetingCandidate) {
    return flagCandidate(winner, 'multiple_candidates');
  }
  return isCorroborated && isDelimited
    ? winner
    : flagCandidate(winner, winner.flagReason ?? 'low_confidence');
}
