import { type Entry, UNLOCK_DURATION_MS } from '../../models/Entry';
import { type PortableEntry, portableEntrySchema } from '../../models/entrySchemas';
import type { Timestamp } from '../../models/Time';
import { refreshDayRecord } from '../journal/dayRepository';
import { MAX_CLOCK_SKEW_MS } from '../journal/entryLock';
import { findEntry, writeEntry } from '../journal/entryRepository';
import { listFilePaths } from '../media/attachmentFiles';
import { getPlainText } from '../richText/textRuns';
import type { SqlReader, Transaction } from '../storage/database';
import { type AttachmentFiles, FILE_COLUMNS } from './attachmentStates';
import { postponeFileDeletions } from './cloudFileDeletions';
import { mergeEntries } from './mergeEntries';
import { createRecordHandler, type MergedValue } from './recordHandler';
import { NEEDS_UPLOAD } from './syncCounts';

type LockState = Pick<Entry, 'state' | 'unlockedUntil'>;

export function toPortableEntry(entry: Entry): PortableEntry {
  const { plainText, state, unlockedUntil, ...portableEntry } = entry;
  return portableEntry;
}

function listAttachments(entry: PortableEntry | null): PortableEntry['attachments'] {
  return entry ? [entry, ...entry.otherVersions].flatMap((version) => version.attachments) : [];
}

/** An unlock dated in the future by a wrong clock must not displace the current one. */
function getUnlockedUntil({ unlockTimes }: PortableEntry, now: Timestamp): Timestamp | null {
  const pastTimes = unlockTimes.filter((time) => time <= now + MAX_CLOCK_SKEW_MS);
  const unlockTime = pastTimes.at(-1) ?? unlockTimes.at(-1);
  return unlockTime === undefined ? null : unlockTime + UNLOCK_DURATION_MS;
}

/** Each device locks by its own time, and only a new unlock reopens what it has locked. */
function getLockState(entry: PortableEntry, stored: Entry | null, now: Timestamp): LockState {
  const unlockedUntil = getUnlockedUntil(entry, now);
  const wasLocked =
    stored?.state === 'locked' &&
    stored.unlockedUntil === unlockedUntil &&
    stored.erasedAt === null;
  if (wasLocked || entry.erasedAt !== null || now >= (unlockedUntil ?? entry.lockAt)) {
    return { state: 'locked', unlockedUntil };
  }
  if (unlockedUntil !== null) return { state: 'unlocked', unlockedUntil };
  return { state: entry.isStreakEligible ? 'open' : 'locked', unlockedUntil };
}

async function isConsistent(reader: SqlReader, id: string, entry: PortableEntry): Promise<boolean> {
  if (entry.id !== id || (entry.erasedAt !== null && !entry.deleted)) return false;
  for (const attachment of listAttachments(entry)) {
    const foreignRows = await reader.query(
      'SELECT 1 FROM attachment_files WHERE id = ? AND entry_id != ?',
      [attachment.id, id],
    );
    if (attachment.entryId !== id || foreignRows.length > 0) return false;
  }
  return true;
}

async function updateAttachmentStates(
  transaction: Transaction,
  { merged, remote }: MergedValue<PortableEntry>,
  stored: Entry | null,
): Promise<void> {
  const storedIds = listAttachments(stored).map(({ id }) => id);
  const remoteIds = listAttachments(remote).map(({ id }) => id);
  for (const { id } of listAttachments(merged)) {
    if (!storedIds.includes(id)) {
      await transaction.execute('UPDATE attachment_files SET is_on_device = 0 WHERE id = ?', [id]);
    } else if (!remoteIds.includes(id)) {
      // The device that removed the attachment can have deleted its files from iCloud.
      await transaction.execute(`UPDATE attachment_files SET sync_state = 'pending' WHERE id = ?`, [
        id,
      ]);
    }
  }
}

/** The entry's files that exist only on this device. */
async function listUnsyncedFiles(reader: SqlReader, entryId: string): Promise<string[]> {
  const attachments = await reader.query<AttachmentFiles>(
    `SELECT ${FILE_COLUMNS} FROM attachment_files WHERE entry_id = ? AND ${NEEDS_UPLOAD}`,
    [entryId],
  );
  return attachments.flatMap(listFilePaths);
}

/** An open Composer can save a released attachment again, so its files stay until next launch. */
async function stageReleasedFiles(transaction: Transaction, fileNames: string[]): Promise<void> {
  for (const fileName of fileNames) {
    await transaction.execute('UPDATE unreferenced_files SET is_staged = 1 WHERE local_path = ?', [
      fileName,
    ]);
  }
}

async function writeValue(
  transaction: Transaction,
  value: MergedValue<PortableEntry>,
): Promise<void> {
  const { id, merged, now } = value;
  const stored = await findEntry(transaction, id);
  const unsyncedFiles =
    stored && merged.erasedAt === null ? await listUnsyncedFiles(transaction, id) : [];
  await writeEntry(transaction, {
    ...merged,
    ...getLockState(merged, stored, now),
    plainText: getPlainText(merged.bodyRich),
  });
  await updateAttachmentStates(transaction, value, stored);
  await stageReleasedFiles(transaction, unsyncedFiles);
  if (stored && stored.dayKey !== merged.dayKey) await refreshDayRecord(transaction, stored.dayKey);
  if (stored && merged.erasedAt !== null) await postponeFileDeletions(transaction, id, now);
}

export const entryRecords = createRecordHandler({
  schema: portableEntrySchema,
  async readValue(reader, id) {
    const entry = await findEntry(reader, id);
    return entry && toPortableEntry(entry);
  },
  isConsistent,
  mergeValues: mergeEntries,
  writeValue,
});
