import type { Entry } from '../../models/Entry';
import { IS_VISIBLE, queryEntries } from '../journal/entryRepository';
import type { SqlReader } from '../storage/database';
import { countDaysBetween, toMonthKey } from '../time/dayKey';

export const PAGE_SIZE = 50;

export interface TimelineItem {
  entry: Entry;
  isFirstOfMonth: boolean;
  isFirstOfDay: boolean;
  /** Leads to the next, older item. It is dashed when a day between them has no item. */
  rail: 'solid' | 'dashed' | 'none';
}

/** One page of the journal, newest first. It seeks to `afterEntry`, so depth costs nothing. */
export function listTimelinePage(
  reader: SqlReader,
  afterEntry: Entry | null = null,
): Promise<Entry[]> {
  const cursorCondition = afterEntry ? 'AND (day_key, created_at, id) < (?, ?, ?)' : '';
  return queryEntries(
    reader,
    `WHERE ${IS_VISIBLE} ${cursorCondition}
     ORDER BY day_key DESC, created_at DESC, id DESC LIMIT ${PAGE_SIZE}`,
    afterEntry ? [afterEntry.dayKey, afterEntry.createdAt, afterEntry.id] : [],
  );
}

function getRail(entry: Entry, olderEntry: Entry | undefined): TimelineItem['rail'] {
  if (!olderEntry) return 'none';
  return countDaysBetween(olderEntry.dayKey, entry.dayKey) > 1 ? 'dashed' : 'solid';
}

/** `entries` is ordered newest first. */
export function createTimelineItems(entries: Entry[]): TimelineItem[] {
  return entries.map((entry, index) => {
    const newerDayKey = entries[index - 1]?.dayKey ?? '';
    return {
      entry,
      isFirstOfMonth: toMonthKey(newerDayKey) !== toMonthKey(entry.dayKey),
      isFirstOfDay: newerDayKey !== entry.dayKey,
      rail: getRail(entry, entries[index + 1]),
    };
  });
}
