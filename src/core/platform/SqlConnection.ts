export type SqlValue = string | number | null;

export type SqlRow = Record<string, unknown>;

/** One SQLite connection. `Database` adds serialization and transactions. */
export interface SqlConnection {
  /** Runs a single statement and returns its rows. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}
