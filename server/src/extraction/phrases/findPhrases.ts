import type { SourceSpan } from '../../../../contract';
import { MEETING_SERVICES } from '../fields/platform/platforms';
import { NEXT_LABEL } from '../text/labels';
import { findMatches, regex, type PatternMatch } from '../text/patterns';
import { BOUNDARY_MASK, maskSpans, ROUND_MASK, sliceSpan, sortByPosition } from '../text/spans';
import { findChinesePhrases } from './chinesePhrases';
import { findLatinPhrases } from './latinPhrases';

export interface PhraseSpan {
  span: SourceSpan;
  /** Latin words without a capital, which are rarely a name. */
  isLowercase: boolean;
}

/** A run of words that could be the name of a company, a job or a person. */
export interface Phrase extends PhraseSpan {
  text: string;
}

export interface PhraseIndex {
  /** The masked text, in which round labels and meeting products are masked as well. */
  text: string;
  phrases: Phrase[];
}

/** `Microsoft Teams`, `腾讯会议`: product names that contain the name of a possible employer. */
const MEETING_PRODUCT = regex`${MEETING_SERVICES.flatMap(({ names }) => names).filter(name => / |会议/.test(name))}|\bgoogle (?:calendar|docs?|forms?|maps|chrome)`;

export function findPhrases(maskedText: string, roundMentions: PatternMatch[]): PhraseIndex {
  // "Group interview" also ends "Acme Group interview", so only an unmistakable round is masked.
  const rounds = roundMentions.filter(({ value }) => !AMBIGUOUS_ROUND.test(value));
  const products = findMatches(MEETING_PRODUCT, maskedText);
  const text = maskSpans(maskSpans(maskedText, rounds, ROUND_MASK), products, BOUNDARY_MASK);
  const unlabeledText = maskSpans(text, findMatches(NEXT_LABEL, text), BOUNDARY_MASK);
  const phrases = sortByPosition([...findChinesePhrases(text), ...findLatinPhrases(unlabeledText)]);
  return {
    text,
    phrases: phrases.map(phrase => ({ ...phrase, text: sliceSpan(text, phrase.span) })),
  };
}

const AMBIGUOUS_ROUND = /^(?:group|design|tech|partner|executive|recruiter) interview/i;
