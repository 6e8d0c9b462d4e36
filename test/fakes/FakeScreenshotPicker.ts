import type { ScreenshotPicker, ScreenshotPickResult } from '../../src/services/ScreenshotPicker';

export class FakeScreenshotPicker implements ScreenshotPicker {
  /** What the user does in the photo library. */
  pickResult: ScreenshotPickResult = { status: 'cancelled' };

  async pickScreenshot() {
    return this.pickResult;
  }
}
