import type { Entry } from '../../models/Entry';
import { PAGE_SIZE } from '../browse/timeline';
import { queryEntries } from '../journal/entryRepository';
import type { SqlReader } from '../storage/database';
import { type SearchFilter, SORT_KEY_OF_ENTRY, toFilterToken } from './searchIndex';
import { isPrefix, parseSearchTerms, type SearchTerm } from './tokenize';

/** Keeps a pasted query within SQLite's limit on expression depth. */
export const MAX_QUERY_LENGTH = 200;

export interface SearchRequest {
  query: string;
  filters: SearchFilter[];
}

function toMatchExpression(terms: SearchTerm[]): string {
  return terms
    .flatMap((term) =>
      term.map(({ value }, index) => `"${value}"${isPrefix(term, index) ? '*' : ''}`),
    )
    .join(' AND ');
}

/** The substring of a document in which the term's tokens are adjacent. */
function toTokenSequence(term: SearchTerm): string {
  const values = term.map((token) => token.value);
  return ` ${values.join(' ')}${isPrefix(term, term.length - 1) ? '' : ' '}`;
}

/** One page of the entries that match every term and filter, newest first. */
export async function searchEntries(
  reader: SqlReader,
  { query, filters }: SearchRequest,
  afterEntry: Entry | null = null,
): Promise<Entry[]> {
  const terms = [
    ...parseSearchTerms(query.slice(0, MAX_QUERY_LENGTH)),
    ...filters.map((filter) => [{ value: toFilterToken(filter), isWord: false }]),
  ];
  if (terms.length === 0) return [];

  const sequences = terms.map(toTokenSequence);
  const cursor = afterEntry ? [afterEntry.id] : [];
  const createConditions = (sortKeyColumn: string) =>
    [
      ...sequences.map(() => 'instr(search_documents.tokens, ?)'),
      ...cursor.map(() => `${sortKeyColumn} < ${SORT_KEY_OF_ENTRY}`),
    ].join(' AND ');

  // The index stores no positions: MATCH finds the rows with every token, and instr checks order.
  return queryEntries(
    reader,
    `JOIN search_documents ON entry_row_id = row_id WHERE sort_key IN (
       SELECT * FROM (
         SELECT sort_key FROM search_index JOIN search_documents ON sort_key = search_index.rowid
         WHERE search_index MATCH ? AND ${createConditions('search_index.rowid')}
         ORDER BY search_index.rowid DESC LIMIT ${PAGE_SIZE}
       )
       UNION ALL
       SELECT sort_key FROM search_documents INDEXED BY unindexed_search_documents
       WHERE NOT is_indexed AND ${createConditions('sort_key')}
     ) ORDER BY sort_key DESC LIMIT ${PAGE_SIZE}`,
    [toMatchExpression(terms), ...sequences, ...cursor, ...sequences, ...cursor],
  );
}
