import SystemClipboard from '@react-native-clipboard/clipboard';
import { nativeClipboard } from '../nativeClipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));

it('reads text unchanged', async () => {
  SystemClipboard.getString.mockResolvedValue(' 面试邀请\n');

  expect(await nativeClipboard.readText()).toBe(' 面试邀请\n');
});

it('reads an Android clip without text as empty', async () => {
  SystemClipboard.getString.mockResolvedValue('null');

  expect(await nativeClipboard.readText()).toBe('');
});

it('writes text unchanged', () => {
  nativeClipboard.writeText('123456789');

  expect(SystemClipboard.setString).toHaveBeenCalledWith('123456789');
});
