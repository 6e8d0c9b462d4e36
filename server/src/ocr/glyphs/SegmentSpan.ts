import { getWidth, mergeBoxes } from '../image/geometry';
import { ACCENTED_LETTER } from '../recognition/reading';
import { mergeSegments, type Segment } from './findSegments';
import { MISMATCH_COST, type Glyph, type LineContext } from './glyph';
import type { GlyphTemplate, TemplateMatch } from './GlyphIndex';
import { getBoundsDistance, measureShape, type Shape } from './shape';
import type { Character } from './splitCharacters';

/** Segments are not compared with a character whose width differs by more, which saves time. */
const MAX_WIDTH_DIFFERENCE_EM = 0.25;

/** More than a matching template costs, and less than a wrong one. */
const TOUCHING_LETTERS_COST = 0.1;
/** The width of touching letters, relative to the sum of their templates' widths. */
const TOUCHING_WIDTH_FACTOR = 1.09;
const MIN_LETTER_PITCH_EM = 0.3;

/** Within each group, fonts differ more than the characters do. */
const FONT_DEPENDENT_GROUPS = ['Ili|', '0123456789', '一—–-'];

export type ReplacementFinder = (shape: Shape) => TemplateMatch | undefined;

/** Where this is false, a change costs a deletion and an insertion, so it needs stronger evidence. */
function canReplace(
  { text, isCertainLetter }: Character,
  { baseCharacter }: GlyphTemplate,
): boolean {
  return isCertainLetter
    ? ACCENTED_LETTER.test(baseCharacter)
    : !FONT_DEPENDENT_GROUPS.some(group => group.includes(text) && group.includes(baseCharacter));
}

/** Consecutive segments that may form one glyph. */
export class SegmentSpan {
  private readonly widthEm: number;
  private readonly replacement?: TemplateMatch;
  private cachedShape?: Shape;

  constructor(
    private readonly line: LineContext,
    private readonly segments: Segment[],
    findReplacement?: ReplacementFinder,
  ) {
    this.widthEm = getWidth(mergeBoxes(segments)) / line.metrics.emPx;
    this.replacement = findReplacement?.(this.getShape());
  }

  /** Every way to pair the span with a prefix of `characters`, the empty prefix included. */
  proposeGlyphs(characters: Character[]): Glyph[] {
    const { segments, replacement } = this;
    const character = characters.at(0);
    const glyphs = character ? [this.matchCharacter(character)] : [];
    if (segments.length === 1) {
      glyphs.push({ segments, characters: [], cost: MISMATCH_COST });
      const maxCount = Math.min(this.widthEm / MIN_LETTER_PITCH_EM + 1, characters.length);
      for (let count = 2; count <= maxCount; count++) {
        glyphs.push(this.matchTouchingLetters(characters.slice(0, count)));
      }
    }
    if (replacement) {
      glyphs.push({ segments, characters: [], ...replacement });
      if (character && canReplace(character, replacement.template)) {
        glyphs.push({ segments, characters: [character], ...replacement });
      }
    }
    return glyphs;
  }

  private getShape(): Shape {
    const { image, metrics } = this.line;
    this.cachedShape ??= measureShape(image, mergeSegments(this.segments), metrics);
    return this.cachedShape;
  }

  private matchCharacter(character: Character): Glyph {
    const { glyphIndex } = this.line;
    const hasSimilarWidth = glyphIndex
      .getTemplates(character.text)
      .some(({ shape }) => Math.abs(shape.width - this.widthEm) < MAX_WIDTH_DIFFERENCE_EM);
    const match =
      hasSimilarWidth || this.segments.length === 1
        ? glyphIndex.matchCharacter(this.getShape(), character.text, MISMATCH_COST)
        : undefined;
    return { segments: this.segments, characters: [character], cost: MISMATCH_COST, ...match };
  }

  /** Letters that touch cannot be compared one by one, so only their joint bounds are. */
  private matchTouchingLetters(characters: Character[]): Glyph {
    const { segments } = this;
    const bounds = this.line.glyphIndex.measureText(characters.map(({ text }) => text));
    if (!bounds) {
      return { segments, characters, cost: MISMATCH_COST };
    }
    const heightCost = getBoundsDistance(this.getShape(), { ...bounds, width: this.widthEm });
    const widthCost = ((bounds.width * TOUCHING_WIDTH_FACTOR) / this.widthEm - 1) ** 2;
    return { segments, characters, cost: TOUCHING_LETTERS_COST + heightCost + widthCost };
  }
}
