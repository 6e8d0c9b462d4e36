import { Buffer } from 'node:buffer';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { serialize } from 'node:v8';
import { create as createFont, type Font } from 'fontkit';
import sharp from 'sharp';
import { foldText } from '../src/extraction/text/foldText';
import { findSegments, mergeSegments } from '../src/ocr/glyphs/findSegments';
import { TEMPLATE_FILE_NAME, type GlyphTemplate } from '../src/ocr/glyphs/GlyphIndex';
import { measureShape } from '../src/ocr/glyphs/shape';
import type { GrayImage } from '../src/ocr/image/geometry';
import { getRarity } from './getRarity';
import { CHARACTERS_BY_FONT_FILE } from './referenceFonts';

const OUTPUT_DIRECTORY = 'dist/ocr';

/** Chinese characters and full-width forms, which Tesseract reads as `foldText` writes them. */
const VARIANT_CHARACTER = /[\p{Script=Han}\uff01-\uff5e]/u;

/** The size of message text in an uploaded screenshot. */
const METRICS = { emPx: 28, baselineY: 32 };
const CELL_SIZE_PX = 44;
const ORIGIN_X = 6;
const BATCH_SIZE = 500;

async function renderCharacters(font: Font, codePoints: number[]): Promise<GrayImage[]> {
  const scale = METRICS.emPx / font.unitsPerEm;
  const paths = codePoints.map((codePoint, index) => {
    const transform = `translate(${ORIGIN_X} ${index * CELL_SIZE_PX + METRICS.baselineY}) scale(${scale} ${-scale})`;
    return `<path transform="${transform}" d="${font.glyphForCodePoint(codePoint).path.toSVG()}"/>`;
  });
  const svg = `<svg width="${CELL_SIZE_PX}" height="${CELL_SIZE_PX * paths.length}">${paths.join('')}</svg>`;
  const pixels = await sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .grayscale()
    .raw()
    .toBuffer();
  const cellLength = CELL_SIZE_PX * CELL_SIZE_PX;
  return codePoints.map((_, index) => ({
    pixels: pixels.subarray(index * cellLength, (index + 1) * cellLength),
    width: CELL_SIZE_PX,
    height: CELL_SIZE_PX,
  }));
}

function createTemplate(font: Font, codePoint: number, image: GrayImage): GlyphTemplate {
  const character = String.fromCodePoint(codePoint);
  const baseCharacter = VARIANT_CHARACTER.test(character) ? foldText(character) : character;
  const ink = mergeSegments(findSegments(image));
  const advanceWidth = font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm;
  return {
    character,
    baseCharacter,
    shape: measureShape(image, ink, METRICS),
    leftBearing: (ink.left - ORIGIN_X) / METRICS.emPx,
    rightBearing: advanceWidth - (ink.right - ORIGIN_X) / METRICS.emPx,
    rarity: getRarity(baseCharacter),
  };
}

async function createFontTemplates(
  fontFile: string,
  characterPattern: RegExp,
): Promise<GlyphTemplate[]> {
  const fontUrl = new URL(import.meta.resolve(`@fontsource/${fontFile}`));
  const font = createFont(readFileSync(fontUrl)) as Font;
  const codePoints = font.characterSet.filter(codePoint =>
    characterPattern.test(String.fromCodePoint(codePoint)),
  );
  const batches = Array.from(
    { length: Math.ceil(codePoints.length / BATCH_SIZE) },
    async (_, batchIndex) => {
      const batch = codePoints.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE);
      const images = await renderCharacters(font, batch);
      return batch.map((codePoint, index) => createTemplate(font, codePoint, images[index]));
    },
  );
  return (await Promise.all(batches)).flat();
}

const templatesByFont = await Promise.all(
  Object.entries(CHARACTERS_BY_FONT_FILE).map(([fontFile, pattern]) =>
    createFontTemplates(fontFile, pattern),
  ),
);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/${TEMPLATE_FILE_NAME}`, serialize(templatesByFont.flat()));
