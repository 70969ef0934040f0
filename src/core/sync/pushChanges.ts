import { type CloudErrorCode, getCloudErrorCode } from '../platform/CloudError';
import type { SaveResults } from '../platform/CloudRecords';
import type { SyncContext } from './syncContext';
import { countPendingRecords } from './syncCounts';
import { applyServerRecord, requeueRecord, writeSyncedRecord } from './syncedRecords';
import { deletePendingChange, readUploadBatch, type UploadBatch } from './uploadBatch';

const MAX_BATCH_SIZE = 400;

/** Failures of one record that say nothing about the others. */
const REFUSAL_CODES: CloudErrorCode[] = ['limitExceeded', 'other'];

/** Commits the results, and resolves the number of refused records, which stay queued. */
async function commitResults(
  { database, time }: SyncContext,
  batch: UploadBatch,
  { saved, conflicts, failures }: SaveResults,
): Promise<number> {
  const errors = await database.runTransaction(async (transaction) => {
    for (const metadata of saved) {
      await writeSyncedRecord(transaction, metadata, 'saved');
      // A record that changed during the request has a new sequence, and so stays queued.
      await deletePendingChange(transaction, batch.sequences.get(metadata.name) ?? 0);
    }
    // Both of these queue the record again, so a later batch of this run sends it.
    for (const record of conflicts) await applyServerRecord(transaction, record, time.getNow());
    for (const { name, error } of failures) {
      if (error.code === 'unknownItem') await requeueRecord(transaction, name);
    }
    return failures.map(({ error }) => error).filter(({ code }) => code !== 'unknownItem');
  });

  const fatalError = errors.find(({ code }) => !REFUSAL_CODES.includes(code));
  if (fatalError) throw fatalError;
  return errors.length;
}

/** Uploads the pending changes, and resolves the number of records that were refused. */
export async function pushChanges(context: SyncContext): Promise<number> {
  const { database, cloudRecords } = context;
  const totalCount = await countPendingRecords(database);
  let batchSize = MAX_BATCH_SIZE;
  let lastSequence = 0;
  let recordCount = 0;
  let refusedCount = 0;

  for (;;) {
    const batch = await database.runTransaction((transaction) =>
      readUploadBatch(transaction, lastSequence, batchSize),
    );
    if (!batch) return refusedCount;
    context.assertActive();
    if (totalCount > batchSize) {
      context.reportProgress({
        direction: 'upload',
        recordCount: Math.min(recordCount, totalCount),
        totalCount,
      });
    }

    try {
      if (batch.records.length > 0) {
        const results = await cloudRecords.saveRecords(batch.records);
        context.assertActive();
        refusedCount += await commitResults(context, batch, results);
      }
    } catch (error) {
      if (getCloudErrorCode(error) !== 'limitExceeded') throw error;
      if (batch.records.length > 1) {
        batchSize = Math.ceil(batch.records.length / 2);
        continue;
      }
      refusedCount += 1;
    }
    refusedCount += batch.invalidCount;
    recordCount += batch.records.length;
    lastSequence = batch.lastSequence;
  }
}
