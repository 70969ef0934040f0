import type { Entry } from '../../../models/Entry';
import { getTotalEntryCount, QUALIFIES } from '../../journal/dayRepository';
import { listAllAttachments } from '../../journal/entryContent';
import { isEntryEditable } from '../../journal/entryLock';
import type { ArchiveIssue, PreparedExport, TaskOptions } from '../archiveTypes';
import { throwIfAborted } from '../cancellation';
import { MEDIA_DIRECTORY_NAME } from '../journalFormat';
import { assertFreeSpace, runInWorkDirectory } from '../workDirectory';
import { convertEntryToMarkdown } from './convertEntryToMarkdown';
import { createEntryLabels } from './entryLabels';
import { createPreparedExport, type ExportServices, fetchAttachmentFiles } from './exportSteps';
import { forEachEntry } from './forEachEntry';
import { createJournalJsonWriter } from './journalJsonWriter';

/** An entry deleted after its lock has no content, but the streak depends on it. */
const IS_EXPORTED = `erased_at IS NULL AND (NOT deleted OR (${QUALIFIES}))`;
/** The share of the progress that collecting takes; compressing takes the rest. */
const COLLECTING_SHARE = 0.5;

interface StagedJournal {
  entryCount: number;
  mediaSizeBytes: number;
  issues: ArchiveIssue[];
}

/** Writes the contents of the archive into `stagingDirectory`. */
async function stageJournal(
  services: ExportServices,
  stagingDirectory: string,
  { signal, onProgress }: TaskOptions,
): Promise<StagedJournal> {
  const { database, media, time } = services;
  const { fileStore } = services.dependencies;
  const mediaDirectory = `${stagingDirectory}/${MEDIA_DIRECTORY_NAME}`;
  const labels = createEntryLabels(services);
  const jsonWriter = createJournalJsonWriter(fileStore, stagingDirectory, time.getNow());
  const totalEntryCount = await getTotalEntryCount(database);
  const staged: StagedJournal = { entryCount: 0, mediaSizeBytes: 0, issues: [] };
  let previousDayKey = '';

  async function stageMarkdown(entry: Entry): Promise<void> {
    const yearDirectory = `${stagingDirectory}/days/${entry.dayKey.slice(0, 4)}`;
    const isFirstOfDay = entry.dayKey !== previousDayKey;
    const title = `# ${labels.formatDate(entry.dayKey, 'weekdayDayMonthYear')}\n`;
    if (isFirstOfDay) await fileStore.createDirectory(yearDirectory);
    await fileStore.appendText(
      `${yearDirectory}/${entry.dayKey}.md`,
      (isFirstOfDay ? title : '') + convertEntryToMarkdown(entry, labels),
    );
    previousDayKey = entry.dayKey;
  }

  async function stageMedia(entry: Entry): Promise<void> {
    for (const attachment of listAllAttachments(entry)) {
      const files = await fetchAttachmentFiles(services, attachment, signal);
      if (!files.some(({ name }) => name === attachment.localPath)) {
        const { kind: mediaKind } = attachment;
        staged.issues.push({ reason: 'unavailableMedia', dayKey: entry.dayKey, mediaKind });
      }
      for (const { name, sizeBytes } of files) {
        // APFS clones the file, so the copy takes neither time nor space.
        await fileStore.copyFile(media.getAbsolutePath(name), `${mediaDirectory}/${name}`);
        staged.mediaSizeBytes += sizeBytes;
      }
    }
  }

  await fileStore.createDirectory(mediaDirectory);
  await forEachEntry(database, { condition: IS_EXPORTED }, async (entry) => {
    throwIfAborted(signal);
    await jsonWriter.writeEntry({
      ...entry,
      otherVersions: entry.deleted ? [] : entry.otherVersions,
      isLocked: !isEntryEditable(entry, time.getNow()),
    });
    if (entry.deleted) return;
    await stageMarkdown(entry);
    await stageMedia(entry);
    staged.entryCount += 1;
    const fraction = COLLECTING_SHARE * Math.min(1, staged.entryCount / totalEntryCount);
    onProgress({ stage: 'collecting', fraction });
  });
  await jsonWriter.close();
  return staged;
}

/** Builds one ZIP with `journal.json`, a Markdown file per day and all media. */
export function exportJournal(
  services: ExportServices,
  options: TaskOptions,
): Promise<PreparedExport> {
  const { fileStore, zipArchiver } = services.dependencies;
  return runInWorkDirectory(fileStore, async (workDirectory) => {
    const stagingDirectory = `${workDirectory}/contents`;
    const fileName = `Inkset-${services.time.getTodayKey()}.zip`;
    const { entryCount, mediaSizeBytes, issues } = await stageJournal(
      services,
      stagingDirectory,
      options,
    );

    await assertFreeSpace(fileStore, mediaSizeBytes);
    await zipArchiver.createArchive(stagingDirectory, `${workDirectory}/${fileName}`, {
      signal: options.signal,
      onProgress: (fraction) =>
        options.onProgress({
          stage: 'compressing',
          fraction: COLLECTING_SHARE + (1 - COLLECTING_SHARE) * fraction,
        }),
    });
    await fileStore.deletePath(stagingDirectory);
    throwIfAborted(options.signal);
    const mimeType = 'application/zip';
    return createPreparedExport(services, {
      workDirectory,
      fileName,
      mimeType,
      entryCount,
      issues,
    });
  });
}
