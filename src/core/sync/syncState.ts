import type { Timestamp } from '../../models/Time';
import type { SqlReader, Transaction } from '../storage/database';

export type SyncQuestion = 'accountChanged' | 'dataDeleted';

/** Stored in SQLite, so that it commits together with the records that it describes. */
export interface SyncState {
  /** The iCloud account that the journal is bound to. */
  accountId: string | null;
  changeToken: string | null;
  hasZone: boolean;
  hasSubscription: boolean;
  /** The user deleted the app's iCloud data, and has not yet chosen to upload it again. */
  isDataDeleted: boolean;
  dismissedQuestion: SyncQuestion | null;
  lastSyncedAt: Timestamp | null;
  /** Server time at which this device joined the account. */
  joinedAt: Timestamp | null;
  /** The most that the device clock was ever measured to be behind server time. */
  maxClockLagMs: number;
  /** Server time of the latest "Delete all entries" on any device. */
  erasureTime: Timestamp | null;
  /** The `erasureTime` that this device has applied. */
  appliedErasureTime: Timestamp | null;
  /** The journal value `erasedAt` as sync left it. Any other value is a new local erasure. */
  knownErasedAt: Timestamp | null;
}

export const INITIAL_SYNC_STATE: SyncState = {
  accountId: null,
  changeToken: null,
  hasZone: false,
  hasSubscription: false,
  isDataDeleted: false,
  dismissedQuestion: null,
  lastSyncedAt: null,
  joinedAt: null,
  maxClockLagMs: 0,
  erasureTime: null,
  appliedErasureTime: null,
  knownErasedAt: null,
};

export async function readSyncState(reader: SqlReader): Promise<SyncState> {
  const [row] = await reader.query<{ value: string }>('SELECT value FROM sync_state');
  return { ...INITIAL_SYNC_STATE, ...JSON.parse(row?.value ?? '{}') };
}

/** One statement, so it needs no transaction of its own. A null removes the stored key. */
export async function updateSyncState(
  writer: Pick<Transaction, 'query'>,
  changes: Partial<SyncState>,
): Promise<void> {
  await writer.query('UPDATE sync_state SET value = json_patch(value, ?)', [
    JSON.stringify(changes),
  ]);
}
