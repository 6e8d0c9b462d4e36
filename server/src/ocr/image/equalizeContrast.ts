import { MAX_FAINT_INK_LEVEL, WHITE } from './cropText';
import type { GrayImage } from './geometry';

function getDarkestLevels({ pixels, width }: GrayImage): Uint8Array {
  const levelByColumn = new Uint8Array(width).fill(WHITE);
  pixels.forEach((level, index) => {
    levelByColumn[index % width] = Math.min(levelByColumn[index % width], level);
  });
  return levelByColumn;
}

/** Makes every glyph black, also in a gray label or a colored link beside darker text. */
export function equalizeContrast(lineImage: GrayImage): GrayImage {
  const { pixels, width, height } = lineImage;
  const levelByColumn = getDarkestLevels(lineImage);
  const gainByColumn = new Float64Array(width).fill(1);
  let left = 0;
  for (let x = 0; x <= width; x++) {
    if (x === width || levelByColumn[x] > MAX_FAINT_INK_LEVEL) {
      const glyphLevel = Math.min(...levelByColumn.subarray(left, x));
      gainByColumn.fill(WHITE / (WHITE - glyphLevel), left, x);
      left = x + 1;
    }
  }
  return {
    pixels: pixels.map((level, index) => WHITE - (WHITE - level) * gainByColumn[index % width]),
    width,
    height,
  };
}
