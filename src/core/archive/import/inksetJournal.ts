import { z } from 'zod';

import type { Attachment } from '../../../models/Attachment';
import { type Entry, UNLOCK_DURATION_MS } from '../../../models/Entry';
import { dayKeySchema } from '../../../models/entrySchemas';
import type { CoreServices } from '../../coreServices';
import { AppError } from '../../errors';
import { listAllAttachments } from '../../journal/entryContent';
import { getEntryState } from '../../journal/entryLock';
import { listFilePaths } from '../../media/attachmentFiles';
import { getPlainText } from '../../richText/textRuns';
import type { ArchiveIssue } from '../archiveTypes';
import {
  type ArchivedEntry,
  archivedEntrySchema,
  getPartFileName,
  JOURNAL_FORMAT_VERSION,
  journalHeaderSchema,
  journalPartSchema,
  MEDIA_DIRECTORY_NAME,
} from '../journalFormat';
import type { ArchiveFile, ArchiveIndex } from './archiveIndex';
import type { BuildContext, ConvertedRecord, JournalFile } from './importTypes';

type FindMediaFile = (localPath: string) => ArchiveFile | undefined;

const datedRecordSchema = z.object({ dayKey: dayKeySchema });

function toRestoredEntry({ isLocked, ...fields }: ArchivedEntry): Entry {
  const lastUnlockTime = fields.unlockTimes.at(-1);
  const editableState = lastUnlockTime === undefined ? 'open' : 'unlocked';
  const isImported = fields.source === 'dayOne';
  return {
    ...fields,
    plainText: getPlainText(fields.bodyRich),
    state: isLocked ? 'locked' : editableState,
    unlockedUntil: lastUnlockTime === undefined ? null : lastUnlockTime + UNLOCK_DURATION_MS,
    // A Day One entry keeps its label and its batch, and never enters the streak.
    source: isImported ? 'dayOne' : 'restored',
    importBatchId: isImported ? fields.importBatchId : null,
    isStreakEligible: fields.isStreakEligible && !isImported,
    addedAt: fields.createdAt,
    erasedAt: null,
    previousErasedAt: null,
  };
}

/** Whether another entry already uses the id or a file name of `attachment`. */
async function isAttachmentInUse(services: CoreServices, attachment: Attachment): Promise<boolean> {
  const { database, dependencies, media } = services;
  const rows = await database.query('SELECT 1 FROM attachment_files WHERE id = ?', [attachment.id]);
  if (rows.length > 0) return true;
  for (const localPath of listFilePaths(attachment)) {
    const file = await dependencies.fileStore.getFileInfo(media.getAbsolutePath(localPath));
    if (!file) continue;
    const unreferencedRows = await database.query(
      'SELECT 1 FROM unreferenced_files WHERE local_path = ?',
      [localPath],
    );
    if (unreferencedRows.length === 0) return true;
  }
  return false;
}

async function buildRestoredEntry(
  entry: Entry,
  findMediaFile: FindMediaFile,
  { services, contentsDirectory, reportIssue }: BuildContext,
): Promise<Entry | null> {
  const attachments = listAllAttachments(entry);
  for (const attachment of attachments) {
    if (attachment.entryId !== entry.id || (await isAttachmentInUse(services, attachment))) {
      reportIssue({ reason: 'unreadableEntry', dayKey: entry.dayKey });
      return null;
    }
  }
  for (const localPath of new Set(attachments.flatMap(listFilePaths))) {
    const file = findMediaFile(localPath);
    if (file) await services.media.storeFileAs(`${contentsDirectory}/${file.entryPath}`, localPath);
  }
  return { ...entry, state: getEntryState(entry, services.time.getNow()) };
}

function convertRecord(record: unknown, findMediaFile: FindMediaFile): ConvertedRecord {
  const { data: archivedEntry } = archivedEntrySchema.safeParse(record);
  if (!archivedEntry) {
    const dayKey = datedRecordSchema.safeParse(record).data?.dayKey;
    return { candidates: [], issues: [{ reason: 'unreadableEntry', dayKey }] };
  }

  const entry = toRestoredEntry(archivedEntry);
  const { dayKey } = entry;
  // An attachment without its file is kept: iCloud may still deliver the file.
  const issues = listAllAttachments(entry)
    .filter(({ localPath }) => !findMediaFile(localPath))
    .map(({ kind, localPath }): ArchiveIssue => {
      return { reason: 'missingMedia', dayKey, mediaKind: kind, name: localPath };
    });
  const candidate = {
    entryId: entry.id,
    dayKey,
    isDeleted: entry.deleted,
    mediaKinds: entry.attachments
      .filter(({ localPath }) => findMediaFile(localPath))
      .map(({ kind }) => kind),
    hasLocation: entry.location !== null,
    issues,
    buildEntry: (context: BuildContext) => buildRestoredEntry(entry, findMediaFile, context),
  };
  return { candidates: [candidate], issues: [] };
}

/** Returns null unless `json` is a part of an Inkset export. */
export function recognizeInksetJournal(
  json: unknown,
  { directory, name }: ArchiveFile,
  index: ArchiveIndex,
): JournalFile | null {
  const { data: header } = journalHeaderSchema.safeParse(json);
  if (!header) return null;
  if (header.version > JOURNAL_FORMAT_VERSION) {
    throw new AppError(
      'ARCHIVE_NEWER_VERSION',
      `version must be at most ${JOURNAL_FORMAT_VERSION}, received ${header.version}`,
    );
  }
  const { data: part, error } = journalPartSchema.safeParse(json);
  if (!part) throw new AppError('ARCHIVE_DAMAGED', `${name} is malformed`, { cause: error });

  const adjacentPartNumbers = [
    ...(part.partNumber > 1 ? [part.partNumber - 1] : []),
    ...(part.hasNextPart ? [part.partNumber + 1] : []),
  ];
  const findMediaFile: FindMediaFile = (localPath) =>
    index.findFile(`${directory}${MEDIA_DIRECTORY_NAME}/`, localPath);
  return {
    format: 'inkset',
    records: part.entries,
    missingFileNames: adjacentPartNumbers
      .map(getPartFileName)
      .filter((partName) => !index.findFile(directory, partName)),
    convertRecord: (record) => convertRecord(record, findMediaFile),
  };
}
