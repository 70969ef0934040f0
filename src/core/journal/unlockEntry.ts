import { type Entry, UNLOCK_DURATION_MS } from '../../models/Entry';
import type { Timestamp } from '../../models/Time';
import { AppError } from '../errors';
import type { Transaction } from '../storage/database';
import { isEntryEditable } from './entryLock';
import { getVisibleEntry, saveLocalEntry } from './entryRepository';

/** Opens an unlock window without creating a version. The caller records the spend. */
export async function unlockEntry(
  transaction: Transaction,
  entryId: string,
  now: Timestamp,
): Promise<Entry> {
  const entry = await getVisibleEntry(transaction, entryId);
  if (isEntryEditable(entry, now)) {
    throw new AppError('ENTRY_NOT_LOCKED', `entry ${entryId} is editable at ${now}`);
  }
  const unlockedEntry: Entry = {
    ...entry,
    state: 'unlocked',
    unlockedUntil: now + UNLOCK_DURATION_MS,
    unlockTimes: [...entry.unlockTimes, now].sort((first, second) => first - second),
  };
  await saveLocalEntry(transaction, unlockedEntry);
  return unlockedEntry;
}
