import type { DayKey, MonthKey } from '../../models/Time';
import { listDayRecords } from '../journal/dayRepository';
import { listStreaks } from '../journal/streakRepository';
import type { SqlReader } from '../storage/database';
import { addDaysToKey, countDaysBetween, listWeekDayKeys, toMonthKey } from '../time/dayKey';
import { createMonthKey, getFirstDayKey, getLastDayKey } from './monthKey';

const MIN_STREAK_DAY_COUNT = 2;

export interface CalendarDay {
  dayKey: DayKey;
  entryCount: number;
  isInStreak: boolean;
}

/** The weeks of a month, with null in place of each day of an adjacent month. */
export function listMonthWeeks(monthKey: MonthKey, firstWeekday: number): (DayKey | null)[][] {
  const weeks: (DayKey | null)[][] = [];
  let weekDayKeys = listWeekDayKeys(getFirstDayKey(monthKey), firstWeekday);
  while (weekDayKeys.some((dayKey) => toMonthKey(dayKey) === monthKey)) {
    weeks.push(weekDayKeys.map((dayKey) => (toMonthKey(dayKey) === monthKey ? dayKey : null)));
    weekDayKeys = weekDayKeys.map((dayKey) => addDaysToKey(dayKey, 7));
  }
  return weeks;
}

/** Every day of the month, ascending. */
export async function listCalendarDays(
  reader: SqlReader,
  monthKey: MonthKey,
): Promise<CalendarDay[]> {
  const firstDayKey = getFirstDayKey(monthKey);
  const lastDayKey = getLastDayKey(monthKey);
  const dayRecords = await listDayRecords(reader, firstDayKey, lastDayKey);
  const streaks = (await listStreaks(reader, firstDayKey, lastDayKey)).filter(
    (streak) => streak.dayCount >= MIN_STREAK_DAY_COUNT,
  );
  return Array.from({ length: countDaysBetween(firstDayKey, lastDayKey) + 1 }, (_, index) => {
    const dayKey = addDaysToKey(firstDayKey, index);
    return {
      dayKey,
      entryCount: dayRecords.find((record) => record.dayKey === dayKey)?.entryCount ?? 0,
      isInStreak: streaks.some(
        (streak) => streak.startDayKey <= dayKey && dayKey <= streak.endDayKey,
      ),
    };
  });
}

/** Maps each month of `year` that has a day record to its number of entries. */
export async function countEntriesByMonth(
  reader: SqlReader,
  year: number,
): Promise<Record<MonthKey, number>> {
  const rows = await reader.query<{ month_key: MonthKey; entry_count: number }>(
    `SELECT substr(day_key, 1, 7) AS month_key, SUM(entry_count) AS entry_count
     FROM day_records WHERE day_key BETWEEN ? AND ? GROUP BY month_key`,
    [getFirstDayKey(createMonthKey(year, 1)), getLastDayKey(createMonthKey(year, 12))],
  );
  return Object.fromEntries(rows.map((row) => [row.month_key, row.entry_count]));
}

/** The first and last day that have an entry, or null for an empty journal. */
export async function findJournalRange(
  reader: SqlReader,
): Promise<{ firstDayKey: DayKey; lastDayKey: DayKey } | null> {
  const [row] = await reader.query<{ first: DayKey | null; last: DayKey | null }>(
    `SELECT (SELECT MIN(day_key) FROM day_records WHERE entry_count > 0) AS first,
       (SELECT MAX(day_key) FROM day_records WHERE entry_count > 0) AS last`,
  );
  return row?.first && row.last ? { firstDayKey: row.first, lastDayKey: row.last } : null;
}

/** The day that a month opens on: its last day with an entry, or else today if it contains it. */
export function getDefaultDayKey(days: CalendarDay[], todayKey: DayKey): DayKey | undefined {
  const lastWrittenDay = days.filter((day) => day.entryCount > 0).at(-1);
  return (lastWrittenDay ?? days.find((day) => day.dayKey === todayKey))?.dayKey;
}
