import type { SqlReader, Transaction } from './database';

/** Called in the transaction that erases an entry, so that an interrupted purge is repeated. */
export async function requestPurge(transaction: Transaction): Promise<void> {
  await transaction.execute('INSERT INTO purge_requests DEFAULT VALUES');
}

/** Runs `purge` when one was requested. A request made meanwhile stays for the next call. */
export async function runRequestedPurge(
  database: SqlReader,
  purge: () => Promise<void>,
): Promise<void> {
  const [request] = await database.query<{ sequence: number }>(
    'SELECT sequence FROM purge_requests ORDER BY sequence DESC LIMIT 1',
  );
  if (!request) return;
  await purge();
  await database.query('DELETE FROM purge_requests WHERE sequence <= ?', [request.sequence]);
}
