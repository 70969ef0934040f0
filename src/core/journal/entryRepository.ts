import type { Entry } from '../../models/Entry';
import type { DayKey, Timestamp } from '../../models/Time';
import { AppError } from '../errors';
import { updateAttachmentFiles } from '../media/attachmentFiles';
import type { SqlValue } from '../platform/SqlConnection';
import { updateSearchIndex } from '../search/searchIndex';
import type { SqlReader, Transaction } from '../storage/database';
import { markPending } from '../storage/pendingChanges';
import { requestPurge } from '../storage/purgeRequests';
import { refreshDayRecord } from './dayRepository';
import { type EntryRow, parseEntryRow, toEntryRow } from './entryRow';

/** Includes the condition of the partial index `entries_by_day`. */
export const IS_VISIBLE = 'erased_at IS NULL AND deleted = 0';

/** `clauses` is the SQL that follows `FROM entries`. Values belong in `parameters`. */
export async function queryEntries(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<Entry[]> {
  const rows = await reader.query<EntryRow>(`SELECT entries.* FROM entries ${clauses}`, parameters);
  return rows.map(parseEntryRow);
}

/** Also finds deleted and erased entries. */
export async function findEntry(reader: SqlReader, entryId: string): Promise<Entry | null> {
  const [entry] = await queryEntries(reader, 'WHERE id = ?', [entryId]);
  return entry ?? null;
}

export function createNotFoundError(entryId: string): AppError {
  return new AppError('ENTRY_NOT_FOUND', `entry ${entryId} does not exist or is deleted`);
}

export async function getVisibleEntry(reader: SqlReader, entryId: string): Promise<Entry> {
  const entry = await findEntry(reader, entryId);
  if (!entry || entry.deleted) throw createNotFoundError(entryId);
  return entry;
}

/** Newest first. */
export function listDayEntries(reader: SqlReader, dayKey: DayKey): Promise<Entry[]> {
  return queryEntries(
    reader,
    `WHERE day_key = ? AND ${IS_VISIBLE} ORDER BY created_at DESC, id DESC`,
    [dayKey],
  );
}

/** Stores `entry` and updates everything that derives from it. It does not check the lock. */
export async function writeEntry(transaction: Transaction, entry: Entry): Promise<void> {
  const row = toEntryRow(entry);
  const columns = Object.keys(row);
  await transaction.execute(
    `INSERT INTO entries (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join()}`,
    Object.values(row),
  );
  await updateAttachmentFiles(transaction, entry);
  await updateSearchIndex(transaction, entry);
  await refreshDayRecord(transaction, entry.dayKey);
  if (entry.erasedAt !== null) await requestPurge(transaction);
  transaction.notifyChange('entries');
}

/** Stores a change made on this device and queues it for upload. */
export async function saveLocalEntry(transaction: Transaction, entry: Entry): Promise<void> {
  await writeEntry(transaction, entry);
  await markPending(transaction, 'entry', entry.id);
}

/** Persists the lock of each expired entry. Every device locks by itself, so nothing uploads. */
export async function lockExpiredEntries(transaction: Transaction, now: Timestamp): Promise<void> {
  const lockedRows = await transaction.query(
    `UPDATE entries SET state = 'locked'
     WHERE state != 'locked' AND COALESCE(unlocked_until, lock_at) <= ? RETURNING id`,
    [now],
  );
  if (lockedRows.length > 0) transaction.notifyChange('entries');
}

/** When the next entry locks, or Infinity when every entry is locked. */
export async function getNextLockAt(reader: SqlReader): Promise<Timestamp> {
  const [row] = await reader.query<{ lock_at: Timestamp | null }>(
    `SELECT MIN(COALESCE(unlocked_until, lock_at)) AS lock_at FROM entries WHERE state != 'locked'`,
  );
  return row?.lock_at ?? Infinity;
}
