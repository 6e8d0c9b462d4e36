import type { SourceSpan } from '../../../../contract';
import { IN_SENTENCE, matchesEntirely, regex } from './patterns';

interface Spanned {
  span: SourceSpan;
}

/**
 * Private-use characters that overwrite recognized text, so that later patterns skip it or refer
 * to it by kind: `${DATE_MASK}+ at ${CLOCK_MASK}+`.
 */
export const LINK_MASK = '\uE000';
export const DATE_MASK = '\uE001';
export const CLOCK_MASK = '\uE002';
export const ZONE_MASK = '\uE003';
export const ROUND_MASK = '\uE004';
export const BOUNDARY_MASK = '\uE005';
export const EMAIL_MASK = '\uE006';

/** Character class contents. */
export const ALL_MASKS = `${LINK_MASK}-${EMAIL_MASK}`;
export const TIME_MASKS = DATE_MASK + CLOCK_MASK + ZONE_MASK;

export function sliceSpan(text: string, span: SourceSpan): string {
  return text.slice(span.startIndex, span.endIndex);
}

export function sliceBetween(text: string, first: SourceSpan, second: SourceSpan): string {
  return text.slice(first.endIndex, second.startIndex);
}

export function createSpan(startIndex: number, length: number): SourceSpan {
  return { startIndex, endIndex: startIndex + length };
}

export function joinSpans(first: SourceSpan, second: SourceSpan): SourceSpan {
  return {
    startIndex: Math.min(first.startIndex, second.startIndex),
    endIndex: Math.max(first.endIndex, second.endIndex),
  };
}

export function areOverlapping(first: SourceSpan, second: SourceSpan): boolean {
  return first.startIndex < second.endIndex && second.startIndex < first.endIndex;
}

const SENTENCE_GAP = regex`${IN_SENTENCE}{0,120}`;

export function areInOneSentence(text: string, first: SourceSpan, second: SourceSpan): boolean {
  const gap = sliceBetween(text, first, second) + sliceBetween(text, second, first);
  return matchesEntirely(gap, SENTENCE_GAP);
}

/** Ends `span` before the first match of `terminator` in it, and before trailing spaces. */
export function truncateSpan(text: string, span: SourceSpan, terminator: RegExp): SourceSpan {
  const [head] = sliceSpan(text, span).split(terminator, 1);
  return createSpan(span.startIndex, (head ?? '').trimEnd().length);
}

export function sortByStartIndex<Item extends Spanned>(items: Item[]): Item[] {
  return items.toSorted((first, second) => first.span.startIndex - second.span.startIndex);
}

/** Of overlapping items, keeps the one that comes first in `items`. Returns them in text order. */
export function removeOverlaps<Item extends Spanned>(items: Item[]): Item[] {
  const disjointItems: Item[] = [];
  for (const item of items) {
    if (!disjointItems.some(({ span }) => areOverlapping(span, item.span))) {
      disjointItems.push(item);
    }
  }
  return sortByStartIndex(disjointItems);
}

/** Replaces each run of consecutive `items` that `canMerge` accepts by its merged item. */
export function mergeConsecutive<Item>(
  items: Item[],
  canMerge: (first: Item, second: Item) => boolean,
  merge: (first: Item, second: Item) => Item,
): Item[] {
  const mergedItems: Item[] = [];
  for (const item of items) {
    const previousItem = mergedItems.at(-1);
    if (previousItem && canMerge(previousItem, item)) {
      mergedItems.splice(-1, 1, merge(previousItem, item));
    } else {
      mergedItems.push(item);
    }
  }
  return mergedItems;
}

/** Overwrites the span of each item with `mask`. The length of `text` does not change. */
export function maskSpans(text: string, items: Spanned[], mask: string): string {
  let maskedText = '';
  for (const { span } of sortByStartIndex(items)) {
    maskedText += text.slice(maskedText.length, span.startIndex);
    maskedText = maskedText.padEnd(span.endIndex, mask);
  }
  return maskedText + text.slice(maskedText.length);
}
