import { v4 as createUuid } from 'uuid';

import type { FileStore } from '../platform/FileStore';
import type { Database } from '../storage/database';
import type { Unsubscribe } from '../util/emitter';
import { createTaskQueue } from '../util/taskQueue';

export interface MediaService {
  getAbsolutePath(localPath: string): string;
  /**
   * Moves a capture into the media directory under a new name, and resolves its localPath. Unless
   * a saved entry refers to the file by then, the next launch deletes it.
   */
  storeFile(sourcePath: string, extension: string): Promise<string>;
  /** Like `storeFile`, for a file whose localPath an attachment already names. */
  storeFileAs(sourcePath: string, localPath: string): Promise<void>;
  /** Deletes the files that entries referred to and no longer do. */
  deleteReleasedFiles(): Promise<void>;
  /** Also deletes staged files, so no capture or import may be in progress. */
  deleteUnreferencedFiles(): Promise<void>;
  start(): Unsubscribe;
}

export function createMediaService(database: Database, fileStore: FileStore): MediaService {
  // Serializes moves and deletions, which can name the same localPath after a restore.
  const { runTask } = createTaskQueue();

  function getAbsolutePath(localPath: string): string {
    return `${fileStore.mediaDirectory}/${localPath}`;
  }

  function storeFileAs(sourcePath: string, localPath: string): Promise<void> {
    return runTask(async () => {
      await database.query('REPLACE INTO unreferenced_files VALUES (?, TRUE)', [localPath]);
      await fileStore.createDirectory(fileStore.mediaDirectory);
      await fileStore.moveFile(sourcePath, getAbsolutePath(localPath));
    });
  }

  async function storeFile(sourcePath: string, extension: string): Promise<string> {
    const localPath = `${createUuid()}.${extension}`;
    await storeFileAs(sourcePath, localPath);
    return localPath;
  }

  function deleteFiles(includesStagedFiles: boolean): Promise<void> {
    return runTask(async () => {
      const rows = await database.query<{ local_path: string }>(
        'SELECT local_path FROM unreferenced_files WHERE ? OR NOT is_staged',
        [Number(includesStagedFiles)],
      );
      for (const { local_path: localPath } of rows) {
        await database.runTransaction(async (transaction) => {
          // The row is gone when a synced version has referred to the file again.
          const deletedRows = await transaction.query(
            `DELETE FROM unreferenced_files WHERE local_path = ? RETURNING local_path`,
            [localPath],
          );
          if (deletedRows.length > 0) await fileStore.deletePath(getAbsolutePath(localPath));
        });
      }
    });
  }

  function cleanUpInBackground(includesStagedFiles: boolean): void {
    // A file that fails to delete keeps its row, so the next cleanup retries it.
    Promise.allSettled([deleteFiles(includesStagedFiles)]);
  }

  return {
    getAbsolutePath,
    storeFile,
    storeFileAs,
    deleteReleasedFiles: () => deleteFiles(false),
    deleteUnreferencedFiles: () => deleteFiles(true),
    start() {
      cleanUpInBackground(true);
      return database.subscribe(['releasedFiles'], () => cleanUpInBackground(false));
    },
  };
}
