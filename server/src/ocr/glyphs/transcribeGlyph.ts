import { getHeight, getWidth, mergeBoxes, type Box } from '../image/geometry';
import { HAN_CHARACTER, MIN_CERTAIN_CONFIDENCE } from '../recognition/reading';
import type { Glyph } from './glyph';

/** Legible but not certain, so that a value with a replaced character is flagged. */
const REPLACEMENT_CONFIDENCE = 70;

/** A glyph within this multiple of its line's typical cost confirms what Tesseract read. */
const CONFIRMING_COST_FACTOR = 2;

/** `0` and `O` differ in little but their aspect ratio, which the features ignore. */
const MAX_ZERO_ASPECT_RATIO = 0.72;

const DIGIT = /\d/;

export interface Transcription {
  text: string;
  box: Box;
  confidence: number;
  /** In Tesseract's reading. */
  hasSpaceBefore: boolean;
  /** As in a link, where Tesseract invents spaces. */
  isReadingDoubtful: boolean;
}

function getText({ characters, template }: Glyph, box: Box): string {
  if (!template) {
    return characters.map(({ text }) => text).join('');
  }
  if (template.character === 'O' && characters.some(({ word }) => DIGIT.test(word))) {
    return getWidth(box) / getHeight(box) < MAX_ZERO_ASPECT_RATIO ? '0' : 'O';
  }
  return HAN_CHARACTER.test(template.character) ? template.character : template.baseCharacter;
}

function getConfidence({ characters, template, cost }: Glyph, typicalCost: number): number {
  const { text, confidence } = characters.at(0) ?? { text: '', confidence: 0 };
  if (template && template.baseCharacter !== text) {
    return REPLACEMENT_CONFIDENCE;
  }
  const isConfirmed = template && cost < typicalCost * CONFIRMING_COST_FACTOR;
  return isConfirmed ? Math.max(confidence, MIN_CERTAIN_CONFIDENCE) : confidence;
}

export function transcribeGlyph(glyph: Glyph, typicalCost: number): Transcription {
  const box = mergeBoxes(glyph.segments);
  return {
    text: getText(glyph, box),
    box,
    confidence: getConfidence(glyph, typicalCost),
    hasSpaceBefore: glyph.characters[0]?.hasSpaceBefore ?? false,
    isReadingDoubtful: glyph.characters.some(
      ({ confidence }) => confidence < REPLACEMENT_CONFIDENCE,
    ),
  };
}
