/** The members of `values` at each of `fractions` (0 to 1) of their sorted order. */
export function getQuantiles(values: number[] | Uint8Array, fractions: number[]): number[] {
  const sortedValues = Array.isArray(values) ? Float64Array.from(values).sort() : values.toSorted();
  return fractions.map(fraction => sortedValues[Math.round((values.length - 1) * fraction)]);
}

export function getMedian(values: number[]): number {
  return getQuantiles(values, [0.5])[0];
}
