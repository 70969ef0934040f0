import { v4 as createUuid } from 'uuid';

import {
  EMPTY_CONTENT,
  type Entry,
  type EntryContent,
  FREE_ENTRIES_PER_DAY,
} from '../../models/Entry';
import type { Timestamp } from '../../models/Time';
import { AppError } from '../errors';
import type { Database, SqlReader, Transaction } from '../storage/database';
import type { TimeService } from '../time/timeService';
import { fixDayLockAt } from './dayRepository';
import { assertContentLimits, isContentEmpty, isSameContent } from './entryContent';
import { authorizeEdit, isFutureDated, lockFutureEntry } from './entryLock';
import { findEntry, getVisibleEntry, listDayEntries, saveLocalEntry } from './entryRepository';
import { createDeletedEntry, createEditedEntry, isSameVersion } from './entryVersions';
import { getAdditionFields, getNextAddedAt } from './erasure';
import { resolveToday, type Today } from './today';

/** `startedAt` is when the user began the edit, and defaults to now. See `authorizeEdit`. */
export interface EntryService {
  /** Rejects with DAY_CLOSED, then FREE_LIMIT_REACHED. A draft exists only in memory. */
  createDraft(): Promise<Entry>;
  /** Saves an edit of `baseEntry`, which is a draft or the version that the user was editing. */
  saveContent(baseEntry: Entry, content: EntryContent, startedAt?: Timestamp): Promise<Entry>;
  deleteEntry(entryId: string): Promise<Entry>;
  /** Deletes without a confirmation, so it spares an entry that holds text from another device. */
  deleteEmptiedEntry(baseEntry: Entry, startedAt: Timestamp): Promise<Entry>;
}

interface EntryServiceOptions {
  database: Database;
  time: TimeService;
  deviceId: string;
  isPro(): boolean;
}

export function createEntryService(options: EntryServiceOptions): EntryService {
  const { database, time, deviceId } = options;

  async function assertAcceptsEntry(reader: SqlReader, today: Today, now: Timestamp) {
    if (now >= today.lockAt) {
      throw new AppError('DAY_CLOSED', `day ${today.dayKey} closed at lockAt ${today.lockAt}`);
    }
    if (options.isPro()) return;
    const entries = await listDayEntries(reader, today.dayKey);
    const entryCount = entries.filter((entry) => entry.isStreakEligible).length;
    if (entryCount >= FREE_ENTRIES_PER_DAY) {
      throw new AppError('FREE_LIMIT_REACHED', `day ${today.dayKey} has ${entryCount} entries`);
    }
  }

  async function createDraft(): Promise<Entry> {
    // Commits before the checks, so that a refusal does not roll back the closing of the day.
    const today = await database.runTransaction((transaction) => resolveToday(transaction, time));
    const now = time.getNow();
    await assertAcceptsEntry(database, today, now);
    return {
      ...EMPTY_CONTENT,
      id: createUuid(),
      dayKey: today.dayKey,
      utcOffsetMinutes: today.utcOffsetMinutes,
      createdAt: now,
      lockAt: today.lockAt,
      plainText: '',
      state: 'draft',
      unlockedUntil: null,
      unlockTimes: [],
      updatedAt: now,
      deviceId,
      versionVector: {},
      deleted: false,
      otherVersions: [],
      source: 'written',
      importBatchId: null,
      isStreakEligible: true,
      addedAt: now,
      erasedAt: null,
      previousErasedAt: null,
    };
  }

  /** A draft's first save, or text being written while another device deleted all entries. */
  async function addEntry(
    transaction: Transaction,
    baseEntry: Entry,
    tombstone: Entry | null,
  ): Promise<Entry> {
    const now = time.getNow();
    await fixDayLockAt(transaction, baseEntry.dayKey, baseEntry.lockAt);
    const entry: Entry = {
      ...baseEntry,
      ...EMPTY_CONTENT,
      otherVersions: [],
      state: baseEntry.state === 'draft' ? 'open' : baseEntry.state,
      ...getAdditionFields(await getNextAddedAt(transaction, now), tombstone),
    };
    return isFutureDated(entry.createdAt, now) ? lockFutureEntry(entry) : entry;
  }

  function saveContent(baseEntry: Entry, content: EntryContent, startedAt = time.getNow()) {
    return database.runTransaction(async (transaction) => {
      assertContentLimits(content);
      const foundEntry = await findEntry(transaction, baseEntry.id);
      const isStored = foundEntry !== null && foundEntry.erasedAt === null;
      if (!isStored && isContentEmpty(content)) return baseEntry;
      const storedEntry = isStored
        ? foundEntry
        : await addEntry(transaction, baseEntry, foundEntry);
      const updatedAt = authorizeEdit(storedEntry, startedAt, time.getNow());
      if (isSameContent(storedEntry, content)) return storedEntry;
      const entry = createEditedEntry(storedEntry, baseEntry, content, { updatedAt, deviceId });
      await saveLocalEntry(transaction, entry);
      return entry;
    });
  }

  async function saveDeletion(transaction: Transaction, entry: Entry, startedAt: Timestamp) {
    const updatedAt = authorizeEdit(entry, startedAt, time.getNow());
    const deletedEntry = createDeletedEntry(entry, { updatedAt, deviceId });
    await saveLocalEntry(transaction, deletedEntry);
    return deletedEntry;
  }

  function deleteEntry(entryId: string) {
    return database.runTransaction(async (transaction) =>
      saveDeletion(transaction, await getVisibleEntry(transaction, entryId), time.getNow()),
    );
  }

  function deleteEmptiedEntry(baseEntry: Entry, startedAt: Timestamp) {
    return database.runTransaction(async (transaction) => {
      const entry = await findEntry(transaction, baseEntry.id);
      if (!entry || entry.deleted) return baseEntry;
      const hasUnseenText = !isSameVersion(entry, baseEntry) || entry.otherVersions.length > 0;
      return hasUnseenText ? baseEntry : saveDeletion(transaction, entry, startedAt);
    });
  }

  return { createDraft, saveContent, deleteEntry, deleteEmptiedEntry };
}
