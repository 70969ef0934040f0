import type { Entry, EntrySource, EntryState } from '../../models/Entry';
import type { TextRun } from '../../models/RichText';
import { getPlainText } from '../richText/textRuns';

/** A row of the `entries` table, without `row_id`. */
export type EntryRow = {
  id: string;
  day_key: string;
  utc_offset_minutes: number;
  created_at: number;
  lock_at: number;
  state: EntryState;
  unlocked_until: number | null;
  unlock_times: string;
  source: EntrySource;
  import_batch_id: string | null;
  is_streak_eligible: number;
  added_at: number;
  erased_at: number | null;
  previous_erased_at: number | null;
  deleted: number;
  updated_at: number;
  device_id: string;
  version_vector: string;
  location: string | null;
  attachments: string;
  body_rich: string;
  other_versions: string;
};

export function toEntryRow(entry: Entry): EntryRow {
  return {
    id: entry.id,
    day_key: entry.dayKey,
    utc_offset_minutes: entry.utcOffsetMinutes,
    created_at: entry.createdAt,
    lock_at: entry.lockAt,
    state: entry.state,
    unlocked_until: entry.unlockedUntil,
    unlock_times: JSON.stringify(entry.unlockTimes),
    source: entry.source,
    import_batch_id: entry.importBatchId,
    is_streak_eligible: Number(entry.isStreakEligible),
    added_at: entry.addedAt,
    erased_at: entry.erasedAt,
    previous_erased_at: entry.previousErasedAt,
    deleted: Number(entry.deleted),
    updated_at: entry.updatedAt,
    device_id: entry.deviceId,
    version_vector: JSON.stringify(entry.versionVector),
    location: entry.location && JSON.stringify(entry.location),
    attachments: JSON.stringify(entry.attachments),
    body_rich: JSON.stringify(entry.bodyRich),
    other_versions: JSON.stringify(entry.otherVersions),
  };
}

export function parseEntryRow(row: EntryRow): Entry {
  const bodyRich: TextRun[] = JSON.parse(row.body_rich);
  return {
    id: row.id,
    dayKey: row.day_key,
    utcOffsetMinutes: row.utc_offset_minutes,
    createdAt: row.created_at,
    lockAt: row.lock_at,
    state: row.state,
    unlockedUntil: row.unlocked_until,
    unlockTimes: JSON.parse(row.unlock_times),
    source: row.source,
    importBatchId: row.import_batch_id,
    isStreakEligible: row.is_streak_eligible === 1,
    addedAt: row.added_at,
    erasedAt: row.erased_at,
    previousErasedAt: row.previous_erased_at,
    deleted: row.deleted === 1,
    updatedAt: row.updated_at,
    deviceId: row.device_id,
    versionVector: JSON.parse(row.version_vector),
    location: row.location === null ? null : JSON.parse(row.location),
    attachments: JSON.parse(row.attachments),
    bodyRich,
    plainText: getPlainText(bodyRich),
    otherVersions: JSON.parse(row.other_versions),
  };
}
