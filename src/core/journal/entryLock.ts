import { type Entry, type EntryState, UNLOCK_DURATION_MS } from '../../models/Entry';
import { HOUR_MS, SECOND_MS, type Timestamp } from '../../models/Time';
import { AppError } from '../errors';

/** A time further ahead than this comes from a wrong clock, not from skew between devices. */
export const MAX_CLOCK_SKEW_MS = HOUR_MS;

/** The period in which the entry is, or last was, editable. `endsAt` is exclusive. */
export function getEditWindow(entry: Entry): { startsAt: Timestamp; endsAt: Timestamp } {
  return entry.unlockedUntil === null
    ? { startsAt: entry.createdAt, endsAt: entry.lockAt }
    : { startsAt: entry.unlockedUntil - UNLOCK_DURATION_MS, endsAt: entry.unlockedUntil };
}

export function isFutureDated(timestamp: Timestamp, now: Timestamp): boolean {
  return timestamp > now + MAX_CLOCK_SKEW_MS;
}

/** An entry that a wrong clock dated in the future is kept, locked and outside the streak. */
export function lockFutureEntry(entry: Entry): Entry {
  return { ...entry, state: 'locked', isStreakEligible: false };
}

export function getEntryState(entry: Entry, now: Timestamp): EntryState {
  const { startsAt, endsAt } = getEditWindow(entry);
  return now >= endsAt || isFutureDated(startsAt, now) ? 'locked' : entry.state;
}

export function isEntryEditable(entry: Entry, now: Timestamp): boolean {
  return getEntryState(entry, now) !== 'locked';
}

export function wasEditedAfterLock(entry: Entry): boolean {
  return entry.unlockTimes.some((unlockTime) => entry.updatedAt >= unlockTime);
}

export function createLockedError(entry: Entry, startedAt: Timestamp): AppError {
  return new AppError('ENTRY_LOCKED', `entry ${entry.id} was locked at startedAt ${startedAt}`);
}

/**
 * Enforces the lock, and returns the `updatedAt` of the next version. An edit that started inside
 * the edit window (a keystroke, a recording) may be saved after the window has ended, or after a
 * clock correction has moved the window into the future.
 */
export function authorizeEdit(entry: Entry, startedAt: Timestamp, now: Timestamp): Timestamp {
  const { startsAt, endsAt } = getEditWindow(entry);
  const wasClockLowered = isFutureDated(startsAt, now) && startedAt >= startsAt;
  const isFinalSave = startedAt < endsAt && (now >= endsAt || wasClockLowered);
  if (!isFinalSave && !isEntryEditable(entry, now)) throw createLockedError(entry, startedAt);
  // The window's last second is reserved, so that several final saves get increasing stamps in it.
  return Math.max(Math.min(now, endsAt - SECOND_MS), startsAt, entry.updatedAt + 1);
}
