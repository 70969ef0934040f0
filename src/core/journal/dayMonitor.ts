import type { Timestamp } from '../../models/Time';
import type { Database } from '../storage/database';
import type { TimeService } from '../time/timeService';
import { combineSubscriptions, type Unsubscribe } from '../util/emitter';
import { isDeepEqual } from '../util/isDeepEqual';
import { createObservable, type Observable } from '../util/observable';
import { getNextLockAt, lockExpiredEntries } from './entryRepository';
import { readToday, resolveToday, type Today } from './today';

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

  /** Falls back to a read, so that the journal opens and today closes on a full disk. */
  function loadToday(): Promise<Today> {
    return persistLocks().catch(() => {
      // Every tick retries. The lock holds meanwhile, because each write checks the time itself.
      nextRefreshAt = -Infinity;
      return readToday(database, time);
    });
  }

  const { getValue, setValue, subscribe } = createObservable(await loadToday());

  async function refresh(): Promise<void> {
    const today = await loadToday();
    if (!isDeepEqual(today, getValue())) setValue(today);
  }

  function refreshInBackground(): void {
    // After a rejection `nextRefreshAt` has passed, so the next tick retries.
    Promise.allSettled([refresh()]);
  }

  function handleTick(): void {
    const { dayKey, timeZone } = getValue();
    const hasDayChanged = dayKey !== time.getTodayKey() || timeZone !== time.getTimeZone();
    if (hasDayChanged || time.getNow() >= nextRefreshAt) refreshInBackground();
  }

  return {
    getValue,
    subscribe,
    refresh,
    start: () =>
      combineSubscriptions(
        time.subscribe(handleTick),
        database.subscribe(['entries', 'lockTime'], refreshInBackground),
      ),
  };
}
