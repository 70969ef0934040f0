import { v4 as createUuid } from 'uuid';

import type { DocumentPicker } from '../src/core/platform/DocumentPicker';
import type { DevFileStore } from './fakeFileStore';

export interface SelectedFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** Answers the next pick. Without it, `promptForFile` answers. */
  setNextFile(file: SelectedFile): void;
}

export function createFakeDocumentPicker(
  fileStore: DevFileStore,
  promptForFile: () => Promise<SelectedFile | null> = async () => null,
): FakeDocumentPicker {
  let nextFile: SelectedFile | null = null;
  return {
    setNextFile(file) {
      nextFile = file;
    },
    async pickZipFile() {
      const file = nextFile ?? (await promptForFile());
      nextFile = null;
      if (!file) return null;
      const path = `${fileStore.temporaryDirectory}/picked-${createUuid()}`;
      await fileStore.writeBytes(path, file.bytes);
      return { path, name: file.name, release: () => fileStore.deletePath(path) };
    },
  };
}
