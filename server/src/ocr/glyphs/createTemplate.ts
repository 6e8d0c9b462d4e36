import { foldText } from '../../extraction/text/foldText';
import type { GrayImage } from '../image/geometry';
import { findSegments, mergeSegments } from './findSegments';
import type { GlyphTemplate } from './GlyphIndex';
import { measureShape } from './shape';

/** Where to draw a template's character. `emPx` is the size of message text in an upload. */
export const TEMPLATE_LAYOUT = { emPx: 28, baselineY: 32, originX: 6, cellSizePx: 44 };

/** Chinese characters and full-width forms, which Tesseract reads as `foldText` writes them. */
const VARIANT_CHARACTER = /[\p{Script=Han}\uff01-\uff5e]/u;

interface RenderedCharacter {
  character: string;
  /** Black on white, drawn as `TEMPLATE_LAYOUT` specifies. */
  image: GrayImage;
  advanceWidthEm: number;
  rarity: number;
}

export function createTemplate({
  character,
  image,
  advanceWidthEm,
  rarity,
}: RenderedCharacter): GlyphTemplate {
  const { emPx, originX } = TEMPLATE_LAYOUT;
  const ink = mergeSegments(findSegments(image));
  return {
    character,
    baseCharacter: VARIANT_CHARACTER.test(character) ? foldText(character) : character,
    shape: measureShape(image, ink, TEMPLATE_LAYOUT),
    leftBearing: (ink.left - originX) / emPx,
    rightBearing: advanceWidthEm - (ink.right - originX) / emPx,
    rarity,
  };
}
