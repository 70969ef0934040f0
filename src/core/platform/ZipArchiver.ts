export interface ZipEntryInfo {
  /** As stored in the archive, so it can be absolute or contain `..`. */
  path: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

export interface ZipTaskOptions {
  signal: AbortSignal;
  /** Receives a fraction in 0..1. */
  onProgress?: (fraction: number) => void;
}

export interface ExtractOptions extends ZipTaskOptions {
  /** The files to extract; every file when omitted. */
  entryPaths?: string[];
}

/**
 * Streams between files, and runs one task at a time. An aborted task rejects with
 * `ARCHIVE_CANCELLED` once it has stopped writing. An unreadable archive rejects with
 * `ARCHIVE_DAMAGED`.
 */
export interface ZipArchiver {
  /** Reads the central directory without extracting anything. */
  listEntries(archivePath: string): Promise<ZipEntryInfo[]>;
  extractArchive(
    archivePath: string,
    outputDirectory: string,
    options: ExtractOptions,
  ): Promise<void>;
  /** Entry paths are relative to `inputDirectory`. */
  createArchive(
    inputDirectory: string,
    archivePath: string,
    options: ZipTaskOptions,
  ): Promise<void>;
}
