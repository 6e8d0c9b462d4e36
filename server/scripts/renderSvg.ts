import sharp from 'sharp';
import type { GrayImage } from '../src/ocr/image/geometry';

/** Draws the SVG `elements` on a white image of `width` by `height` pixels. */
export async function renderSvg(
  elements: string,
  width: number,
  height: number,
): Promise<GrayImage> {
  const svg = `<svg width="${width}" height="${height}">${elements}</svg>`;
  const pixels = await sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .grayscale()
    .raw()
    .toBuffer();
  return { pixels, width, height };
}
