import type { GrayImage } from './geometry';

/** Widens the image by `factor`, with linear interpolation. */
export function stretchImage(image: GrayImage, factor: number): GrayImage {
  const width = Math.floor((image.width - 1) * factor);
  const pixels = new Uint8Array(width * image.height);
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < width; x++) {
      const leftIndex = y * image.width + Math.floor(x / factor);
      const rightWeight = (x / factor) % 1;
      pixels[y * width + x] =
        image.pixels[leftIndex] * (1 - rightWeight) + image.pixels[leftIndex + 1] * rightWeight;
    }
  }
  return { pixels, width, height: image.height };
}
