import { fixDayLockAt } from '../../src/core/journal/dayRepository';
import { saveLocalEntry } from '../../src/core/journal/entryRepository';
import { getNextAddedAt } from '../../src/core/journal/erasure';
import type { Services } from '../../src/core/services';
import type { Entry } from '../../src/models/Entry';

export async function saveSampleEntries(
  { database, time }: Services,
  entries: Entry[],
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    // An earlier "Delete all entries" must not cover these backdated entries.
    const addedAt = await getNextAddedAt(transaction, time.getNow());
    for (const entry of entries) {
      await saveLocalEntry(transaction, { ...entry, addedAt });
      if (entry.state === 'open') await fixDayLockAt(transaction, entry.dayKey, entry.lockAt);
    }
  });
}
