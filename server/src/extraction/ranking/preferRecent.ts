import { getRecencyAt, type Line } from '../segmentation/lines';
import { combineWeights, WEIGHT } from './contextRules';
import type { Candidate } from './rankCandidates';

/** Lowers the candidates that a credible candidate of a more recent message supersedes. */
export function preferRecent<Item extends Candidate<unknown>>(
  candidates: Item[],
  lines: Line[],
): Item[] {
  const getRecency = ({ span }: Item) => getRecencyAt(lines, span);
  const latestRecency = Math.max(
    ...candidates.filter(({ score }) => score >= WEIGHT.medium).map(getRecency),
  );
  return candidates.map(candidate =>
    getRecency(candidate) < latestRecency
      ? { ...candidate, score: combineWeights([candidate.score, WEIGHT.improbable]) }
      : candidate,
  );
}
