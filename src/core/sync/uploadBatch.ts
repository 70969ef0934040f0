import { z } from 'zod';

import type { OutgoingRecord } from '../platform/CloudRecords';
import type { Transaction } from '../storage/database';
import { type RecordKey, toRecordName } from './recordFormat';
import { getRecordHandler } from './recordHandlers';
import { findSyncedRecord } from './syncedRecords';

// CloudKit allows 1 MB per record and 2 MB per request. Both leave room for its own overhead.
const MAX_INLINE_BYTES = 700_000;
const MAX_BATCH_BYTES = 1_500_000;

interface PendingChange extends RecordKey {
  sequence: number;
}

export interface UploadBatch {
  records: OutgoingRecord[];
  /** The `pending_changes` sequence of each record, by name. */
  sequences: Map<string, number>;
  /** Records that stay queued because their local value fails its schema. */
  invalidCount: number;
  lastSequence: number;
}

/** An upper bound of the UTF-8 size: a UTF-16 code unit takes at most three bytes. */
function estimateByteCount(text: string): number {
  const asciiCount = text.replace(/[\u0080-\uffff]+/g, '').length;
  return asciiCount + (text.length - asciiCount) * 3;
}

export async function deletePendingChange(
  transaction: Transaction,
  sequence: number,
): Promise<void> {
  await transaction.execute('DELETE FROM pending_changes WHERE sequence = ?', [sequence]);
}

async function readPayload(transaction: Transaction, key: RecordKey) {
  try {
    return await getRecordHandler(key).readPayload(transaction, key.id);
  } catch (error) {
    if (error instanceof z.ZodError) return error;
    throw error;
  }
}

/** Reads the changes that follow `afterSequence`, or resolves null when there are none. */
export async function readUploadBatch(
  transaction: Transaction,
  afterSequence: number,
  maxRecordCount: number,
): Promise<UploadBatch | null> {
  const changes = await transaction.query<PendingChange>(
    `SELECT sequence, record_type AS type, record_id AS id FROM pending_changes
     WHERE sequence > ? ORDER BY sequence LIMIT ?`,
    [afterSequence, maxRecordCount],
  );
  if (changes.length === 0) return null;

  const batch: UploadBatch = {
    records: [],
    sequences: new Map(),
    invalidCount: 0,
    lastSequence: afterSequence,
  };
  let batchByteCount = 0;
  for (const change of changes) {
    const name = toRecordName(change);
    const syncedRecord = await findSyncedRecord(transaction, name);
    const payload = await readPayload(transaction, change);

    if (payload === null) {
      await deletePendingChange(transaction, change.sequence);
    } else if (payload instanceof z.ZodError) {
      batch.invalidCount += 1;
    } else if (!syncedRecord || syncedRecord.isReadable) {
      const byteCount = estimateByteCount(payload);
      batchByteCount += byteCount;
      if (batchByteCount > MAX_BATCH_BYTES && batch.records.length > 0) break;
      const systemFields = syncedRecord?.systemFields ?? null;
      batch.records.push({ name, payload, systemFields, isAsset: byteCount > MAX_INLINE_BYTES });
      batch.sequences.set(name, change.sequence);
    }
    batch.lastSequence = change.sequence;
  }
  return batch;
}
