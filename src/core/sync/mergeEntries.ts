import type { PortableEntry } from '../../models/entrySchemas';
import { mergeVersions } from './mergeVersions';

/** Whether `copy` was restored or imported again after `deletedCopy` was deleted. */
function wasAddedAfterDeletion(copy: PortableEntry, deletedCopy: PortableEntry): boolean {
  return deletedCopy.deleted && copy.addedAt > Math.max(deletedCopy.addedAt, deletedCopy.updatedAt);
}

function mergeLiveEntries(local: PortableEntry, remote: PortableEntry): PortableEntry {
  if (wasAddedAfterDeletion(local, remote)) return local;
  if (wasAddedAfterDeletion(remote, local)) return remote;

  // A restored or reimported copy gives the entry its label, but never rewrites a version.
  const isLocalLater = local.addedAt > remote.addedAt;
  const [earlierCopy, laterCopy] =
    local.addedAt < remote.addedAt ? [local, remote] : [remote, local];
  const sharedFields = {
    ...(isLocalLater ? local : remote),
    lockAt: Math.min(local.lockAt, remote.lockAt),
    unlockTimes: [...new Set([...local.unlockTimes, ...remote.unlockTimes])].sort(
      (first, second) => first - second,
    ),
    isStreakEligible: local.isStreakEligible && remote.isStreakEligible,
  };
  return { ...sharedFields, ...mergeVersions(earlierCopy, laterCopy, sharedFields) };
}

/** Merges two copies of one entry. See "The merge rule" in docs/sync.md. */
export function mergeEntries(local: PortableEntry, remote: PortableEntry): PortableEntry {
  if (remote.erasedAt !== null) {
    return (local.erasedAt ?? local.addedAt) > remote.erasedAt ? local : remote;
  }
  if (local.erasedAt !== null) return remote.addedAt > local.erasedAt ? remote : local;
  return mergeLiveEntries(local, remote);
}
