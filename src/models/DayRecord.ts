import type { DayKey, Timestamp } from './Time';

export interface DayRecord {
  dayKey: DayKey;
  /** Null until the day's first save or until the app sees the day close. */
  lockAt: Timestamp | null;
  entryCount: number;
  qualifies: boolean;
}
