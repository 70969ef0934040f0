import { MINUTE_MS } from '../../models/Time';
import { correctClock } from '../journal/correctClock';
import type { Clock } from '../platform/Clock';
import { getCloudErrorCode } from '../platform/CloudError';
import type { SyncContext } from './syncContext';
import { hasLocalErasure, publishLocalErasure } from './syncErasure';
import { readSyncState, updateSyncState } from './syncState';

export interface ServerClock {
  /** Asks for the server time when joining, after an erasure, or when last-seen time leads. */
  compareClocks(context: SyncContext): Promise<void>;
}

export function createServerClock(clock: Clock): ServerClock {
  /** A lead that the server confirmed: the device clock is behind, and needs no second check. */
  let confirmedLeadMs = 0;

  async function isComparisonNeeded({ database, time }: SyncContext): Promise<boolean> {
    return (
      Math.abs(time.getLeadMs() - confirmedLeadMs) >= MINUTE_MS ||
      (await readSyncState(database)).joinedAt === null ||
      (await hasLocalErasure(database))
    );
  }

  async function applyServerTime(context: SyncContext): Promise<void> {
    const { database, time, cloudRecords } = context;
    const requestedAt = time.getNow();
    const monotonicRequestTime = clock.getMonotonicTime();
    const serverTime = await cloudRecords.fetchServerTime();
    context.assertActive();

    await database.runTransaction(async (transaction) => {
      const { joinedAt, maxClockLagMs } = await readSyncState(transaction);
      await updateSyncState(transaction, {
        joinedAt: joinedAt ?? serverTime,
        maxClockLagMs: Math.max(maxClockLagMs, serverTime - requestedAt),
      });
      await publishLocalErasure(transaction, serverTime, time.getNow());
    });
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
