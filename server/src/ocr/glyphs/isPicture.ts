import { getHeight, getWidth, mergeBoxes } from '../image/geometry';
import { HAN_CHARACTER, HIGH_CONFIDENCE, LETTER_OR_DIGIT } from '../recognition/reading';
import type { Glyph } from './glyph';
import type { Character } from './splitCharacters';

const MIN_HEIGHT_EM = 0.85;
const MIN_WIDTH_EM = 0.45;
const MAX_WIDTH_EM = 1.5;
const COST_MARGIN = 0.16;

/** In such a word, a shape of that size is touching letters. */
const LATIN_WORD = /[A-Za-z\d]{3}|[A-Za-z][a-z]/;

function isText({ text, word, confidence }: Character): boolean {
  return HAN_CHARACTER.test(text)
    ? confidence >= HIGH_CONFIDENCE
    : (LETTER_OR_DIGIT.test(text) || text === '@') && LATIN_WORD.test(word);
}

/** An emoji or an icon has about the size of a Chinese character, and matches no template well. */
export function isPicture(
  { segments, characters, cost }: Glyph,
  emPx: number,
  typicalCost: number,
): boolean {
  const box = mergeBoxes(segments);
  return (
    cost > typicalCost + COST_MARGIN &&
    getHeight(box) > MIN_HEIGHT_EM * emPx &&
    getWidth(box) > MIN_WIDTH_EM * emPx &&
    getWidth(box) < MAX_WIDTH_EM * emPx &&
    !characters.some(isText)
  );
}
