import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { serialize } from 'node:v8';
import { create as createFont, type Font } from 'fontkit';
import { createTemplate, TEMPLATE_LAYOUT } from '../src/ocr/glyphs/createTemplate';
import { TEMPLATE_FILE_NAME, type GlyphTemplate } from '../src/ocr/glyphs/GlyphIndex';
import type { GrayImage } from '../src/ocr/image/geometry';
import { getRarity } from './getRarity';
import { CHARACTER_PATTERN_BY_FONT_FILE } from './referenceFonts';
import { renderSvg } from './renderSvg';

const OUTPUT_DIRECTORY = 'dist/ocr';

const BATCH_SIZE = 500;

async function renderCharacters(font: Font, codePoints: number[]): Promise<GrayImage[]> {
  const { emPx, baselineY, originX, cellSizePx } = TEMPLATE_LAYOUT;
  const scale = emPx / font.unitsPerEm;
  const paths = codePoints.map((codePoint, index) => {
    const transform = `translate(${originX} ${index * cellSizePx + baselineY}) scale(${scale} ${-scale})`;
    return `<path transform="${transform}" d="${font.glyphForCodePoint(codePoint).path.toSVG()}"/>`;
  });
  const { pixels } = await renderSvg(paths.join(''), cellSizePx, cellSizePx * paths.length);
  const cellLength = cellSizePx * cellSizePx;
  return codePoints.map((_, index) => ({
    pixels: pixels.subarray(index * cellLength, (index + 1) * cellLength),
    width: cellSizePx,
    height: cellSizePx,
  }));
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
      return batch.map((codePoint, index) => {
        const character = String.fromCodePoint(codePoint);
        return createTemplate({
          character,
          image: images[index],
          advanceWidthEm: font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm,
          rarity: getRarity(character),
        });
      });
    },
  );
  return (await Promise.all(batches)).flat();
}

const templatesByFont = await Promise.all(
  Object.entries(CHARACTER_PATTERN_BY_FONT_FILE).map(([fontFile, pattern]) =>
    createFontTemplates(fontFile, pattern),
  ),
);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/${TEMPLATE_FILE_NAME}`, serialize(templatesByFont.flat()));
