import type { DateStyle } from '../core/time/formatters';
import { getLocalDayKey } from '../core/time/wallClock';
import type { Timestamp } from '../models/Time';
import { useFormatters } from './useFormatters';
import { useToday } from './useToday';

/** Returns a function that formats the date of a timestamp in the device's time zone. */
export function useTimestampFormatter(): (timestamp: Timestamp, style: DateStyle) => string {
  const { formatDate } = useFormatters();
  const { timeZone } = useToday();
  return (timestamp, style) => formatDate(getLocalDayKey(timestamp, timeZone), style);
}
