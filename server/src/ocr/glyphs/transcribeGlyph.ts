import { getHeight, getWidth, mergeBoxes, type Box } from '../image/geometry';
import { HAN_CHARACTER, LETTER_OR_DIGIT, MIN_CERTAIN_CONFIDENCE } from '../recognition/reading';
import type { Glyph } from './glyph';
import type { Character } from './splitCharacters';

/** Legible but not certain, so that a value with a corrected character is flagged. */
export const CORRECTION_CONFIDENCE = 70;

/** A glyph within this multiple of its line's typical cost confirms what Tesseract read. */
const CONFIRMING_COST_FACTOR = 2;
const MAX_CONFIRMING_COST = 0.1;

/** `0` and `O` differ in little but their aspect ratio, which the features ignore. */
const MAX_ZERO_ASPECT_RATIO = 0.72;

const DIGIT = /\d/;

export interface Transcription {
  text: string;
  box: Box;
  confidence: number;
  /** In Tesseract's reading. Absent when the glyph was inserted. */
  firstCharacter?: Character;
}

function getText({ characters, template }: Glyph, box: Box): string {
  if (!template) {
    return characters
      .map(({ text, hasSpaceBefore }) => (hasSpaceBefore ? ` ${text}` : text))
      .join('')
      .trimStart();
  }
  if (template.character === 'O' && characters.some(({ word }) => DIGIT.test(word))) {
    return getWidth(box) / getHeight(box) < MAX_ZERO_ASPECT_RATIO ? '0' : 'O';
  }
  return HAN_CHARACTER.test(template.character) ? template.character : template.baseCharacter;
}

function getConfidence(
  { characters, template, cost }: Glyph,
  text: string,
  typicalCost: number,
): number {
  const { text: readText, confidence } = characters.at(0) ?? { text: '', confidence: 0 };
  const certainConfidence = Math.max(confidence, MIN_CERTAIN_CONFIDENCE);
  if (!template) {
    return confidence;
  }
  // Punctuation varies too much between fonts to make its word uncertain.
  if (!LETTER_OR_DIGIT.test(text + readText)) {
    return certainConfidence;
  }
  const isTraditionalForm = text === template.character && readText === template.baseCharacter;
  if (text !== readText && !isTraditionalForm) {
    return CORRECTION_CONFIDENCE;
  }
  const isConfirmed = cost < Math.min(typicalCost * CONFIRMING_COST_FACTOR, MAX_CONFIRMING_COST);
  return isConfirmed ? certainConfidence : confidence;
}

export function transcribeGlyph(glyph: Glyph, typicalCost: number): Transcription {
  const box = mergeBoxes(glyph.segments);
  const text = getText(glyph, box);
  return {
    text,
    box,
    confidence: getConfidence(glyph, text, typicalCost),
    firstCharacter: glyph.characters.at(0),
  };
}
