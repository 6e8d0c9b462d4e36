import { getMedian } from '../getQuantiles';
import { getHeight, mergeBoxes, type Box, type GrayImage } from '../image/geometry';
import { alignGlyphs } from './alignGlyphs';
import type { LinePart } from './glyph';
import type { GlyphIndex } from './GlyphIndex';
import type { Bounds, LineMetrics } from './shape';

/** Punctuation is too small to tell the font size. */
const MIN_MEASURED_HEIGHT_EM = 0.45;

interface Sample {
  box: Box;
  /** What the reference font gives for the text in `box`. */
  bounds: Bounds;
}

function fitMetrics(samples: Sample[]): LineMetrics {
  const emPx = getMedian(
    samples.map(({ box, bounds }) => getHeight(box) / (bounds.bottom - bounds.top)),
  );
  const baselineY = getMedian(samples.map(({ box, bounds }) => box.bottom - bounds.bottom * emPx));
  return { emPx, baselineY };
}

/**
 * Estimates the metrics from the whole line, which one emoji or misread descender distorts, and then
 * from its glyphs. Returns `undefined` when the line has no ink or no known character.
 */
export function measureLine(
  image: GrayImage,
  glyphIndex: GlyphIndex,
  content: LinePart,
): LineMetrics | undefined {
  const lineBounds = glyphIndex.measureText(content.characters.map(({ text }) => text));
  if (!lineBounds || content.segments.length === 0) {
    return undefined;
  }
  const metrics = fitMetrics([{ box: mergeBoxes(content.segments), bounds: lineBounds }]);
  const samples = alignGlyphs({ image, glyphIndex, metrics }, content)
    .flatMap(({ segments, template }) =>
      template ? { box: mergeBoxes(segments), bounds: template.shape } : [],
    )
    .filter(({ bounds }) => bounds.bottom - bounds.top > MIN_MEASURED_HEIGHT_EM);
  return samples.length > 0 ? fitMetrics(samples) : metrics;
}
