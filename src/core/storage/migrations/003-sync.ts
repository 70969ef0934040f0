export const syncMigration = [
  `CREATE TABLE sync_state (value TEXT NOT NULL) STRICT`,
  `INSERT INTO sync_state (value) VALUES ('{}')`,

  // What this device knows about each iCloud record. modified_at is server time, and was_fetched
  // is false while the record has only ever been written by this device.
  `CREATE TABLE synced_records (
    name TEXT PRIMARY KEY,
    modified_at INTEGER NOT NULL,
    was_fetched INTEGER NOT NULL,
    is_readable INTEGER NOT NULL,
    change_tag TEXT,
    system_fields TEXT
  ) STRICT`,
  `CREATE INDEX unreadable_records ON synced_records (name) WHERE NOT is_readable`,

  `ALTER TABLE attachment_files ADD COLUMN is_on_device INTEGER NOT NULL DEFAULT TRUE`,
  `CREATE INDEX attachment_files_to_upload ON attachment_files (id)
    WHERE is_on_device AND sync_state != 'synced'`,

  // iCloud files that no entry refers to. delete_at is null until sync schedules the deletion.
  `CREATE TABLE cloud_file_deletions (
    file_name TEXT PRIMARY KEY,
    entry_id TEXT NOT NULL,
    delete_at INTEGER
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX cloud_file_deletions_by_time ON cloud_file_deletions (delete_at)`,
];
