import { tzOffset } from '@date-fns/tz';

import { DAY_MS, type DayKey, MINUTE_MS, type Timestamp } from '../../models/Time';
import { AppError } from '../errors';
import { getUtcMidnight, toDayKey } from './dayKey';

export const MINUTES_PER_DAY = 1440;

export function getUtcOffsetMinutes(timestamp: Timestamp, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, new Date(timestamp));
  if (Number.isNaN(offsetMinutes)) {
    throw new AppError('INVALID_TIME_ZONE', `timeZone "${timeZone}" has no UTC offset`);
  }
  return offsetMinutes;
}

export function getLocalDayKey(timestamp: Timestamp, timeZone: string): DayKey {
  return toDayKey(timestamp, getUtcOffsetMinutes(timestamp, timeZone));
}

export function getMinuteOfDay(timestamp: Timestamp, utcOffsetMinutes: number): number {
  const wallClock = new Date(timestamp + utcOffsetMinutes * MINUTE_MS);
  return wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
}

/**
 * The instant at which the wall clock in `timeZone` reads `minuteOfDay` on `dayKey`. A time in a
 * DST gap moves forward, and an ambiguous time takes its first occurrence. `TZDate` resolves both
 * by the host zone, so this works from the offsets on either side of a possible transition.
 */
export function resolveWallClock(dayKey: DayKey, minuteOfDay: number, timeZone: string): Timestamp {
  const wallClockAsUtc = getUtcMidnight(dayKey) + minuteOfDay * MINUTE_MS;
  const offsetBefore = getUtcOffsetMinutes(wallClockAsUtc - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMinutes(wallClockAsUtc + DAY_MS, timeZone);
  const applyOffset = (offsetMinutes: number) => wallClockAsUtc - offsetMinutes * MINUTE_MS;
  const validOffset = [offsetBefore, offsetAfter].find(
    (offsetMinutes) => getUtcOffsetMinutes(applyOffset(offsetMinutes), timeZone) === offsetMinutes,
  );
  return applyOffset(validOffset ?? offsetBefore);
}

/** A `lockTimeMinutes` of 0 means the end of the day. */
export function computeLockAt(
  dayKey: DayKey,
  lockTimeMinutes: number,
  timeZone: string,
): Timestamp {
  return resolveWallClock(dayKey, lockTimeMinutes || MINUTES_PER_DAY, timeZone);
}

/** Rounds up, so that a countdown shows 00:00 only once `deadline` has passed. */
export function getRemainingMinutes(deadline: Timestamp, now: Timestamp): number {
  return Math.max(0, Math.ceil((deadline - now) / MINUTE_MS));
}
