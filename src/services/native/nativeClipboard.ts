import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../Clipboard';

export const nativeClipboard: Clipboard = {
  async readText() {
    const text = await SystemClipboard.getString();
    // The Android module stringifies the missing text of an image or a file clip.
    return text === 'null' ? '' : text;
  },

  writeText(text) {
    SystemClipboard.setString(text);
  },
};
