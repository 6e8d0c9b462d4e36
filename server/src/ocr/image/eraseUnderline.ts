import { MAX_FAINT_INK_LEVEL, WHITE } from './cropText';
import type { GrayImage } from './geometry';

// In line heights.
const MIN_UNDERLINE_TOP = 0.7;
/** Longer than any stroke of a Chinese character. */
const MIN_UNDERLINE_LENGTH = 1.6;
/** Renderers break an underline at each descender, which leaves short fragments. */
const MIN_FRAGMENT_LENGTH = 0.4;

interface Run {
  left: number;
  right: number;
}

function findInkRuns({ pixels, width, height }: GrayImage, y: number): Run[] {
  const runs: Run[] = [];
  let left = 0;
  for (let x = 0; x <= width; x++) {
    if (x === width || pixels[y * width + x] > MAX_FAINT_INK_LEVEL) {
      if (x - left >= height * MIN_FRAGMENT_LENGTH) {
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
    const runs = findInkRuns(lineImage, y);
    const startIndex = runs.findIndex(run => run.right - run.left >= height * MIN_UNDERLINE_LENGTH);
    for (const { left, right } of startIndex === -1 ? [] : runs.slice(startIndex)) {
      pixels.fill(WHITE, y * width + left, y * width + right);
    }
  }
  return { pixels, width, height };
}
