import { Database, type Statement } from 'node-sqlite3-wasm';

import type { SqlConnection } from '../../src/core/platform/SqlConnection';

export interface NodeSqlite {
  openConnection(): Promise<SqlConnection>;
  /** Rejects every statement that matches `pattern`, until called with null. */
  setFailurePattern(pattern: RegExp | null, message?: string): void;
  dispose(): void;
}

/**
 * Real SQLite for tests and benchmarks. Closing a connection keeps the data until `dispose`, so
 * that an in-memory database survives an app restart.
 */
export function createNodeSqlite(filePath = ':memory:'): NodeSqlite {
  const database = new Database(filePath);
  const statements = new Map<string, Statement>();
  let failure: { pattern: RegExp; message: string } | null = null;
  // The WebAssembly file system has no shared memory, which WAL needs in the normal locking mode.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');

  async function execute(sql: string, parameters: (string | number | null)[]) {
    if (failure?.pattern.test(sql)) throw new Error(failure.message);
    const statement = statements.get(sql) ?? database.prepare(sql);
    // A statement that failed cannot be reset, so it is cached again only after it succeeds.
    statements.delete(sql);
    const rows = statement.all(parameters);
    statements.set(sql, statement);
    return rows;
  }

  return {
    openConnection: async () => ({ execute, close: async () => undefined }),
    setFailurePattern(pattern, message = 'disk I/O error') {
      failure = pattern && { pattern, message };
    },
    dispose() {
      statements.forEach((statement) => statement.finalize());
      database.close();
    },
  };
}
