import { DEFAULT_LOCK_TIME_MINUTES, type LockTimeSettings } from '../../models/Settings';
import type { DayKey, Timestamp } from '../../models/Time';
import { AppError } from '../errors';
import type { Database, SqlReader, Transaction } from '../storage/database';
import { readJournalValue, writeJournalValue } from '../storage/journalValues';
import { markPending } from '../storage/pendingChanges';
import { addDaysToKey } from '../time/dayKey';
import type { TimeService } from '../time/timeService';
import { MINUTES_PER_DAY } from '../time/wallClock';

const DEFAULT_LOCK_TIME_SETTINGS: LockTimeSettings = {
  lockTimeMinutes: DEFAULT_LOCK_TIME_MINUTES,
  pendingLockTimeMinutes: null,
  pendingDayKey: null,
  changedAt: null,
};

export interface LockTimeService {
  /** The onboarding choice. It applies at once, and never replaces a stored lock time. */
  setInitialLockTime(lockTimeMinutes: number): Promise<void>;
  /** Takes effect tomorrow. Choosing the current lock time cancels a pending change. */
  changeLockTime(lockTimeMinutes: number): Promise<void>;
}

/** The settings as they stand on `dayKey`: a pending value that is due has become the lock time. */
export function applyDueLockTime(settings: LockTimeSettings, dayKey: DayKey): LockTimeSettings {
  const { pendingLockTimeMinutes, pendingDayKey, changedAt } = settings;
  const isDue =
    pendingLockTimeMinutes !== null && pendingDayKey !== null && pendingDayKey <= dayKey;
  return isDue
    ? { ...DEFAULT_LOCK_TIME_SETTINGS, lockTimeMinutes: pendingLockTimeMinutes, changedAt }
    : settings;
}

export async function getLockTimeSettings(
  reader: SqlReader,
  dayKey: DayKey,
): Promise<LockTimeSettings> {
  const settings = await readJournalValue(reader, 'lockTime');
  return applyDueLockTime(settings ?? DEFAULT_LOCK_TIME_SETTINGS, dayKey);
}

/** Later than the settings that it replaces, even when a wrong clock stamped those. */
export function getNextChangedAt({ changedAt }: LockTimeSettings, now: Timestamp): Timestamp {
  return Math.max(now, (changedAt ?? 0) + 1);
}

export async function saveLockTimeSettings(
  transaction: Transaction,
  settings: LockTimeSettings,
): Promise<void> {
  await writeJournalValue(transaction, 'lockTime', settings);
  await markPending(transaction, 'journalValue', 'lockTime');
}

function assertLockTime(minutes: number): void {
  if (!Number.isInteger(minutes) || minutes < 0 || minutes >= MINUTES_PER_DAY) {
    throw new AppError(
      'INVALID_LOCK_TIME',
      `lockTimeMinutes must be an integer in 0..1439, received ${minutes}`,
    );
  }
}

export function createLockTimeService(database: Database, time: TimeService): LockTimeService {
  return {
    setInitialLockTime: (lockTimeMinutes) =>
      database.runTransaction(async (transaction) => {
        assertLockTime(lockTimeMinutes);
        if (await readJournalValue(transaction, 'lockTime')) return;
        await saveLockTimeSettings(transaction, { ...DEFAULT_LOCK_TIME_SETTINGS, lockTimeMinutes });
      }),

    changeLockTime: (lockTimeMinutes) =>
      database.runTransaction(async (transaction) => {
        assertLockTime(lockTimeMinutes);
        const todayKey = time.getTodayKey();
        const settings = await getLockTimeSettings(transaction, todayKey);
        const isPending = lockTimeMinutes !== settings.lockTimeMinutes;
        await saveLockTimeSettings(transaction, {
          lockTimeMinutes: settings.lockTimeMinutes,
          pendingLockTimeMinutes: isPending ? lockTimeMinutes : null,
          pendingDayKey: isPending ? addDaysToKey(todayKey, 1) : null,
          changedAt: getNextChangedAt(settings, time.getNow()),
        });
      }),
  };
}
