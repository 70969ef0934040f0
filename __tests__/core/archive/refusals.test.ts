import { strToU8 } from 'fflate';

import { createDayOneEntry, createDayOneZip, createZip } from '../../../dev/dayOneArchive';
import type { ZipEntryInfo } from '../../../src/core/platform/ZipArchiver';
import { createTaskOptions, listTemporaryFiles, openZip } from '../../support/archive';
import { createTestServices, startTestServices } from '../../support/testServices';

const ENTRIES = [createDayOneEntry(0)];
const VALID_ZIP = createDayOneZip(ENTRIES);

/** Opens a valid archive whose directory declares `entryFields` for its JSON file. */
async function openWithDeclaredEntry(entryFields: Partial<ZipEntryInfo>) {
  const services = await createTestServices();
  const { zipArchiver } = services.dependencies;
  const entry = {
    path: 'Journal.json',
    sizeBytes: 10,
    isDirectory: false,
    isEncrypted: false,
    ...entryFields,
  };
  jest.spyOn(zipArchiver, 'listEntries').mockResolvedValue([entry]);
  const extractArchive = jest.spyOn(zipArchiver, 'extractArchive');
  const error: unknown = await openZip(services, VALID_ZIP).catch((cause) => cause);
  return { error, extractArchive };
}

it.each([
  ['a text file', strToU8('Dear diary'), 'notes.txt', 'ARCHIVE_UNSUPPORTED'],
  ['a ZIP without JSON', createZip({ 'a.txt': 'a' }), 'a.zip', 'ARCHIVE_UNSUPPORTED'],
  [
    'the JSON of another app',
    createZip({ 'a.json': '{"entries":[{"id":1}]}' }),
    'a.zip',
    'ARCHIVE_UNSUPPORTED',
  ],
  ['an empty file', new Uint8Array(), 'a.zip', 'ARCHIVE_DAMAGED'],
  ['a truncated ZIP', VALID_ZIP.slice(0, 100), 'a.zip', 'ARCHIVE_DAMAGED'],
  ['truncated JSON', createZip({ 'a.json': '{"entries":[' }), 'a.zip', 'ARCHIVE_DAMAGED'],
  [
    'a newer format',
    createZip({ 'journal.json': '{"format":"inkset-journal","version":2}' }),
    'a.zip',
    'ARCHIVE_NEWER_VERSION',
  ],
])('refuses %s and leaves no temporary file', async (_description, bytes, name, code) => {
  const services = await createTestServices();

  await expect(openZip(services, bytes, name)).rejects.toMatchObject({ code });
  expect(await listTemporaryFiles(services)).toEqual([]);
});

it.each(['../a.jpg', 'photos/../../a.jpg', '/etc/a.jpg', '..\\a.jpg', 'C:\\a.jpg'])(
  'refuses the entry path %s',
  async (path) => {
    const archive = createDayOneZip(ENTRIES, { [path]: 'x' });

    await expect(openZip(await createTestServices(), archive)).rejects.toMatchObject({
      code: 'ARCHIVE_UNSAFE_PATH',
    });
  },
);

it('accepts two dots inside a file name', async () => {
  const archive = createDayOneZip(ENTRIES, { 'photos/wait..what.jpg': 'x' });

  const { preview } = await openZip(await createTestServices(), archive);

  expect(preview.entryCount).toBe(1);
});

it.each([
  [{ sizeBytes: 150_000_001 }, 'ARCHIVE_JSON_TOO_LARGE'],
  [{ isEncrypted: true }, 'ARCHIVE_ENCRYPTED'],
])('refuses an entry with %j before extracting', async (entryFields, code) => {
  const { error, extractArchive } = await openWithDeclaredEntry(entryFields);

  expect(error).toMatchObject({ code });
  expect(extractArchive).not.toHaveBeenCalled();
});

it('refuses contents larger than the free space', async () => {
  const services = await createTestServices();
  services.device.fileStore.setFreeSpaceBytes(50_000);
  const archive = createDayOneZip(ENTRIES, { 'videos/a.mov': new Uint8Array(100_000) });

  await expect(openZip(services, archive)).rejects.toMatchObject({ code: 'ARCHIVE_NO_SPACE' });
});

it('resolves null when the user picks no file', async () => {
  const { archive } = await createTestServices();

  expect(await archive.openImport(createTaskOptions())).toBeNull();
});

it('deletes the extracted files of a terminated import at the next launch', async () => {
  const services = await createTestServices();
  await openZip(services, VALID_ZIP);

  await startTestServices({ device: services.device });

  expect(await listTemporaryFiles(services)).not.toContain('Journal.json');
});
