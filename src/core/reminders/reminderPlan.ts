import type { DayRecord } from '../../models/DayRecord';
import type { LockTimeSettings } from '../../models/Settings';
import { type DayKey, MINUTE_MS, type Timestamp } from '../../models/Time';
import { listDayRecords } from '../journal/dayRepository';
import { applyDueLockTime, getLockTimeSettings } from '../journal/lockTimeService';
import type { SqlReader } from '../storage/database';
import { addDaysToKey } from '../time/dayKey';
import type { TimeService } from '../time/timeService';
import { computeLockAt, resolveWallClock } from '../time/wallClock';

export const REMINDER_OFFSETS_MINUTES = [15, 30, 60, 120];

/** iOS keeps at most 64 pending notifications. */
const REMINDER_COUNT = 30;

export interface PlannedReminder {
  /** Changes whenever the time or the text does, so that equal ids mean equal reminders. */
  id: string;
  /** On the device clock, which delivers the notification. */
  at: Timestamp;
  remainingMinutes: number;
}

/** Everything stored that a plan depends on. An autosave leaves it unchanged. */
export interface PlanInputs {
  todayKey: DayKey;
  timeZone: string;
  lockTime: LockTimeSettings;
  dayRecords: DayRecord[];
}

export async function readPlanInputs(reader: SqlReader, time: TimeService): Promise<PlanInputs> {
  const todayKey = time.getTodayKey();
  return {
    todayKey,
    timeZone: time.getTimeZone(),
    lockTime: await getLockTimeSettings(reader, todayKey),
    dayRecords: await listDayRecords(reader, todayKey, addDaysToKey(todayKey, REMINDER_COUNT)),
  };
}

/** One reminder for each coming day that has no entry, `offsetMinutes` before its lockAt. */
export function planReminders(
  time: TimeService,
  { todayKey, timeZone, lockTime, dayRecords }: PlanInputs,
  offsetMinutes: number,
): PlannedReminder[] {
  const leadMs = Math.round(time.getLeadMs() / MINUTE_MS) * MINUTE_MS;
  const reminders: PlannedReminder[] = [];

  for (let dayIndex = 0; dayIndex <= REMINDER_COUNT; dayIndex += 1) {
    const dayKey = addDaysToKey(todayKey, dayIndex);
    const dayRecord = dayRecords.find((record) => record.dayKey === dayKey);
    if (dayRecord?.qualifies) continue;

    const { lockTimeMinutes } = applyDueLockTime(lockTime, dayKey);
    const lockAt = dayRecord?.lockAt ?? computeLockAt(dayKey, lockTimeMinutes, timeZone);
    // With a lock time just after midnight, the offset would reach into the previous day.
    const dayStartsAt = resolveWallClock(dayKey, 0, timeZone);
    const remindAt = Math.max(lockAt - offsetMinutes * MINUTE_MS, dayStartsAt);
    if (remindAt <= time.getNow() || remindAt >= lockAt) continue;

    const at = remindAt - leadMs;
    const remainingMinutes = Math.round((lockAt - remindAt) / MINUTE_MS);
    reminders.push({ id: `${dayKey}/${at}/${remainingMinutes}`, at, remainingMinutes });
  }
  return reminders.slice(0, REMINDER_COUNT);
}
