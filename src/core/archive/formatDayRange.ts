import type { DateStyle, Formatters } from '../time/formatters';
import type { DayRange } from './archiveTypes';

/** "3 Jan 2021 – 9 Feb 2026", or one date for a single day. */
export function formatDayRange(
  { startDayKey, endDayKey }: DayRange,
  { formatDate }: Formatters,
  style: DateStyle = 'shortDayMonthYear',
): string {
  const dayKeys = startDayKey === endDayKey ? [startDayKey] : [startDayKey, endDayKey];
  return dayKeys.map((dayKey) => formatDate(dayKey, style)).join(' – ');
}
