import { DAY_MS, type DayKey, MINUTE_MS, type MonthKey, type Timestamp } from '../../models/Time';

/** The calendar date of `timestamp` at a fixed UTC offset. */
export function toDayKey(timestamp: Timestamp, utcOffsetMinutes: number): DayKey {
  return new Date(timestamp + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

export function toMonthKey(dayKey: DayKey): MonthKey {
  return dayKey.slice(0, 7);
}

/** A date-only ISO string parses as UTC, so day arithmetic is independent of the host zone. */
export function getUtcMidnight(dayKey: DayKey): Timestamp {
  return Date.parse(dayKey);
}

export function addDaysToKey(dayKey: DayKey, dayCount: number): DayKey {
  return toDayKey(getUtcMidnight(dayKey) + dayCount * DAY_MS, 0);
}

/** Positive when `endDayKey` is later than `startDayKey`. */
export function countDaysBetween(startDayKey: DayKey, endDayKey: DayKey): number {
  return (getUtcMidnight(endDayKey) - getUtcMidnight(startDayKey)) / DAY_MS;
}

/** 0 is Sunday. */
function getWeekday(dayKey: DayKey): number {
  return new Date(getUtcMidnight(dayKey)).getUTCDay();
}

/** The seven days of the week that contains `dayKey`. */
export function listWeekDayKeys(dayKey: DayKey, firstWeekday: number): DayKey[] {
  const dayIndex = (getWeekday(dayKey) - firstWeekday + 7) % 7;
  return Array.from({ length: 7 }, (_, index) => addDaysToKey(dayKey, index - dayIndex));
}
