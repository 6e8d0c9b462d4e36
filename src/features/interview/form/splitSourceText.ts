import type { ExtractionResult } from '../../../../contract';

interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Splits the whole text at its spans, which can overlap: a link contains its meeting ID. */
export function splitSourceText({ sourceText, sourceSpans }: ExtractionResult): TextSegment[] {
  const spans = Object.values(sourceSpans)
    .filter(span => span !== undefined)
    .sort((first, second) => first.startIndex - second.startIndex);
  const segments: TextSegment[] = [];
  let currentIndex = 0;

  function appendSegment(endIndex: number, isHighlighted: boolean) {
    if (endIndex > currentIndex) {
      segments.push({ text: sourceText.slice(currentIndex, endIndex), isHighlighted });
      currentIndex = endIndex;
    }
  }

  for (const { startIndex, endIndex } of spans) {
    appendSegment(startIndex, false);
    appendSegment(endIndex, true);
  }
  appendSegment(sourceText.length, false);
  return segments;
}
