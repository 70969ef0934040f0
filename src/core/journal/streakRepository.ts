import type { DayKey } from '../../models/Time';
import type { SqlReader, Transaction } from '../storage/database';
import { addDaysToKey, countDaysBetween } from '../time/dayKey';

/** Crossing the date line westward raises the UTC offset by at least this and skips a date. */
const DATE_LINE_OFFSET_MINUTES = 12 * 60;

export interface Streak {
  startDayKey: DayKey;
  endDayKey: DayKey;
  /** Qualifying days only: a date skipped at the date line is spanned and not counted. */
  dayCount: number;
}

interface QualifyingDay {
  dayKey: DayKey;
  minUtcOffset: number;
  maxUtcOffset: number;
}

const STREAK_COLUMNS =
  'start_day_key AS startDayKey, end_day_key AS endDayKey, day_count AS dayCount';

/** Whether no day was missed between `earlier` and `later`. */
function areConsecutive(earlier: QualifyingDay, later: QualifyingDay): boolean {
  const dayCount = countDaysBetween(earlier.dayKey, later.dayKey);
  const offsetRise = later.maxUtcOffset - earlier.minUtcOffset;
  return dayCount === 1 || (dayCount === 2 && offsetRise >= DATE_LINE_OFFSET_MINUTES);
}

function listQualifyingDays(
  reader: SqlReader,
  startDayKey: DayKey,
  endDayKey: DayKey,
): Promise<QualifyingDay[]> {
  return reader.query(
    `SELECT day_key AS dayKey, min_utc_offset AS minUtcOffset, max_utc_offset AS maxUtcOffset
     FROM day_records WHERE day_key BETWEEN ? AND ? AND qualifies ORDER BY day_key`,
    [startDayKey, endDayKey],
  );
}

async function findStreak(reader: SqlReader, dayKey: DayKey): Promise<Streak | null> {
  const [streak] = await reader.query<Streak>(
    `SELECT ${STREAK_COLUMNS} FROM streaks WHERE start_day_key <= ?
     ORDER BY start_day_key DESC LIMIT 1`,
    [dayKey],
  );
  return streak && streak.endDayKey >= dayKey ? streak : null;
}

/** The qualifying days of `streak` that follow `dayKey`, which is usually its last day. */
async function countDaysAfter(reader: SqlReader, streak: Streak, dayKey: DayKey): Promise<number> {
  const [row] = await reader.query<{ day_count: number }>(
    'SELECT COUNT(*) AS day_count FROM day_records WHERE day_key > ? AND day_key <= ? AND qualifies',
    [dayKey, streak.endDayKey],
  );
  return row?.day_count ?? 0;
}

async function writeStreak(transaction: Transaction, streak: Streak): Promise<void> {
  await transaction.execute(
    'REPLACE INTO streaks (start_day_key, end_day_key, day_count) VALUES (?, ?, ?)',
    [streak.startDayKey, streak.endDayKey, streak.dayCount],
  );
}

async function deleteStreak(transaction: Transaction, streak: Streak): Promise<void> {
  await transaction.execute('DELETE FROM streaks WHERE start_day_key = ?', [streak.startDayKey]);
}

async function joinStreaks(
  transaction: Transaction,
  earlierDay: QualifyingDay | undefined,
  laterDay: QualifyingDay | undefined,
): Promise<void> {
  if (!earlierDay || !laterDay || !areConsecutive(earlierDay, laterDay)) return;
  const earlier = await findStreak(transaction, earlierDay.dayKey);
  const later = await findStreak(transaction, laterDay.dayKey);
  if (!earlier || !later) return;
  await deleteStreak(transaction, later);
  await writeStreak(transaction, {
    startDayKey: earlier.startDayKey,
    endDayKey: later.endDayKey,
    dayCount: earlier.dayCount + later.dayCount,
  });
}

