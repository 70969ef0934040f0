import { ATTACHMENT_KINDS } from '../../models/Attachment';
import type { Entry } from '../../models/Entry';
import type { Transaction } from '../storage/database';
import { RESERVED_PREFIX, tokenizeText } from './tokenize';

export const SEARCH_FILTERS = [...ATTACHMENT_KINDS, 'location'] as const;

export type SearchFilter = (typeof SEARCH_FILTERS)[number];

/** Creation time in seconds above 24 bits of row_id. It exceeds 2^53, so it stays in SQL. */
const NEW_SORT_KEY = '((created_at / 1000) << 24) + row_id';

export const SORT_KEY_OF_ENTRY =
  '(SELECT sort_key FROM search_documents JOIN entries ON row_id = entry_row_id WHERE id = ?)';

/** Each FTS5 write adds a segment to merge, so documents are indexed in batches. */
export const INDEX_BATCH_SIZE = 32;

/** An editable entry stays out of FTS5, where every autosave would rewrite index pages. */
const IS_READY_TO_INDEX = `NOT is_indexed
  AND (SELECT state FROM entries WHERE row_id = entry_row_id) = 'locked'`;

export function toFilterToken(filter: SearchFilter): string {
  return RESERVED_PREFIX + filter;
}

/** The entry's tokens in order, with a space on both sides of each. */
function createDocument({ plainText, attachments, location }: Entry): string {
  const listValues = (text: string) => tokenizeText(text).map((token) => token.value);
  const tokens = [
    ...listValues(plainText),
    ...attachments.map((attachment) => toFilterToken(attachment.kind)),
    // The filter token also keeps a term from spanning the text and the place name.
    ...(location ? [toFilterToken('location'), ...listValues(location.placeName)] : []),
  ];
  return ` ${tokens.join(' ')} `;
}

async function removeDocument(transaction: Transaction, entry: Entry): Promise<void> {
  // An erasure can cover every entry, and ends with `purgeSearchIndex`.
  if (entry.erasedAt === null) {
    await transaction.execute(
      `INSERT INTO search_index (search_index, rowid, tokens) SELECT 'delete', sort_key, tokens
       FROM search_documents WHERE sort_key = ${SORT_KEY_OF_ENTRY} AND is_indexed`,
      [entry.id],
    );
  }
  await transaction.execute(`DELETE FROM search_documents WHERE sort_key = ${SORT_KEY_OF_ENTRY}`, [
    entry.id,
  ]);
}

async function indexFullBatch(transaction: Transaction): Promise<void> {
  const [row] = await transaction.query<{ document_count: number }>(
    `SELECT COUNT(*) AS document_count FROM search_documents WHERE ${IS_READY_TO_INDEX}`,
  );
  if (!row || row.document_count < INDEX_BATCH_SIZE) return;
  await transaction.execute(
    `INSERT INTO search_index (rowid, tokens) SELECT sort_key, tokens
     FROM search_documents INDEXED BY unindexed_search_documents
     WHERE ${IS_READY_TO_INDEX} ORDER BY sort_key`,
  );
  await transaction.execute(
    `UPDATE search_documents SET is_indexed = TRUE WHERE ${IS_READY_TO_INDEX}`,
  );
}

/** Called after `entry` is written. A search also scans the documents that await indexing. */
export async function updateSearchIndex(transaction: Transaction, entry: Entry): Promise<void> {
  await removeDocument(transaction, entry);
  if (entry.deleted) return;
  await transaction.execute(
    `INSERT INTO search_documents SELECT ${NEW_SORT_KEY}, row_id, FALSE, ? FROM entries WHERE id = ?`,
    [createDocument(entry), entry.id],
  );
  await indexFullBatch(transaction);
}

/** Rewrites the index from the remaining documents, so that no page holds an erased token. */
export async function purgeSearchIndex(transaction: Transaction): Promise<void> {
  await transaction.execute(`INSERT INTO search_index (search_index) VALUES ('delete-all')`);
  await transaction.execute(
    `INSERT INTO search_index (rowid, tokens)
     SELECT sort_key, tokens FROM search_documents WHERE is_indexed`,
  );
}
