import { getErrorCode } from '../../src/core/errors';
import { isEntryEditable } from '../../src/core/journal/entryLock';
import { findEntry, lockExpiredEntries } from '../../src/core/journal/entryRepository';
import { eraseAllEntries } from '../../src/core/journal/erasure';
import { getPlainText } from '../../src/core/richText/textRuns';
import type { Attachment } from '../../src/models/Attachment';
import type { Entry } from '../../src/models/Entry';
import type { SimulatedDevice } from './simulatedDevice';
import type { Action, Simulation } from './Simulation';

/** The app refuses these actions, and the user carries on. */
const REFUSAL_CODES = ['DAY_CLOSED', 'ENTRY_LOCKED', 'NO_CREDITS'];

async function pickEntry({ random }: Simulation, device: SimulatedDevice, isEditable: boolean) {
  const now = device.services.time.getNow();
  const entries = await device.listEntries();
  return random.pickItem(
    entries.filter((entry) => !entry.deleted && isEntryEditable(entry, now) === isEditable),
  );
}

async function createPhoto(device: SimulatedDevice, entryId: string, id: string) {
  const localPath = `${id}.jpg`;
  const path = device.services.media.getAbsolutePath(localPath);
  await device.device.fileStore.writeBytes(path, new TextEncoder().encode(id));
  const fields = { thumbnailPath: null, durationSec: null, waveform: [], split: false };
  return { id, entryId, kind: 'photo', localPath, width: 1, height: 1, ...fields } as Attachment;
}

function recordVersion({ history }: Simulation, entry: Entry): void {
  const { id: entryId, plainText: text, updatedAt, deviceId } = entry;
  const addedStep = history.addedSteps.get(`${entryId}:${entry.addedAt}`) ?? -1;
  history.versions.push({ entryId, text, updatedAt, deviceId, addedStep });
}

async function saveEdit(simulation: Simulation, device: SimulatedDevice, baseEntry: Entry) {
  const { random, history, step } = simulation;
  const keptAttachments = random.nextBoolean(0.8) ? baseEntry.attachments : [];
  const newAttachments = random.nextBoolean(0.2)
    ? [await createPhoto(device, baseEntry.id, `photo-${step}`)]
    : [];
  const storedEntry = await findEntry(device.services.database, baseEntry.id);
  const entry = await device.entries.saveContent(baseEntry, {
    bodyRich: [{ text: `text-${step}`, marks: [] }],
    attachments: [...keptAttachments, ...newAttachments],
    location: null,
  });

  if (storedEntry?.erasedAt !== null) history.addedSteps.set(`${entry.id}:${entry.addedAt}`, step);
  if (storedEntry && storedEntry.erasedAt !== null) history.readdedEntryIds.add(entry.id);
  history.replacedTexts.add(baseEntry.plainText);
  for (const attachment of baseEntry.attachments) {
    if (!keptAttachments.includes(attachment)) history.removedAttachmentIds.add(attachment.id);
  }
  recordVersion(simulation, entry);
  return entry;
}

function recordRemoval({ history }: Simulation, entry: Entry): void {
  for (const version of [entry, ...entry.otherVersions]) {
    history.replacedTexts.add(getPlainText(version.bodyRich));
    version.attachments.forEach(({ id }) => history.removedAttachmentIds.add(id));
  }
}

export const USER_ACTIONS = {
  async createEntry(simulation, device) {
    const draft = await device.entries.createDraft();
    await saveEdit(simulation, device, { ...draft, id: `entry-${simulation.step}` });
  },

  async editEntry(simulation, device) {
    device.composerEntry = (await pickEntry(simulation, device, true)) ?? null;
    if (device.composerEntry) {
      device.composerEntry = await saveEdit(simulation, device, device.composerEntry);
    }
  },

  /** Saves over whatever has arrived since the Composer's last save. */
  async continueTyping(simulation, device) {
    if (device.composerEntry) {
      device.composerEntry = await saveEdit(simulation, device, device.composerEntry);
    }
  },

  async deleteEntry(simulation, device) {
    const entry = await pickEntry(simulation, device, true);
    if (!entry) return;
    device.composerEntry = null;
    recordVersion(simulation, await device.entries.deleteEntry(entry.id));
    recordRemoval(simulation, entry);
  },

  async unlockEntry(simulation, device) {
    const entry = await pickEntry(simulation, device, false);
    if (!entry) return;
    const { unlockTimes } = await device.credits.spendCredit(entry.id);
    simulation.history.unlocks.push({ entryId: entry.id, unlockTimes });
    const unlockKey = `${entry.id}:${entry.addedAt}:${entry.unlockTimes.length}`;
    simulation.history.creditDeltas.set(unlockKey, -1);
  },

  /** Few transaction ids, so that the store delivers one to several devices. */
  async buyCredits({ random, history }, device) {
    const id = `transaction-${random.nextInteger(1, 4)}`;
    await device.credits.applyTransaction({
      id,
      productId: 'app.inkset.journal.credits.5',
      quantity: 1,
      purchasedAt: device.services.time.getNow(),
      expiresAt: null,
      revokedAt: null,
    });
    history.creditDeltas.set(id, 5);
  },

  changeLockTime: ({ random }, device) =>
    device.services.lockTime.changeLockTime(random.nextInteger(17, 23) * 60),

  async deleteAllEntries(simulation, device) {
    for (const entry of await device.listEntries()) {
      recordRemoval(simulation, entry);
      simulation.history.erasedEntryIds.add(entry.id);
    }
    device.composerEntry = null;
    await eraseAllEntries(device.services);
    simulation.history.lastErasureStep = simulation.step;
  },
} satisfies Record<string, Action>;

/** Also does the background work that a running app does around each action. */
export async function runUserAction(
  simulation: Simulation,
  device: SimulatedDevice,
  action: Action,
): Promise<void> {
  const { database, time, media } = device.services;
  simulation.step += 1;
  await database.runTransaction((transaction) => lockExpiredEntries(transaction, time.getNow()));
  try {
    await action(simulation, device);
  } catch (error) {
    if (!REFUSAL_CODES.includes(getErrorCode(error))) throw error;
  }
  await media.deleteReleasedFiles();
}
