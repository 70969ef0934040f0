import type { Entry } from '../../models/Entry';
import type { Timestamp } from '../../models/Time';
import type { FileStore } from '../platform/FileStore';

/**
 * A recording that has ended and is not in a saved entry yet. iOS does not export video in the
 * background and can terminate the app there, so it is kept on disk with what recovery needs.
 */
export interface PendingRecording {
  id: string;
  entryId: string;
  /** The entry if it had never been saved, in which case it has no content. */
  draft: Entry | null;
  startedAt: Timestamp;
  clipCount: number;
}

function getRootDirectory(fileStore: FileStore): string {
  return `${fileStore.mediaDirectory}/pending-squopes`;
}

function getDirectory(fileStore: FileStore, id: string): string {
  return `${getRootDirectory(fileStore)}/${id}`;
}

function getManifestPath(fileStore: FileStore, id: string): string {
  return `${getDirectory(fileStore, id)}/manifest.json`;
}

function getClipPath(fileStore: FileStore, id: string, clipIndex: number): string {
  return `${getDirectory(fileStore, id)}/${clipIndex}.mov`;
}

export function listClipPaths(fileStore: FileStore, recording: PendingRecording): string[] {
  return Array.from({ length: recording.clipCount }, (_, index) =>
    getClipPath(fileStore, recording.id, index),
  );
}

/** Moves the clips out of the temporary directory. Skips absent ones, so it can be repeated. */
export async function savePendingRecording(
  fileStore: FileStore,
  recording: PendingRecording,
  temporaryPaths: string[],
): Promise<void> {
  const manifestPath = getManifestPath(fileStore, recording.id);
  if (!(await fileStore.getFileInfo(manifestPath))) {
    await fileStore.createDirectory(getDirectory(fileStore, recording.id));
    await fileStore.writeText(manifestPath, JSON.stringify(recording));
  }
  for (const [index, path] of temporaryPaths.entries()) {
    if (await fileStore.getFileInfo(path)) {
      await fileStore.moveFile(path, getClipPath(fileStore, recording.id, index));
    }
  }
}

export async function listPendingRecordingIds(fileStore: FileStore): Promise<string[]> {
  const files = await fileStore.listDirectory(getRootDirectory(fileStore));
  return files.map(({ name }) => name);
}

export async function readPendingRecording(
  fileStore: FileStore,
  id: string,
): Promise<PendingRecording> {
  return JSON.parse(await fileStore.readText(getManifestPath(fileStore, id)));
}

export function deletePendingRecording(fileStore: FileStore, id: string): Promise<void> {
  return fileStore.deletePath(getDirectory(fileStore, id));
}

export function deleteAllPendingRecordings(fileStore: FileStore): Promise<void> {
  return fileStore.deletePath(getRootDirectory(fileStore));
}
