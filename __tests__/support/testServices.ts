import { v4 as createUuid } from 'uuid';

import { generateEntry } from '../../dev/generateEntry';
import {
  createNodeDevice,
  type NodeDevice,
  type NodeDeviceOptions,
  openOnboardedServices,
} from '../../dev/node/createNodeDevice';
import { saveLocalEntry } from '../../src/core/journal/entryRepository';
import { type Services, startServices } from '../../src/core/services';
import type { Attachment } from '../../src/models/Attachment';
import { EMPTY_CONTENT, type Entry, type EntryContent } from '../../src/models/Entry';
import type { TextMark, TextRun } from '../../src/models/RichText';
import { flushPromises, registerCleanup } from './cleanup';

export interface TestOptions extends NodeDeviceOptions {
  lockTimeMinutes?: number;
  /** An existing device, to simulate a restart. */
  device?: NodeDevice;
}

export function createTestDevice(options?: NodeDeviceOptions) {
  const device = createNodeDevice(options);
  registerCleanup(async () => {
    await flushPromises();
    device.sqlite.dispose();
  });
  return device;
}

/** Onboarded services on real SQLite, with nothing running in the background. */
export async function createTestServices(options: TestOptions = {}) {
  const device = options.device ?? createTestDevice(options);
  const services = await openOnboardedServices(device, options.lockTimeMinutes);
  return { ...services, device, clock: device.clock };
}

/** Like `createTestServices`, with the background work of a running app. */
export async function startTestServices(options?: TestOptions) {
  const services = await createTestServices(options);
  const stop = startServices(services);
  registerCleanup(stop);
  await flushPromises();
  return { ...services, stop };
}

export function createBody(text: string, ...marks: TextMark[]): TextRun[] {
  return [{ text, marks }];
}

export function createContent(text: string): EntryContent {
  return { ...EMPTY_CONTENT, bodyRich: createBody(text) };
}

/** Writes an entry now, through the checks that the Composer takes. */
export async function writeTestEntry({ entries }: Pick<Services, 'entries'>, text: string) {
  return entries.saveContent(await entries.createDraft(), createContent(text));
}

/** Stores a locked entry that was written at `isoTime`. */
export async function seedEntry(
  { database }: Pick<Services, 'database'>,
  isoTime: string,
  text = 'An earlier entry',
  fields: Partial<Entry> = {},
) {
  const entry = generateEntry(Date.parse(isoTime), { bodyRich: createBody(text), ...fields });
  await database.runTransaction((transaction) => saveLocalEntry(transaction, entry));
  return entry;
}

export function createPhoto(entryId: string, localPath = `${createUuid()}.jpg`): Attachment {
  return {
    id: createUuid(),
    entryId,
    kind: 'photo',
    localPath,
    thumbnailPath: null,
    durationSec: null,
    waveform: [],
    split: false,
    width: 800,
    height: 600,
  };
}
