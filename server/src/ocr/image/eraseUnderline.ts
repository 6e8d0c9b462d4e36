import { WHITE } from './cropText';
import type { GrayImage } from './geometry';

const MAX_INK_LEVEL = 190;

// In line heights.
const MIN_UNDERLINE_TOP = 0.7;
const MIN_UNDERLINE_LENGTH = 1.6;
/** Renderers break an underline at each descender, which leaves short fragments. */
const MIN_FRAGMENT_LENGTH = 0.4;

interface Run {
  left: number;
  right: number;
}

function findInkRuns({ pixels, width, height }: GrayImage, y: number, minLength: number): Run[] {
  const runs: Run[] = [];
  let left = 0;
  for (let x = 0; x <= width; x++) {
    if (x === width || pixels[y * width + x] > MAX_INK_LEVEL) {
      if (x - left >= minLength * height) {
        runs.push({ left, right: x });
      }
      left = x + 1;
    }
  }
  return runs;
}

/** Tesseract reads an underlined `q` as `g`, and an underlined `?` as `2`. */
export function eraseUnderline(lineImage: GrayImage): GrayImage {
  const { width, height } = lineImage;
  const pixels = lineImage.pixels.slice();
  for (let y = Math.ceil(height * MIN_UNDERLINE_TOP); y < height; y++) {
    if (findInkRuns(lineImage, y, MIN_UNDERLINE_LENGTH).length > 0) {
      const [first] = findInkRuns(lineImage, y, 1.05);
      for (const { left, right } of findInkRuns(lineImage, y, MIN_FRAGMENT_LENGTH)) {
        if (left >= first.left) pixels.fill(WHITE, y * width + left, y * width + right);
      }
    }
  }
  return { pixels, width, height };
}
