import { openNativeSqlConnection } from '../../src/adapters/openNativeSqlConnection';
import type { SqlConnection } from '../../src/core/platform/SqlConnection';

const FAILURE_KEY = 'preview.sqlFailure';

/** The statements that each mode rejects, and SQLite's message. */
const FAILURES = {
  none: null,
  reads: { pattern: /^\s*SELECT/, message: 'disk I/O error' },
  writes: { pattern: /^\s*(INSERT|REPLACE|UPDATE|DELETE)/, message: 'disk I/O error' },
  diskFull: { pattern: /^\s*(INSERT|REPLACE|UPDATE)/, message: 'database or disk is full' },
};

export type SqlFailureMode = keyof typeof FAILURES;

export interface BrowserSqlite {
  openConnection(): Promise<SqlConnection>;
  getFailureMode(): SqlFailureMode;
  /** Survives a reload, so that the first read of a launch can fail. */
  setFailureMode(mode: SqlFailureMode): void;
}

/** The phone's adapter on op-sqlite's WebAssembly build, with injectable failures. */
export function createBrowserSqlite(): BrowserSqlite {
  const getFailureMode = () => (sessionStorage.getItem(FAILURE_KEY) ?? 'none') as SqlFailureMode;

  return {
    async openConnection() {
      const connection = await openNativeSqlConnection();
      // The browser's VFS has no shared memory, so the write-ahead log needs an exclusive lock.
      await connection.execute('PRAGMA locking_mode = EXCLUSIVE', []);
      return {
        close: connection.close,
        async execute(sql, parameters) {
          const failure = FAILURES[getFailureMode()];
          if (failure?.pattern.test(sql)) throw new Error(failure.message);
          return connection.execute(sql, parameters);
        },
      };
    },
    getFailureMode,
    setFailureMode: (mode) => sessionStorage.setItem(FAILURE_KEY, mode),
  };
}
