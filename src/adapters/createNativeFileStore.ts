import * as fs from '@dr.pogodin/react-native-fs';

import { AppError, type ErrorCode } from '../core/errors';
import type { FileInfo, FileStore } from '../core/platform/FileStore';

/** The library rejects with `code` set to `<NSError domain>:<NSError code>` or an errno name. */
const ERROR_CODES: Record<string, ErrorCode> = {
  ENOENT: 'FILE_MISSING',
  'NSCocoaErrorDomain:4': 'FILE_MISSING', // NSFileNoSuchFileError
  'NSCocoaErrorDomain:260': 'FILE_MISSING', // NSFileReadNoSuchFileError
  'NSCocoaErrorDomain:640': 'DISK_FULL', // NSFileWriteOutOfSpaceError
  'NSPOSIXErrorDomain:28': 'DISK_FULL', // ENOSPC
};

/** A write that fails with less free space than this is attributed to a full disk. */
const LOW_FREE_SPACE_BYTES = 50_000_000;

function translateError(error: unknown, operationName: string): AppError {
  const nativeCode = error instanceof Error && 'code' in error ? String(error.code) : 'unknown';
  const message = `${operationName} failed with code ${nativeCode}`;
  return new AppError(ERROR_CODES[nativeCode] ?? 'FILE_FAILED', message, { cause: error });
}

async function runOperation<Result>(
  operationName: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw translateError(error, operationName);
  }
}

async function getFreeSpaceBytes(): Promise<number> {
  const { freeSpace } = await runOperation('getFSInfo', fs.getFSInfo);
  return freeSpace;
}

/** `writeFile` and `appendFile` drop the NSError, so their code does not give the cause. */
async function runWrite(path: string, write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    const freeSpaceBytes = await getFreeSpaceBytes();
    throw new AppError(
      freeSpaceBytes < LOW_FREE_SPACE_BYTES ? 'DISK_FULL' : 'FILE_FAILED',
      `write to ${path} failed with freeSpaceBytes ${freeSpaceBytes}`,
      { cause: error },
    );
  }
}

async function deleteExistingPath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** NSFileManager refuses to overwrite. `stat` keeps the destination if the source is missing. */
async function clearDestination(sourcePath: string, destinationPath: string): Promise<void> {
  await fs.stat(sourcePath);
  await deleteExistingPath(destinationPath);
}

function toFileInfo(name: string, item: Pick<fs.StatResultT, 'size' | 'isDirectory'>): FileInfo {
  return { name, isDirectory: item.isDirectory(), sizeBytes: item.size };
}

export function createNativeFileStore(): FileStore {
  return {
    mediaDirectory: `${fs.LibraryDirectoryPath}/Application Support/Media`,
    // NSTemporaryDirectory() ends with a slash.
    temporaryDirectory: fs.TemporaryDirectoryPath.replace(/\/$/, ''),
    getFileInfo: (path) =>
      runOperation(`stat ${path}`, async () => {
        if (!(await fs.exists(path))) return null;
        return toFileInfo(path.slice(path.lastIndexOf('/') + 1), await fs.stat(path));
      }),
    listDirectory: (path) =>
      runOperation(`readDir ${path}`, async () => {
        if (!(await fs.exists(path))) return [];
        return (await fs.readDir(path)).map((item) => toFileInfo(item.name, item));
      }),
    createDirectory: (path) => runOperation(`mkdir ${path}`, () => fs.mkdir(path)),
    moveFile: (sourcePath, destinationPath) =>
      runOperation(`moveFile ${sourcePath} to ${destinationPath}`, async () => {
        await clearDestination(sourcePath, destinationPath);
        await fs.moveFile(sourcePath, destinationPath);
      }),
    copyFile: (sourcePath, destinationPath) =>
      runOperation(`copyFile ${sourcePath} to ${destinationPath}`, async () => {
        await clearDestination(sourcePath, destinationPath);
        await fs.copyFile(sourcePath, destinationPath);
      }),
    deletePath: (path) => runOperation(`unlink ${path}`, () => deleteExistingPath(path)),
    readText: (path) => runOperation(`readFile ${path}`, () => fs.readFile(path, 'utf8')),
    readBase64: (path) => runOperation(`readFile ${path}`, () => fs.readFile(path, 'base64')),
    writeText: (path, text) => runWrite(path, () => fs.writeFile(path, text, 'utf8')),
    appendText: (path, text) => runWrite(path, () => fs.appendFile(path, text, 'utf8')),
    getFreeSpaceBytes,
    getFileUri: async (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`,
  };
}
