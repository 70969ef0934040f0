import type { InstagramStories } from '../src/core/platform/InstagramStories';
import type { DevFileStore } from './fakeFileStore';
import { readSharedFile, type SharedFile } from './fakeShareSheet';

export interface FakeInstagramStories extends InstagramStories {
  isInstalled: boolean;
  /** The images that reached the story editor, oldest first. */
  readonly sharedFiles: SharedFile[];
}

export function createFakeInstagramStories(
  fileStore: DevFileStore,
  onShare?: (file: SharedFile) => void,
): FakeInstagramStories {
  const instagramStories: FakeInstagramStories = {
    isInstalled: true,
    sharedFiles: [],

    isAvailable: async () => instagramStories.isInstalled,

    async shareImage(path) {
      const file = await readSharedFile(fileStore, path, 'image/png');
      instagramStories.sharedFiles.push(file);
      onShare?.(file);
    },
  };
  return instagramStories;
}
