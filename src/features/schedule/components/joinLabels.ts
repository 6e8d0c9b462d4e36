/** "Frontend Engineer · Round 2". Omits the labels that are empty. */
export function joinLabels(...labels: (string | null)[]): string {
  return labels.filter(Boolean).join(' · ');
}
