import sharp from 'sharp';
import { renderSvg } from '../../../../scripts/renderSvg';
import { createTemplate, TEMPLATE_LAYOUT } from '../createTemplate';
import { GlyphIndex } from '../GlyphIndex';

const { emPx, baselineY, originX, cellSizePx } = TEMPLATE_LAYOUT;

// `decodeImage` blocks this loader for the whole process, which test files share.
sharp.unblock({ operation: ['VipsForeignLoadSvgBuffer'] });

const SMALL_O = 'M8-14a6 7 0 0 0 0 14a6 7 0 0 0 0-14';

/** Each character's advance width and SVG path, in pixels from its origin on the baseline. */
const GLYPH_BY_CHARACTER = {
  ' ': [8, ''],
  H: [18, 'M3-20V0M15-20V0M3-10H15'],
  O: [22, 'M11-20a9 10 0 0 0 0 20a9 10 0 0 0 0-20'],
  X: [18, 'M2-20L16 0M16-20L2 0'],
  a: [16, 'M3-12Q13-17 13-9V0M13-8Q2-8 2-3Q4 3 13-3'],
  o: [16, SMALL_O],
  ö: [16, `${SMALL_O}M5-21v3M11-21v3`],
  x: [15, 'M2-14L13 0M13-14L2 0'],
  0: [15, 'M7-20a5 10 0 0 0 0 20a5 10 0 0 0 0-20'],
  1: [12, 'M2-16L8-20V0'],
  7: [16, 'M2-19H13L6 0'],
  木: [28, 'M2-16H26M14-23V2M14-15L2-1M14-15L26-1'],
  禾: [28, 'M22-23L5-20M2-13H26M14-21V2M14-12L2 0M14-12L26 0'],
  王: [28, 'M3-21H25M5-10H23M2 1H26M14-21V1'],
  门: [28, 'M5-23l3 4M4-17V2M12-21H24V1H19'],
  門: [28, 'M3 2V-22H12V-12H3M3-17H12M25-12H16V-22H25V1H20M16-17H25'],
  ɑ: [16, `${SMALL_O}M14-8V-1`],
  ꓶ: [16, 'M2-19H12L7.4 0'],
  '😊': [32, 'M16-24a14 14 0 0 0 0 28a14 14 0 0 0 0-28M11-16v4M21-16v4M9-7q7 8 14 0'],
};

/** `ɑ` is an `a` that resembles `o`, and `ꓶ` a `1` that resembles `7`. */
const CHARACTERS_WITHOUT_TEMPLATE = [' ', 'ɑ', 'ꓶ', '王', '😊'];

export function renderText(text, { strokeWidth = 2.4, letterSpacing = 0 } = {}) {
  let x = originX;
  let paths = '';
  for (const character of text) {
    const [advanceWidth, path] = GLYPH_BY_CHARACTER[character];
    paths += `<path transform="translate(${x} ${baselineY})" d="${path}"/>`;
    x += advanceWidth + letterSpacing;
  }
  const group = `<g fill="none" stroke="black" stroke-width="${strokeWidth}">${paths}</g>`;
  return renderSvg(group, x + 2 * originX, cellSizePx);
}

/** Templates are thinner than the default of `renderText`, as if from another font. */
async function renderTemplate(character) {
  const image = await renderText(character, { strokeWidth: 2 });
  const [advanceWidth] = GLYPH_BY_CHARACTER[character];
  return createTemplate({ character, image, advanceWidthEm: advanceWidth / emPx, rarity: 0 });
}

export async function createGlyphIndex() {
  const characters = Object.keys(GLYPH_BY_CHARACTER).filter(
    character => !CHARACTERS_WITHOUT_TEMPLATE.includes(character),
  );
  return new GlyphIndex(await Promise.all(characters.map(renderTemplate)));
}
