import type { GrayImage } from '../image/geometry';
import type { Segment } from './findSegments';
import type { GlyphIndex, GlyphTemplate } from './GlyphIndex';
import type { LineMetrics } from './shape';
import type { Character } from './splitCharacters';

/** The cost of a glyph that resembles no template, on the scale of `getShapeDistance`. */
export const MISMATCH_COST = 0.26;

export interface LineContext {
  image: GrayImage;
  metrics: LineMetrics;
  glyphIndex: GlyphIndex;
}

/** A part of a line: its ink, and what Tesseract read in it. Either list can be empty. */
export interface LinePart {
  segments: Segment[];
  characters: Character[];
}

export interface Glyph extends LinePart {
  /** How unlike the segments and the text are. `MISMATCH_COST` when one of them is missing. */
  cost: number;
  /** Absent when the segments are touching letters, a picture or an unknown character. */
  template?: GlyphTemplate;
}
