import type { BackupFileSystem } from '../../src/services/BackupFileSystem';
import { pickBrowserFile } from './pickBrowserFile';

/** A download stands in for the share sheet. */
export const browserBackupFileSystem: BackupFileSystem = {
  async shareFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text]));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },

  async pickFile(maxBytes) {
    const file = await pickBrowserFile('*/*');
    if (file === null) {
      return { status: 'cancelled' };
    }
    return file.size > maxBytes
      ? { status: 'too_large' }
      : { status: 'selected', text: await file.text() };
  },
};
