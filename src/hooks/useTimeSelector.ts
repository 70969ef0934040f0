import { useSyncExternalStore } from 'react';

import { getEntryState } from '../core/journal/entryLock';
import { getRemainingMinutes } from '../core/time/wallClock';
import type { Entry, EntryState } from '../models/Entry';
import type { Timestamp } from '../models/Time';
import { useServices } from './useServices';

/**
 * Evaluates `select` on every render and clock tick, and re-renders only when its result changes.
 * The result must be coarse: one that changes every millisecond would render without end.
 */
export function useTimeSelector<Selection extends string | number | boolean | null>(
  select: (now: Timestamp) => Selection,
): Selection {
  const { time } = useServices();
  return useSyncExternalStore(time.subscribe, () => select(time.getNow()));
}

export function useRemainingMinutes(deadline: Timestamp): number {
  return useTimeSelector((now) => getRemainingMinutes(deadline, now));
}

export function useEntryState(entry: Entry): EntryState {
  return useTimeSelector((now) => getEntryState(entry, now));
}
