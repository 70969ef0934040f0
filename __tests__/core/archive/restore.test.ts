import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { v4 as createUuid } from 'uuid';

import { createDayOneEntry, createDayOneZip, createZip } from '../../../dev/dayOneArchive';
import { generateEntry } from '../../../dev/generateEntry';
import { createJournalJsonWriter } from '../../../src/core/archive/export/journalJsonWriter';
import { listDayRecords } from '../../../src/core/journal/dayRepository';
import { getEntryState } from '../../../src/core/journal/entryLock';
import { queryEntries, saveLocalEntry } from '../../../src/core/journal/entryRepository';
import { createDeletedEntry, getVersion } from '../../../src/core/journal/entryVersions';
import { eraseAllEntries } from '../../../src/core/journal/erasure';
import { listStreaks } from '../../../src/core/journal/streakRepository';
import { ATTACHMENT_KINDS } from '../../../src/models/Attachment';
import { UNLOCK_DURATION_MS } from '../../../src/models/Entry';
import { TEXT_MARKS } from '../../../src/models/RichText';
import { DAY_MS, HOUR_MS } from '../../../src/models/Time';
import {
  exportZip,
  importZip,
  listEntries,
  listFileNames,
  readZipText,
  seedMediaEntry,
  storeAttachment,
  type TestServices,
} from '../../support/archive';
import {
  createBody,
  createContent,
  createTestServices,
  seedEntry,
  writeTestEntry,
} from '../../support/testServices';

const entryArbitrary = fc.record({
  daysAgo: fc.integer({ min: 2, max: 9 }),
  utcOffsetMinutes: fc.constantFrom(-480, 0, 330, 660),
  bodyRich: fc.array(
    fc.record({
      text: fc.string({ unit: 'binary', minLength: 1 }),
      marks: fc.subarray([...TEXT_MARKS]),
    }),
    { maxLength: 4 },
  ),
  location: fc.option(
    fc.record({
      lat: fc.double({ min: 1, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: -1, noNaN: true }),
      placeName: fc.string({ unit: 'grapheme' }),
      accuracyM: fc.option(fc.nat()),
    }),
  ),
  media: fc.array(fc.tuple(fc.constantFrom(...ATTACHMENT_KINDS), fc.uint8Array()), {
    maxLength: 2,
  }),
  history: fc.constantFrom('none', 'otherVersion', 'editedAfterLock', 'deletedAfterLock'),
});

type EntryDescription = typeof entryArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function seedDescribedEntry(
  services: TestServices,
  { daysAgo, media, history, ...fields }: EntryDescription,
) {
  const id = createUuid();
  const attachments = await Promise.all(
    media.map(([kind, bytes]) => storeAttachment(services, id, kind, bytes)),
  );
  let entry = generateEntry(services.time.getNow() - daysAgo * DAY_MS, {
    id,
    attachments,
    ...fields,
  });
  if (history === 'otherVersion') {
    const otherAttachments = [await storeAttachment(services, id, 'voice')];
    entry.otherVersions = [
      { ...getVersion(entry), deviceId: 'other', attachments: otherAttachments },
    ];
  } else if (history !== 'none') {
    const unlockTime = entry.lockAt + HOUR_MS;
    entry = {
      ...entry,
      unlockTimes: [unlockTime],
      unlockedUntil: unlockTime + UNLOCK_DURATION_MS,
      updatedAt: unlockTime + 1,
    };
    if (history === 'deletedAfterLock')
      entry = createDeletedEntry(entry, { updatedAt: unlockTime + 2, deviceId: 'other' });
  }
  await services.database.runTransaction((transaction) => saveLocalEntry(transaction, entry));
}

/** Everything that a restore must bring back. */
async function readJournal({ database, device, media }: TestServices) {
  const entries = await queryEntries(database, 'ORDER BY id', []);
  const files = await database.query<{ path: string }>(
    `SELECT local_path AS path FROM attachment_files
     UNION SELECT thumbnail_path FROM attachment_files WHERE thumbnail_path IS NOT NULL`,
  );
  const days = await listDayRecords(database, '2026-01-01', '2027-12-31');
  return {
    entries: entries.map(({ source, addedAt, previousErasedAt, ...fields }) => fields),
    mediaBytes: await Promise.all(
      files.map(async ({ path }) => [
        ...(await device.fileStore.readBytes(media.getAbsolutePath(path))),
      ]),
    ),
    days: days.map(({ lockAt, ...fields }) => fields),
    streaks: await listStreaks(database, '2026-01-01', '2027-12-31'),
  };
}

async function restoreOnNewDevice(zipBytes: Uint8Array, now?: string) {
  const services = await createTestServices({ now });
  const summary = await importZip(services, zipBytes);
  return { services, summary, entries: await listEntries(services) };
}

/** Changes the entries of `journal.json` in an export. */
function editExport(
  zipBytes: Uint8Array,
  editEntries: (entries: Record<string, unknown>[]) => unknown[],
) {
  const journal = JSON.parse(readZipText(zipBytes, 'journal.json'));
  const json = JSON.stringify({ ...journal, entries: editEntries(journal.entries) });
  return createZip({ ...unzipSync(zipBytes), 'journal.json': json });
}

/** The files of an export with one entry in each of three parts. */
async function createPartFiles() {
  const { fileStore } = (await createTestServices()).device;
  const writer = createJournalJsonWriter(fileStore, fileStore.temporaryDirectory, 0, 1);
  for (const dayIndex of [1, 2, 3]) {
    await writer.writeEntry({
      ...generateEntry(dayIndex * DAY_MS, { bodyRich: createBody('a') }),
      isLocked: true,
    });
  }
  await writer.close();
  const files: Record<string, string> = {};
  for (const { name } of await fileStore.listDirectory(fileStore.temporaryDirectory)) {
    files[name] = await fileStore.readText(`${fileStore.temporaryDirectory}/${name}`);
  }
  return files;
}

