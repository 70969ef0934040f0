import { v4 as createUuid } from 'uuid';

import { getPlainText } from '../src/core/richText/textRuns';
import { getUtcMidnight, toDayKey } from '../src/core/time/dayKey';
import { EMPTY_CONTENT, type Entry } from '../src/models/Entry';
import { DEFAULT_LOCK_TIME_MINUTES } from '../src/models/Settings';
import { MINUTE_MS, type Timestamp } from '../src/models/Time';

const DEVICE_ID = 'generated-device';

/** A locked entry written in UTC, for `writeEntry` or `saveLocalEntry`. */
export function generateEntry(createdAt: Timestamp, fields: Partial<Entry> = {}): Entry {
  const dayKey = toDayKey(createdAt, fields.utcOffsetMinutes ?? 0);
  return {
    ...EMPTY_CONTENT,
    id: createUuid(),
    dayKey,
    utcOffsetMinutes: 0,
    createdAt,
    lockAt: getUtcMidnight(dayKey) + DEFAULT_LOCK_TIME_MINUTES * MINUTE_MS,
    plainText: getPlainText(fields.bodyRich ?? []),
    state: 'locked',
    unlockedUntil: null,
    unlockTimes: [],
    updatedAt: createdAt,
    deviceId: DEVICE_ID,
    versionVector: { [DEVICE_ID]: createdAt },
    deleted: false,
    otherVersions: [],
    source: 'written',
    importBatchId: null,
    isStreakEligible: true,
    addedAt: createdAt,
    erasedAt: null,
    previousErasedAt: null,
    ...fields,
  };
}
