import type { Entry } from '../../models/Entry';
import type { DayKey, Timestamp } from '../../models/Time';
import type { MediaService } from '../media/mediaService';
import type { Dependencies } from '../platform/Dependencies';
import type { SqlValue } from '../platform/SqlConnection';
import { purgeSearchIndex } from '../search/searchIndex';
import { deleteAllPendingRecordings } from '../squope/pendingRecordings';
import type { Database, SqlReader, Transaction } from '../storage/database';
import { readJournalValue, writeJournalValue } from '../storage/journalValues';
import { markPending } from '../storage/pendingChanges';
import { runRequestedPurge } from '../storage/purgeRequests';
import type { TimeService } from '../time/timeService';
import { queryEntries, saveLocalEntry } from './entryRepository';
import { createErasedEntry } from './entryVersions';

const PAGE_SIZE = 200;

interface ErasureServices {
  database: Database;
  time: TimeService;
  media: MediaService;
}

/** The `addedAt` of an entry that joins the journal now, which no earlier erasure covers. */
export async function getNextAddedAt(reader: SqlReader, now: Timestamp): Promise<Timestamp> {
  const erasedAt = await readJournalValue(reader, 'erasedAt');
  return erasedAt === null ? now : Math.max(now, erasedAt + 1);
}

/** The fields of a copy that joins the journal at `addedAt`, in place of `tombstone` if any. */
export function getAdditionFields(
  addedAt: Timestamp,
  tombstone: Entry | null,
): Pick<Entry, 'addedAt' | 'previousErasedAt'> {
  const previousErasedAt = tombstone?.erasedAt ?? null;
  return { addedAt: Math.max(addedAt, (previousErasedAt ?? 0) + 1), previousErasedAt };
}

/** Replaces each entry that satisfies the SQL `condition` with a tombstone, queued for upload. */
export async function eraseEntries(
  transaction: Transaction,
  condition: string,
  parameters: SqlValue[],
): Promise<void> {
  let lastEntryId = '';
  for (;;) {
    const entries = await queryEntries(
      transaction,
      `WHERE id > ? AND +erased_at IS NULL AND (${condition}) ORDER BY id LIMIT ${PAGE_SIZE}`,
      [lastEntryId, ...parameters],
    );
    if (entries.length === 0) return;
    for (const entry of entries) {
      await saveLocalEntry(transaction, createErasedEntry(entry));
      lastEntryId = entry.id;
    }
  }
}

/** Deletes the records of the days before `todayKey` that no longer have entries. */
export async function eraseDayHistory(transaction: Transaction, todayKey: DayKey): Promise<void> {
  await transaction.execute(
    'DELETE FROM day_records WHERE day_key < ? AND entry_count = 0 AND NOT qualifies',
    [todayKey],
  );
  transaction.notifyChange('entries');
}

/** Removes what erased entries left, if anything, in the search index, the media and the log. */
export function purgeErasedData({ database, media }: ErasureServices): Promise<void> {
  return runRequestedPurge(database, async () => {
    await database.runTransaction(purgeSearchIndex);
    await media.deleteReleasedFiles();
    await database.purgeDeletedData();
  });
}

/** "Delete all entries", the one exception to the lock. */
export async function eraseAllEntries(
  services: ErasureServices & { dependencies: Pick<Dependencies, 'fileStore'> },
): Promise<void> {
  const { database, time } = services;
  await database.runTransaction(async (transaction) => {
    await eraseEntries(transaction, 'TRUE', []);
    await eraseDayHistory(transaction, time.getTodayKey());
    await writeJournalValue(transaction, 'erasedAt', time.getNow());
    await markPending(transaction, 'journalValue', 'erasedAt');
  });
  await services.media.deleteUnreferencedFiles();
  await deleteAllPendingRecordings(services.dependencies.fileStore);
  await purgeErasedData(services);
}
