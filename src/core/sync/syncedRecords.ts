import type { Timestamp } from '../../models/Time';
import type { RecordMetadata, ServerRecord } from '../platform/CloudRecords';
import type { SqlReader, Transaction } from '../storage/database';
import { markPending } from '../storage/pendingChanges';
import { parseRecordName } from './recordFormat';
import { getRecordHandler } from './recordHandlers';
import { updateSyncState } from './syncState';

interface SyncedRecord {
  changeTag: string | null;
  systemFields: string | null;
  isReadable: number;
}

export async function findSyncedRecord(
  reader: SqlReader,
  name: string,
): Promise<SyncedRecord | undefined> {
  const [record] = await reader.query<SyncedRecord>(
    `SELECT change_tag AS changeTag, system_fields AS systemFields, is_readable AS isReadable
     FROM synced_records WHERE name = ?`,
    [name],
  );
  return record;
}

/** `origin` is 'saved' when this device wrote the record. */
export async function writeSyncedRecord(
  transaction: Transaction,
  { name, modifiedAt, changeTag, systemFields }: RecordMetadata,
  origin: 'saved' | 'fetched' | 'unreadable',
): Promise<void> {
  const flags = [Number(origin !== 'saved'), Number(origin !== 'unreadable')];
  await transaction.execute(
    `INSERT INTO synced_records
       (name, modified_at, change_tag, system_fields, was_fetched, is_readable)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (name) DO UPDATE SET modified_at = excluded.modified_at,
       change_tag = excluded.change_tag, system_fields = excluded.system_fields,
       was_fetched = was_fetched OR excluded.was_fetched, is_readable = excluded.is_readable`,
    [name, modifiedAt, changeTag, systemFields, ...flags],
  );
}

/** Merges a record into the journal. Returns false for one that this device already had. */
export async function applyServerRecord(
  transaction: Transaction,
  record: ServerRecord,
  now: Timestamp,
): Promise<boolean> {
  const syncedRecord = await findSyncedRecord(transaction, record.name);
  if (syncedRecord?.isReadable && syncedRecord.changeTag === record.changeTag) return false;

  const key = parseRecordName(record.name);
  const outcome = key
    ? await getRecordHandler(key).mergePayload(transaction, key.id, record.payload, now)
    : 'unreadable';
  await writeSyncedRecord(transaction, record, outcome === 'unreadable' ? outcome : 'fetched');

  if (key && outcome === 'needsUpload') await markPending(transaction, key.type, key.id);
  if (key && outcome === 'upToDate') {
    await transaction.execute(
      'DELETE FROM pending_changes WHERE record_type = ? AND record_id = ?',
      [key.type, key.id],
    );
  }
  return true;
}

const CLEAR_SERVER_FIELDS =
  'UPDATE synced_records SET change_tag = NULL, system_fields = NULL, is_readable = TRUE';

/** The app never deletes a record, so one that left the server is uploaded again. */
export async function requeueRecord(transaction: Transaction, name: string): Promise<void> {
  await transaction.execute(`${CLEAR_SERVER_FIELDS} WHERE name = ?`, [name]);
  const key = parseRecordName(name);
  if (key) await markPending(transaction, key.type, key.id);
}

/** Assumes that the server has nothing. The next pull unqueues each record that it does have. */
export async function requeueJournal(transaction: Transaction): Promise<void> {
  await transaction.execute(CLEAR_SERVER_FIELDS);
  await transaction.execute(
    `INSERT OR IGNORE INTO pending_changes (record_type, record_id)
     VALUES ('journalValue', 'lockTime'), ('journalValue', 'erasedAt')
     UNION ALL SELECT 'ledgerRow', id FROM credit_ledger
     UNION ALL SELECT 'entry', id FROM entries
     UNION ALL SELECT 'day', day_key FROM day_records WHERE lock_at IS NOT NULL`,
  );
  await transaction.execute(`UPDATE attachment_files SET sync_state = 'pending'`);
  await updateSyncState(transaction, { changeToken: null, hasSubscription: false });
}
