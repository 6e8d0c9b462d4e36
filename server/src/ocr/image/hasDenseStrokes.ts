import { MAX_INK_LEVEL } from './cropText';
import type { GrayImage } from './geometry';

/** A column crosses at most three strokes of nearly every Latin letter. */
const MIN_DENSE_STROKE_COUNT = 4;

/** In line heights. One or two `g` stay below it. */
const MIN_DENSE_WIDTH = 0.3;

function countStrokes({ pixels, width }: GrayImage, x: number): number {
  let strokeCount = 0;
  let wasInk = false;
  for (let index = x; index < pixels.length; index += width) {
    const isInk = pixels[index] <= MAX_INK_LEVEL;
    if (isInk && !wasInk) {
      strokeCount++;
    }
    wasInk = isInk;
  }
  return strokeCount;
}

/** Whether a line of black text on white has the stacked strokes of Chinese characters. */
export function hasDenseStrokes(lineImage: GrayImage): boolean {
  const strokeCounts = Array.from({ length: lineImage.width }, (_, x) =>
    countStrokes(lineImage, x),
  );
  const denseWidth = strokeCounts.filter(count => count >= MIN_DENSE_STROKE_COUNT).length;
  return denseWidth >= lineImage.height * MIN_DENSE_WIDTH;
}
