import type { SourceSpan } from '../../../../contract';
import { SERVICE_NAMES } from '../fields/platform/platforms';
import { ENGLISH_TITLE_HEAD, JOB_NOUN } from '../fields/position/jobTitles';
import { NEXT_LABEL } from '../text/labels';
import {
  findMatches,
  isFollowedBy,
  isPrecededBy,
  regex,
  type PatternMatch,
} from '../text/patterns';
import { BOUNDARY_MASK, maskSpans, ROUND_MASK, sliceSpan, sortByStartIndex } from '../text/spans';
import { findChinesePhrases } from './chinesePhrases';
import { startsWithOrdinaryWord } from './dictionaries';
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
const MEETING_PRODUCT = regex`
  ${SERVICE_NAMES.filter(name => / |会议/.test(name))}|\bgoogle (?:calendar|docs?|forms?|maps|chrome)`;

/** `Acme ‹Group interview›`: the first word may end a name, so the round is not masked. */
const AMBIGUOUS_ROUND = /^(?:group|design|tech|partner|executive|recruiter) interview/i;

/** Bounds the work on repetitive input. A long invitation has about 100 phrases. */
const MAX_PHRASE_COUNT = 200;

const BEFORE_LOWERCASE_NAME = /\b(?:at|from|with) /;
const AFTER_LOWERCASE_NAME = regex` ${JOB_NOUN}`;

function canBeLowercaseName(text: string, phrase: Phrase): boolean {
  return (
    !startsWithOrdinaryWord(phrase.text) ||
    ENGLISH_TITLE_HEAD.test(phrase.text) ||
    isPrecededBy(text, phrase.span.startIndex, BEFORE_LOWERCASE_NAME) ||
    isFollowedBy(text, phrase.span.endIndex, AFTER_LOWERCASE_NAME)
  );
}

export function findPhrases(maskedText: string, roundMentions: PatternMatch[]): PhraseIndex {
  const rounds = roundMentions.filter(({ value }) => !AMBIGUOUS_ROUND.test(value));
  const products = findMatches(MEETING_PRODUCT, maskedText);
  const text = maskSpans(maskSpans(maskedText, rounds, ROUND_MASK), products, BOUNDARY_MASK);
  const unlabeledText = maskSpans(text, findMatches(NEXT_LABEL, text), BOUNDARY_MASK);
  const phrases = sortByStartIndex([
    ...findChinesePhrases(text),
    ...findLatinPhrases(unlabeledText),
  ]);
  return {
    text,
    phrases: phrases
      .map(phrase => ({ ...phrase, text: sliceSpan(text, phrase.span) }))
      .filter(phrase => !phrase.isLowercase || canBeLowercaseName(text, phrase))
      .slice(0, MAX_PHRASE_COUNT),
  };
}
