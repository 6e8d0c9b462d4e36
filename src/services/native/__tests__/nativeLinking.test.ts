import { Linking, Platform } from 'react-native';
import { nativeLinking } from '../nativeLinking';

beforeEach(() => {
  jest.resetAllMocks();
});

it('opens a URL unchanged, even when canOpenURL denies it', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await nativeLinking.openUrl('https://teams.example.com/l/19%3ameeting');

  expect(Linking.openURL).toHaveBeenCalledWith('https://teams.example.com/l/19%3ameeting');
});

it('rejects when no app can open the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  await expect(nativeLinking.openUrl('https://example.com')).rejects.toThrow('No Activity found');
});

it.each([
  ['android', 'geo:0,0?q=5th%20%26%20Main%20%232'],
  ['ios', 'https://maps.apple.com/?q=5th%20%26%20Main%20%232'],
])('searches the %s map app for the encoded address', async (platform, expectedUrl) => {
  Platform.OS = platform;

  await nativeLinking.openMap('5th & Main #2');

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it("opens the app's settings", async () => {
  await nativeLinking.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
