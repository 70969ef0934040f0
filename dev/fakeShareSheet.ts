import { AppError } from '../src/core/errors';
import type { ShareOutcome, ShareSheet } from '../src/core/platform/ShareSheet';
import type { DevFileStore } from './fakeFileStore';

export type ShareSheetBehavior = ShareOutcome | 'failed';

export interface SharedFile {
  name: string;
  mimeType: string;
  /** A copy, because the app deletes the file after sharing it. */
  bytes: Uint8Array;
}

export interface FakeShareSheet extends ShareSheet {
  behavior: ShareSheetBehavior;
  /** The files that the user shared, oldest first. */
  readonly sharedFiles: SharedFile[];
}

export async function readSharedFile(
  fileStore: DevFileStore,
  path: string,
  mimeType: string,
): Promise<SharedFile> {
  const name = path.slice(path.lastIndexOf('/') + 1);
  return { name, mimeType, bytes: await fileStore.readBytes(path) };
}

export function createFakeShareSheet(
  fileStore: DevFileStore,
  onShare?: (file: SharedFile) => void,
): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    behavior: 'shared',
    sharedFiles: [],

    async shareFile(path, mimeType) {
      const file = await readSharedFile(fileStore, path, mimeType);
      if (shareSheet.behavior === 'failed') {
        throw new AppError('SHARE_FAILED', `Simulated share failure for path ${path}`);
      }
      if (shareSheet.behavior === 'shared') {
        shareSheet.sharedFiles.push(file);
        onShare?.(file);
      }
      return shareSheet.behavior;
    },
  };
  return shareSheet;
}
