import type { SourceSpan } from '../../../../contract';
import { isFollowedBy, isPrecededBy } from '../text/patterns';

/**
 * A positive weight is the probability that a candidate is right on that evidence alone. A
 * negative weight is the share of the score that the evidence removes.
 */
export const WEIGHT = {
  certain: 0.96,
  strong: 0.85,
  good: 0.72,
  medium: 0.55,
  weak: 0.36,
  slight: 0.2,
  none: 0,
  secondary: -0.1,
  doubtful: -0.3,
  unlikely: -0.6,
  improbable: -0.8,
  excluded: -1,
} as const;

/** Applies when the text ends with `before` at a candidate and continues with `after`. */
interface ContextRule {
  before?: RegExp;
  after?: RegExp;
  weight: number;
}

/** Keyed by rule name. In the example above a rule, ‹…› marks the candidate. */
export type ContextRules = Record<string, ContextRule>;

export function getContextWeights(text: string, span: SourceSpan, rules: ContextRules): number[] {
  return Object.values(rules)
    .filter(
      ({ before, after }) =>
        (!after || isFollowedBy(text, span.endIndex, after)) &&
        (!before || isPrecededBy(text, span.startIndex, before)),
    )
    .map(rule => rule.weight);
}

/** Combines positive weights as independent evidence, then applies negative ones. Skips `false`. */
export function combineWeights(weights: (number | false)[]): number {
  let errorProbability = 1;
  let retainedShare = 1;
  for (const weight of weights.map(Number)) {
    if (weight > 0) {
      errorProbability *= 1 - weight;
    } else {
      retainedShare *= 1 + weight;
    }
  }
  return (1 - errorProbability) * retainedShare;
}
