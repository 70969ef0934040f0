import { MINUTE_MS } from '../../models/Time';
import { correctClock } from '../journal/correctClock';
import type { Clock } from '../platform/Clock';
import { getCloudErrorCode } from '../platform/CloudError';
import type { RecordMetadata } from '../platform/CloudRecords';
import type { Transaction } from '../storage/database';
import type { SyncContext } from './syncContext';
import { hasLocalErasure, publishLocalErasure } from './syncErasure';
import { readSyncState, updateSyncState } from './syncState';

export interface ServerClock {
  /** Asks for the server time when joining, around an erasure, or when last-seen time leads. */
  compareClocks(context: SyncContext): Promise<void>;
}

async function recordClockLag(transaction: Transaction, lagMs: number): Promise<void> {
  const { maxClockLagMs } = await readSyncState(transaction);
  if (lagMs > maxClockLagMs) await updateSyncState(transaction, { maxClockLagMs: lagMs });
}

/** Keeps a clock that was set back from opening entries whose lockAt the server has seen pass. */
export async function raiseClockToRecords(
  { database, time }: SyncContext,
  records: RecordMetadata[],
): Promise<void> {
  const serverTime = Math.max(...records.map(({ modifiedAt }) => modifiedAt));
  if (serverTime <= time.getNow()) return;
  const lagMs = serverTime - time.getNow() + time.getLeadMs();
  await database.runTransaction((transaction) => recordClockLag(transaction, lagMs));
  time.raiseToServerTime(serverTime);
}

export function createServerClock(clock: Clock): ServerClock {
  /** A lead that the server confirmed: the device clock is behind, and needs no second check. */
  let confirmedLeadMs = 0;

  async function isComparisonNeeded({ database, time }: SyncContext): Promise<boolean> {
    const { joinedAt, erasureTime, appliedErasureTime } = await readSyncState(database);
    return (
      Math.abs(time.getLeadMs() - confirmedLeadMs) >= MINUTE_MS ||
      joinedAt === null ||
      erasureTime !== appliedErasureTime ||
      (await hasLocalErasure(database))
    );
  }

  async function applyServerTime(context: SyncContext): Promise<void> {
    const { database, time, cloudRecords } = context;
    const requestedAt = clock.getDeviceTime();
    const monotonicRequestTime = clock.getMonotonicTime();
    const serverTime = await cloudRecords.fetchServerTime();
    context.assertActive();

    await database.runTransaction(async (transaction) => {
      const { joinedAt } = await readSyncState(transaction);
      await updateSyncState(transaction, { joinedAt: joinedAt ?? serverTime });
      await recordClockLag(transaction, serverTime - requestedAt);
      await publishLocalErasure(transaction, serverTime, time.getNow());
    });
    time.raiseToServerTime(serverTime);
    // The app can be suspended before it handles the response, and a stale time would unlock.
    const elapsedMs = Math.ceil(clock.getMonotonicTime() - monotonicRequestTime);
    await correctClock(context, serverTime + elapsedMs);
    confirmedLeadMs = time.getLeadMs();
  }

  return {
    async compareClocks(context) {
      if (!(await isComparisonNeeded(context))) return;
      try {
        await applyServerTime(context);
      } catch (error) {
        // Reading the time saves a record. The next run tries again, and this one can still
        // upload the deletions that make room.
        if (getCloudErrorCode(error) !== 'quotaExceeded') throw error;
      }
    },
  };
}
