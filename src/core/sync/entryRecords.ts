import { type Entry, UNLOCK_DURATION_MS } from '../../models/Entry';
import { type PortableEntry, portableEntrySchema } from '../../models/entrySchemas';
import type { Timestamp } from '../../models/Time';
import { fixDayLockAt, refreshDayRecord } from '../journal/dayRepository';
import { listAllAttachments } from '../journal/entryContent';
import { isFutureDated } from '../journal/entryLock';
import { findEntry, writeEntry } from '../journal/entryRepository';
import { getPlainText } from '../richText/textRuns';
import type { SqlReader, Transaction } from '../storage/database';
import { postponeFileDeletions } from './cloudFileDeletions';
import { listUnsyncedFiles, stageReleasedFiles, updateAttachmentStates } from './mergedAttachments';
import { mergeEntries } from './mergeEntries';
import { toRecordName } from './recordFormat';
import { createRecordHandler, type MergedValue } from './recordHandler';

type LockState = Pick<Entry, 'state' | 'unlockedUntil'>;

export function toPortableEntry(entry: Entry): PortableEntry {
  const { plainText, state, unlockedUntil, ...portableEntry } = entry;
  return portableEntry;
}

/** An unlock dated in the future by a wrong clock must not displace the current one. */
function getUnlockedUntil({ unlockTimes }: PortableEntry, now: Timestamp): Timestamp | null {
  const pastTimes = unlockTimes.filter((time) => !isFutureDated(time, now));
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
  for (const attachment of listAllAttachments(entry)) {
    const foreignRows = await reader.query(
      'SELECT 1 FROM attachment_files WHERE id = ? AND entry_id != ?',
      [attachment.id, id],
    );
    if (attachment.entryId !== id || foreignRows.length > 0) return false;
  }
  return true;
}

/** Delete all removes past days, and an entry written after it can still arrive for one of them. */
async function restoreErasedDay(transaction: Transaction, entry: PortableEntry): Promise<void> {
  const erasedDays = await transaction.query(
    `SELECT 1 FROM day_records JOIN synced_records ON name = ?
     WHERE day_key = ? AND lock_at IS NULL`,
    [toRecordName({ type: 'day', id: entry.dayKey }), entry.dayKey],
  );
  if (erasedDays.length > 0) await fixDayLockAt(transaction, entry.dayKey, entry.lockAt);
}

async function writeValue(
  transaction: Transaction,
  value: MergedValue<PortableEntry>,
): Promise<void> {
  const { id, merged, local, now } = value;
  const stored = local && (await findEntry(transaction, id));
  const unsyncedFiles =
    stored && merged.erasedAt === null ? await listUnsyncedFiles(transaction, id) : [];
  await writeEntry(transaction, {
    ...merged,
    ...getLockState(merged, stored, now),
    plainText: getPlainText(merged.bodyRich),
  });
  await updateAttachmentStates(transaction, value);
  await stageReleasedFiles(transaction, unsyncedFiles);
  if (!merged.deleted && merged.isStreakEligible) await restoreErasedDay(transaction, merged);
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
