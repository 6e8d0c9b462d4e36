export type FilePickResult =
  | { status: 'selected'; text: string }
  | { status: 'cancelled' }
  | { status: 'too_large' }
  | { status: 'unreadable' };

export interface BackupFileSystem {
  /** Opens the share sheet. Android does not report reliably whether the user shared the file. */
  shareFile(fileName: string, text: string): Promise<void>;
  pickFile(maxBytes: number): Promise<FilePickResult>;
}
