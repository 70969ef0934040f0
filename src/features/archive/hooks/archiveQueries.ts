import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DayRange } from '../../../core/archive/archiveTypes';
import { type ImportBatch, listImportBatches } from '../../../core/archive/import/importBatches';
import {
  getJournalRange,
  measurePdfRange,
  type PdfRangeSize,
} from '../../../core/archive/pdf/pdfRange';
import { getTotalEntryCount } from '../../../core/journal/dayRepository';
import { useServices } from '../../../hooks/useServices';

interface JournalExtent {
  entryCount: number;
  dayRange: DayRange;
}

/** The data is null for an empty journal. */
export function useJournalExtentQuery(): UseQueryResult<JournalExtent | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['entries', 'journalExtent'],
    queryFn: async () => {
      const dayRange = await getJournalRange(database);
      return dayRange && { dayRange, entryCount: await getTotalEntryCount(database) };
    },
  });
}

export function usePdfRangeSizeQuery(range: DayRange): UseQueryResult<PdfRangeSize> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['entries', 'pdfRangeSize', range],
    queryFn: () => measurePdfRange(database, range),
    placeholderData: keepPreviousData,
  });
}

export function useImportBatchesQuery(): UseQueryResult<ImportBatch[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['entries', 'importBatches'],
    queryFn: () => listImportBatches(database),
    // Otherwise each commit of an import, on the screen above, would run it again.
    enabled: useIsFocused(),
  });
}
