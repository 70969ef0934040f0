import { AppError } from '../src/core/errors';
import type { FileInfo, FileStore } from '../src/core/platform/FileStore';

const DEFAULT_FREE_SPACE_BYTES = 32 * 1024 ** 3;

export interface DevFileStore extends FileStore {
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates the file's directory, as a capture library's own directory always exists. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** A write, copy or move of more bytes than this rejects with DISK_FULL. */
  setFreeSpaceBytes(byteCount?: number): void;
}

/** Maps an absolute path to a file's bytes, or to null for a directory. */
export type FileTree = Map<string, Uint8Array | null>;

export interface FakeFileStoreOptions {
  files?: FileTree;
  containerPath?: string;
  /** Awaited after each change. `bytes` is undefined for a deletion. */
  onChange?(path: string, bytes: Uint8Array | null | undefined): Promise<void>;
  createUri?(path: string, bytes: Uint8Array): string;
}

function getDirectoryPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createFakeFileStore({
  files = new Map(),
  containerPath = '/container',
  onChange,
  createUri = (path) => `file://${path}`,
}: FakeFileStoreOptions = {}): DevFileStore {
  const temporaryDirectory = `${containerPath}/tmp`;
  let freeSpaceBytes = DEFAULT_FREE_SPACE_BYTES;
  files.set(temporaryDirectory, null);

  function describePath(path: string): FileInfo {
    const bytes = files.get(path);
    const name = path.slice(path.lastIndexOf('/') + 1);
    return { name, isDirectory: bytes === null, sizeBytes: bytes?.length ?? 0 };
  }

  async function createDirectory(path: string): Promise<void> {
    if (path === '' || files.has(path)) return;
    await createDirectory(getDirectoryPath(path));
    files.set(path, null);
    await onChange?.(path, null);
  }

  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = files.get(path);
    if (!bytes) throw new AppError('FILE_MISSING', `no file at path ${path}`);
    return bytes;
  }

  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > freeSpaceBytes) {
      throw new AppError('DISK_FULL', `${bytes.length} bytes exceed ${freeSpaceBytes} free bytes`);
    }
    if (!files.has(getDirectoryPath(path))) {
      throw new AppError('FILE_MISSING', `no directory for path ${path}`);
    }
    files.set(path, bytes);
    await onChange?.(path, bytes);
  }

  async function deletePath(path: string): Promise<void> {
    const isDirectory = files.get(path) === null;
    const childPaths = isDirectory
      ? [...files.keys()].filter((candidate) => candidate.startsWith(`${path}/`))
      : [];
    for (const deletedPath of [...childPaths, path]) {
      if (files.delete(deletedPath)) await onChange?.(deletedPath, undefined);
    }
  }

  async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    await writeFile(destinationPath, await readBytes(sourcePath));
  }

  return {
    mediaDirectory: `${containerPath}/Library/media`,
    temporaryDirectory,
    getFileInfo: async (path) => (files.has(path) ? describePath(path) : null),
    listDirectory: async (path) =>
      [...files.keys()].filter((child) => getDirectoryPath(child) === path).map(describePath),
    createDirectory,
    copyFile,
    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      await deletePath(sourcePath);
    },
    deletePath,
    // Like the phone's decoder, this keeps a byte-order mark in the text.
    readText: async (path) =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(await readBytes(path)),
    readBase64: async (path) =>
      btoa(Array.from(await readBytes(path), (byte) => String.fromCharCode(byte)).join('')),
    writeText: (path, text) => writeFile(path, new TextEncoder().encode(text)),
    async appendText(path, text) {
      const oldBytes = files.get(path) ?? new Uint8Array();
      const newBytes = new TextEncoder().encode(text);
      const bytes = new Uint8Array(oldBytes.length + newBytes.length);
      bytes.set(oldBytes);
      bytes.set(newBytes, oldBytes.length);
      await writeFile(path, bytes);
    },
    getFreeSpaceBytes: async () => freeSpaceBytes,
    getFileUri: async (path) => createUri(path, await readBytes(path)),
    readBytes,
    async writeBytes(path, bytes) {
      await createDirectory(getDirectoryPath(path));
      await writeFile(path, bytes);
    },
    setFreeSpaceBytes(byteCount = DEFAULT_FREE_SPACE_BYTES) {
      freeSpaceBytes = byteCount;
    },
  };
}
