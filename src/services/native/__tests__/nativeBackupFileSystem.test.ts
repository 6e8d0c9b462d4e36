import { TurboModuleRegistry } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

// Only the picker's native module is replaced, so its own error codes and file types are in use.
const documentPicker = { pick: jest.fn(), keepLocalCopy: jest.fn() };
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(documentPicker);
const { nativeBackupFileSystem } = require('../nativeBackupFileSystem');

const MAX_BYTES = 1000;

beforeEach(() => {
  jest.resetAllMocks();
  RNFS.exists.mockResolvedValue(true);
  RNFS.stat.mockResolvedValue({ size: MAX_BYTES });
  RNFS.readFile.mockResolvedValue('{"company":"下一面"}');
  documentPicker.pick.mockResolvedValue([{ uri: 'content://documents/7', size: MAX_BYTES }]);
  documentPicker.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/local%20copy/backup.json' },
  ]);
});

describe('shareFile', () => {
  it('writes the text to the cache directory as UTF-8', async () => {
    await nativeBackupFileSystem.shareFile('backup.json', '{}');

    expect(RNFS.writeFile).toHaveBeenCalledWith('/cache/export/backup.json', '{}', 'utf8');
  });

  it('shares a JSON file URL and does not fail on cancel', async () => {
    await nativeBackupFileSystem.shareFile('backup 1.json', '{}');

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/export/backup%201.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  it('removes the previous export before writing, and keeps the new one', async () => {
    const operations = [];
    RNFS.unlink.mockImplementation(path => operations.push(`unlink ${path}`));
    RNFS.mkdir.mockImplementation(path => operations.push(`mkdir ${path}`));
    RNFS.writeFile.mockImplementation(path => operations.push(`write ${path}`));

    await nativeBackupFileSystem.shareFile('backup.json', '{}');

    expect(operations).toEqual([
      'unlink /cache/export',
      'mkdir /cache/export',
      'write /cache/export/backup.json',
    ]);
  });

  it('removes nothing at the first export', async () => {
    RNFS.exists.mockResolvedValue(false);

    await nativeBackupFileSystem.shareFile('backup.json', '{}');

    expect(RNFS.unlink).not.toHaveBeenCalled();
  });

  it('rejects without sharing when the write fails', async () => {
    RNFS.writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(nativeBackupFileSystem.shareFile('backup.json', '{}')).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });
});

describe('pickFile', () => {
  it('offers files of every type', async () => {
    await nativeBackupFileSystem.pickFile(MAX_BYTES);

    expect(documentPicker.pick).toHaveBeenCalledWith({
      mode: 'import',
      type: ['public.item'],
      allowMultiSelection: false,
      allowVirtualFiles: false,
    });
  });

  it('copies the document to the cache under an ASCII name', async () => {
    await nativeBackupFileSystem.pickFile(MAX_BYTES);

    expect(documentPicker.keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri: 'content://documents/7', fileName: 'backup.json' }],
      destination: 'cachesDirectory',
    });
  });

  it('returns the text of a file of exactly maxBytes', async () => {
    expect(await nativeBackupFileSystem.pickFile(MAX_BYTES)).toEqual({
      status: 'selected',
      text: '{"company":"下一面"}',
    });
  });

  it('reads the copy at its decoded path', async () => {
    await nativeBackupFileSystem.pickFile(MAX_BYTES);

    expect(RNFS.readFile).toHaveBeenCalledWith('/cache/local copy/backup.json', 'utf8');
  });

  it('removes the copy', async () => {
    await nativeBackupFileSystem.pickFile(MAX_BYTES);

    expect(RNFS.unlink.mock.calls).toEqual([['/cache/local copy/backup.json']]);
  });

  it('does not copy a file over maxBytes', async () => {
    documentPicker.pick.mockResolvedValue([{ uri: 'content://documents/7', size: MAX_BYTES + 1 }]);

    expect(await nativeBackupFileSystem.pickFile(MAX_BYTES)).toEqual({ status: 'too_large' });
    expect(documentPicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  it('does not read a file of unknown size whose copy is over maxBytes', async () => {
    documentPicker.pick.mockResolvedValue([{ uri: 'content://documents/7', size: null }]);
    RNFS.stat.mockResolvedValue({ size: MAX_BYTES + 1 });

    expect(await nativeBackupFileSystem.pickFile(MAX_BYTES)).toEqual({ status: 'too_large' });
    expect(RNFS.readFile).not.toHaveBeenCalled();
  });

  it.each([
    ['backup.json', 'selected'],
    ['photos.zip', 'too_large'],
  ])('reports an 11 MB document named %s as %s', async (name, expectedStatus) => {
    documentPicker.pick.mockResolvedValue([{ uri: 'content://documents/7', size: 11e6, name }]);

    expect((await nativeBackupFileSystem.pickFile(20e6)).status).toBe(expectedStatus);
  });

  // iOS can reject with a plain object instead of an Error.
  it.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['ASYNC_OP_IN_PROGRESS', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'unreadable'],
  ])('reports the error code %s as %s', async (code, expectedStatus) => {
    documentPicker.pick.mockRejectedValue({ code });

    expect(await nativeBackupFileSystem.pickFile(MAX_BYTES)).toEqual({ status: expectedStatus });
  });

  it('reports a failed copy as unreadable', async () => {
    documentPicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data' }]);

    expect(await nativeBackupFileSystem.pickFile(MAX_BYTES)).toEqual({ status: 'unreadable' });
  });

  it('reports a file that is not UTF-8 as unreadable', async () => {
    RNFS.readFile.mockRejectedValue(new Error('Invalid continuation byte'));

    expect(await nativeBackupFileSystem.pickFile(MAX_BYTES)).toEqual({ status: 'unreadable' });
  });
});