it('restores identical content, media bytes, lock times and streaks on an empty device', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(entryArbitrary, { minLength: 1, maxLength: 8 }),
      async (descriptions) => {
        const original = await createTestServices();
        for (const description of descriptions) await seedDescribedEntry(original, description);

        const { services, summary } = await restoreOnNewDevice(await exportZip(original));

        expect(summary).toMatchObject({ issues: [], stopCode: null });
        expect(await readJournal(services)).toEqual(await readJournal(original));
      },
    ),
    { numRuns: 20 },
  );
});

it('labels restored entries, which form no removable batch', async () => {
  const original = await createTestServices();
  await seedEntry(original, '2027-01-08T09:00:00Z');

  const { entries } = await restoreOnNewDevice(await exportZip(original));

  expect(entries).toMatchObject([{ source: 'restored', importBatchId: null }]);
});

it('keeps a Day One entry labeled and outside the streak', async () => {
  const original = await createTestServices();
  await importZip(original, createDayOneZip([createDayOneEntry(0)]));

  const { entries } = await restoreOnNewDevice(await exportZip(original));

  expect(entries).toMatchObject([{ source: 'dayOne', isStreakEligible: false }]);
});

it('brings everything back after Delete all entries', async () => {
  const services = await createTestServices();
  await seedMediaEntry(services, '2027-01-09T09:00:00Z', 'photo');
  const expected = await readJournal(services);
  const zipBytes = await exportZip(services);
  await eraseAllEntries(services);

  await importZip(services, zipBytes);

  expect(await readJournal(services)).toEqual(expected);
});

it('never overwrites an existing entry', async () => {
  const services = await createTestServices();
  const entry = await writeTestEntry(services, 'First draft');
  const zipBytes = await exportZip(services);
  await services.entries.saveContent(entry, createContent('Second draft'));

  const summary = await importZip(services, zipBytes);

  expect(summary.duplicateCount).toBe(1);
  expect(await listEntries(services)).toMatchObject([{ plainText: 'Second draft' }]);
});

it('leaves an entry deleted that was deleted after the export', async () => {
  const services = await createTestServices();
  const entry = await writeTestEntry(services, 'Regretted');
  const zipBytes = await exportZip(services);
  await services.entries.deleteEntry(entry.id);

  const summary = await importZip(services, zipBytes);

  expect(summary).toMatchObject({ importedCount: 0, issues: [{ reason: 'deletedEntry' }] });
});

it.each([
  ['2027-01-10T19:00:00Z', 'open'],
  ['2027-01-10T20:00:00Z', 'locked'],
])('restores an open entry at %s as %s', async (now, state) => {
  const original = await createTestServices();
  await writeTestEntry(original, 'Today');

  const { entries } = await restoreOnNewDevice(await exportZip(original), now);

  expect(entries[0]?.state).toBe(state);
});

it('keeps an entry locked on a device whose clock is before its lockAt', async () => {
  const original = await createTestServices();
  await writeTestEntry(original, 'Today');
  original.clock.advanceTo('2027-01-10T21:00:00Z');

  const { services, entries } = await restoreOnNewDevice(
    await exportZip(original),
    '2027-01-10T16:00:00Z',
  );

  expect(getEntryState(entries[0]!, services.time.getNow())).toBe('locked');
});

it('restores a journal that was written in several parts', async () => {
  const files = await createPartFiles();

  const { summary } = await restoreOnNewDevice(createZip(files));

  expect(Object.keys(files)).toEqual(['journal.json', 'journal-2.json', 'journal-3.json']);
  expect(summary).toMatchObject({ importedCount: 3, issues: [] });
});

it('names a missing part once and restores the others', async () => {
  const { 'journal-2.json': missingPart, ...files } = await createPartFiles();

  const { summary } = await restoreOnNewDevice(createZip(files));

  expect(summary).toMatchObject({
    importedCount: 2,
    issues: [{ reason: 'unreadableJournal', name: 'journal-2.json' }],
  });
});

it('skips an entry whose media path leaves the media directory', async () => {
  const original = await createTestServices();
  const attachment = await seedMediaEntry(original, '2027-01-08T09:00:00Z', 'voice');
  await seedEntry(original, '2027-01-09T09:00:00Z');
  const zipBytes = editExport(await exportZip(original), ([first, second]) => [
    { ...first, attachments: [{ ...attachment, localPath: '../journal.db' }] },
    second,
  ]);

  const { summary } = await restoreOnNewDevice(zipBytes);

  expect(summary).toMatchObject({
    importedCount: 1,
    issues: [{ reason: 'unreadableEntry', dayKey: '2027-01-08' }],
  });
});

it('does not let an entry take over the file of another entry', async () => {
  const services = await createTestServices();
  const attachment = await seedMediaEntry(services, '2027-01-08T09:00:00Z', 'voice');
  const zipBytes = editExport(await exportZip(services), ([entry]) => [
    {
      ...entry,
      id: 'copy',
      attachments: [{ ...attachment, id: 'copied-attachment', entryId: 'copy' }],
    },
  ]);

  const summary = await importZip(services, zipBytes);

  expect(summary).toMatchObject({ importedCount: 0, issues: [{ reason: 'unreadableEntry' }] });
  expect(await listFileNames(services, services.device.fileStore.mediaDirectory)).toEqual([
    attachment.localPath,
  ]);
});
