/** Matches the first half of an emoji at the end of a string. */
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
}

/** Leaves `text` unchanged when it already contains `paragraph`. */
export function appendParagraph(text: string, paragraph: string): string {
  return text.includes(paragraph) ? text : [text, paragraph].filter(Boolean).join('\n\n');
}

/** "Frontend Engineer · Round 2". Omits the labels that are empty. */
export function joinLabels(...labels: (string | null)[]): string {
  return labels.filter(Boolean).join(' · ');
}
