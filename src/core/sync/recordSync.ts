import type { CoreServices } from '../coreServices';
import { purgeErasedData } from '../journal/erasure';
import { CloudError, getCloudErrorCode } from '../platform/CloudError';
import type { AccountBinding } from './accountBinding';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { createServerClock } from './serverClock';
import type { SyncContext } from './syncContext';
import { countPendingRecords } from './syncCounts';
import { requeueJournal } from './syncedRecords';
import { applyErasure } from './syncErasure';
import { readSyncState, updateSyncState } from './syncState';
import { SyncPausedError, type SyncProgress } from './syncStatus';

export interface RecordSync {
  /** One run: pull, then push. Resolves the number of records that were refused. */
  syncRecords(reportProgress: (progress: SyncProgress) => void): Promise<number>;
  /** Ends the current run at its next request, and makes the next run verify the account. */
  interrupt(): void;
}

export function createRecordSync(services: CoreServices, binding: AccountBinding): RecordSync {
  const { database, time, dependencies } = services;
  const { cloudRecords } = dependencies;
  const serverClock = createServerClock(dependencies.clock);
  let generation = 0;
  let verifiedGeneration: number | null = null;

  async function verifyAccount(context: SyncContext): Promise<void> {
    verifiedGeneration = null;
    await binding.verifyAccount();
    context.assertActive();
    verifiedGeneration = generation;
  }

  async function exchangeRecords(context: SyncContext): Promise<number> {
    await serverClock.compareClocks(context);
    await pullChanges(context);
    // An erasure that the pull delivered is applied only with a current measure of the clock's lag.
    await serverClock.compareClocks(context);
    await database.runTransaction((transaction) => applyErasure(transaction, time));
    if ((await countPendingRecords(database)) === 0) return 0;
    // The account notification can arrive late, so an upload never relies on an earlier check.
    await verifyAccount(context);
    return pushChanges(context);
  }

  /** Prepares a second attempt after the zone or the token was lost, and rethrows anything else. */
  async function recoverZone(context: SyncContext, error: unknown): Promise<void> {
    const code = getCloudErrorCode(error);
    if (code !== 'changeTokenExpired' && code !== 'zoneNotFound' && code !== 'userDeletedZone') {
      throw error;
    }
    // Another account causes the same errors.
    await verifyAccount(context);
    if (code === 'userDeletedZone' && (await readSyncState(database)).hasZone) {
      verifiedGeneration = null;
      await updateSyncState(database, { isDataDeleted: true });
      throw new SyncPausedError('dataDeleted');
    }
    await database.runTransaction(requeueJournal);
    if (code !== 'changeTokenExpired') await cloudRecords.createZone();
  }

  async function finishRun(): Promise<void> {
    await updateSyncState(database, { lastSyncedAt: time.getNow(), dismissedQuestion: null });
    await purgeErasedData(services);
    if (!(await readSyncState(database)).hasSubscription) {
      await cloudRecords.createSubscription();
      await updateSyncState(database, { hasSubscription: true });
    }
  }

  return {
    async syncRecords(reportProgress) {
      const runGeneration = generation;
      const context: SyncContext = {
        database,
        time,
        cloudRecords,
        reportProgress,
        assertActive() {
          if (generation !== runGeneration) {
            throw new CloudError('accountTemporarilyUnavailable', 'the run was interrupted');
          }
        },
      };

      if (verifiedGeneration !== generation) await verifyAccount(context);
      const refusedCount = await exchangeRecords(context).catch(async (error: unknown) => {
        await recoverZone(context, error);
        return exchangeRecords(context);
      });
      await finishRun();
      return refusedCount;
    },

    interrupt() {
      generation += 1;
    },
  };
}
