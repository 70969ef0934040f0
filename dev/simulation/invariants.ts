import assert from 'node:assert/strict';

import { getCreditBalance } from '../../src/core/billing/ledgerRepository';
import { listAllAttachments } from '../../src/core/journal/entryContent';
import { getPlainText } from '../../src/core/richText/textRuns';
import { readJournalValue } from '../../src/core/storage/journalValues';
import { toPortableEntry } from '../../src/core/sync/entryRecords';
import { countPendingRecords } from '../../src/core/sync/syncCounts';
import { isDeepEqual } from '../../src/core/util/isDeepEqual';
import type { Entry } from '../../src/models/Entry';
import type { SimulatedDevice } from './simulatedDevice';
import type { Simulation } from './Simulation';
import type { SavedVersion, UserHistory } from './userHistory';

type Stamp = Pick<Entry, 'updatedAt' | 'deviceId'>;

function isLater(first: Stamp, second: Stamp): boolean {
  return first.updatedAt === second.updatedAt
    ? first.deviceId > second.deviceId
    : first.updatedAt > second.updatedAt;
}

function listTexts(entry: Entry | undefined): string[] {
  const versions = entry ? [entry, ...entry.otherVersions] : [];
  return versions.map((version) => getPlainText(version.bodyRich)).filter((text) => text !== '');
}

/** No entry on a device takes older content, and a locked one opens only by an unlock. */
export function assertNoRegression(previousEntries: Entry[], entries: Entry[]): void {
  for (const previous of previousEntries) {
    const entry = entries.find(({ id }) => id === previous.id);
    assert(entry, `${previous.id} disappeared`);
    if (entry.erasedAt !== null || entry.addedAt !== previous.addedAt) continue;
    assert(previous.erasedAt === null, `${entry.id} returned after its erasure`);
    assert(!isLater(previous, entry), `${entry.id} took older content`);
    if (previous.state === 'locked' && entry.state !== 'locked') {
      assert(entry.unlockTimes.length > previous.unlockTimes.length, `${entry.id} reopened`);
    }
  }
}

async function readJournal(device: SimulatedDevice) {
  const { database } = device.services;
  return {
    entries: (await device.listEntries()).map(toPortableEntry),
    days: await database.query('SELECT * FROM day_records WHERE entry_count > 0 ORDER BY day_key'),
    streaks: await database.query('SELECT * FROM streaks ORDER BY start_day_key'),
    ledger: await database.query('SELECT id, delta FROM credit_ledger ORDER BY id'),
    lockTime: await readJournalValue(database, 'lockTime'),
  };
}

export async function assertConverged([
  firstDevice,
  ...otherDevices
]: SimulatedDevice[]): Promise<void> {
  assert(firstDevice);
  const expected = await readJournal(firstDevice);
  for (const device of otherDevices) {
    const actual = await readJournal(device);
    for (const key of Object.keys(expected) as (keyof typeof expected)[]) {
      assert(isDeepEqual(actual[key], expected[key]), `${key} differ on device ${device.name}`);
    }
    assert.equal(await countPendingRecords(device.services.database), 0, 'changes are pending');
  }
}

/** Whether the user deleted the entry that `version` belongs to, on any device. */
function wasDeleted(history: UserHistory, version: SavedVersion): boolean {
  return (
    version.addedStep < history.lastErasureStep ||
    history.versions.some(
      (other) => other.entryId === version.entryId && other.text === '' && isLater(other, version),
    )
  );
}

export function assertNoTextLost(history: UserHistory, entries: Entry[]): void {
  for (const version of history.versions) {
    const { entryId, text } = version;
    if (text === '' || history.replacedTexts.has(text) || wasDeleted(history, version)) continue;
    const entry = entries.find(({ id }) => id === entryId);
    assert(listTexts(entry).includes(text), `${text} of ${entryId} is lost`);
  }
}

/** The greatest version wins, and what the user replaced or erased stays gone. */
export function assertExpectedWinners(history: UserHistory, entries: Entry[]): void {
  for (const entry of entries.filter(({ id }) => !history.readdedEntryIds.has(id))) {
    if (history.erasedEntryIds.has(entry.id)) assert(entry.erasedAt, `${entry.id} was not erased`);
    for (const text of listTexts(entry)) {
      assert(!history.replacedTexts.has(text), `${text} of ${entry.id} returned`);
    }
    if (entry.erasedAt !== null) continue;
    const greatest = history.versions
      .filter(({ entryId }) => entryId === entry.id)
      .reduce((first, second) => (isLater(first, second) ? first : second));
    assert.equal(entry.plainText, greatest.text, `the wrong version of ${entry.id} won`);
  }
}

export function assertNoUnlockLost(history: UserHistory, entries: Entry[]): void {
  for (const { entryId, unlockTimes } of history.unlocks) {
    const entry = entries.find(({ id }) => id === entryId);
    if (!entry || entry.erasedAt !== null || history.readdedEntryIds.has(entryId)) continue;
    const isKept = unlockTimes.every((time) => entry.unlockTimes.includes(time));
    assert(isKept, `an unlock of ${entryId} is lost`);
  }
}

export async function assertBalances({ devices, history }: Simulation): Promise<void> {
  const expected = [...history.creditDeltas.values()].reduce((sum, delta) => sum + delta, 0);
  for (const { name, services } of devices) {
    assert.equal(await getCreditBalance(services.database), expected, `wrong balance on ${name}`);
  }
}

export async function assertMediaAvailable({ devices, history }: Simulation): Promise<void> {
  for (const { services, device, listEntries } of devices) {
    const entries = (await listEntries()).filter(({ id }) => !history.readdedEntryIds.has(id));
    for (const attachment of entries.flatMap(listAllAttachments)) {
      // A file that was removed before its upload exists nowhere, whoever else still refers to it.
      const isInCloud = device.cloud.server.getAccount().files.has(attachment.localPath);
      if (!isInCloud && history.removedAttachmentIds.has(attachment.id)) continue;
      await services.sync.downloadAttachment(attachment);
      const path = services.media.getAbsolutePath(attachment.localPath);
      assert.equal(await device.fileStore.readText(path), attachment.id);
    }
  }
}
