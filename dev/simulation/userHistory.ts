import type { Timestamp } from '../../src/models/Time';

/** A version that a user saved. Its text is unique, and empty for a deletion. */
export interface SavedVersion {
  entryId: string;
  text: string;
  updatedAt: Timestamp;
  deviceId: string;
  /** The step at which this copy of the entry joined the journal. */
  addedStep: number;
}

/** What the users did, recorded without version vectors or any other part of the merge. */
export interface UserHistory {
  versions: SavedVersion[];
  /** Texts that a user had on screen and replaced or deleted. */
  replacedTexts: Set<string>;
  /** Attachments that a user had on screen and removed. */
  removedAttachmentIds: Set<string>;
  /** The step of each first save, or save over a tombstone, by `entryId:addedAt`. */
  addedSteps: Map<string, number>;
  /** Entries that an open Composer saved again after an erasure. */
  readdedEntryIds: Set<string>;
  /** Entries that a device held when its user deleted all entries. */
  erasedEntryIds: Set<string>;
  lastErasureStep: number;
  unlocks: { entryId: string; unlockTimes: Timestamp[] }[];
  /** The credits gained or spent by each distinct purchase or unlock. */
  creditDeltas: Map<string, number>;
}

export function createUserHistory(): UserHistory {
  return {
    versions: [],
    replacedTexts: new Set(),
    removedAttachmentIds: new Set(),
    addedSteps: new Map(),
    readdedEntryIds: new Set(),
    erasedEntryIds: new Set(),
    lastErasureStep: -1,
    unlocks: [],
    creditDeltas: new Map(),
  };
}
