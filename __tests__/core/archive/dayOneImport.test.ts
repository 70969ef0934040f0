import {
  createDayOneEntry,
  createDayOneJson,
  createDayOneZip,
  createZip,
} from '../../../dev/dayOneArchive';
import { encodeStubMedia, readStubMedia } from '../../../dev/stubMedia';
import { listImportBatches } from '../../../src/core/archive/import/importBatches';
import { getTotalEntryCount } from '../../../src/core/journal/dayRepository';
import { getEntryState, wasEditedAfterLock } from '../../../src/core/journal/entryLock';
import { getLongestStreak } from '../../../src/core/journal/streakRepository';
import {
  createAbortingOptions,
  importZip,
  listEntries,
  listFileNames,
  listTemporaryFiles,
  openZip,
  PHOTO_BYTES,
} from '../../support/archive';
import { createTestServices, seedEntry } from '../../support/testServices';

const AUDIO_BYTES = encodeStubMedia({ kind: 'audio', durationSec: 400 });
const VIDEO_BYTES = encodeStubMedia({
  kind: 'video',
  durationSec: 90,
  naturalSize: { width: 1920, height: 1080 },
  preferredTransform: { a: 1, b: 0, c: 0, d: 1, tx: 0, ty: 0 },
  subjects: [],
});
const PHOTO_ENTRY = createDayOneEntry(0, {
  photos: [{ identifier: 'P1', md5: 'aa', type: 'heic' }],
});
const PHOTO_FILES = { 'photos/aa.heic': PHOTO_BYTES };

function createEntries(count: number) {
  return Array.from({ length: count }, (_, index) => createDayOneEntry(index));
}

async function importArchive(bytes: Uint8Array) {
  const services = await createTestServices();
  const summary = await importZip(services, bytes);
  return { services, summary, entries: await listEntries(services) };
}

function importEntry(fields: object, mediaFiles = {}) {
  return importArchive(createDayOneZip([createDayOneEntry(0, fields)], mediaFiles));
}

describe('preview', () => {
  it('counts what the archive holds', async () => {
    const located = createDayOneEntry(9, { location: { placeName: 'Harbour' } });

    const { preview } = await openZip(
      await createTestServices(),
      createDayOneZip([PHOTO_ENTRY, located], PHOTO_FILES),
    );

    expect(preview).toMatchObject({
      format: 'dayOne',
      entryCount: 2,
      mediaCounts: { photo: 1, voice: 0, squope: 0 },
      locationCount: 1,
      dayRange: { startDayKey: '2021-03-01', endDayKey: '2021-03-10' },
    });
  });

  it('adds nothing to the journal', async () => {
    const services = await createTestServices();

    await openZip(services, createDayOneZip(createEntries(2)));

    expect(await listEntries(services)).toEqual([]);
  });
});

