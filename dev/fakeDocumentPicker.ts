import type { DocumentPicker } from '../src/core/platform/DocumentPicker';
import type { DevFileStore } from './fakeFileStore';

/** Outside the app's directories, like a file in the Files app. Each pick replaces it. */
const PICKED_PATH = '/Documents/picked-document';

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
      await fileStore.writeBytes(PICKED_PATH, file.bytes);
      return { path: PICKED_PATH, name: file.name };
    },
  };
}
