import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listDayRecords } from '../core/journal/dayRepository';
import { findEntry, listDayEntries } from '../core/journal/entryRepository';
import { getLockTimeSettings } from '../core/journal/lockTimeService';
import { getCurrentStreak } from '../core/journal/streakRepository';
import type { DayRecord } from '../models/DayRecord';
import type { Entry } from '../models/Entry';
import type { LockTimeSettings } from '../models/Settings';
import type { DayKey } from '../models/Time';
import { useServices } from './useServices';
import { useToday } from './useToday';

/** The data is null when the entry does not exist or is deleted. */
export function useEntryQuery(entryId: string): UseQueryResult<Entry | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['entries', 'entry', entryId],
    queryFn: async () => {
      const entry = await findEntry(database, entryId);
      return entry && !entry.deleted ? entry : null;
    },
    // Dropped with its last observer, so that a screen never opens on an outdated version.
    gcTime: 0,
  });
}

export function useDayEntriesQuery(dayKey: DayKey): UseQueryResult<Entry[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['entries', 'day', dayKey],
    queryFn: () => listDayEntries(database, dayKey),
  });
}

export function useDayRecordsQuery(
  startDayKey: DayKey,
  endDayKey: DayKey,
): UseQueryResult<DayRecord[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['entries', 'dayRecords', startDayKey, endDayKey],
    queryFn: () => listDayRecords(database, startDayKey, endDayKey),
  });
}

export function useCurrentStreakQuery(): UseQueryResult<number> {
  const { database } = useServices();
  const today = useToday();
  return useQuery({
    queryKey: ['entries', 'currentStreak', today],
    queryFn: () => getCurrentStreak(database, today),
    placeholderData: keepPreviousData,
  });
}

export function useLockTimeQuery(): UseQueryResult<LockTimeSettings> {
  const { database } = useServices();
  const { dayKey } = useToday();
  return useQuery({
    queryKey: ['lockTime', dayKey],
    queryFn: () => getLockTimeSettings(database, dayKey),
    placeholderData: keepPreviousData,
  });
}