describe('entries', () => {
  it('imports two of three entries and names the photo without md5', async () => {
    const { summary } = await importArchive(
      createDayOneZip([
        createDayOneEntry(0),
        createDayOneEntry(1, { text: undefined }),
        createDayOneEntry(2, { photos: [{ identifier: 'P1' }] }),
      ]),
    );

    expect(summary.importedCount).toBe(2);
    expect(summary.issues).toEqual([
      { reason: 'emptyEntry', dayKey: '2021-03-02' },
      { reason: 'missingMedia', dayKey: '2021-03-03', mediaKind: 'photo', name: 'P1' },
    ]);
  });

  it.each([
    ['2021-03-02T03:30:00Z', 'America/Los_Angeles', '2021-03-01'],
    ['2021-03-01T20:00:00Z', 'Asia/Kolkata', '2021-03-02'],
    ['2021-03-02 00:30:00+0100', 'Europe/London', '2021-03-01'],
    ['1951-10-17T10:18:42Z', 'Europe/London', '1951-10-17'],
    ['2021-06-01T23:30:00Z', 'Not/AZone', '2021-06-02'],
    ['2021-06-01T23:30:00Z', undefined, '2021-06-02'],
  ])('files %s in zone %s under %s on a London device', async (creationDate, timeZone, dayKey) => {
    const { entries } = await importEntry({ creationDate, timeZone });

    expect(entries[0]?.dayKey).toBe(dayKey);
  });

  it.each(['2027-01-10T14:00:00Z', '2031-01-01T09:00:00Z'])(
    'locks an entry dated %s',
    async (creationDate) => {
      const { services, entries } = await importEntry({
        creationDate,
        modifiedDate: '2032-01-01T00:00:00Z',
      });

      expect(getEntryState(entries[0]!, services.time.getNow())).toBe('locked');
      expect(wasEditedAfterLock(entries[0]!)).toBe(false);
    },
  );

  it('uses modifiedDate, and says so, when creationDate is absent', async () => {
    const { summary } = await importEntry({
      creationDate: undefined,
      modifiedDate: '2020-05-05T09:00:00Z',
    });

    expect(summary.issues).toMatchObject([{ reason: 'estimatedDate', dayKey: '2020-05-05' }]);
  });

  it('skips malformed entries and imports the rest', async () => {
    const undated = createDayOneEntry(1, { creationDate: 'yesterday' });

    const { summary } = await importArchive(createDayOneZip([null, undated, createDayOneEntry(2)]));

    expect(summary).toMatchObject({
      importedCount: 1,
      issues: [{ reason: 'unreadableEntry' }, { reason: 'undatedEntry', name: 'Entry 1' }],
    });
  });

  it('keeps the text when other fields have the wrong type', async () => {
    const { entries } = await importEntry({ location: 'here', photos: 3, tags: null, richText: 1 });

    expect(entries[0]?.plainText).toBe('Entry 0');
  });

  it('imports the place', async () => {
    const location = {
      latitude: 55.95,
      longitude: -3.19,
      placeName: 'The Meadows',
      localityName: 'Edinburgh',
    };

    const { entries } = await importEntry({ location });

    expect(entries[0]?.location).toEqual({
      lat: 55.95,
      lon: -3.19,
      placeName: 'The Meadows, Edinburgh',
      accuracyM: null,
    });
  });

  it('reads coordinates that are written as strings', async () => {
    const { entries } = await importEntry({ location: { latitude: '55.95', longitude: '-3.19' } });

    expect(entries[0]?.location).toMatchObject({ lat: 55.95, lon: -3.19 });
  });

  it('continues text over 100,000 characters in a second entry', async () => {
    const text = 'word '.repeat(30_000).trim();

    const { entries } = await importEntry({ text });

    expect(entries).toHaveLength(2);
    expect(entries.map((entry) => entry.plainText).join('')).toBe(text);
  });
});

