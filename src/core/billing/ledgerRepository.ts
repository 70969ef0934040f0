import type { CreditLedgerRow } from '../../models/CreditLedger';
import type { SqlReader, Transaction } from '../storage/database';
import { markPending } from '../storage/pendingChanges';

const SELECT_ROWS = `
  SELECT id, delta, reason, entry_id AS entryId, transaction_id AS transactionId, at
  FROM credit_ledger`;

/** Rows are immutable, so a repeated row is ignored. Returns whether `row` was new. */
export async function insertLedgerRow(
  transaction: Transaction,
  row: CreditLedgerRow,
): Promise<boolean> {
  const insertedRows = await transaction.query(
    `INSERT INTO credit_ledger (id, delta, reason, entry_id, transaction_id, at)
     VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING RETURNING id`,
    [row.id, row.delta, row.reason, row.entryId, row.transactionId, row.at],
  );
  const isNew = insertedRows.length > 0;
  if (isNew) transaction.notifyChange('ledger');
  return isNew;
}

/** Inserts a row that originates on this device and queues it for upload. */
export async function insertLocalLedgerRow(
  transaction: Transaction,
  row: CreditLedgerRow,
): Promise<void> {
  if (await insertLedgerRow(transaction, row)) await markPending(transaction, 'ledgerRow', row.id);
}

export async function findLedgerRow(
  reader: SqlReader,
  rowId: string,
): Promise<CreditLedgerRow | null> {
  const [row] = await reader.query<CreditLedgerRow>(`${SELECT_ROWS} WHERE id = ?`, [rowId]);
  return row ?? null;
}

/** Newest first. */
export function listLedgerRows(reader: SqlReader, rowLimit: number): Promise<CreditLedgerRow[]> {
  return reader.query(`${SELECT_ROWS} ORDER BY at DESC, rowid DESC LIMIT ?`, [rowLimit]);
}

/** Negative after a refund of spent credits, or after spends on two offline devices. */
export async function getCreditBalance(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ balance: number | null }>(
    'SELECT SUM(delta) AS balance FROM credit_ledger',
  );
  return row?.balance ?? 0;
}
