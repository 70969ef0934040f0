import type { Timestamp } from '../../../models/Time';
import { fixDayLockAt } from '../../journal/dayRepository';
import { listAllAttachments } from '../../journal/entryContent';
import { findEntry, saveLocalEntry } from '../../journal/entryRepository';
import { getAdditionFields, getNextAddedAt } from '../../journal/erasure';
import { listFilePaths } from '../../media/attachmentFiles';
import type { Transaction } from '../../storage/database';
import type { NewEntry } from './importTypes';

/** Stores the entries that the journal lacks, and resolves them. Nothing is overwritten. */
export async function saveImportedEntries(
  transaction: Transaction,
  entries: NewEntry[],
  now: Timestamp,
): Promise<NewEntry[]> {
  const nextAddedAt = await getNextAddedAt(transaction, now);
  const savedEntries: NewEntry[] = [];
  for (const entry of entries) {
    const storedEntry = await findEntry(transaction, entry.id);
    if (storedEntry?.erasedAt === null) {
      // Sync delivered the entry after the scan. Its files must not stay staged for deletion.
      await transaction.execute(
        'DELETE FROM unreferenced_files WHERE local_path IN (SELECT value FROM json_each(?))',
        [JSON.stringify(listAllAttachments(storedEntry).flatMap(listFilePaths))],
      );
      continue;
    }
    await saveLocalEntry(transaction, { ...entry, ...getAdditionFields(nextAddedAt, storedEntry) });
    if (entry.isStreakEligible) await fixDayLockAt(transaction, entry.dayKey, entry.lockAt);
    savedEntries.push(entry);
  }
  return savedEntries;
}