describe('media', () => {
  it('re-encodes a photo as a 2048 px JPEG without GPS', async () => {
    const { services, entries } = await importArchive(createDayOneZip([PHOTO_ENTRY], PHOTO_FILES));

    const path = services.media.getAbsolutePath(entries[0]!.attachments[0]!.localPath);
    expect(await readStubMedia(services.device.fileStore, path, 'image')).toMatchObject({
      format: 'jpeg',
      hasGps: false,
      width: 2048,
    });
  });

  it('attaches audio and video in reading order, at their full length', async () => {
    const { entries } = await importEntry(
      {
        text: '![](dayone-moment:/audio/A1)![](dayone-moment:/video/V1)',
        videos: [{ identifier: 'V1', md5: 'bb', type: 'mov' }],
        audios: [{ identifier: 'A1', md5: 'cc', format: 'aac' }],
      },
      { 'videos/bb.mov': VIDEO_BYTES, 'audios/cc.m4a': AUDIO_BYTES },
    );

    expect(entries[0]?.attachments).toMatchObject([
      { kind: 'voice', durationSec: 400 },
      { kind: 'squope', durationSec: 90, width: 1920, height: 1080 },
    ]);
  });

  it('gives each entry its own copy of a shared file', async () => {
    const audios = [{ identifier: 'A1', md5: 'cc' }];
    const dayOneEntries = [createDayOneEntry(0, { audios }), createDayOneEntry(1, { audios })];

    const { services } = await importArchive(
      createDayOneZip(dayOneEntries, { 'audios/cc.m4a': AUDIO_BYTES }),
    );

    expect(await listFileNames(services, services.device.fileStore.mediaDirectory)).toHaveLength(2);
  });

  it('continues more than 50 attachments in a second entry', async () => {
    const photos = Array.from({ length: 51 }, (_, index) => ({
      identifier: `P${index}`,
      md5: 'aa',
    }));

    const { entries } = await importEntry({ photos }, PHOTO_FILES);

    expect(entries.map(({ attachments }) => attachments.length)).toEqual([50, 1]);
  });

  it.each([
    ['an absent file', { photos: [{ md5: 'aa' }] }, {}, 'missingMedia'],
    ['an empty file', { photos: [{ md5: 'aa' }] }, { 'photos/aa.jpeg': '' }, 'missingMedia'],
    ['an absent array', { text: 'Entry 0![](dayone-moment://P1)' }, {}, 'missingMedia'],
    [
      'an undecodable file',
      { photos: [{ md5: 'aa' }] },
      { 'photos/aa.jpeg': 'x' },
      'unreadableMedia',
    ],
    ['a PDF', { pdfAttachments: [{ md5: 'dd' }] }, { 'pdfs/dd.pdf': '%PDF' }, 'pdfAttachment'],
  ])('keeps the text and reports %s', async (_description, fields, mediaFiles, reason) => {
    const { summary, entries } = await importEntry(fields, mediaFiles);

    expect(entries).toMatchObject([{ plainText: 'Entry 0', attachments: [] }]);
    expect(summary.issues).toMatchObject([{ reason }]);
  });
});

describe('archive variants', () => {
  const json = createDayOneJson([PHOTO_ENTRY]);

  it.each([
    ['a byte-order mark', { 'Journal.json': `\uFEFF${json}`, ...PHOTO_FILES }],
    ['CRLF line ends', { 'Journal.json': json.replaceAll('\n', '\r\n'), ...PHOTO_FILES }],
    ['no metadata', { 'Journal.json': JSON.stringify({ entries: [PHOTO_ENTRY] }), ...PHOTO_FILES }],
    ['the name of an Inkset export', { 'journal.json': json, ...PHOTO_FILES }],
    ['backslashes in paths', { 'A\\Journal.json': json, 'A\\photos\\aa.heic': PHOTO_BYTES }],
    [
      'an enclosing directory and Mac metadata',
      {
        'A/Journal.json': json,
        'A/photos/AA.HEIC': PHOTO_BYTES,
        'A/.DS_Store': 'x',
        '__MACOSX/A/._Journal.json': 'x',
      },
    ],
  ])('imports an archive with %s', async (_description, contents) => {
    const { summary, entries } = await importArchive(createZip(contents));

    expect(summary.issues).toEqual([]);
    expect(entries).toMatchObject([{ plainText: 'Entry 0', attachments: [{ kind: 'photo' }] }]);
  });

  it('takes an entry that two JSON files share from the larger file', async () => {
    const { summary, entries } = await importArchive(
      createZip({
        'Old.json': createDayOneJson([createDayOneEntry(0)]),
        'New.json': json,
        ...PHOTO_FILES,
      }),
    );

    expect(entries).toMatchObject([{ attachments: [{ kind: 'photo' }] }]);
    expect(summary).toMatchObject({ duplicateCount: 0, issues: [{ reason: 'repeatedEntry' }] });
  });

  it('imports the other journals when one JSON file is malformed', async () => {
    const { summary } = await importArchive(
      createDayOneZip(createEntries(2), { 'Travel.json': '{"entries": [' }),
    );

    expect(summary).toMatchObject({
      importedCount: 2,
      issues: [{ reason: 'unreadableJournal', name: 'Travel.json' }],
    });
  });
});

