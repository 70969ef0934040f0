export const ledgerMigration = [
  // entry_id has no foreign key: a spend outlives its entry and can sync before it.
  `CREATE TABLE credit_ledger (
    id TEXT PRIMARY KEY NOT NULL,
    delta INTEGER NOT NULL,
    reason TEXT NOT NULL CHECK (reason IN ('purchase', 'spend', 'refund')),
    entry_id TEXT,
    transaction_id TEXT,
    at INTEGER NOT NULL,
    UNIQUE (transaction_id, reason)
  )`,
];
