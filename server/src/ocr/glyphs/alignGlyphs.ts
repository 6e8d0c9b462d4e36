import { getWidth, mergeBoxes } from '../image/geometry';
import { HIGH_CONFIDENCE } from '../recognition/reading';
import type { Segment } from './findSegments';
import { MISMATCH_COST, type Glyph, type LineContext, type LinePart } from './glyph';
import { SegmentSpan, type ReplacementFinder } from './SegmentSpan';

const MAX_GLYPH_WIDTH_EM = 1.2;
const MAX_SEGMENTS_PER_GLYPH = 7;

/** A glyph's cost counts once per em of its width, and a dot counts as this wide. */
const MIN_SEGMENT_WEIGHT_EM = 0.3;

// The costs of a character without ink, and of ink without a character.
const DELETION_COST = 0.04;
const CERTAIN_LETTER_DELETION_COST = 0.1;
const INSERTION_COST = 0.01;

/** Multiplies the cost of keeping a character that Tesseract read with `HIGH_CONFIDENCE`. */
const HIGH_CONFIDENCE_FACTOR = 0.7;

/** A path that costs this much more than the best one over the same segments is not extended. */
const BEAM_WIDTH = 0.15;

interface Path {
  cost: number;
  glyphs: Glyph[];
}

function getStepCost({ segments, characters, cost, template }: Glyph, emPx: number): number {
  if (segments.length === 0) {
    return characters[0].isCertainLetter ? CERTAIN_LETTER_DELETION_COST : DELETION_COST;
  }
  const weight = segments.reduce(
    (sum, segment) => sum + Math.max(MIN_SEGMENT_WEIGHT_EM, getWidth(segment) / emPx),
    0,
  );
  if (characters.length === 0) {
    return weight * cost + INSERTION_COST;
  }
  const [{ text, confidence }] = characters;
  const isConfirmed = template?.baseCharacter === text && confidence >= HIGH_CONFIDENCE;
  return weight * cost * (isConfirmed ? HIGH_CONFIDENCE_FACTOR : 1);
}

/**
 * Whether an inserted template is next to touching letters. A glyph in an unusual form can pass for
 * itself and its neighbor, and the neighbor is then inserted a second time.
 */
function duplicatesCharacter(neighbors: Glyph[]): boolean {
  return (
    neighbors.some(({ characters }) => characters.length > 1) &&
    neighbors.some(({ characters, template }) => characters.length === 0 && template)
  );
}

/** The prefixes of `segments` that are narrow enough to be one glyph. */
function listGlyphPrefixes(segments: Segment[], emPx: number): Segment[][] {
  return segments
    .slice(0, MAX_SEGMENTS_PER_GLYPH)
    .map((_, index) => segments.slice(0, index + 1))
    .filter(
      prefix => prefix.length === 1 || getWidth(mergeBoxes(prefix)) <= MAX_GLYPH_WIDTH_EM * emPx,
    );
}

/**
 * Pairs the segments with the characters at the least total cost, as an edit distance does. Segments
 * may also be read as the template that `findReplacement` returns.
 */
export function alignGlyphs(
  line: LineContext,
  { segments, characters }: LinePart,
  findReplacement?: ReplacementFinder,
): Glyph[] {
  const { emPx } = line.metrics;
  /** The minimum-cost path by its count of segments, then by its count of characters. */
  const paths: Path[][] = Array.from({ length: segments.length + 1 }, () => []);
  paths[0][0] = { cost: 0, glyphs: [] };

  function extendPath(segmentCount: number, characterCount: number, glyph: Glyph): void {
    const path = paths[segmentCount][characterCount];
    const cost = path.cost + getStepCost(glyph, emPx);
    const nextRow = paths[segmentCount + glyph.segments.length];
    const nextCount = characterCount + glyph.characters.length;
    const hasMinCost = cost < (nextRow[nextCount]?.cost ?? Infinity);
    if (hasMinCost && !duplicatesCharacter([...path.glyphs.slice(-1), glyph])) {
      nextRow[nextCount] = { cost, glyphs: [...path.glyphs, glyph] };
    }
  }

  for (const [segmentCount, row] of paths.entries()) {
    const spans = listGlyphPrefixes(segments.slice(segmentCount), emPx).map(
      prefix => new SegmentSpan(line, prefix, findReplacement),
    );
    const minCost = row.reduce((cost, path) => Math.min(cost, path.cost), Infinity);
    const maxCost = segmentCount < segments.length ? minCost + BEAM_WIDTH : Infinity;
    // A deletion appends to `row`, and this loop then visits the new path.
    for (const [characterCount, path] of row.entries()) {
      if (path && path.cost <= maxCost) {
        const remainingCharacters = characters.slice(characterCount);
        const glyphs = spans.flatMap(span => span.proposeGlyphs(remainingCharacters));
        if (remainingCharacters.length > 0) {
          glyphs.push({ segments: [], characters: [remainingCharacters[0]], cost: MISMATCH_COST });
        }
        glyphs.forEach(glyph => extendPath(segmentCount, characterCount, glyph));
      }
    }
  }
  return paths[segments.length][characters.length].glyphs;
}
