import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { eraseAllEntries } from '../../../src/core/journal/erasure';
import { INDEX_BATCH_SIZE } from '../../../src/core/search/searchIndex';
import { startServices } from '../../../src/core/services';
import type { Attachment } from '../../../src/models/Attachment';
import { flushPromises, registerCleanup } from '../../support/cleanup';
import { addDevice, syncDevices } from '../../support/syncDevices';
import {
  createContent,
  createTestServices,
  seedEntry,
  startTestServices,
  writeTestEntry,
} from '../../support/testServices';

/** The search index stores a term without the prefix that it shares with the previous term. */
const SECRET_SUFFIX = 'xylophonequartz';

async function createServicesOnDisk() {
  const directory = mkdtempSync(path.join(tmpdir(), 'inkset-erasure-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  const services = await createTestServices({ databasePath: path.join(directory, 'inkset.db') });

  /** The names of the database and log files that contain the secret. */
  function findLeakingFiles() {
    return readdirSync(directory, { withFileTypes: true })
      .filter((file) => file.isFile())
      .map((file) => file.name)
      .filter((name) => readFileSync(path.join(directory, name)).includes(SECRET_SUFFIX));
  }
  return { ...services, findLeakingFiles };
}

type Services = Awaited<ReturnType<typeof createServicesOnDisk>>;

async function storeMediaFile({ device, media }: Services) {
  const capturePath = `${device.fileStore.temporaryDirectory}/capture.jpg`;
  await device.fileStore.writeText(capturePath, 'pixels');
  return media.storeFile(capturePath, 'jpg');
}

const writeSecret: Record<string, (services: Services) => Promise<unknown>> = {
  'an open entry': (services) => writeTestEntry(services, `a${SECRET_SUFFIX}`),
  'a locked entry that spans overflow pages': (services) =>
    seedEntry(services, '2027-01-05T09:00Z', `b${SECRET_SUFFIX} `.repeat(4000)),
  'an overwritten autosave': async (services) => {
    const entry = await writeTestEntry(services, `c${SECRET_SUFFIX}`);
    await services.entries.saveContent(entry, createContent('Harmless'));
  },
  'an entry that was deleted earlier': async (services) => {
    const entry = await writeTestEntry(services, `d${SECRET_SUFFIX}`);
    await services.entries.deleteEntry(entry.id);
  },
  'a place name': (services) =>
    seedEntry(services, '2027-01-05T09:00Z', 'Harmless', {
      location: {
        placeName: `e${SECRET_SUFFIX}`,
        lat: null,
        lon: null,
        accuracyM: null,
      },
    }),
};

it.each(Object.keys(writeSecret))(
  'leaves no text of %s in the database file or its log',
  async (name) => {
    const services = await createServicesOnDisk();
    await writeSecret[name]!(services);
    expect(services.findLeakingFiles()).not.toEqual([]);

    await eraseAllEntries(services);

    expect(services.findLeakingFiles()).toEqual([]);
  },
);

/** Enough entries for the search index to take them, in one import batch. */
function seedIndexedSecrets(services: Pick<Services, 'database'>) {
  return Promise.all(
    Array.from({ length: INDEX_BATCH_SIZE }, () =>
      seedEntry(services, '2027-01-05T09:00Z', `f${SECRET_SUFFIX}`, { importBatchId: 'batch' }),
    ),
  );
}

it('leaves no text after the next launch when the purge was interrupted', async () => {
  const services = await createServicesOnDisk();
  const { device } = services;
  device.cloud.updateState({ accountStatus: 'noAccount' });
  await seedIndexedSecrets(services);
  device.sqlite.setFailurePattern(/delete-all/);
  await expect(eraseAllEntries(services)).rejects.toMatchObject({ code: 'DATABASE_FAILED' });
  device.sqlite.setFailurePattern(null);

  await startTestServices({ device });

  expect(services.findLeakingFiles()).toEqual([]);
});

it('leaves no text of an import that another device removed', async () => {
  const phone = await createServicesOnDisk();
  const tablet = await addDevice(phone);
  await seedIndexedSecrets(phone);
  await syncDevices(phone, tablet);

  await tablet.archive.removeImportBatch('batch');
  await syncDevices(tablet, phone);

  expect(phone.findLeakingFiles()).toEqual([]);
});

it('does not rewrite the database at a launch after a completed purge', async () => {
  const services = await createServicesOnDisk();
  services.device.cloud.updateState({ accountStatus: 'noAccount' });
  await writeTestEntry(services, 'text');
  await eraseAllEntries(services);
  const purgeDeletedData = jest.spyOn(services.database, 'purgeDeletedData');

  registerCleanup(startServices(services));
  await flushPromises();

  expect(purgeDeletedData).not.toHaveBeenCalled();
});

it('leaves no attachment or thumbnail in the media directory', async () => {
  const services = await createServicesOnDisk();
  const { fileStore } = services.device;
  const photo: Attachment = {
    id: 'photo',
    entryId: 'entry',
    kind: 'photo',
    localPath: await storeMediaFile(services),
    thumbnailPath: await storeMediaFile(services),
    durationSec: null,
    waveform: [],
    split: false,
    width: 100,
    height: 100,
  };
  await seedEntry(services, '2027-01-05T09:00Z', '', { id: 'entry', attachments: [photo] });

  await eraseAllEntries(services);

  expect(await fileStore.listDirectory(fileStore.mediaDirectory)).toEqual([]);
});

it('leaves no capture that was stored but never attached', async () => {
  const services = await createServicesOnDisk();
  const { fileStore } = services.device;
  await storeMediaFile(services);

  await eraseAllEntries(services);

  expect(await fileStore.listDirectory(fileStore.mediaDirectory)).toEqual([]);
});
