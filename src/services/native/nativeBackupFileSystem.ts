import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type { BackupFileSystem, FilePickResult } from '../BackupFileSystem';
import { getPathFromFileUri, removeIfExists } from './localFiles';

/** react-native-share's Android FileProvider serves no app directory other than the cache. */
const EXPORT_DIRECTORY = `${RNFS.CachesDirectoryPath}/export`;

const LOCAL_COPY_FILE_NAME = 'backup.json';

/** A video or an archive can be under maxBytes and still exhaust memory while it is decoded. */
const MAX_BYTES_WITHOUT_JSON_EXTENSION = 10 * 1024 * 1024;

/** IN_PROGRESS is a second tap while the picker is open; the first call still gets the file. */
function isCancellation(error: unknown): boolean {
  return (
    isErrorWithCode(error) &&
    (error.code === errorCodes.OPERATION_CANCELED || error.code === errorCodes.IN_PROGRESS)
  );
}

async function readDocument(documentUri: string, maxBytes: number): Promise<FilePickResult> {
  const [localCopy] = await keepLocalCopy({
    files: [{ uri: documentUri, fileName: LOCAL_COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (localCopy.status === 'error') {
    return { status: 'unreadable' };
  }

  const path = getPathFromFileUri(localCopy.localUri);
  try {
    // A cloud provider may not know a document's size before it is downloaded.
    const { size } = await RNFS.stat(path);
    if (size > maxBytes) {
      return { status: 'too_large' };
    }
    return { status: 'selected', text: await RNFS.readFile(path, 'utf8') };
  } finally {
    await removeIfExists(path);
  }
}

export const nativeBackupFileSystem: BackupFileSystem = {
  async shareFile(fileName, text) {
    // The receiving app can read the file after the sheet closes, so the next export removes it.
    await removeIfExists(EXPORT_DIRECTORY);
    await RNFS.mkdir(EXPORT_DIRECTORY);
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await RNFS.writeFile(path, text, 'utf8');
    await Share.open({
      url: `file://${encodeURI(path)}`,
      type: 'application/json',
      failOnCancel: false,
    });
  },

  async pickFile(maxBytes) {
    try {
      // Android can type a .json file as binary or plain text, and a JSON filter then disables it.
      const [pickedFile] = await pick({ mode: 'import', type: [types.allFiles] });
      const hasJsonExtension = pickedFile.name?.toLowerCase().endsWith('.json');
      const limitBytes = hasJsonExtension
        ? maxBytes
        : Math.min(maxBytes, MAX_BYTES_WITHOUT_JSON_EXTENSION);
      if (pickedFile.size !== null && pickedFile.size > limitBytes) {
        return { status: 'too_large' };
      }
      return await readDocument(pickedFile.uri, limitBytes);
    } catch (error) {
      return { status: isCancellation(error) ? 'cancelled' : 'unreadable' };
    }
  },
};
