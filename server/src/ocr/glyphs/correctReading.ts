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

/** Right glyphs usually cost less. A higher median means that most of the line is misread. */
const MAX_TYPICAL_COST = 0.08;

/** A corrected line with a higher median is in a font that the templates do not resemble. */
const MAX_CORRECTED_MEDIAN_COST = 0.15;

/** Keeps a picture from being replaced by whichever character is least unlike it. */
const REPLACEMENT_COST_MARGIN = 0.12;

// A glyph is searched for only when it costs this much more than is typical in its line.
const DOUBTFUL_HAN_MARGIN = 0.01;
const DOUBTFUL_LATIN_MARGIN = 0.025;

/** Tesseract does not read a Chinese character as these, though `ft` resembles one. */
const LOWER_CASE_LETTERS = /^[a-z./-]+$/;

function getMedianCost(glyphs: Glyph[]): number {
  return getMedian(glyphs.filter(glyph => glyph.segments.length > 0).map(glyph => glyph.cost));
}

function isDoubtful({ characters, cost }: Glyph, typicalCost: number): boolean {
  const isHan = characters.some(({ text }) => HAN_CHARACTER.test(text));
  return cost > typicalCost + (isHan ? DOUBTFUL_HAN_MARGIN : DOUBTFUL_LATIN_MARGIN);
}

/** Aligns each run of doubtful glyphs again, this time against all templates. */
function replaceDoubtfulGlyphs(line: LineContext, glyphs: Glyph[], typicalCost: number): Glyph[] {
  const runs: Glyph[][] = [];
  for (const glyph of glyphs) {
    const run = runs.at(-1);
    if (run && isDoubtful(run[0], typicalCost) === isDoubtful(glyph, typicalCost)) {
      run.push(glyph);
    } else {
      runs.push([glyph]);
    }
  }
  return runs.flatMap(run => {
    if (!isDoubtful(run[0], typicalCost)) {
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
  const typicalCost = Math.min(MAX_TYPICAL_COST, getMedianCost(glyphs));
  const correctedGlyphs = replaceDoubtfulGlyphs(line, glyphs, typicalCost);
  return getMedianCost(correctedGlyphs) > MAX_CORRECTED_MEDIAN_COST
    ? reading
    : joinGlyphs(line, correctedGlyphs, typicalCost);
}
