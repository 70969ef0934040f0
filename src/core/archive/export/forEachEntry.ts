import type { Entry } from '../../../models/Entry';
import { queryEntries } from '../../journal/entryRepository';
import type { SqlReader } from '../../storage/database';

const PAGE_SIZE = 100;

interface EntrySelection {
  /** SQL without parameters. It must include `erased_at IS NULL` to use `entries_by_day`. */
  condition: string;
  startDayKey?: string;
  endDayKey?: string;
}

/** Calls `onEntry` for each selected entry, oldest first, holding one page in memory. */
export async function forEachEntry(
  reader: SqlReader,
  { condition, startDayKey = '0000-01-01', endDayKey = '9999-12-31' }: EntrySelection,
  onEntry: (entry: Entry) => Promise<void>,
): Promise<void> {
  let cursor = [startDayKey, Number.MIN_SAFE_INTEGER, ''];
  for (;;) {
    const entries = await queryEntries(
      reader,
      `WHERE (day_key, created_at, id) > (?, ?, ?) AND day_key <= ? AND ${condition}
       ORDER BY day_key, created_at, id LIMIT ${PAGE_SIZE}`,
      [...cursor, endDayKey],
    );
    if (entries.length === 0) return;
    for (const entry of entries) {
      await onEntry(entry);
      cursor = [entry.dayKey, entry.createdAt, entry.id];
    }
  }
}
