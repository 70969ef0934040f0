import { CloudError } from '../platform/CloudError';
import type { CloudRecords } from '../platform/CloudRecords';
import type { Database, Transaction } from '../storage/database';
import { readJournalValue } from '../storage/journalValues';
import { requeueJournal } from './syncedRecords';
import { INITIAL_SYNC_STATE, readSyncState, type SyncState, updateSyncState } from './syncState';
import { SyncPausedError } from './syncStatus';

/** Ties the journal to one iCloud account, so that it is never uploaded to another unasked. */
export interface AccountBinding {
  /** Throws unless the device is signed in to the journal's account. The first call binds it. */
  verifyAccount(): Promise<void>;
  /** Binds the journal to the account that the last verification found in its place. */
  switchAccount(): Promise<void>;
}

async function bindAccount(transaction: Transaction, state: Partial<SyncState>): Promise<void> {
  await transaction.execute('DELETE FROM synced_records');
  await transaction.execute('DELETE FROM cloud_file_deletions');
  // An earlier "Delete all entries" covered this device's journal, not the account's.
  const knownErasedAt = await readJournalValue(transaction, 'erasedAt');
  await updateSyncState(transaction, { ...state, knownErasedAt });
  await requeueJournal(transaction);
}

export function createAccountBinding(
  database: Database,
  cloudRecords: CloudRecords,
): AccountBinding {
  let otherAccountId: string | null = null;

  async function fetchAccountId(): Promise<string> {
    const accountStatus = await cloudRecords.getAccountStatus();
    switch (accountStatus) {
      case 'available':
        return cloudRecords.fetchAccountId();
      case 'noAccount':
        throw new SyncPausedError('signedOut');
      case 'restricted':
        throw new SyncPausedError('restricted');
      case 'temporarilyUnavailable':
        throw new SyncPausedError('accountUnavailable');
      case 'couldNotDetermine':
        throw new CloudError('other', `accountStatus is ${accountStatus}`);
    }
  }

  return {
    async verifyAccount() {
      const accountId = await fetchAccountId();
      const state = await readSyncState(database);
      if (state.accountId === null) {
        await database.runTransaction((transaction) => bindAccount(transaction, { accountId }));
      } else if (state.accountId !== accountId) {
        otherAccountId = accountId;
        throw new SyncPausedError('accountChanged');
      } else if (state.isDataDeleted) {
        throw new SyncPausedError('dataDeleted');
      }
    },

    async switchAccount() {
      const accountId = otherAccountId;
      if (accountId === null) return;
      await database.runTransaction(async (transaction) => {
        const { maxClockLagMs } = await readSyncState(transaction);
        await bindAccount(transaction, { ...INITIAL_SYNC_STATE, accountId, maxClockLagMs });
      });
    },
  };
}
