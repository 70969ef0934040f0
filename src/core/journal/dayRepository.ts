import type { DayRecord } from '../../models/DayRecord';
import type { DayKey, Timestamp } from '../../models/Time';
import type { SqlReader, Transaction } from '../storage/database';
import { markPending } from '../storage/pendingChanges';
import { updateStreaks } from './streakRepository';

interface DaySummaryRow {
  entry_count: number;
  /** Null when the day does not qualify. */
  min_utc_offset: number | null;
  max_utc_offset: number | null;
}

const EMPTY_SUMMARY: DaySummaryRow = { entry_count: 0, min_utc_offset: null, max_utc_offset: null };

/** An entry qualifies its day while it exists, and still does when deleted after its lock. */
export const QUALIFIES = 'is_streak_eligible AND (NOT deleted OR updated_at >= lock_at)';

/** The stored days from `startDayKey` to `endDayKey`, both inclusive, ascending. */
export async function listDayRecords(
  reader: SqlReader,
  startDayKey: DayKey,
  endDayKey: DayKey,
): Promise<DayRecord[]> {
  const rows = await reader.query<Omit<DayRecord, 'qualifies'> & { qualifies: number }>(
    `SELECT day_key AS dayKey, lock_at AS lockAt, entry_count AS entryCount, qualifies
     FROM day_records WHERE day_key BETWEEN ? AND ? ORDER BY day_key`,
    [startDayKey, endDayKey],
  );
  return rows.map((row) => ({ ...row, qualifies: row.qualifies === 1 }));
}

export async function findDayRecord(reader: SqlReader, dayKey: DayKey): Promise<DayRecord | null> {
  const [dayRecord] = await listDayRecords(reader, dayKey, dayKey);
  return dayRecord ?? null;
}

export async function getTotalEntryCount(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ entry_count: number }>(
    'SELECT entry_count FROM journal_totals',
  );
  return row?.entry_count ?? 0;
}

export async function writeDayLockAt(
  transaction: Transaction,
  dayKey: DayKey,
  lockAt: Timestamp,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO day_records (day_key, lock_at) VALUES (?, ?)
     ON CONFLICT (day_key) DO UPDATE SET lock_at = excluded.lock_at`,
    [dayKey, lockAt],
  );
  transaction.notifyChange('entries');
}

/** Sets the day's lockAt and queues it for upload, unless it is already fixed. */
export async function fixDayLockAt(
  transaction: Transaction,
  dayKey: DayKey,
  lockAt: Timestamp,
): Promise<void> {
  const dayRecord = await findDayRecord(transaction, dayKey);
  if (dayRecord && dayRecord.lockAt !== null) return;
  await writeDayLockAt(transaction, dayKey, lockAt);
  await markPending(transaction, 'day', dayKey);
}

/** Derives the day's record, the streaks and the total entry count from the day's entries. */
export async function refreshDayRecord(transaction: Transaction, dayKey: DayKey): Promise<void> {
  const [previous = EMPTY_SUMMARY] = await transaction.query<DaySummaryRow>(
    'SELECT entry_count, min_utc_offset, max_utc_offset FROM day_records WHERE day_key = ?',
    [dayKey],
  );
  const [current = EMPTY_SUMMARY] = await transaction.query<DaySummaryRow>(
    `SELECT COUNT(*) FILTER (WHERE NOT deleted) AS entry_count,
       MIN(utc_offset_minutes) FILTER (WHERE ${QUALIFIES}) AS min_utc_offset,
       MAX(utc_offset_minutes) FILTER (WHERE ${QUALIFIES}) AS max_utc_offset
     FROM entries WHERE day_key = ? AND erased_at IS NULL`,
    [dayKey],
  );
  const entryCountDelta = current.entry_count - previous.entry_count;
  const affectsStreak =
    current.min_utc_offset !== previous.min_utc_offset ||
    current.max_utc_offset !== previous.max_utc_offset;
  if (entryCountDelta === 0 && !affectsStreak) return;

  const qualifies = current.min_utc_offset !== null;
  await transaction.execute(
    `INSERT INTO day_records (day_key, entry_count, qualifies, min_utc_offset, max_utc_offset)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (day_key) DO UPDATE SET entry_count = excluded.entry_count,
       qualifies = excluded.qualifies, min_utc_offset = excluded.min_utc_offset,
       max_utc_offset = excluded.max_utc_offset`,
    [
      dayKey,
      current.entry_count,
      Number(qualifies),
      current.min_utc_offset,
      current.max_utc_offset,
    ],
  );
  await transaction.execute('UPDATE journal_totals SET entry_count = entry_count + ?', [
    entryCountDelta,
  ]);
  if (affectsStreak) await updateStreaks(transaction, dayKey, previous.min_utc_offset !== null);
}
