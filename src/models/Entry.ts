import type { Attachment } from './Attachment';
import type { Location } from './Location';
import type { TextRun } from './RichText';
import { DAY_MS, type DayKey, type Timestamp } from './Time';

export const MAX_CHARACTER_COUNT = 100_000;
export const MAX_ATTACHMENT_COUNT = 50;
export const FREE_ENTRIES_PER_DAY = 2;
export const UNLOCK_DURATION_MS = DAY_MS;

export type EntryState = 'draft' | 'open' | 'locked' | 'unlocked';

export const ENTRY_SOURCES = ['written', 'restored', 'dayOne'] as const;

export type EntrySource = (typeof ENTRY_SOURCES)[number];

/** Everything that the lock freezes. */
export interface EntryContent {
  bodyRich: TextRun[];
  attachments: Attachment[];
  location: Location | null;
}

export const EMPTY_CONTENT: EntryContent = { bodyRich: [], attachments: [], location: null };

/** One saved revision. Versions are totally ordered by `(updatedAt, deviceId)`. */
export interface EntryVersion extends EntryContent {
  updatedAt: Timestamp;
  /** The device that authored this version. */
  deviceId: string;
  /** Per deviceId, the latest `updatedAt` among this version and its ancestors. */
  versionVector: Record<string, Timestamp>;
  /** A deleted version has empty content. */
  deleted: boolean;
}

/** The winning version together with the fields that all versions share. */
export interface Entry extends EntryVersion {
  id: string;
  dayKey: DayKey;
  /** UTC offset where the entry was created; positive east of Greenwich. */
  utcOffsetMinutes: number;
  createdAt: Timestamp;
  lockAt: Timestamp;
  /** The text of `bodyRich` without marks. */
  plainText: string;
  /** The last persisted state, which lags the clock. `getEntryState` gives the current one. */
  state: EntryState;
  unlockedUntil: Timestamp | null;
  /** Start of every unlock window, ascending. */
  unlockTimes: Timestamp[];
  /** Concurrent versions that lost, kept read-only. */
  otherVersions: EntryVersion[];
  source: EntrySource;
  importBatchId: string | null;
  /** False for imported and future-dated entries, which the free limit also ignores. */
  isStreakEligible: boolean;
  /** When the entry joined the journal: `createdAt`, or the time of its import or restore. */
  addedAt: Timestamp;
  /** Set on an erasure tombstone, which beats every copy with `addedAt <= erasedAt`. */
  erasedAt: Timestamp | null;
  /** The `erasedAt` of a tombstone that this copy replaced, which it enforces in its stead. */
  previousErasedAt: Timestamp | null;
}
