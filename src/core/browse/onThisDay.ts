import type { Entry } from '../../models/Entry';
import type { DayKey } from '../../models/Time';
import { IS_VISIBLE, queryEntries } from '../journal/entryRepository';
import type { SqlReader } from '../storage/database';
import { toMonthKey } from '../time/dayKey';
import { findJournalRange } from './calendar';
import { addMonthsToKey, getLastDayKey, getYear } from './monthKey';

function listAnniversaryDayKeys(todayKey: DayKey, firstYear: number): DayKey[] {
  const isLastOfShortFebruary =
    todayKey.endsWith('-02-28') && getLastDayKey(toMonthKey(todayKey)) === todayKey;
  const suffixes = isLastOfShortFebruary ? ['-02-28', '-02-29'] : [todayKey.slice(4)];
  const yearCount = Math.max(0, getYear(todayKey) - firstYear);
  return Array.from({ length: yearCount }, (_, index) => firstYear + index).flatMap((year) =>
    suffixes.map((suffix) => `${year}${suffix}`),
  );
}

/** The same day of the previous month, or that month's last day when it is shorter. */
function getMonthAgoDayKey(todayKey: DayKey): DayKey {
  const monthKey = addMonthsToKey(toMonthKey(todayKey), -1);
  const dayKey = monthKey + todayKey.slice(-3);
  return dayKey <= getLastDayKey(monthKey) ? dayKey : getLastDayKey(monthKey);
}

function listEntriesOfDays(
  reader: SqlReader,
  dayKeys: DayKey[],
  maxCount: number,
): Promise<Entry[]> {
  return queryEntries(
    reader,
    `WHERE day_key IN (SELECT value FROM json_each(?)) AND ${IS_VISIBLE}
     ORDER BY day_key DESC, created_at DESC LIMIT ?`,
    [JSON.stringify(dayKeys), maxCount],
  );
}

/** The entries from this date in earlier years, or else from a month ago. Newest first. */
export async function listOnThisDayEntries(
  reader: SqlReader,
  todayKey: DayKey,
  maxCount: number,
): Promise<Entry[]> {
  const journalRange = await findJournalRange(reader);
  if (!journalRange) return [];
  const anniversaryDayKeys = listAnniversaryDayKeys(todayKey, getYear(journalRange.firstDayKey));
  const entries = await listEntriesOfDays(reader, anniversaryDayKeys, maxCount);
  return entries.length > 0
    ? entries
    : listEntriesOfDays(reader, [getMonthAgoDayKey(todayKey)], maxCount);
}

/** The age in years of a day that `listOnThisDayEntries` covers: 0 for the one a month ago. */
export function countYearsAgo(dayKey: DayKey, todayKey: DayKey): number {
  return dayKey === getMonthAgoDayKey(todayKey) ? 0 : getYear(todayKey) - getYear(dayKey);
}
