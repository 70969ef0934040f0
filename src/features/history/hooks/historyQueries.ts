import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type CalendarDay,
  countEntriesByMonth,
  findJournalRange,
  listCalendarDays,
} from '../../../core/browse/calendar';
import { listTimelinePage } from '../../../core/browse/timeline';
import { getTotalEntryCount } from '../../../core/journal/dayRepository';
import { getCurrentStreak, getLongestStreak } from '../../../core/journal/streakRepository';
import { toMonthKey } from '../../../core/time/dayKey';
import { type EntryPagesQuery, useEntryPages } from '../../../hooks/useEntryPages';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import type { MonthKey } from '../../../models/Time';

export interface JournalSummary {
  currentStreak: number;
  longestStreak: number;
  entryCount: number;
  /** The current month, or a later one that has an entry dated in the future. */
  latestMonthKey: MonthKey;
}

export function useJournalSummaryQuery(): UseQueryResult<JournalSummary> {
  const { database } = useServices();
  const today = useToday();
  return useQuery({
    queryKey: ['entries', 'summary', today],
    queryFn: async () => {
      const lastDayKey = (await findJournalRange(database))?.lastDayKey ?? today.dayKey;
      return {
        currentStreak: await getCurrentStreak(database, today),
        longestStreak: await getLongestStreak(database, today.dayKey),
        entryCount: await getTotalEntryCount(database),
        latestMonthKey: toMonthKey(lastDayKey > today.dayKey ? lastDayKey : today.dayKey),
      };
    },
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}

export function useCalendarDaysQuery(monthKey: MonthKey): UseQueryResult<CalendarDay[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['entries', 'calendarDays', monthKey],
    queryFn: () => listCalendarDays(database, monthKey),
    enabled: useIsFocused(),
  });
}

export function useMonthCountsQuery(year: number): UseQueryResult<Record<MonthKey, number>> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['entries', 'monthCounts', year],
    queryFn: () => countEntriesByMonth(database, year),
  });
}

export function useTimelineQuery(): EntryPagesQuery {
  const { database } = useServices();
  return useEntryPages(['timeline'], (afterEntry) => listTimelinePage(database, afterEntry));
}
