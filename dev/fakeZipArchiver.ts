import { unzipSync, zipSync } from 'fflate';

import { throwIfAborted } from '../src/core/archive/cancellation';
import { AppError } from '../src/core/errors';
import type { ZipArchiver, ZipEntryInfo } from '../src/core/platform/ZipArchiver';
import type { DevFileStore } from './fakeFileStore';

/** Reads and writes real ZIP files. Unlike the phone, it holds an archive in memory. */
export function createFakeZipArchiver(fileStore: DevFileStore): ZipArchiver {
  async function readArchive(archivePath: string, isSelected: (entry: ZipEntryInfo) => boolean) {
    const bytes = await fileStore.readBytes(archivePath);
    try {
      return unzipSync(bytes, {
        filter: ({ name, originalSize }) =>
          isSelected({
            path: name,
            sizeBytes: originalSize,
            isDirectory: name.endsWith('/'),
            isEncrypted: false,
          }),
      });
    } catch (cause) {
      throw new AppError('ARCHIVE_DAMAGED', `Cannot read ${archivePath}`, { cause });
    }
  }

  async function listFilePaths(directory: string): Promise<string[]> {
    const paths: string[] = [];
    for (const { name, isDirectory } of await fileStore.listDirectory(directory)) {
      const path = `${directory}/${name}`;
      paths.push(...(isDirectory ? await listFilePaths(path) : [path]));
    }
    return paths;
  }

  return {
    async listEntries(archivePath) {
      const entries: ZipEntryInfo[] = [];
      await readArchive(archivePath, (entry) => {
        entries.push(entry);
        return false;
      });
      return entries;
    },

    async extractArchive(archivePath, outputDirectory, { entryPaths, signal, onProgress }) {
      const files = Object.entries(
        await readArchive(
          archivePath,
          ({ path, isDirectory }) => !isDirectory && (entryPaths?.includes(path) ?? true),
        ),
      );
      for (const [index, [entryPath, bytes]] of files.entries()) {
        throwIfAborted(signal);
        const path = `${outputDirectory}/${entryPath}`;
        await fileStore.createDirectory(path.slice(0, path.lastIndexOf('/')));
        await fileStore.writeBytes(path, bytes);
        onProgress?.((index + 1) / files.length);
      }
    },

    async createArchive(inputDirectory, archivePath, { signal, onProgress }) {
      const paths = await listFilePaths(inputDirectory);
      const files: Record<string, Uint8Array> = {};
      for (const [index, path] of paths.entries()) {
        throwIfAborted(signal);
        files[path.slice(inputDirectory.length + 1)] = await fileStore.readBytes(path);
        onProgress?.((index + 1) / paths.length);
      }
      await fileStore.writeBytes(archivePath, zipSync(files, { level: 1 }));
    },
  };
}
