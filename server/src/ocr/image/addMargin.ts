import { WHITE } from './cropText';
import type { GrayImage } from './geometry';

export function addMargin(image: GrayImage, marginPx: number): GrayImage {
  const width = image.width + 2 * marginPx;
  const height = image.height + 2 * marginPx;
  const pixels = new Uint8Array(width * height).fill(WHITE);
  for (let y = 0; y < image.height; y++) {
    const row = image.pixels.subarray(y * image.width, (y + 1) * image.width);
    pixels.set(row, (y + marginPx) * width + marginPx);
  }
  return { pixels, width, height };
}
