import ImageResizer from '@bam.tech/react-native-image-resizer';
import RNFS from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { createNativeScreenshotPicker } from '../nativeScreenshotPicker';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-fs', () => ({ exists: jest.fn(), readFile: jest.fn(), unlink: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

function pickScreenshot() {
  return createNativeScreenshotPicker().pickScreenshot();
}

beforeEach(() => {
  jest.resetAllMocks();
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///cache/picked%20image.png', width: 1170, height: 2532 }],
  });
  ImageResizer.createResizedImage.mockResolvedValue({
    path: '/cache/resized.jpg',
    width: 739,
    height: 1600,
  });
  RNFS.exists.mockResolvedValue(true);
  RNFS.readFile.mockResolvedValue('/9j/4AAQ');
});

it('opens the picker for one photo, without the option that needs permission', async () => {
  await pickScreenshot();

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 1,
    assetRepresentationMode: 'compatible',
  });
});

it('compresses to 1600 px at JPEG quality 70, without metadata or upscaling', async () => {
  await pickScreenshot();

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///cache/picked%20image.png',
    1600,
    1600,
    'JPEG',
    70,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

it('returns the compressed image as base64', async () => {
  expect(await pickScreenshot()).toEqual({
    status: 'selected',
    screenshot: { base64: '/9j/4AAQ', widthPx: 739, heightPx: 1600 },
  });
  expect(RNFS.readFile).toHaveBeenCalledWith('/cache/resized.jpg', 'base64');
});

it('removes both temporary files', async () => {
  await pickScreenshot();

  expect(RNFS.unlink.mock.calls).toEqual([['/cache/resized.jpg'], ['/cache/picked image.png']]);
});

it('removes both temporary files after a read error', async () => {
  RNFS.readFile.mockRejectedValue(new Error('EIO'));

  await pickScreenshot();

  expect(RNFS.unlink).toHaveBeenCalledTimes(2);
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permission_denied'],
  [{ errorCode: 'others' }, 'unreadable'],
  [{ assets: [] }, 'unreadable'],
  [{ assets: [{ width: 1170 }] }, 'unreadable'],
  [{ assets: [{ uri: 'file:///cache/empty.jpg', width: 0, height: 0 }] }, 'unreadable'],
])('reports the response %j as %s', async (response, expectedStatus) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await pickScreenshot()).toEqual({ status: expectedStatus });
});

it('reports an image that cannot be decoded as unreadable', async () => {
  ImageResizer.createResizedImage.mockRejectedValue(new Error('Unable to load source image'));

  expect(await pickScreenshot()).toEqual({ status: 'unreadable' });
});

it('cancels a second call while the picker is open', async () => {
  const picker = createNativeScreenshotPicker();

  const results = await Promise.all([picker.pickScreenshot(), picker.pickScreenshot()]);

  expect(results.map(result => result.status)).toEqual(['selected', 'cancelled']);
});

it('opens again after a failure', async () => {
  const picker = createNativeScreenshotPicker();
  launchImageLibrary.mockRejectedValueOnce(new Error('Activity error'));
  await picker.pickScreenshot();

  expect((await picker.pickScreenshot()).status).toBe('selected');
});
