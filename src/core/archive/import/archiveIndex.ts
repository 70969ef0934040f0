import { AppError } from '../../errors';
import type { PickedDocument } from '../../platform/DocumentPicker';
import type { ZipArchiver, ZipEntryInfo } from '../../platform/ZipArchiver';
import { getPartFileName, MAX_JSON_SIZE_BYTES } from '../journalFormat';

/** Day One writes one JSON file per journal. Far more than that is another app's export. */
const MAX_DAY_ONE_JOURNAL_COUNT = 200;
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:\/|(^|\/)\.\.(\/|$)/i;
/** Resource forks and hidden files, which zipping again on a Mac adds. */
const METADATA_PATH_PATTERN = /(^|\/)(__MACOSX\/|\._|\.DS_Store$)/;

export interface ArchiveFile {
  /** As stored in the archive, which is also its path after extraction. */
  entryPath: string;
  /** Empty, or ends with a slash. Backslashes are read as slashes. */
  directory: string;
  name: string;
  sizeBytes: number;
}

export interface ArchiveIndex {
  jsonFiles: ArchiveFile[];
  totalSizeBytes: number;
  /** Ignores case and the extension, which Day One reports unreliably, and empty files. */
  findFileByStem(directory: string, stem: string): ArchiveFile | undefined;
  findFile(directory: string, name: string): ArchiveFile | undefined;
}

function toArchiveFile({ path, sizeBytes }: ZipEntryInfo): ArchiveFile {
  const normalizedPath = path.replaceAll('\\', '/');
  const nameIndex = normalizedPath.lastIndexOf('/') + 1;
  const directory = normalizedPath.slice(0, nameIndex);
  return { entryPath: path, directory, name: normalizedPath.slice(nameIndex), sizeBytes };
}

function assertExtractable({ path, isEncrypted }: ZipEntryInfo): void {
  if (UNSAFE_PATH_PATTERN.test(path.replaceAll('\\', '/'))) {
    throw new AppError('ARCHIVE_UNSAFE_PATH', `entry path "${path}" leaves the archive`);
  }
  if (isEncrypted) throw new AppError('ARCHIVE_ENCRYPTED', `entry "${path}" is encrypted`);
}

export function assertJsonSize(name: string, sizeBytes: number): void {
  if (sizeBytes > MAX_JSON_SIZE_BYTES) {
    throw new AppError(
      'ARCHIVE_JSON_TOO_LARGE',
      `${name} must be at most ${MAX_JSON_SIZE_BYTES} bytes, received ${sizeBytes}`,
    );
  }
}

/** The JSON files nearest the root, which are in an enclosing directory after zipping again. */
function selectJsonFiles(files: ArchiveFile[]): ArchiveFile[] {
  const getDepth = (file: ArchiveFile) => file.directory.split('/').length;
  const candidates = files.filter(({ name }) => /\.json$/i.test(name));
  const minDepth = candidates.reduce((depth, file) => Math.min(depth, getDepth(file)), Infinity);
  const jsonFiles = candidates.filter((file) => getDepth(file) === minDepth);

  const isInksetLayout = jsonFiles.some(({ name }) => name === getPartFileName(1));
  if (jsonFiles.length === 0 || (jsonFiles.length > MAX_DAY_ONE_JOURNAL_COUNT && !isInksetLayout)) {
    throw new AppError('ARCHIVE_UNSUPPORTED', `archive has ${jsonFiles.length} JSON files`);
  }
  jsonFiles.forEach(({ name, sizeBytes }) => assertJsonSize(name, sizeBytes));
  // When two exports of one journal are zipped together, the fuller one supplies the entries.
  return jsonFiles.sort((first, second) => second.sizeBytes - first.sizeBytes);
}

async function listEntries(zipArchiver: ZipArchiver, { path, name }: PickedDocument) {
  try {
    return await zipArchiver.listEntries(path);
  } catch (cause) {
    if (/\.zip$/i.test(name)) throw cause;
    throw new AppError('ARCHIVE_UNSUPPORTED', `document "${name}" is not a ZIP file`, { cause });
  }
}

/** Refuses an unsafe or unsupported archive from its directory alone, before any extraction. */
export async function readArchiveIndex(
  zipArchiver: ZipArchiver,
  pickedDocument: PickedDocument,
): Promise<ArchiveIndex> {
  const entries = await listEntries(zipArchiver, pickedDocument);
  entries.forEach(assertExtractable);
  const files = entries
    .filter(({ isDirectory }) => !isDirectory)
    .map(toArchiveFile)
    .filter(({ directory, name }) => !METADATA_PATH_PATTERN.test(directory + name));

  const filesByPath = new Map(files.map((file) => [file.directory + file.name, file]));
  const filesByStem = new Map(
    files
      .filter(({ sizeBytes }) => sizeBytes > 0)
      .map((file) => [(file.directory + file.name.replace(/\.[^.]*$/, '')).toLowerCase(), file]),
  );
  return {
    jsonFiles: selectJsonFiles(files),
    totalSizeBytes: entries.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
    findFileByStem: (directory, stem) => filesByStem.get((directory + stem).toLowerCase()),
    findFile: (directory, name) => filesByPath.get(directory + name),
  };
}
