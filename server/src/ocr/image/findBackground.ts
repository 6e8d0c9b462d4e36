import type { GrayImage } from './geometry';

export const FOREGROUND = -1;

/** A pixel within this many gray levels of an adjacent background belongs to it. */
export const BACKGROUND_TOLERANCE = 28;

/** Wider than a stroke of bold text, narrower than the padding of a chat bubble. */
const SEED_SIZE_PX = 12;
const SEED_TOLERANCE = 5;

function isUniformBlock({ pixels, width }: GrayImage, startIndex: number): boolean {
  for (let y = 0; y < SEED_SIZE_PX; y++) {
    for (let x = 0; x < SEED_SIZE_PX; x++) {
      if (Math.abs(pixels[startIndex + y * width + x] - pixels[startIndex]) > SEED_TOLERANCE) {
        return false;
      }
    }
  }
  return true;
}

export function visitNeighbors(
  { pixels, width }: GrayImage,
  index: number,
  visitPixel: (neighborIndex: number, index: number) => void,
): void {
  const x = index % width;
  if (x > 0) {
    visitPixel(index - 1, index);
  }
  if (x < width - 1) {
    visitPixel(index + 1, index);
  }
  if (index >= width) {
    visitPixel(index - width, index);
  }
  if (index + width < pixels.length) {
    visitPixel(index + width, index);
  }
}

/**
 * Returns each pixel's background gray level, or `FOREGROUND`. The background is flood-filled
 * from every uniform block, so each bubble, card and bar gets its own level.
 */
export function findBackground(image: GrayImage): Int16Array {
  const { pixels, width, height } = image;
  const levels = new Int16Array(pixels.length).fill(FOREGROUND);
  const queue = new Int32Array(pixels.length);
  let queueLength = 0;

  for (let y = 0; y + SEED_SIZE_PX <= height; y += SEED_SIZE_PX) {
    for (let x = 0; x + SEED_SIZE_PX <= width; x += SEED_SIZE_PX) {
      const index = y * width + x;
      if (isUniformBlock(image, index)) {
        levels[index] = pixels[index];
        queue[queueLength++] = index;
      }
    }
  }

  function fillPixel(index: number, sourceIndex: number): void {
    const level = levels[sourceIndex];
    if (levels[index] === FOREGROUND && Math.abs(pixels[index] - level) <= BACKGROUND_TOLERANCE) {
      levels[index] = level;
      queue[queueLength++] = index;
    }
  }
  for (let queueIndex = 0; queueIndex < queueLength; queueIndex++) {
    visitNeighbors(image, queue[queueIndex], fillPixel);
  }
  return levels;
}