/** Replaces the streak that spans `dayKey` with its parts before and after that day. */
async function splitStreak(
  transaction: Transaction,
  dayKey: DayKey,
  didQualify: boolean,
  previousDay: QualifyingDay | undefined,
  nextDay: QualifyingDay | undefined,
): Promise<void> {
  const streak = await findStreak(transaction, dayKey);
  if (!streak) return;
  const laterDayCount = await countDaysAfter(transaction, streak, dayKey);
  const earlierDayCount = streak.dayCount - laterDayCount - Number(didQualify);
  await deleteStreak(transaction, streak);
  if (previousDay && earlierDayCount > 0) {
    await writeStreak(transaction, {
      ...streak,
      endDayKey: previousDay.dayKey,
      dayCount: earlierDayCount,
    });
  }
  if (nextDay && laterDayCount > 0) {
    await writeStreak(transaction, {
      ...streak,
      startDayKey: nextDay.dayKey,
      dayCount: laterDayCount,
    });
  }
}

/** Brings `streaks` in step with the changed record of `dayKey`, in any order of changes. */
export async function updateStreaks(
  transaction: Transaction,
  dayKey: DayKey,
  didQualify: boolean,
): Promise<void> {
  const days = await listQualifyingDays(
    transaction,
    addDaysToKey(dayKey, -2),
    addDaysToKey(dayKey, 2),
  );
  const previousDay = days.filter((day) => day.dayKey < dayKey).at(-1);
  const changedDay = days.find((day) => day.dayKey === dayKey);
  const nextDay = days.find((day) => day.dayKey > dayKey);

  await splitStreak(transaction, dayKey, didQualify, previousDay, nextDay);
  if (changedDay) {
    await writeStreak(transaction, { startDayKey: dayKey, endDayKey: dayKey, dayCount: 1 });
    await joinStreaks(transaction, previousDay, changedDay);
    await joinStreaks(transaction, changedDay, nextDay);
  } else {
    await joinStreaks(transaction, previousDay, nextDay);
  }
}

/** Consecutive qualifying days ending today, or ending yesterday while today is open. */
export async function getCurrentStreak(
  reader: SqlReader,
  today: { dayKey: DayKey; isClosed: boolean; utcOffsetMinutes: number },
): Promise<number> {
  const { dayKey, isClosed, utcOffsetMinutes } = today;
  const lastDay = (await listQualifyingDays(reader, addDaysToKey(dayKey, -2), dayKey)).at(-1);
  if (!lastDay) return 0;
  const openDay = { dayKey, minUtcOffset: utcOffsetMinutes, maxUtcOffset: utcOffsetMinutes };
  const isUnbroken = lastDay.dayKey === dayKey || (!isClosed && areConsecutive(lastDay, openDay));
  const streak = isUnbroken ? await findStreak(reader, lastDay.dayKey) : null;
  // A device in a zone further east can already have written on a later date.
  return streak ? streak.dayCount - (await countDaysAfter(reader, streak, dayKey)) : 0;
}

export async function getLongestStreak(reader: SqlReader, todayKey: DayKey): Promise<number> {
  const [row] = await reader.query<{ day_count: number }>(
    `SELECT day_count FROM streaks INDEXED BY streaks_by_day_count WHERE start_day_key <= ?
     ORDER BY day_count DESC LIMIT 1`,
    [todayKey],
  );
  return row?.day_count ?? 0;
}

/** The streaks that overlap `startDayKey..endDayKey`, ascending. */
export async function listStreaks(
  reader: SqlReader,
  startDayKey: DayKey,
  endDayKey: DayKey,
): Promise<Streak[]> {
  const firstStreak = await findStreak(reader, startDayKey);
  return reader.query(
    `SELECT ${STREAK_COLUMNS} FROM streaks WHERE start_day_key BETWEEN ? AND ?
     ORDER BY start_day_key`,
    [firstStreak?.startDayKey ?? startDayKey, endDayKey],
  );
}
