import { raiseClockToRecords } from './serverClock';
import type { SyncContext } from './syncContext';
import { applyServerRecord, requeueRecord } from './syncedRecords';
import { readSyncState, updateSyncState } from './syncState';

/** Commits each page with its token, so that an interrupted pull resumes after the last page. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { database, time, cloudRecords } = context;
  let { changeToken } = await readSyncState(database);
  let recordCount = 0;

  for (;;) {
    const page = await cloudRecords.fetchChanges(changeToken);
    context.assertActive();
    await raiseClockToRecords(context, page.records);
    await database.runTransaction(async (transaction) => {
      const now = time.getNow();
      for (const record of page.records) {
        if (await applyServerRecord(transaction, record, now)) recordCount += 1;
      }
      for (const name of page.deletedNames) await requeueRecord(transaction, name);
      await updateSyncState(transaction, { changeToken: page.changeToken, hasZone: true });
    });
    if (!page.hasMore) return;

    changeToken = page.changeToken;
    if (recordCount > 0) context.reportProgress({ direction: 'download', recordCount });
  }
}
