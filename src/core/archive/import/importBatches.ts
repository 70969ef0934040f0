import type { Timestamp } from '../../../models/Time';
import type { CoreServices } from '../../coreServices';
import { eraseEntries, purgeErasedData } from '../../journal/erasure';
import type { SqlReader } from '../../storage/database';
import type { DayRange } from '../archiveTypes';

/** The entries of one Day One import. It derives from the entries, so every device lists it. */
export interface ImportBatch extends DayRange {
  id: string;
  importedAt: Timestamp;
  entryCount: number;
}

/** Newest first. */
export function listImportBatches(reader: SqlReader): Promise<ImportBatch[]> {
  return reader.query(
    `SELECT import_batch_id AS id, MIN(added_at) AS importedAt, COUNT(*) AS entryCount,
       MIN(day_key) AS startDayKey, MAX(day_key) AS endDayKey
     FROM entries WHERE import_batch_id IS NOT NULL AND NOT deleted
     GROUP BY import_batch_id ORDER BY importedAt DESC`,
  );
}

/** Erases the batch's entries and media on every device. The same file can be imported again. */
export async function removeImportBatch(services: CoreServices, batchId: string): Promise<void> {
  await services.database.runTransaction((transaction) =>
    // The unary plus keeps the pages on the id index, instead of sorting the batch for each one.
    eraseEntries(transaction, '+import_batch_id = ?', [batchId]),
  );
  await purgeErasedData(services);
}
