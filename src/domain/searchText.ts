const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const IGNORED_PUNCTUATION_PATTERN = /[.'’]/g;
const WORD_SEPARATOR_PATTERN = /[\s_/,-]+/g;

/** Folds case, accents, full-width forms and punctuation: `St. John’s` becomes `st johns`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(IGNORED_PUNCTUATION_PATTERN, '')
    .replace(WORD_SEPARATOR_PATTERN, ' ')
    .trim()
    .toLowerCase();
}
