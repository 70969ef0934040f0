import type { PortableEntry } from '../../models/entrySchemas';
import type { Timestamp } from '../../models/Time';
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

/** The latest erasure that `copy` enforces, or -Infinity. */
function getLastErasedAt(copy: PortableEntry): Timestamp {
  return copy.erasedAt ?? copy.previousErasedAt ?? -Infinity;
}

function selectOrMergeCopies(local: PortableEntry, remote: PortableEntry): PortableEntry {
  if (local.addedAt <= getLastErasedAt(remote)) return remote;
  if (remote.addedAt <= getLastErasedAt(local) || remote.erasedAt !== null) return local;
  return local.erasedAt === null ? mergeLiveEntries(local, remote) : remote;
}

/** Merges two copies of one entry. See "The merge rule" in docs/sync.md. */
export function mergeEntries(local: PortableEntry, remote: PortableEntry): PortableEntry {
  const merged = selectOrMergeCopies(local, remote);
  const lastErasedAt = Math.max(getLastErasedAt(local), getLastErasedAt(remote));
  // A copy that outlives an erasure carries it to the devices that never saw the tombstone.
  const hasOutlivedErasure = merged.erasedAt === null && lastErasedAt > -Infinity;
  return hasOutlivedErasure ? { ...merged, previousErasedAt: lastErasedAt } : merged;
}
