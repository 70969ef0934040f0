import type { Transaction } from './database';

/** The id of a 'day' is its dayKey, and the id of a 'journalValue' is its key. */
export type RecordType = 'entry' | 'day' | 'journalValue' | 'ledgerRow';

/** Queues a record for upload, in the transaction that changed it. */
export async function markPending(
  transaction: Transaction,
  recordType: RecordType,
  recordId: string,
): Promise<void> {
  await transaction.execute('REPLACE INTO pending_changes (record_type, record_id) VALUES (?, ?)', [
    recordType,
    recordId,
  ]);
  transaction.notifyChange('pendingChanges');
}
