import { AppError } from '../errors';
import type { SqlConnection, SqlValue } from '../platform/SqlConnection';
import { createEmitter, type Unsubscribe } from '../util/emitter';
import { createTaskQueue } from '../util/taskQueue';

/** What a transaction changed. A React Query key starts with the topic that invalidates it. */
export type ChangeTopic =
  'entries' | 'lockTime' | 'ledger' | 'media' | 'releasedFiles' | 'pendingChanges' | 'sync';

export interface SqlReader {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Publishes `topic` to the subscribers after the commit. */
  notifyChange(topic: ChangeTopic): void;
}

/** Runs one query or transaction at a time. Inside a transaction, use only its argument. */
export interface Database extends SqlReader {
  runTransaction<Result>(run: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(topics: ChangeTopic[], listener: () => void): Unsubscribe;
  /** Rebuilds the file and empties the write-ahead log, so that deleted text is in neither. */
  purgeDeletedData(): Promise<void>;
  close(): Promise<void>;
}

export function toDatabaseError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  // The drivers report SQLITE_FULL only through SQLite's message.
  const code = String(cause).includes('disk is full') ? 'DISK_FULL' : 'DATABASE_FAILED';
  return new AppError(code, `SQLite failed: ${String(cause)}`, { cause });
}

export function createDatabase(connection: SqlConnection): Database {
  const { runTask } = createTaskQueue();
  const commits = createEmitter<Set<ChangeTopic>>();

  async function query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    try {
      return (await connection.execute(sql, parameters)) as Row[];
    } catch (error) {
      throw toDatabaseError(error);
    }
  }

  async function execute(sql: string, parameters?: SqlValue[]): Promise<void> {
    await query(sql, parameters);
  }

  async function runTransaction<Result>(
    run: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const changedTopics = new Set<ChangeTopic>();
    const result = await runTask(async () => {
      try {
        await execute('BEGIN IMMEDIATE');
        const value = await run({
          query,
          execute,
          notifyChange: (topic) => changedTopics.add(topic),
        });
        await execute('COMMIT');
        return value;
      } catch (error) {
        // SQLite rolls back by itself after some errors, and ROLLBACK then fails.
        await Promise.allSettled([execute('ROLLBACK')]);
        throw error;
      }
    });
    commits.emit(changedTopics);
    return result;
  }

  return {
    query: (sql, parameters) => runTask(() => query(sql, parameters)),
    runTransaction,
    subscribe: (topics, listener) =>
      commits.subscribe((changedTopics) => {
        if (topics.some((topic) => changedTopics.has(topic))) listener();
      }),
    purgeDeletedData: () =>
      runTask(async () => {
        await execute('VACUUM');
        await execute('PRAGMA wal_checkpoint(TRUNCATE)');
      }),
    close: () => runTask(() => connection.close()),
  };
}
