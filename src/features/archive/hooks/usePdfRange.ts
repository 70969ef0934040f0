import { useState } from 'react';

import type { DayRange } from '../../../core/archive/archiveTypes';
import { getPresetRange, type PdfPreset } from '../../../core/archive/pdf/pdfPresets';
import { useToday } from '../../../hooks/useToday';
import type { DayKey } from '../../../models/Time';

export interface PdfRangeSelection {
  range: DayRange;
  /** Null after the user has set a date. */
  preset: PdfPreset | null;
  selectPreset(preset: PdfPreset): void;
  /** Moving one end past the other moves both. */
  setStartDayKey(dayKey: DayKey): void;
  setEndDayKey(dayKey: DayKey): void;
}

export function usePdfRange(journalRange: DayRange | undefined): PdfRangeSelection {
  const { dayKey: todayKey } = useToday();
  const [selection, setSelection] = useState<PdfPreset | DayRange>('thisMonth');
  const isPreset = typeof selection === 'string';
  const range = isPreset
    ? getPresetRange(
        selection,
        todayKey,
        journalRange ?? { startDayKey: todayKey, endDayKey: todayKey },
      )
    : selection;
  const { startDayKey, endDayKey } = range;

  return {
    range,
    preset: isPreset ? selection : null,
    selectPreset: setSelection,
    setStartDayKey: (dayKey) =>
      setSelection({ startDayKey: dayKey, endDayKey: dayKey > endDayKey ? dayKey : endDayKey }),
    setEndDayKey: (dayKey) =>
      setSelection({ startDayKey: dayKey < startDayKey ? dayKey : startDayKey, endDayKey: dayKey }),
  };
}
