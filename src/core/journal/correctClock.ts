import type { Timestamp } from '../../models/Time';
import type { Database, Transaction } from '../storage/database';
import { readJournalValue } from '../storage/journalValues';
import { addDaysToKey, toDayKey } from '../time/dayKey';
import type { TimeService } from '../time/timeService';
import { lockFutureEntry, MAX_CLOCK_SKEW_MS } from './entryLock';
import { lockExpiredEntries, queryEntries, saveLocalEntry } from './entryRepository';
import { getNextChangedAt, saveLockTimeSettings } from './lockTimeService';

async function lockFutureEntries(transaction: Transaction, now: Timestamp): Promise<void> {
  const entries = await queryEntries(
    transaction,
    'WHERE day_key >= ? AND erased_at IS NULL AND is_streak_eligible AND created_at > ?',
    [addDaysToKey(toDayKey(now, 0), -1), now + MAX_CLOCK_SKEW_MS],
  );
  for (const entry of entries) {
    await saveLocalEntry(transaction, lockFutureEntry(entry));
  }
}

async function rescheduleLockTime(transaction: Transaction, time: TimeService): Promise<void> {
  const settings = await readJournalValue(transaction, 'lockTime');
  const tomorrowKey = addDaysToKey(time.getTodayKey(), 1);
  if (settings?.pendingDayKey && settings.pendingDayKey > tomorrowKey) {
    await saveLockTimeSettings(transaction, {
      ...settings,
      pendingDayKey: tomorrowKey,
      changedAt: getNextChangedAt(settings, time.getNow()),
    });
  }
}

/** Recovers from a clock that was set forward. `serverTime` must be fresh and from iCloud. */
export async function correctClock(
  { database, time }: { database: Database; time: TimeService },
  serverTime: Timestamp,
): Promise<void> {
  // What the wrong time locked is committed first, so that it stays locked.
  await database.runTransaction((transaction) => lockExpiredEntries(transaction, time.getNow()));
  if (!time.lowerToServerTime(serverTime)) return;
  await database.runTransaction(async (transaction) => {
    await lockFutureEntries(transaction, time.getNow());
    await rescheduleLockTime(transaction, time);
    transaction.notifyChange('lockTime');
  });
}
