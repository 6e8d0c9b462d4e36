import RNFS from 'react-native-fs';

/** react-native-fs strips `file://` from a URI but does not decode its percent escapes. */
export function getPathFromFileUri(fileUri: string): string {
  return decodeURIComponent(fileUri.replace('file://', ''));
}

/** Removes a file, or a directory with its contents. */
export async function removeIfExists(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}
