import type { DayKey, Timestamp } from '../../models/Time';
import type { SqlReader, Transaction } from '../storage/database';
import { readJournalValue } from '../storage/journalValues';
import type { TimeService } from '../time/timeService';
import { computeLockAt, getUtcOffsetMinutes, resolveWallClock } from '../time/wallClock';
import { findDayRecord, fixDayLockAt } from './dayRepository';
import { getLockTimeSettings } from './lockTimeService';

export interface Today {
  dayKey: DayKey;
  /** Local midnight. */
  startsAt: Timestamp;
  lockAt: Timestamp;
  isClosed: boolean;
  timeZone: string;
  utcOffsetMinutes: number;
}

/** The day's fixed lockAt, or else the one that the lock time gives in `timeZone`. */
async function getDayLockAt(
  reader: SqlReader,
  dayKey: DayKey,
  timeZone: string,
): Promise<Timestamp> {
  const dayRecord = await findDayRecord(reader, dayKey);
  if (dayRecord && dayRecord.lockAt !== null) return dayRecord.lockAt;
  const { lockTimeMinutes } = await getLockTimeSettings(reader, dayKey);
  return computeLockAt(dayKey, lockTimeMinutes, timeZone);
}

export async function readToday(reader: SqlReader, time: TimeService): Promise<Today> {
  const dayKey = time.getTodayKey();
  const timeZone = time.getTimeZone();
  const lockAt = await getDayLockAt(reader, dayKey, timeZone);
  const now = time.getNow();
  return {
    dayKey,
    startsAt: resolveWallClock(dayKey, 0, timeZone),
    lockAt,
    isClosed: now >= lockAt,
    timeZone,
    utcOffsetMinutes: getUtcOffsetMinutes(now, timeZone),
  };
}

/** Reads today, and fixes its lockAt once it is closed so that it can never reopen. */
export async function resolveToday(transaction: Transaction, time: TimeService): Promise<Today> {
  const today = await readToday(transaction, time);
  // Before onboarding there is no lock time, and the default one must not close the day.
  if (today.isClosed && (await readJournalValue(transaction, 'lockTime'))) {
    await fixDayLockAt(transaction, today.dayKey, today.lockAt);
  }
  return today;
}
