import type { DayKey } from '../../../models/Time';
import { addDaysToKey, toMonthKey } from '../../time/dayKey';
import type { DayRange } from '../archiveTypes';

export const PDF_PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
  'everything',
] as const;

export type PdfPreset = (typeof PDF_PRESETS)[number];

function getMonthToDate(endDayKey: DayKey): DayRange {
  return { startDayKey: `${toMonthKey(endDayKey)}-01`, endDayKey };
}

function getYearToDate(endDayKey: DayKey): DayRange {
  return { startDayKey: `${endDayKey.slice(0, 4)}-01-01`, endDayKey };
}

export function getPresetRange(
  preset: PdfPreset,
  todayKey: DayKey,
  journalRange: DayRange,
): DayRange {
  switch (preset) {
    case 'thisMonth':
      return getMonthToDate(todayKey);
    case 'lastMonth':
      return getMonthToDate(addDaysToKey(getMonthToDate(todayKey).startDayKey, -1));
    case 'thisYear':
      return getYearToDate(todayKey);
    case 'lastYear':
      return getYearToDate(addDaysToKey(getYearToDate(todayKey).startDayKey, -1));
    case 'everything':
      return journalRange;
  }
}
