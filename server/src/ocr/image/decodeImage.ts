import sharp from 'sharp';
import { RequestError } from '../../RequestError';
import type { GrayImage } from './geometry';

/** Admits the app's 1600 x 1600 and an unscaled phone screenshot. */
const MAX_PIXEL_COUNT = 5_000_000;

/** The width of one phone screen as the app uploads it. Narrower images are enlarged to it. */
const MIN_WORKING_WIDTH_PX = 739;
const MAX_WORKING_HEIGHT_PX = Math.floor(MAX_PIXEL_COUNT / MIN_WORKING_WIDTH_PX);

// Uploads are untrusted, so no decoder but JPEG's is reachable.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
// The operation cache would retain uploads after their requests end.
sharp.cache(false);

interface DecodedImage {
  image: GrayImage;
  originalWidth: number;
}

function throwUndecodableError(): never {
  throw new RequestError('unreadable_image', 'imageBase64 is not a complete JPEG image');
}

export async function decodeImage(jpeg: Buffer): Promise<DecodedImage> {
  // The pixel limit is checked below, on the header alone, to give a specific error.
  const decoder = sharp(jpeg, { autoOrient: true, limitInputPixels: false });
  const { width, height } = (await decoder.metadata().catch(throwUndecodableError)).autoOrient;
  if (width * height > MAX_PIXEL_COUNT) {
    throw new RequestError(
      'payload_too_large',
      `The image has ${width} x ${height} pixels; the limit is ${MAX_PIXEL_COUNT}`,
    );
  }
  const { data, info } = await decoder
    .grayscale()
    .resize(Math.max(width, MIN_WORKING_WIDTH_PX), MAX_WORKING_HEIGHT_PX, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUndecodableError);
  return { image: { pixels: data, width: info.width, height: info.height }, originalWidth: width };
}
