import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { MAX_IMAGE_SIDE_PX } from '../../contract';

export function readScreenshot(caseId: string): Buffer {
  return readFileSync(join(__dirname, `../../bench/corpus/screenshots/${caseId}.jpg`));
}

export function createBlankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

/** The same pseudo-random pixels on every run. */
export function createNoiseJpeg(sidePx: number): Promise<Buffer> {
  const pixels = createHash('shake256', { outputLength: sidePx * sidePx }).digest();
  return sharp(pixels, { raw: { width: sidePx, height: sidePx, channels: 1 } })
    .jpeg({ quality: 70 })
    .toBuffer();
}

/** A small file whose frame header declares a square of `sidePx`. */
export async function createJpegDeclaringSize(sidePx: number): Promise<Buffer> {
  const jpeg = await createBlankImage(8, 8).jpeg().toBuffer();
  const frameHeaderIndex = jpeg.indexOf('ffc0', 0, 'hex');
  jpeg.writeUInt16BE(sidePx, frameHeaderIndex + 5);
  jpeg.writeUInt16BE(sidePx, frameHeaderIndex + 7);
  return jpeg;
}

export function compressForUpload(screenshot: Buffer) {
  return sharp(screenshot)
    .resize(MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 70 });
}

export async function getImageWidth(image: Buffer): Promise<number> {
  return (await sharp(image).metadata()).width;
}
