const WORD_END = '(?![A-Za-zÀ-ž])';
const SINGLE_WORD = /^[a-z]+$/i;
const LATIN_START = /^\w/;

function escapeTerm(term: string): string {
  return term.replace(/[-.*+?^${}()|[\]\\]/g, '\\$&');
}

function joinLongestFirst(terms: string[]): string {
  const sortedTerms = terms.toSorted((first, second) => second.length - first.length);
  return `(?:${sortedTerms.map(escapeTerm).join('|')})`;
}

/** V8 tries alternatives one by one, so the first and last characters are checked beforehand. */
function createGuardedSource(terms: string[]): string {
  const listCharacters = (index: number) =>
    escapeTerm([...new Set(terms.map(term => term.at(index)))].join(''));
  return `(?=[${listCharacters(0)}])${joinLongestFirst(terms)}(?<=[${listCharacters(-1)}])`;
}

/** Returns a pattern source that matches the longest of `terms`, and a Latin term only as a whole. */
export function createTermSource(terms: readonly string[]): string {
  const singleWords = terms.filter(term => SINGLE_WORD.test(term));
  const latinPhrases = terms.filter(term => LATIN_START.test(term) && !SINGLE_WORD.test(term));
  const otherTerms = terms.filter(term => !LATIN_START.test(term));
  return [
    latinPhrases.length > 0 && `\\b${createGuardedSource(latinPhrases)}${WORD_END}`,
    // A lookbehind matches backwards, which is slow, so the word is consumed and looked up forwards.
    singleWords.length > 0 &&
      `\\b(?=${joinLongestFirst(singleWords)}${WORD_END})\\b[A-Za-z]{1,20}${WORD_END}`,
    otherTerms.length > 0 && createGuardedSource(otherTerms),
  ]
    .filter(Boolean)
    .join('|');
}
