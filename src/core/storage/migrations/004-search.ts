export const searchMigration = [
  // sort_key is the rowid in search_index. It ascends with the entry's created_at, so FTS5 yields
  // the newest matches first without sorting them.
  `CREATE TABLE search_documents (
    sort_key INTEGER PRIMARY KEY,
    entry_row_id INTEGER NOT NULL UNIQUE REFERENCES entries (row_id),
    is_indexed INTEGER NOT NULL,
    tokens TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX unindexed_search_documents ON search_documents (entry_row_id) WHERE NOT is_indexed`,

  // The app tokenizes, because no built-in tokenizer splits CJK text or keeps emoji. Without a
  // prefix index, a prefix query reads every match before it returns the first.
  `CREATE VIRTUAL TABLE search_index USING fts5 (
    tokens, content = '', tokenize = "ascii tokenchars '_'", prefix = '1 2 3 4 5 6 7 8',
    detail = none, columnsize = 0
  )`,
  // A deletion takes the tokens out of the index pages, where it would otherwise add tombstones.
  `INSERT INTO search_index (search_index, rank) VALUES ('secure-delete', 1)`,
  // Merging 8 segments at a time, not 4, rewrites each token fewer times during an import.
  `INSERT INTO search_index (search_index, rank) VALUES ('automerge', 8)`,
];
