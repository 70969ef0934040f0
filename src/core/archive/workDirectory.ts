import { v4 as createUuid } from 'uuid';

import { AppError } from '../errors';
import type { FileStore } from '../platform/FileStore';

function getRootDirectory(fileStore: FileStore): string {
  return `${fileStore.temporaryDirectory}/archive`;
}

/** Deletes the directory when `run` rejects. After a success, the caller deletes it. */
export async function runInWorkDirectory<Result>(
  fileStore: FileStore,
  run: (workDirectory: string) => Promise<Result>,
): Promise<Result> {
  const workDirectory = `${getRootDirectory(fileStore)}/${createUuid()}`;
  await fileStore.createDirectory(workDirectory);
  try {
    return await run(workDirectory);
  } catch (error) {
    await fileStore.deletePath(workDirectory);
    throw error;
  }
}

export function deleteAllWorkDirectories(fileStore: FileStore): Promise<void> {
  return fileStore.deletePath(getRootDirectory(fileStore));
}

export async function assertFreeSpace(fileStore: FileStore, requiredBytes: number): Promise<void> {
  const freeBytes = await fileStore.getFreeSpaceBytes();
  if (requiredBytes > freeBytes) {
    throw new AppError(
      'ARCHIVE_NO_SPACE',
      `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`,
    );
  }
}
