import type { Timestamp } from '../../models/Time';
import type { Database } from '../storage/database';
import type { TimeService } from '../time/timeService';
import { combineSubscriptions, type Unsubscribe } from '../util/emitter';
import { createObservable, type Observable } from '../util/observable';
import { getNextLockAt, lockExpiredEntries } from './entryRepository';
import { resolveToday, type Today } from './today';

/** Publishes today, and persists locks as their times pass. */
export interface DayMonitor extends Observable<Today> {
  refresh(): Promise<void>;
  start(): Unsubscribe;
}

export async function createDayMonitor(database: Database, time: TimeService): Promise<DayMonitor> {
  let nextRefreshAt: Timestamp = Infinity;

  function persistLocks(): Promise<Today> {
    return database.runTransaction(async (transaction) => {
      await lockExpiredEntries(transaction, time.getNow());
      const today = await resolveToday(transaction, time);
      const nextEntryLockAt = await getNextLockAt(transaction);
      nextRefreshAt = Math.min(nextEntryLockAt, today.isClosed ? Infinity : today.lockAt);
      return today;
    });
  }

  const { getValue, setValue, subscribe } = createObservable(await persistLocks());

  async function refresh(): Promise<void> {
    const today = await persistLocks();
    if (JSON.stringify(today) !== JSON.stringify(getValue())) setValue(today);
  }

  function refreshOrRetry(): void {
    refresh().catch(() => {
      // Every tick retries. The lock holds meanwhile, because each write checks the time itself.
      nextRefreshAt = -Infinity;
    });
  }

  function handleTick(): void {
    const { dayKey, timeZone } = getValue();
    const hasDayChanged = dayKey !== time.getTodayKey() || timeZone !== time.getTimeZone();
    if (hasDayChanged || time.getNow() >= nextRefreshAt) refreshOrRetry();
  }

  return {
    getValue,
    subscribe,
    refresh,
    start: () =>
      combineSubscriptions(
        time.subscribe(handleTick),
        database.subscribe(['entries', 'lockTime'], refreshOrRetry),
      ),
  };
}
