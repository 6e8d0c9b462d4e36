import { getMedian } from '../getQuantiles';
import { addMargin } from '../image/addMargin';
import { equalizeContrast } from '../image/equalizeContrast';
import type { GrayImage } from '../image/geometry';
import { HAN_CHARACTER, type Reading } from '../recognition/reading';
import { alignGlyphs } from './alignGlyphs';
import { findSegments } from './findSegments';
import type { Glyph, LineContext } from './glyph';
import type { GlyphIndex } from './GlyphIndex';
import { joinGlyphs } from './joinGlyphs';
import { measureLine } from './measureLine';
import { splitCharacters } from './splitCharacters';

/** Keeps the pixels around the ink, and their neighbors, inside the image. */
const MARGIN_PX = 2;

/** Correctly read glyphs usually cost less. A higher median means that most glyphs are misread. */
const MAX_TYPICAL_COST = 0.08;

/** A corrected line with a higher median is in a font that the templates do not resemble. */
const MAX_CORRECTED_MEDIAN_COST = 0.15;

// A longer line is searched only when this share of its glyphs matches Tesseract's reading.
const MAX_SHORT_LINE_GLYPH_COUNT = 8;
const MIN_MATCH_RATIO = 0.3;

/** Keeps a picture from being replaced by whichever character is least unlike it. */
const REPLACEMENT_COST_MARGIN = 0.12;

// A glyph is searched for only when it costs this much more than is typical in its line.
const HIGH_COST_HAN_MARGIN = 0.01;
const HIGH_COST_LATIN_MARGIN = 0.025;

/** A run of these is compared with Latin templates only, because `ft` resembles `仪`. */
const LOWER_CASE_LETTERS = /^[a-z./-]+$/;

function getMedianCost(glyphs: Glyph[]): number {
  return getMedian(glyphs.filter(glyph => glyph.segments.length > 0).map(glyph => glyph.cost));
}

/** Searching all templates for every glyph of a texture or of another script would take seconds. */
function isInUnknownScript(glyphs: Glyph[]): boolean {
  const matchCount = glyphs.filter(
    ({ template, cost }) => template && cost <= MAX_CORRECTED_MEDIAN_COST,
  ).length;
  return glyphs.length > MAX_SHORT_LINE_GLYPH_COUNT && matchCount < glyphs.length * MIN_MATCH_RATIO;
}

function hasHighCost({ characters, cost }: Glyph, typicalCost: number): boolean {
  const isHan = characters.some(({ text }) => HAN_CHARACTER.test(text));
  return cost > typicalCost + (isHan ? HIGH_COST_HAN_MARGIN : HIGH_COST_LATIN_MARGIN);
}

/** Aligns each run of high-cost glyphs again, this time against all templates. */
function replaceHighCostGlyphs(line: LineContext, glyphs: Glyph[], typicalCost: number): Glyph[] {
  const runs: Glyph[][] = [];
  for (const glyph of glyphs) {
    const run = runs.at(-1);
    if (run && hasHighCost(run[0], typicalCost) === hasHighCost(glyph, typicalCost)) {
      run.push(glyph);
    } else {
      runs.push([glyph]);
    }
  }
  return runs.flatMap(run => {
    if (!hasHighCost(run[0], typicalCost)) {
      return run;
    }
    const segments = run.flatMap(glyph => glyph.segments);
    const characters = run.flatMap(glyph => glyph.characters);
    const worstCost = Math.max(...run.map(glyph => glyph.cost));
    const maxCost = Math.min(worstCost, 2 * typicalCost + REPLACEMENT_COST_MARGIN);
    const isLatin = LOWER_CASE_LETTERS.test(characters.map(({ text }) => text).join(''));
    return alignGlyphs(line, { segments, characters }, shape =>
      isLatin
        ? line.glyphIndex.findLatinReplacement(shape, maxCost)
        : line.glyphIndex.findReplacement(shape, maxCost),
    );
  });
}

/**
 * Tesseract guesses from context, knows 5,000 Simplified characters and no accents, and often drops
 * a space or a narrow character. This compares its reading with the glyphs in `lineImage`.
 */
export function correctReading(
  reading: Reading,
  lineImage: GrayImage,
  glyphIndex: GlyphIndex,
): Reading {
  const image = addMargin(equalizeContrast(lineImage), MARGIN_PX);
  const content = { segments: findSegments(image), characters: splitCharacters(reading) };
  const metrics = measureLine(image, glyphIndex, content);
  if (!metrics) {
    return reading;
  }
  const line = { image, glyphIndex, metrics };
  const glyphs = alignGlyphs(line, content);
  if (isInUnknownScript(glyphs)) {
    return reading;
  }
  const typicalCost = Math.min(MAX_TYPICAL_COST, getMedianCost(glyphs));
  const correctedGlyphs = replaceHighCostGlyphs(line, glyphs, typicalCost);
  return getMedianCost(correctedGlyphs) > MAX_CORRECTED_MEDIAN_COST
    ? reading
    : joinGlyphs(line, correctedGlyphs, typicalCost);
}
