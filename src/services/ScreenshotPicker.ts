/** A JPEG whose longest side is at most MAX_IMAGE_SIDE_PX. */
export interface Screenshot {
  base64: string;
  widthPx: number;
  heightPx: number;
}

export type ScreenshotPickResult =
  | { status: 'selected'; screenshot: Screenshot }
  | { status: 'cancelled' }
  | { status: 'permission_denied' }
  | { status: 'unreadable' };

export const JPEG_QUALITY_PERCENT = 70;

export interface ScreenshotPicker {
  /** Opens the photo library and compresses the selected image. Never rejects. */
  pickScreenshot(): Promise<ScreenshotPickResult>;
}
