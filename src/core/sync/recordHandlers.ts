import { timestampCodec } from '../../models/entrySchemas';
import { findLedgerRow, insertLedgerRow } from '../billing/ledgerRepository';
import { findDayRecord, writeDayLockAt } from '../journal/dayRepository';
import { readJournalValue, writeJournalValue } from '../storage/journalValues';
import { entryRecords } from './entryRecords';
import { ledgerRowSchema, lockTimeSchema, type RecordKey } from './recordFormat';
import { createRecordHandler, type RecordHandler } from './recordHandler';
import { readSyncState, updateSyncState } from './syncState';

const dayRecords = createRecordHandler({
  schema: timestampCodec,
  readValue: async (reader, dayKey) => (await findDayRecord(reader, dayKey))?.lockAt ?? null,
  mergeValues: Math.min,
  writeValue: (transaction, { id, merged }) => writeDayLockAt(transaction, id, merged),
});

const ledgerRecords = createRecordHandler({
  schema: ledgerRowSchema,
  readValue: findLedgerRow,
  isConsistent: async (_reader, id, row) => row.id === id,
  // Rows with one id describe one event, and can differ only in `at`.
  mergeValues: (_local, remote) => remote,
  async writeValue(transaction, { merged }) {
    await insertLedgerRow(transaction, merged);
  },
});

const lockTimeRecord = createRecordHandler({
  schema: lockTimeSchema,
  readValue: (reader) => readJournalValue(reader, 'lockTime'),
  // An onboarding choice has no changedAt, so it loses to whatever the server has.
  mergeValues: (local, remote) =>
    (local.changedAt ?? -Infinity) > (remote.changedAt ?? -Infinity) ? local : remote,
  writeValue: (transaction, { merged }) => writeJournalValue(transaction, 'lockTime', merged),
});

const erasureRecord = createRecordHandler({
  schema: timestampCodec,
  readValue: async (reader) => (await readSyncState(reader)).erasureTime,
  mergeValues: Math.max,
  writeValue: (transaction, { merged }) => updateSyncState(transaction, { erasureTime: merged }),
});

export function getRecordHandler({ type, id }: RecordKey): RecordHandler {
  switch (type) {
    case 'entry':
      return entryRecords;
    case 'day':
      return dayRecords;
    case 'ledgerRow':
      return ledgerRecords;
    case 'journalValue':
      return id === 'lockTime' ? lockTimeRecord : erasureRecord;
  }
}
