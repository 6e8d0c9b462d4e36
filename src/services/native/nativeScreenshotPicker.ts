import ImageResizer from '@bam.tech/react-native-image-resizer';
import RNFS from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { MAX_IMAGE_SIDE_PX } from '../../../contract';
import {
  JPEG_QUALITY_PERCENT,
  type Screenshot,
  type ScreenshotPicker,
  type ScreenshotPickResult,
} from '../ScreenshotPicker';
import { getPathFromFileUri, removeIfExists } from './localFiles';

const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;

/** Metadata can hold a location and a device model, which must not reach the server. */
const SHOULD_KEEP_METADATA = false;

/** Re-encodes every image, because iOS labels formats that it does not recognize as JPEG. */
async function compressImage(imageUri: string): Promise<Screenshot> {
  const { path, width, height } = await ImageResizer.createResizedImage(
    imageUri,
    MAX_IMAGE_SIDE_PX,
    MAX_IMAGE_SIDE_PX,
    'JPEG',
    JPEG_QUALITY_PERCENT,
    ROTATION_DEGREES,
    DEFAULT_OUTPUT_DIRECTORY,
    SHOULD_KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  try {
    return { base64: await RNFS.readFile(path, 'base64'), widthPx: width, heightPx: height };
  } finally {
    await removeIfExists(path);
  }
}

async function pickAndCompressImage(): Promise<ScreenshotPickResult> {
  // Without `includeExtra`, both systems use a picker that needs no photo permission.
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    assetRepresentationMode: 'compatible',
  });
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'permission_denied' };
  }

  const asset = response.assets?.[0];
  // iOS reports an image that it failed to load as an asset with a width of 0.
  if (!asset?.uri || !asset.width) {
    return { status: 'unreadable' };
  }
  try {
    return { status: 'selected', screenshot: await compressImage(asset.uri) };
  } finally {
    // asset.uri is the picker's temporary copy, not the image in the photo library.
    await removeIfExists(getPathFromFileUri(asset.uri));
  }
}

export function createNativeScreenshotPicker(): ScreenshotPicker {
  let isPicking = false;

  return {
    async pickScreenshot() {
      // The native module keeps one callback, so a second call would leave the first unsettled.
      if (isPicking) {
        return { status: 'cancelled' };
      }
      isPicking = true;
      try {
        return await pickAndCompressImage();
      } catch {
        return { status: 'unreadable' };
      } finally {
        isPicking = false;
      }
    },
  };
}
