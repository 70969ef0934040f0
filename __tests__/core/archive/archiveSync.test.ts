import { unzipSync } from 'fflate';

import { createDayOneEntry, createDayOneZip } from '../../../dev/dayOneArchive';
import { eraseAllEntries } from '../../../src/core/journal/erasure';
import {
  exportZip,
  importZip,
  listEntries,
  seedMediaEntry,
  type TestServices,
} from '../../support/archive';
import { createTestServices } from '../../support/testServices';

const DAY_ONE_ZIP = createDayOneZip([
  createDayOneEntry(0),
  createDayOneEntry(1, { creationDate: '1951-10-17T10:18:42Z' }),
]);

async function createDevicePair() {
  const first = await createTestServices();
  const second = await createTestServices({ cloudServer: first.device.cloud.server });
  return { first, second };
}

async function syncInOrder(...devices: TestServices[]) {
  for (const { sync } of devices) await sync.syncNow();
}

it('keeps a journal restored after Delete all entries through the next sync', async () => {
  const { first, second } = await createDevicePair();
  const { localPath } = await seedMediaEntry(first, '2027-01-09T09:00:00Z', 'voice');
  await syncInOrder(first, second);
  const zipBytes = await exportZip(first);
  await eraseAllEntries(first);
  await syncInOrder(first, second);

  await importZip(first, zipBytes);
  await syncInOrder(first, second, first);

  for (const services of [first, second]) {
    expect(await listEntries(services)).toMatchObject([{ source: 'restored' }]);
    expect(Object.keys(unzipSync(await exportZip(services)))).toContain(`media/${localPath}`);
  }
});

it('downloads media that is only in iCloud before exporting it', async () => {
  const { first } = await createDevicePair();
  const { localPath } = await seedMediaEntry(first, '2027-01-09T09:00:00Z', 'voice');
  await syncInOrder(first);
  await first.device.fileStore.deletePath(first.media.getAbsolutePath(localPath));

  const zipBytes = await exportZip(first);

  expect(Object.keys(unzipSync(zipBytes))).toContain(`media/${localPath}`);
});

it('merges the same text entries imported on two devices without other versions', async () => {
  const { first, second } = await createDevicePair();
  await importZip(first, DAY_ONE_ZIP);
  await importZip(second, DAY_ONE_ZIP);

  await syncInOrder(first, second, first);

  expect(await listEntries(first)).toMatchObject([{ otherVersions: [] }, { otherVersions: [] }]);
});

it('removes an import from every device', async () => {
  const { first, second } = await createDevicePair();
  await importZip(first, DAY_ONE_ZIP);
  await syncInOrder(first, second);

  await second.archive.removeImportBatch((await listEntries(second))[0]!.importBatchId!);
  await syncInOrder(second, first);

  expect(await listEntries(first)).toEqual([]);
});