describe('an import batch', () => {
  it('keeps 400 entries when they are imported twice', async () => {
    const archive = createDayOneZip(createEntries(400));
    const { services } = await importArchive(archive);

    const summary = await importZip(services, archive);

    expect(summary).toMatchObject({ importedCount: 0, duplicateCount: 400 });
    expect(await getTotalEntryCount(services.database)).toBe(400);
  });

  it('recognizes an entry without uuid on a second import', async () => {
    const archive = createDayOneZip([createDayOneEntry(0, { uuid: undefined })]);
    const { services } = await importArchive(archive);

    expect(await importZip(services, archive)).toMatchObject({ duplicateCount: 1 });
  });

  it('leaves the streak unchanged', async () => {
    const { services } = await importArchive(createDayOneZip(createEntries(5)));

    expect(await getLongestStreak(services.database, '2027-01-10')).toBe(0);
  });

  it('leaves today open and outside the free limit', async () => {
    const todayEntries = [0, 1].map((index) =>
      createDayOneEntry(index, { creationDate: '2027-01-10T09:00:00Z' }),
    );
    const { services } = await importArchive(createDayOneZip(todayEntries));

    const draft = await services.entries.createDraft();

    expect(draft.lockAt).toBe(Date.parse('2027-01-10T20:00:00Z'));
  });

  it('removes only the entries of one batch', async () => {
    const { services, entries } = await importArchive(createDayOneZip(createEntries(2)));
    await importZip(services, createDayOneZip([createDayOneEntry(7)]));
    await seedEntry(services, '2027-01-09T12:00:00Z', 'Written here');

    await services.archive.removeImportBatch(entries[0]!.importBatchId!);

    expect((await listEntries(services)).map((entry) => entry.plainText)).toEqual([
      'Entry 7',
      'Written here',
    ]);
    expect(await listImportBatches(services.database)).toMatchObject([{ entryCount: 1 }]);
  });

  it('deletes the media of a removed batch', async () => {
    const { services, entries } = await importArchive(createDayOneZip([PHOTO_ENTRY], PHOTO_FILES));

    await services.archive.removeImportBatch(entries[0]!.importBatchId!);

    expect(await listFileNames(services, services.device.fileStore.mediaDirectory)).toEqual([]);
  });

  it('imports a removed batch again, later than its erasure', async () => {
    const archive = createDayOneZip(createEntries(1));
    const { services, entries } = await importArchive(archive);
    await services.archive.removeImportBatch(entries[0]!.importBatchId!);

    await importZip(services, archive);

    expect((await listEntries(services))[0]!.addedAt).toBeGreaterThan(entries[0]!.addedAt);
  });
});

describe('interruption', () => {
  it('completes a cancelled import without duplicates', async () => {
    const services = await createTestServices();
    const archive = createDayOneZip(createEntries(300));
    const cancelled = await importZip(services, archive, createAbortingOptions(0.9));

    const resumed = await importZip(services, archive);

    expect(cancelled).toMatchObject({ importedCount: 200, stopCode: 'ARCHIVE_CANCELLED' });
    expect(resumed).toMatchObject({ importedCount: 100, duplicateCount: 200, stopCode: null });
  });

  it('stops with the cause when the database fails', async () => {
    const services = await createTestServices();
    services.device.sqlite.setFailurePattern(/INSERT INTO entries/);

    const summary = await importZip(services, createDayOneZip(createEntries(2)));

    expect(summary.importedCount).toBe(0);
    expect(summary.stopCode).toMatch(/DATABASE_FAILED|DISK_FULL/);
  });

  it('leaves no temporary file', async () => {
    const { services } = await importArchive(createDayOneZip([PHOTO_ENTRY], PHOTO_FILES));

    expect(await listTemporaryFiles(services)).toEqual([]);
  });
});
