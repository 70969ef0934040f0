import type { Timestamp } from '../../models/Time';
import { eraseDayHistory, eraseEntries } from '../journal/erasure';
import type { SqlReader, Transaction } from '../storage/database';
import { readJournalValue, writeJournalValue } from '../storage/journalValues';
import { markPending } from '../storage/pendingChanges';
import type { TimeService } from '../time/timeService';
import { getLocalDayKey } from '../time/wallClock';
import { expediteFileDeletions } from './cloudFileDeletions';
import { readSyncState, updateSyncState } from './syncState';

// "Delete all entries" leaves a tombstone for each entry that its device had. This module erases
// the rest. Clocks can be wrong, so an entry goes only when it provably precedes the erasure.

const SYNCED_RECORD = `SELECT 1 FROM synced_records WHERE name = 'entry_' || entries.id`;

/** A pending change can be a restore, which the server's copy says nothing about. */
const WAS_UPLOADED_BEFORE = `EXISTS (${SYNCED_RECORD} AND modified_at < ?) AND NOT EXISTS (
  SELECT 1 FROM pending_changes WHERE record_type = 'entry' AND record_id = entries.id)`;

/** `added_at` is comparable only where this device's clock stamped it. */
const WAS_ADDED_HERE_BEFORE = `added_at < ? AND NOT EXISTS (${SYNCED_RECORD} AND was_fetched)`;

export async function hasLocalErasure(reader: SqlReader): Promise<boolean> {
  const { knownErasedAt } = await readSyncState(reader);
  return (await readJournalValue(reader, 'erasedAt')) !== knownErasedAt;
}

/** Converts this device's erasure to server time, and queues it for upload. */
export async function publishLocalErasure(
  transaction: Transaction,
  serverTime: Timestamp,
  now: Timestamp,
): Promise<void> {
  const state = await readSyncState(transaction);
  const erasedAt = await readJournalValue(transaction, 'erasedAt');
  if (erasedAt === null || erasedAt === state.knownErasedAt) return;

  const localErasureTime = serverTime - Math.max(0, now - erasedAt);
  await writeJournalValue(transaction, 'erasedAt', localErasureTime);
  await updateSyncState(transaction, {
    knownErasedAt: localErasureTime,
    erasureTime: Math.max(localErasureTime, state.erasureTime ?? -Infinity),
  });
  await markPending(transaction, 'journalValue', 'erasedAt');
}

/** Applies an erasure that this device has not applied yet. It must follow a complete pull. */
export async function applyErasure(transaction: Transaction, time: TimeService): Promise<void> {
  const { erasureTime, appliedErasureTime, joinedAt, maxClockLagMs } =
    await readSyncState(transaction);
  if (erasureTime === null || erasureTime === appliedErasureTime) return;

  await eraseEntries(transaction, WAS_UPLOADED_BEFORE, [erasureTime]);
  // A journal that joined the account after the erasure was not part of what the user deleted.
  if (joinedAt !== null && joinedAt < erasureTime) {
    await eraseEntries(transaction, WAS_ADDED_HERE_BEFORE, [erasureTime - maxClockLagMs]);
  }
  const now = time.getNow();
  await eraseDayHistory(
    transaction,
    getLocalDayKey(Math.min(erasureTime, now), time.getTimeZone()),
  );
  await expediteFileDeletions(transaction, now);
  await updateSyncState(transaction, { appliedErasureTime: erasureTime });
}
