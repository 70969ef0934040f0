import {
  EMPTY_CONTENT,
  type Entry,
  type EntryContent,
  type EntryVersion,
} from '../../models/Entry';
import { getPlainText } from '../richText/textRuns';
import { getContent } from './entryContent';

export type VersionStamp = Pick<EntryVersion, 'updatedAt' | 'deviceId'>;

export type VersionVector = EntryVersion['versionVector'];

export function getVersion(version: EntryVersion): EntryVersion {
  const { updatedAt, deviceId, versionVector, deleted } = version;
  return { ...getContent(version), updatedAt, deviceId, versionVector, deleted };
}

export function isSameVersion(first: VersionStamp, second: VersionStamp): boolean {
  return first.updatedAt === second.updatedAt && first.deviceId === second.deviceId;
}

/** Returns `entry` with `version` as its winning version. */
function applyVersion(entry: Entry, version: EntryVersion): Entry {
  return { ...entry, ...getVersion(version), plainText: getPlainText(version.bodyRich) };
}

export function toVersionVector({ deviceId, updatedAt }: VersionStamp): VersionVector {
  return { [deviceId]: updatedAt };
}

export function joinVersionVectors(vectors: VersionVector[]): VersionVector {
  const joinedVector: VersionVector = {};
  for (const [deviceId, updatedAt] of vectors.flatMap((vector) => Object.entries(vector))) {
    joinedVector[deviceId] = Math.max(joinedVector[deviceId] ?? updatedAt, updatedAt);
  }
  return joinedVector;
}

function extendVersionVector(parents: EntryVersion[], stamp: VersionStamp): VersionVector {
  return joinVersionVectors([
    toVersionVector(stamp),
    ...parents.map((parent) => parent.versionVector),
  ]);
}

/**
 * Applies an edit of `baseVersion` to the stored entry. When another version replaced
 * `baseVersion` during the edit, the author never saw it, so it is kept as an other version.
 */
export function createEditedEntry(
  storedEntry: Entry,
  baseVersion: EntryVersion,
  content: EntryContent,
  stamp: VersionStamp,
): Entry {
  const otherVersions = [...storedEntry.otherVersions, getVersion(storedEntry)].filter(
    (version) => !version.deleted && !isSameVersion(version, baseVersion),
  );
  const versionVector = extendVersionVector([baseVersion], stamp);
  return applyVersion(
    { ...storedEntry, otherVersions },
    { ...content, ...stamp, versionVector, deleted: false },
  );
}

/** The deletion descends from every version that the user could see. */
export function createDeletedEntry(entry: Entry, stamp: VersionStamp): Entry {
  const versionVector = extendVersionVector([entry, ...entry.otherVersions], stamp);
  return applyVersion(
    { ...entry, otherVersions: [] },
    { ...EMPTY_CONTENT, ...stamp, versionVector, deleted: true },
  );
}

/** An erasure tombstone, which ignores the lock and counts toward nothing. */
export function createErasedEntry(entry: Entry): Entry {
  return {
    ...applyVersion(entry, { ...entry, ...EMPTY_CONTENT, deleted: true }),
    otherVersions: [],
    state: 'locked',
    importBatchId: null,
    // Not the current time: a clock set forward would make the tombstone erase later restores.
    erasedAt: entry.addedAt,
  };
}
