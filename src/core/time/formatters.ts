import { format, parseISO } from 'date-fns';
import type { TFunction } from 'i18next';

import type { DayKey, MonthKey } from '../../models/Time';
import type { RegionalFormat } from '../platform/DeviceLocale';

/** date-fns patterns as `[dayBeforeMonth, monthBeforeDay]`. */
const DATE_PATTERNS = {
  dayMonth: ['d MMMM', 'MMMM d'],
  dayMonthYear: ['d MMMM yyyy', 'MMMM d, yyyy'],
  shortDayMonth: ['d MMM', 'MMM d'],
  shortDayMonthYear: ['d MMM yyyy', 'MMM d, yyyy'],
  weekdayDayMonth: ['EEEE d MMMM', 'EEEE, MMMM d'],
  weekdayDayMonthYear: ['EEEE d MMMM yyyy', 'EEEE, MMMM d, yyyy'],
  weekday: ['EEEE', 'EEEE'],
  shortWeekday: ['EEE', 'EEE'],
  narrowWeekday: ['EEEEE', 'EEEEE'],
  day: ['d', 'd'],
  month: ['MMMM', 'MMMM'],
  shortMonth: ['MMM', 'MMM'],
  monthYear: ['MMMM yyyy', 'MMMM yyyy'],
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formatters extends RegionalFormat {
  formatDate(date: DayKey | MonthKey, style: DateStyle): string;
  /** "8:00 pm" or "20:00". */
  formatMinuteOfDay(minuteOfDay: number): string;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** HH:MM. */
export function formatHoursAndMinutes(minuteCount: number): string {
  return `${padNumber(Math.floor(minuteCount / 60))}:${padNumber(minuteCount % 60)}`;
}

export function createFormatters(regionalFormat: RegionalFormat, t: TFunction): Formatters {
  return {
    ...regionalFormat,
    formatDate(date, style) {
      const [dayBeforeMonth, monthBeforeDay] = DATE_PATTERNS[style];
      return format(
        parseISO(date),
        regionalFormat.isDayBeforeMonth ? dayBeforeMonth : monthBeforeDay,
      );
    },
    formatMinuteOfDay(minuteOfDay) {
      if (regionalFormat.uses24HourClock) return formatHoursAndMinutes(minuteOfDay);
      const hour = Math.floor(minuteOfDay / 60);
      const time = `${hour % 12 || 12}:${padNumber(minuteOfDay % 60)}`;
      return t(hour < 12 ? 'journal.time.am' : 'journal.time.pm', { time });
    },
  };
}
