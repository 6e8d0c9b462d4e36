import { getHeight, getWidth, mergeBoxes } from '../image/geometry';
import { HAN_CHARACTER, type Reading, type Word } from '../recognition/reading';
import { getSpacing } from './getSpacing';
import type { Glyph, LineContext } from './glyph';
import { transcribeGlyph, type Transcription } from './transcribeGlyph';

// An emoji or an icon has about the size of a Chinese character, and matches no template well.
const MIN_PICTURE_HEIGHT_EM = 0.85;
const MIN_PICTURE_WIDTH_EM = 0.45;
const MAX_PICTURE_WIDTH_EM = 1.5;
const PICTURE_COST_MARGIN = 0.16;

/** In such a word, a shape of that size is touching letters. */
const LATIN_WORD = /[A-Za-z\d]{3}|[A-Za-z][a-z]/;

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function isPicture(
  { segments, characters, cost }: Glyph,
  emPx: number,
  typicalCost: number,
): boolean {
  const box = mergeBoxes(segments);
  return (
    cost > typicalCost + PICTURE_COST_MARGIN &&
    getHeight(box) > MIN_PICTURE_HEIGHT_EM * emPx &&
    getWidth(box) > MIN_PICTURE_WIDTH_EM * emPx &&
    getWidth(box) < MAX_PICTURE_WIDTH_EM * emPx &&
    !characters.some(({ text, word }) => LETTER_OR_DIGIT.test(text) && LATIN_WORD.test(word))
  );
}

/** Drops pictures, except that one at the start of the line becomes a bullet. */
function transcribeLine(line: LineContext, glyphs: Glyph[], typicalCost: number): Transcription[] {
  return glyphs
    .filter(glyph => glyph.segments.length > 0)
    .map((glyph, index) => {
      const transcription = transcribeGlyph(glyph, typicalCost);
      return isPicture(glyph, line.metrics.emPx, typicalCost)
        ? { ...transcription, text: index === 0 ? '•' : '' }
        : transcription;
    })
    .filter(({ text }) => text !== '');
}

/** In the result, each Chinese character is a word of its own. */
export function joinGlyphs(line: LineContext, glyphs: Glyph[], typicalCost: number): Reading {
  let text = '';
  const words: Word[] = [];
  let previous: Transcription | undefined;
  for (const next of transcribeLine(line, glyphs, typicalCost)) {
    const spacing = previous ? getSpacing(line, previous, next) : '';
    const word = words.at(-1);
    if (word && spacing === '' && !HAN_CHARACTER.test(word.text + next.text)) {
      word.text += next.text;
      word.right = next.box.right;
      if (LETTER_OR_DIGIT.test(next.text)) {
        word.confidence = Math.min(word.confidence, next.confidence);
      }
    } else {
      words.push({ text: next.text, confidence: next.confidence, right: next.box.right });
    }
    text += spacing + next.text;
    previous = next;
  }
  return { text, words };
}
