export const journalMigration = [
  // Content columns come last, so that reading the others never loads an overflow page.
  `CREATE TABLE entries (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    day_key TEXT NOT NULL,
    utc_offset_minutes REAL NOT NULL,
    created_at INTEGER NOT NULL,
    lock_at INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('open', 'locked', 'unlocked')),
    unlocked_until INTEGER,
    unlock_times TEXT NOT NULL,
    source TEXT NOT NULL,
    import_batch_id TEXT,
    is_streak_eligible INTEGER NOT NULL,
    added_at INTEGER NOT NULL,
    erased_at INTEGER,
    previous_erased_at INTEGER,
    deleted INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    device_id TEXT NOT NULL,
    version_vector TEXT NOT NULL,
    location TEXT,
    attachments TEXT NOT NULL,
    body_rich TEXT NOT NULL,
    other_versions TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX entries_by_day ON entries (day_key, created_at, id) WHERE erased_at IS NULL`,
  `CREATE INDEX entries_by_deadline ON entries (COALESCE(unlocked_until, lock_at))
    WHERE state != 'locked'`,
  `CREATE INDEX entries_by_import_batch ON entries (import_batch_id, deleted, added_at, day_key)
    WHERE import_batch_id IS NOT NULL`,

  // One row per attachment of any version of an entry.
  `CREATE TABLE attachment_files (
    id TEXT PRIMARY KEY,
    entry_id TEXT NOT NULL REFERENCES entries (id),
    kind TEXT NOT NULL,
    local_path TEXT NOT NULL,
    thumbnail_path TEXT,
    sync_state TEXT NOT NULL DEFAULT 'pending'
  ) STRICT`,
  `CREATE INDEX attachment_files_by_entry ON attachment_files (entry_id)`,

  // Media files that no entry refers to: staged before a commit, or released by one.
  `CREATE TABLE unreferenced_files (
    local_path TEXT PRIMARY KEY,
    is_staged INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,

  // Every column but lock_at derives from entries.
  `CREATE TABLE day_records (
    day_key TEXT PRIMARY KEY,
    lock_at INTEGER,
    entry_count INTEGER NOT NULL DEFAULT 0,
    qualifies INTEGER NOT NULL DEFAULT 0,
    min_utc_offset REAL,
    max_utc_offset REAL
  ) STRICT, WITHOUT ROWID`,

  // Maximal runs of qualifying days, so that reading a streak does not depend on its length.
  `CREATE TABLE streaks (
    start_day_key TEXT PRIMARY KEY,
    end_day_key TEXT NOT NULL,
    day_count INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX streaks_by_day_count ON streaks (day_count)`,

  `CREATE TABLE journal_totals (entry_count INTEGER NOT NULL) STRICT`,
  `INSERT INTO journal_totals (entry_count) VALUES (0)`,

  `CREATE TABLE journal_values (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID`,

  // Holds a row while the file can still contain erased text.
  `CREATE TABLE purge_requests (sequence INTEGER PRIMARY KEY AUTOINCREMENT) STRICT`,

  // AUTOINCREMENT never reuses a sequence, so an upload can tell that a record changed again.
  `CREATE TABLE pending_changes (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    UNIQUE (record_type, record_id)
  ) STRICT`,
];
