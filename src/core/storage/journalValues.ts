import type { LockTimeSettings } from '../../models/Settings';
import type { Timestamp } from '../../models/Time';
import type { SqlReader, Transaction } from './database';

/** The synced values that belong to the journal as a whole. */
export interface JournalValues {
  lockTime: LockTimeSettings;
  /** Time of the latest "Delete all entries". */
  erasedAt: Timestamp;
}

export async function readJournalValue<Key extends keyof JournalValues>(
  reader: SqlReader,
  key: Key,
): Promise<JournalValues[Key] | null> {
  const [row] = await reader.query<{ value: string }>(
    'SELECT value FROM journal_values WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
}

export async function writeJournalValue<Key extends keyof JournalValues>(
  transaction: Transaction,
  key: Key,
  value: JournalValues[Key],
): Promise<void> {
  await transaction.execute('REPLACE INTO journal_values (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
  transaction.notifyChange(key === 'lockTime' ? 'lockTime' : 'entries');
}
