import type { Entry } from '../../models/Entry';
import type { Transaction } from '../storage/database';

/** Called after `entry` is written. A deleted entry has empty content. */
export async function updateSearchIndex(transaction: Transaction, entry: Entry): Promise<void> {
  void [transaction, entry];
}

/** Called after every entry was erased, before the database is rebuilt. */
export async function purgeSearchIndex(transaction: Transaction): Promise<void> {
  void transaction;
}
