/** Combining accents, full stops and apostrophes. */
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f.'’]/g;
const WORD_SEPARATOR_PATTERN = /[\s_/,-]+/g;

/** Folds case, accents and full-width forms: `St. John’s` becomes `st johns`. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(IGNORED_CHARACTER_PATTERN, '').toLowerCase();
}

/** Folded words with one space between them: `America/New_York` becomes `america new york`. */
export function normalizeSearchText(text: string): string {
  return foldText(text).replace(WORD_SEPARATOR_PATTERN, ' ').trim();
}
