import { addMonths, format, getDaysInMonth, parseISO } from 'date-fns';

import type { DayKey, MonthKey } from '../../models/Time';

export function getYear(key: DayKey | MonthKey): number {
  return Number(key.slice(0, 4));
}

export function createMonthKey(year: number, monthNumber: number): MonthKey {
  return `${String(year).padStart(4, '0')}-${String(monthNumber).padStart(2, '0')}`;
}

export function addMonthsToKey(monthKey: MonthKey, monthCount: number): MonthKey {
  return format(addMonths(parseISO(monthKey), monthCount), 'yyyy-MM');
}

export function getFirstDayKey(monthKey: MonthKey): DayKey {
  return `${monthKey}-01`;
}

export function getLastDayKey(monthKey: MonthKey): DayKey {
  return `${monthKey}-${getDaysInMonth(parseISO(monthKey))}`;
}
