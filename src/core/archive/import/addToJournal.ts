import { v4 as createUuid } from 'uuid';

import type { CoreServices } from '../../coreServices';
import { getErrorCode } from '../../errors';
import { listAllAttachments } from '../../journal/entryContent';
import type { TaskOptions } from '../archiveTypes';
import { assertFreeSpace } from '../workDirectory';
import type {
  BuildContext,
  ImportCandidate,
  ImportFormat,
  ImportSummary,
  NewEntry,
} from './importTypes';
import { saveImportedEntries } from './saveImportedEntries';
import { type OpenedArchive, scanArchive } from './scanArchive';

/** Each commit waits for the disk, so text entries share one. */
const ENTRIES_PER_TRANSACTION = 200;
/** The share of the progress that extracting takes; adding takes the rest. */
const EXTRACTING_SHARE = 0.2;

export interface PreviewedArchive extends OpenedArchive {
  archivePath: string;
  format: ImportFormat;
}

/** Never rejects: a cancellation or failure ends in a summary of what was stored before it. */
export async function addToJournal(
  services: CoreServices,
  archive: PreviewedArchive,
  { signal, onProgress }: TaskOptions,
): Promise<ImportSummary> {
  const { database, time } = services;
  const { fileStore, zipArchiver } = services.dependencies;
  const { archivePath, contentsDirectory, format, index } = archive;
  const summary: ImportSummary = {
    format,
    importedCount: 0,
    duplicateCount: 0,
    issues: [],
    stopCode: null,
  };
  const context: BuildContext = {
    services,
    contentsDirectory,
    batchId: createUuid(),
    signal,
    reportIssue: (issue) => summary.issues.push(issue),
  };
  const unsavedEntries: NewEntry[] = [];

  async function commitEntries(): Promise<void> {
    const entries = unsavedEntries.splice(0);
    const savedEntries = await database.runTransaction((transaction) =>
      saveImportedEntries(transaction, entries, time.getNow()),
    );
    summary.importedCount += savedEntries.filter((entry) => !entry.deleted).length;
    summary.duplicateCount += entries.length - savedEntries.length;
  }

  async function addCandidate(candidate: ImportCandidate, fraction: number): Promise<void> {
    onProgress({ stage: 'adding', fraction: EXTRACTING_SHARE + (1 - EXTRACTING_SHARE) * fraction });
    const entry = await candidate.buildEntry(context);
    if (!entry) return;
    unsavedEntries.push(entry);
    // Media is slow to prepare, so its entry is committed at once and never prepared twice.
    const hasMedia = listAllAttachments(entry).length > 0;
    if (hasMedia || unsavedEntries.length >= ENTRIES_PER_TRANSACTION) await commitEntries();
  }

  try {
    onProgress({ stage: 'extracting', fraction: 0 });
    await assertFreeSpace(fileStore, index.totalSizeBytes);
    await zipArchiver.extractArchive(archivePath, contentsDirectory, {
      signal,
      onProgress: (fraction) =>
        onProgress({ stage: 'extracting', fraction: EXTRACTING_SHARE * fraction }),
    });
    await scanArchive(services, archive, { signal, tally: summary, onCandidate: addCandidate });
    await commitEntries();
  } catch (error) {
    summary.stopCode = getErrorCode(error);
  }
  return summary;
}
