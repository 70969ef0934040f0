import type { CoreServices } from '../../coreServices';
import { AppError } from '../../errors';
import type { SqlReader } from '../../storage/database';
import type { ArchiveIssue } from '../archiveTypes';
import { throwIfAborted } from '../cancellation';
import { recognizeDayOneJournal } from '../dayOne/dayOneJournal';
import { type ArchiveFile, type ArchiveIndex, assertJsonSize } from './archiveIndex';
import type { ImportCandidate, ImportFormat, JournalFile } from './importTypes';
import { recognizeInksetJournal } from './inksetJournal';
import { parseJson } from './parseJson';

const PAGE_SIZE = 200;

/** An archive whose JSON files have been extracted into `contentsDirectory`. */
export interface OpenedArchive {
  index: ArchiveIndex;
  contentsDirectory: string;
}

export interface ScanTally {
  duplicateCount: number;
  issues: ArchiveIssue[];
}

interface ScanOptions {
  signal: AbortSignal;
  /** Updated in place, so that it is current when the scan stops early. */
  tally: ScanTally;
  /** Receives each entry that is new to the journal. `fraction` is the progress in 0..1. */
  onCandidate(candidate: ImportCandidate, fraction: number): Promise<void> | void;
}

/** Maps the id of each candidate that is stored, and not erased, to whether it is deleted. */
async function findStoredEntries(
  reader: SqlReader,
  candidates: ImportCandidate[],
): Promise<Map<string, boolean>> {
  const rows = await reader.query<{ id: string; deleted: number }>(
    `SELECT id, deleted FROM entries
     WHERE id IN (SELECT value FROM json_each(?)) AND +erased_at IS NULL`,
    [JSON.stringify(candidates.map(({ entryId }) => entryId))],
  );
  return new Map(rows.map(({ id, deleted }) => [id, deleted === 1]));
}

async function readJournalFile(
  services: CoreServices,
  { index, contentsDirectory }: OpenedArchive,
  file: ArchiveFile,
): Promise<JournalFile | 'malformed' | 'unrelated'> {
  const { fileStore } = services.dependencies;
  const path = `${contentsDirectory}/${file.entryPath}`;
  // The size that the archive declared can be false.
  assertJsonSize(file.name, (await fileStore.getFileInfo(path))?.sizeBytes ?? 0);
  const json = parseJson(await fileStore.readText(path));
  if (json === undefined) return 'malformed';
  return (
    recognizeInksetJournal(json, file, index) ??
    recognizeDayOneJournal(json, file, index, services.time.getTimeZone()) ??
    'unrelated'
  );
}

/**
 * Walks every entry of the archive with one JSON file in memory at a time, and resolves the
 * archive's format. The preview and the import each run one scan, so they agree.
 */
export async function scanArchive(
  services: CoreServices,
  archive: OpenedArchive,
  { signal, tally, onCandidate }: ScanOptions,
): Promise<ImportFormat> {
  const { jsonFiles } = archive.index;
  const seenEntryIds = new Set<string>();
  const unreadableFileNames = new Set<string>();

  // Both neighbors of a missing part report it.
  function reportUnreadableFile(name: string): void {
    if (unreadableFileNames.has(name)) return;
    unreadableFileNames.add(name);
    tally.issues.push({ reason: 'unreadableJournal', name });
  }

  async function scanPage(
    candidates: ImportCandidate[],
    getFraction: (pageFraction: number) => number,
  ): Promise<void> {
    const storedEntries = await findStoredEntries(services.database, candidates);
    for (const [candidateIndex, candidate] of candidates.entries()) {
      throwIfAborted(signal);
      const { entryId, dayKey, isDeleted } = candidate;
      if (seenEntryIds.has(entryId)) {
        tally.issues.push({ reason: 'repeatedEntry', dayKey });
      } else if (!storedEntries.has(entryId)) {
        tally.issues.push(...candidate.issues);
        await onCandidate(candidate, getFraction(candidateIndex / candidates.length));
      } else if (!isDeleted) {
        const isDeletedHere = storedEntries.get(entryId);
        if (isDeletedHere) tally.issues.push({ reason: 'deletedEntry', dayKey });
        else tally.duplicateCount += 1;
      }
      seenEntryIds.add(entryId);
    }
  }

  async function scanFile(journalFile: JournalFile, fileIndex: number): Promise<void> {
    const { records, missingFileNames, convertRecord } = journalFile;
    missingFileNames.forEach(reportUnreadableFile);
    for (let startIndex = 0; startIndex < records.length; startIndex += PAGE_SIZE) {
      throwIfAborted(signal);
      const page = records.slice(startIndex, startIndex + PAGE_SIZE).map(convertRecord);
      tally.issues.push(...page.flatMap((record) => record.issues));
      await scanPage(
        page.flatMap((record) => record.candidates),
        (pageFraction) => {
          const fileFraction = (startIndex + pageFraction * page.length) / records.length;
          return (fileIndex + fileFraction) / jsonFiles.length;
        },
      );
    }
  }

  let format: ImportFormat | null = null;
  for (const [fileIndex, file] of jsonFiles.entries()) {
    const journalFile = await readJournalFile(services, archive, file);
    if (journalFile === 'malformed') {
      reportUnreadableFile(file.name);
    } else if (journalFile !== 'unrelated') {
      format ??= journalFile.format;
      await scanFile(journalFile, fileIndex);
    }
  }
  if (format) return format;
  const code = unreadableFileNames.size > 0 ? 'ARCHIVE_DAMAGED' : 'ARCHIVE_UNSUPPORTED';
  throw new AppError(code, `none of ${jsonFiles.length} JSON files is a journal`);
}
