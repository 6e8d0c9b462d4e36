import { HAN_CHARACTER, LETTER_OR_DIGIT, type Reading, type Word } from '../recognition/reading';
import { getSpacing } from './getSpacing';
import type { Glyph, LineContext } from './glyph';
import { isPicture } from './isPicture';
import { CORRECTION_CONFIDENCE, transcribeGlyph, type Transcription } from './transcribeGlyph';

/** Whether the glyph is a deleted letter or digit, or ink that was read as nothing. */
function isOmission({ segments, characters, template }: Glyph): boolean {
  return segments.length === 0
    ? LETTER_OR_DIGIT.test(characters[0].text)
    : characters.length === 0 && !template;
}

/** Drops pictures, except that one at the start of the line becomes a bullet. */
function transcribeLine(line: LineContext, glyphs: Glyph[], typicalCost: number): Transcription[] {
  const firstInkIndex = glyphs.findIndex(glyph => glyph.segments.length > 0);
  return glyphs.flatMap((glyph, index) => {
    if (glyph.segments.length === 0) {
      return [];
    }
    const transcription = transcribeGlyph(glyph, typicalCost);
    if (isPicture(glyph, line.metrics.emPx, typicalCost)) {
      transcription.text = index === firstInkIndex ? '•' : '';
    }
    if (glyphs.slice(Math.max(0, index - 1), index + 2).some(isOmission)) {
      transcription.confidence = Math.min(transcription.confidence, CORRECTION_CONFIDENCE);
    }
    return transcription.text === '' ? [] : transcription;
  });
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
      word.confidence = Math.min(word.confidence, next.confidence);
    } else {
      words.push({ text: next.text, confidence: next.confidence, right: next.box.right });
    }
    text += spacing + next.text;
    previous = next;
  }
  return { text, words };
}
