export interface FileInfo {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
}

/**
 * Paths are absolute and have no scheme. A method rejects with an `AppError` whose code is
 * `DISK_FULL`, `FILE_MISSING` or `FILE_FAILED`.
 */
export interface FileStore {
  /** Holds attachment files. Outside the caches; its path can change between launches. */
  readonly mediaDirectory: string;
  /** The system can purge it while the app is not running. */
  readonly temporaryDirectory: string;
  /** Resolves null when nothing exists at `path`. */
  getFileInfo(path: string): Promise<FileInfo | null>;
  /** Resolves an empty array when the directory does not exist. */
  listDirectory(path: string): Promise<FileInfo[]>;
  /** Creates intermediate directories, and succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** The destination's directory must exist. An existing destination file is replaced. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** The destination's directory must exist. An existing destination file is replaced. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree, and succeeds when nothing exists at `path`. */
  deletePath(path: string): Promise<void>;
  /** Decodes the file as UTF-8. */
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  getFreeSpaceBytes(): Promise<number>;
  /** Resolves a URI that `Image` and the players can load. */
  getFileUri(path: string): Promise<string>;
}
