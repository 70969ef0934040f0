import { DAY_MS, type Timestamp } from '../../models/Time';
import type { CloudFiles } from '../platform/CloudFiles';
import type { Database, Transaction } from '../storage/database';

/** An offline device can hold a concurrent version that still refers to a removed file. */
const REMOVAL_DELAY_MS = 30 * DAY_MS;

/** The erasing device deletes at once. The others wait, so that they cannot race a restore. */
const REMOTE_ERASURE_DELAY_MS = DAY_MS;

/** Schedules the files of an entry that another device erased. */
export async function postponeFileDeletions(
  transaction: Transaction,
  entryId: string,
  now: Timestamp,
): Promise<void> {
  await transaction.execute(
    'UPDATE cloud_file_deletions SET delete_at = ? WHERE delete_at IS NULL AND entry_id = ?',
    [now + REMOTE_ERASURE_DELAY_MS, entryId],
  );
}

/** After "Delete all entries", files that were removed earlier no longer wait their full delay. */
export async function expediteFileDeletions(
  transaction: Transaction,
  now: Timestamp,
): Promise<void> {
  const deleteAt = now + REMOTE_ERASURE_DELAY_MS;
  await transaction.execute('UPDATE cloud_file_deletions SET delete_at = ? WHERE delete_at > ?', [
    deleteAt,
    deleteAt,
  ]);
}

/** Reads one row at a time, because a restore can cancel a deletion at any moment. */
export async function deleteDueFiles(
  database: Database,
  deleteFile: CloudFiles['deleteFile'],
  now: Timestamp,
): Promise<void> {
  await database.query(
    `UPDATE cloud_file_deletions
     SET delete_at = IIF((SELECT erased_at FROM entries WHERE id = entry_id) IS NULL, ?, ?)
     WHERE delete_at IS NULL`,
    [now + REMOVAL_DELAY_MS, now],
  );
  for (;;) {
    const [row] = await database.query<{ file_name: string }>(
      'SELECT file_name FROM cloud_file_deletions WHERE delete_at <= ? LIMIT 1',
      [now],
    );
    if (!row) return;
    await deleteFile(row.file_name);
    await database.query('DELETE FROM cloud_file_deletions WHERE file_name = ?', [row.file_name]);
  }
}
