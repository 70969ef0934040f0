import { BEST_SPEED, cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { throwIfAborted } from '../core/archive/cancellation';
import { AppError, type ErrorCode } from '../core/errors';
import type { ZipArchiver, ZipTaskOptions } from '../core/platform/ZipArchiver';

/** The library reports a failed read and a failed write under the same code, `ERR_UNZIP`. */
const WRITE_FAILURE_MESSAGE = 'failed to write extracted file';

function getExtractionErrorCode(error: unknown): ErrorCode {
  const isWriteFailure = error instanceof Error && error.message === WRITE_FAILURE_MESSAGE;
  return isWriteFailure ? 'ARCHIVE_WRITE_FAILED' : 'ARCHIVE_DAMAGED';
}

/**
 * The library's path traversal check compares `stringByStandardizingPath` results, and that method
 * removes `/private` only from a path that exists. Under a device's `/private/var/.../tmp`, every
 * entry would therefore be refused. `/var` is a symbolic link to the same directory.
 */
function removePrivatePrefix(path: string): string {
  return path.replace(/^\/private\/var\//, '/var/');
}

/**
 * The library's own `signal` option rejects while the native task is still writing, which would
 * race the deletion of its output. `cancel` lets the task itself reject.
 */
async function runNativeTask(
  startTask: () => Promise<string>,
  { signal, onProgress }: ZipTaskOptions,
  createError: (cause: unknown) => AppError,
): Promise<void> {
  throwIfAborted(signal);
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  signal.addEventListener('abort', cancel);
  try {
    await startTask();
  } catch (cause) {
    throwIfAborted(signal);
    throw createError(cause);
  } finally {
    signal.removeEventListener('abort', cancel);
    subscription.remove();
  }
}

export function createNativeZipArchiver(): ZipArchiver {
  return {
    async listEntries(archivePath) {
      try {
        const entries = await listContents(archivePath);
        return entries.map(({ path, size, isDirectory, isEncrypted }) => ({
          path,
          sizeBytes: size,
          isDirectory,
          isEncrypted,
        }));
      } catch (cause) {
        throw new AppError('ARCHIVE_DAMAGED', `Cannot list ${archivePath}`, { cause });
      }
    },

    extractArchive: (archivePath, outputDirectory, options) =>
      runNativeTask(
        () =>
          unzip(archivePath, removePrivatePrefix(outputDirectory), { entries: options.entryPaths }),
        options,
        (cause) =>
          new AppError(getExtractionErrorCode(cause), `Cannot extract ${archivePath}`, { cause }),
      ),

    createArchive: (inputDirectory, archivePath, options) =>
      runNativeTask(
        // Only the array form checks for cancellation between files. Most of the input is
        // compressed media, on which a higher level gains nothing.
        () => zip([inputDirectory], archivePath, BEST_SPEED),
        options,
        (cause) => new AppError('ARCHIVE_WRITE_FAILED', `Cannot write ${archivePath}`, { cause }),
      ),
  };
}
