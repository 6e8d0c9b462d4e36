import {
  casedRegex,
  findMatches,
  isFollowedBy,
  isPrecededBy,
  LETTER,
  regex,
  UPPERCASE,
  type PatternMatch,
} from '../text/patterns';
import { joinSpans } from '../text/spans';
import * as terms from './englishTerms';
import type { PhraseSpan } from './findPhrases';

const BOUNDARY_WORDS = new Set(terms.BOUNDARY_WORDS);
const COMMON_WORDS = new Set([...terms.COMMON_WORDS, ...terms.NAME_OPENING_WORDS]);

/** `St.`, `L'Oréal`, `C++`, `parcel.dev`, `&` */
const TOKEN = regex`
  ${terms.ABBREVIATED_WORDS}\.|(?:\b[a-z]\.){2,}|\b[b-hj-z]\.(?= )
  |[${LETTER}\d]+(?:['&./-][${LETTER}\d]+)*(?:\+\+|#|(?<=s)'(?= ))?|[&+]`;
const MAX_TOKEN_COUNT = 1200;
const MAX_PHRASE_TOKEN_COUNT = 9;

/** `Acme`, `eBay`, `parcel.dev` */
const NAME_SPELLING = casedRegex`[${UPPERCASE}]|[a-z]{3}\.(?:com|io|ai|dev|co|app)$`;

/** `JR0248817`, `R-30418` */
const REQUISITION_NUMBER = /\d{4}/;

/** A word after a lower-case word is capitalized because it is a name. */
const MID_SENTENCE = /[a-z] /;

/** `Acme‹'s› office`, as opposed to `at Marchetti's on Monday` */
const POSSESSED_NOUN = regex`
  [ ](?!(?:on|at|in|for|is|has|and|to|here|about|would|this|tomorrow|interview)\b)[a-z]`;

function getLowercaseWord(token: PatternMatch | undefined): string {
  return token?.value.toLowerCase() ?? '';
}

function isNameToken(token: PatternMatch | undefined): boolean {
  return (
    token !== undefined &&
    NAME_SPELLING.test(token.value) &&
    !REQUISITION_NUMBER.test(token.value) &&
    !BOUNDARY_WORDS.has(getLowercaseWord(token))
  );
}

function isContentWord({ value }: PatternMatch): boolean {
  return (
    /^[a-z]/.test(value) &&
    !NAME_SPELLING.test(value) &&
    !BOUNDARY_WORDS.has(value) &&
    !COMMON_WORDS.has(value)
  );
}

/** Splits the text into runs of tokens that single spaces separate. */
function findTokenRuns(text: string): PatternMatch[][] {
  const runs: PatternMatch[][] = [];
  for (const token of findMatches(TOKEN, text, MAX_TOKEN_COUNT)) {
    const run = runs.at(-1);
    const gapIndex = token.span.startIndex - 1;
    if (run?.at(-1)?.span.endIndex === gapIndex && text[gapIndex] === ' ') {
      run.push(token);
    } else {
      runs.push([token]);
    }
  }
  return runs;
}

/** In `at Acme and ‹Dana› will call`, the word after `and` is the subject of the next clause. */
function startsClause(tokens: PatternMatch[], index: number): boolean {
  const wordBeforeName = getLowercaseWord(
    tokens.slice(0, index - 1).findLast(token => !isNameToken(token)),
  );
  return (
    /^(?:at|with|from|for)$/.test(wordBeforeName) &&
    /^(?:has|will|would|can|wants)$/.test(getLowercaseWord(tokens[index + 1])) &&
    getLowercaseWord(tokens[index + 2]) !== 'been'
  );
}

/** Returns how many tokens from `index` continue the capitalized name that ends before it. */
function countNameContinuation(tokens: PatternMatch[], index: number): number {
  const word = getLowercaseWord(tokens[index]);
  const isGradeOne = word === 'i' && !COMMON_WORDS.has(getLowercaseWord(tokens[index + 1]));
  if (isNameToken(tokens[index]) || terms.LOWERCASE_SUFFIXES.includes(word) || isGradeOne) {
    return 1;
  }
  const prepositionHeads = Object.hasOwn(terms.PREPOSITION_HEADS_BY_PREPOSITION, word)
    ? terms.PREPOSITION_HEADS_BY_PREPOSITION[word]
    : [];
  const isConnector =
    terms.NAME_CONNECTORS.includes(word) ||
    prepositionHeads?.includes(getLowercaseWord(tokens[index - 1])) ||
    /^\d{1,3}$/.test(word);
  if (word === 'and' && startsClause(tokens, index + 1)) {
    return 0;
  }
  const connectorCount = tokens[index + 1]?.value === 'the' && word !== 'and' ? 2 : 1;
  return isConnector && isNameToken(tokens[index + connectorCount]) ? connectorCount + 1 : 0;
}

function countLowercaseContinuation(tokens: PatternMatch[], index: number): number {
  const connectorCount = ['&', '+'].includes(getLowercaseWord(tokens[index])) ? 1 : 0;
  const nextToken = tokens.at(index + connectorCount);
  return nextToken && isContentWord(nextToken) ? connectorCount + 1 : 0;
}

function startsName(text: string, token: PatternMatch, nextToken?: PatternMatch): boolean {
  return (
    isNameToken(token) &&
    (!COMMON_WORDS.has(getLowercaseWord(token)) ||
      (terms.NAME_OPENING_WORDS.includes(getLowercaseWord(token)) && isNameToken(nextToken)) ||
      /^(?:IT|US)$/.test(token.value) ||
      isPrecededBy(text, token.span.startIndex, MID_SENTENCE))
  );
}

function findPhrasesInRun(text: string, tokens: PatternMatch[]): PhraseSpan[] {
  const phrases: PhraseSpan[] = [];
  let index = 0;
  while (index < tokens.length) {
    const firstToken = tokens[index];
    const isLowercase = isContentWord(firstToken);
    index += 1;
    if (isLowercase || startsName(text, firstToken, tokens[index])) {
      const countContinuation = isLowercase ? countLowercaseContinuation : countNameContinuation;
      const maxIndex = index + MAX_PHRASE_TOKEN_COUNT;
      while (index < maxIndex && countContinuation(tokens, index) > 0) {
        index += countContinuation(tokens, index);
      }
      const span = joinSpans(firstToken.span, tokens[index - 1].span);
      if (
        tokens[index - 1].value.endsWith("'s") &&
        isFollowedBy(text, span.endIndex, POSSESSED_NOUN)
      ) {
        span.endIndex -= "'s".length;
      }
      phrases.push({ span, isLowercase });
    }
  }
  return phrases;
}

/** Finds capitalized names, and runs of lower-case content words for text typed without capitals. */
export function findLatinPhrases(text: string): PhraseSpan[] {
  return findTokenRuns(text).flatMap(tokens => findPhrasesInRun(text, tokens));
}
