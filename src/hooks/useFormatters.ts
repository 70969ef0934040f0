import { createContext, useContext } from 'react';

import type { Formatters } from '../core/time/formatters';
import { getMinuteOfDay, getUtcOffsetMinutes } from '../core/time/wallClock';
import type { Entry } from '../models/Entry';
import type { Timestamp } from '../models/Time';
import { useObservableSelector } from './useObservable';
import { useServices } from './useServices';

export const FormattersContext = createContext<Formatters | null>(null);

interface ZonedFormatters extends Formatters {
  /** The time of day in the device's zone. */
  formatTime(timestamp: Timestamp): string;
  /** The time of day where the entry was created. Defaults to its `createdAt`. */
  formatEntryTime(entry: Entry, timestamp?: Timestamp): string;
}

export function useFormatters(): ZonedFormatters {
  const formatters = useContext(FormattersContext);
  const timeZone = useObservableSelector(useServices().today, (today) => today.timeZone);
  if (!formatters) throw new Error('useFormatters must be called inside FormattersContext');
  const { formatMinuteOfDay } = formatters;
  return {
    ...formatters,
    formatTime: (timestamp) =>
      formatMinuteOfDay(getMinuteOfDay(timestamp, getUtcOffsetMinutes(timestamp, timeZone))),
    formatEntryTime: (entry, timestamp = entry.createdAt) =>
      formatMinuteOfDay(getMinuteOfDay(timestamp, entry.utcOffsetMinutes)),
  };
}
