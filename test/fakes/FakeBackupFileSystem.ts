import type { BackupFileSystem, FilePickResult } from '../../src/services/BackupFileSystem';

export class FakeBackupFileSystem implements BackupFileSystem {
  sharedFiles: { fileName: string; text: string }[] = [];
  failsSharing = false;
  /** What the user does in the file picker. */
  pickResult: FilePickResult = { status: 'cancelled' };

  async shareFile(fileName: string, text: string) {
    if (this.failsSharing) {
      throw new Error(`Cannot write "${fileName}": no space left on device`);
    }
    this.sharedFiles.push({ fileName, text });
  }

  async pickFile(maxBytes: number): Promise<FilePickResult> {
    const isTooLarge =
      this.pickResult.status === 'selected' &&
      new TextEncoder().encode(this.pickResult.text).length > maxBytes;
    return isTooLarge ? { status: 'too_large' } : this.pickResult;
  }
}
