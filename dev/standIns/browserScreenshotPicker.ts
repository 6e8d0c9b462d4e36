import { MAX_IMAGE_SIDE_PX } from '../../contract';
import {
  JPEG_QUALITY_PERCENT,
  type Screenshot,
  type ScreenshotPicker,
} from '../../src/services/ScreenshotPicker';
import { pickBrowserFile } from './pickBrowserFile';

async function compressImage(file: File): Promise<Screenshot> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const [, base64] = canvas.toDataURL('image/jpeg', JPEG_QUALITY_PERCENT / 100).split(',');
  return { base64, widthPx: canvas.width, heightPx: canvas.height };
}

export const browserScreenshotPicker: ScreenshotPicker = {
  async pickScreenshot() {
    const file = await pickBrowserFile('image/*');
    if (file === null) {
      return { status: 'cancelled' };
    }
    try {
      return { status: 'selected', screenshot: await compressImage(file) };
    } catch {
      return { status: 'unreadable' };
    }
  },
};
