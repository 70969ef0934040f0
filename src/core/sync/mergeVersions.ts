import { type EntryVersion, UNLOCK_DURATION_MS } from '../../models/Entry';
import type { PortableEntry } from '../../models/entrySchemas';
import { isSameContent } from '../journal/entryContent';
import {
  getVersion,
  isSameVersion,
  joinVersionVectors,
  toVersionVector,
  type VersionStamp,
  type VersionVector,
} from '../journal/entryVersions';

type EditWindows = Pick<PortableEntry, 'lockAt' | 'unlockTimes'>;
type MergedVersions = EntryVersion & Pick<PortableEntry, 'otherVersions'>;

function compareStamps(first: VersionStamp, second: VersionStamp): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt - second.updatedAt;
  if (first.deviceId === second.deviceId) return 0;
  return first.deviceId < second.deviceId ? -1 : 1;
}

function wasEditable({ updatedAt }: VersionStamp, { lockAt, unlockTimes }: EditWindows): boolean {
  return (
    updatedAt < lockAt ||
    unlockTimes.some((time) => updatedAt >= time && updatedAt < time + UNLOCK_DURATION_MS)
  );
}

function listVersions(copy: PortableEntry): EntryVersion[] {
  return [getVersion(copy), ...copy.otherVersions];
}

/** Every version that `copy` has seen. A version that broke the lock replaces nothing. */
function getHistory(copy: PortableEntry, windows: EditWindows): VersionVector {
  return joinVersionVectors(
    listVersions(copy)
      .filter((version) => wasEditable(version, windows))
      .flatMap((version) => [version.versionVector, toVersionVector(version)]),
  );
}

/** `copy` saw `version` and no longer holds it, so an edit or a deletion there replaced it. */
function hasReplaced(copy: PortableEntry, version: EntryVersion, windows: EditWindows): boolean {
  const latestSeenAt = getHistory(copy, windows)[version.deviceId] ?? -Infinity;
  return (
    latestSeenAt >= version.updatedAt &&
    !listVersions(copy).some((heldVersion) => isSameVersion(heldVersion, version))
  );
}

function isDuplicate(first: EntryVersion, second: EntryVersion): boolean {
  return isSameVersion(first, second) || isSameContent(first, second);
}

/**
 * The greatest version wins, and every other one that neither copy replaced is kept. Where both
 * copies hold a version, its content comes from `first`.
 */
export function mergeVersions(
  first: PortableEntry,
  second: PortableEntry,
  windows: EditWindows,
): MergedVersions {
  const compareVersions = (left: EntryVersion, right: EntryVersion) =>
    Number(wasEditable(left, windows)) - Number(wasEditable(right, windows)) ||
    compareStamps(left, right);

  const winner = [...listVersions(first), ...listVersions(second)].reduce((greatest, version) =>
    compareVersions(version, greatest) > 0 ? version : greatest,
  );
  const keptVersions = [
    ...listVersions(first).filter((version) => !hasReplaced(second, version, windows)),
    ...listVersions(second).filter((version) => !hasReplaced(first, version, windows)),
  ].sort((left, right) => compareVersions(right, left));

  const otherVersions: EntryVersion[] = [];
  for (const version of winner.deleted ? [] : keptVersions) {
    const isRedundant = [winner, ...otherVersions].some((other) => isDuplicate(other, version));
    if (!version.deleted && !isRedundant) {
      otherVersions.push({ ...version, versionVector: toVersionVector(version) });
    }
  }

  // The winner carries the history of both copies, so that a dropped version cannot return.
  const histories = [getHistory(first, windows), getHistory(second, windows)];
  return {
    ...winner,
    versionVector: joinVersionVectors([...histories, toVersionVector(winner)]),
    otherVersions,
  };
}
