import { type Duration, milliseconds } from 'date-fns';

import type { CloudRequest } from '../../dev/fakeCloud';
import { findEntry, IS_VISIBLE, queryEntries } from '../../src/core/journal/entryRepository';
import type { CloudError } from '../../src/core/platform/CloudError';
import type { Attachment } from '../../src/models/Attachment';
import type { Entry } from '../../src/models/Entry';
import { createContent, createTestServices, seedEntry, type TestOptions } from './testServices';

export type SyncDevice = Awaited<ReturnType<typeof createTestServices>>;

export async function syncDevices(...devices: SyncDevice[]) {
  for (const { sync } of devices) await sync.syncNow();
}

/** Another device on the account of `first`, at the same time unless `options` says otherwise. */
export function addDevice(first: SyncDevice, options: TestOptions = {}) {
  const { server } = first.device.cloud;
  const now = new Date(server.getTime()).toISOString();
  return createTestServices({ now, cloudServer: server, ...options });
}

/** Two devices that have joined one account, at 10:00 in London. */
export async function createDevicePair(tabletOptions?: TestOptions) {
  const phone = await createTestServices({ now: '2027-01-10T10:00:00Z' });
  const tablet = await addDevice(phone, tabletOptions);
  const { server } = phone.device.cloud;
  await syncDevices(phone, tablet);

  function advanceTime(duration: Duration | number) {
    const durationMs = typeof duration === 'number' ? duration : milliseconds(duration);
    [phone, tablet].forEach(({ clock }) => clock.advanceTime(durationMs));
  }

  return {
    phone,
    tablet,
    server,
    zone: server.getAccount().getZone(),
    advanceTime,
    /** `time` is HH:MM on 10 January. */
    advanceTo: (time: string) => advanceTime(Date.parse(`2027-01-10T${time}Z`) - server.getTime()),
    syncBoth: () => syncDevices(phone, tablet, phone),
  };
}

export async function getEntry({ database }: SyncDevice, entry: Pick<Entry, 'id'>) {
  return (await findEntry(database, entry.id))!;
}

export async function editEntry(device: SyncDevice, entry: Pick<Entry, 'id'>, text: string) {
  const storedEntry = await getEntry(device, entry);
  const content = { ...createContent(text), attachments: storedEntry.attachments };
  return device.entries.saveContent(storedEntry, content);
}

/** The text of every visible entry, oldest first. */
export async function listTexts({ database }: SyncDevice) {
  const entries = await queryEntries(database, `WHERE ${IS_VISIBLE} ORDER BY created_at`, []);
  return entries.map((entry) => entry.plainText);
}

/** Stores one locked entry for each of the `count` days before 10 January, oldest first. */
export async function seedEntries(device: SyncDevice, count: number) {
  for (let day = 10 - count; day < 10; day++) {
    await seedEntry(device, new Date(Date.UTC(2027, 0, day, 9)).toISOString(), `day ${day}`);
  }
}

/** A photo whose two files are in the media directory, and hold `name`. */
export async function createPhoto(device: SyncDevice, entryId: string, name = 'photo') {
  const photo: Attachment = {
    id: name,
    entryId,
    kind: 'photo',
    localPath: `${name}.jpg`,
    thumbnailPath: `${name}-thumbnail.jpg`,
    durationSec: null,
    waveform: [],
    split: false,
    width: 400,
    height: 300,
  };
  for (const fileName of [photo.localPath, photo.thumbnailPath!]) {
    const path = device.media.getAbsolutePath(fileName);
    await device.device.fileStore.writeBytes(path, new TextEncoder().encode(name));
  }
  return photo;
}

export async function attachPhoto(device: SyncDevice, entry: Entry, name?: string) {
  const photo = await createPhoto(device, entry.id, name);
  await device.entries.saveContent(entry, { ...entry, attachments: [photo] });
  return photo;
}

export async function seedPhotoEntry(device: SyncDevice, isoTime: string, name = 'photo') {
  const photo = await createPhoto(device, `entry-${name}`, name);
  await seedEntry(device, isoTime, name, { id: photo.entryId, attachments: [photo] });
  return photo;
}

/** The requests that `run` causes. */
export async function recordRequests({ device }: SyncDevice, run: () => unknown) {
  const startIndex = device.cloud.requests.length;
  await run();
  return device.cloud.requests.slice(startIndex);
}

/** Fails every request of `method` after the first `successCount`. */
export function failRequests(
  { device }: SyncDevice,
  method: CloudRequest['method'],
  error: CloudError,
  successCount = 0,
) {
  let requestCount = 0;
  device.cloud.interceptRequests((request, send) => {
    if (request.method === method && ++requestCount > successCount) throw error;
    send();
  });
}
