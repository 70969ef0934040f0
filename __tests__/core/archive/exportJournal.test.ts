import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { marked } from 'marked';

import { convertRunsToMarkdown } from '../../../src/core/archive/export/convertRunsToMarkdown';
import { convertEditorHtmlToRuns } from '../../../src/core/richText/editorHtml';
import { TEXT_MARKS, type TextRun } from '../../../src/models/RichText';
import {
  createAbortingOptions,
  createTaskOptions,
  exportZip,
  listTemporaryFiles,
  readZipText,
  seedMediaEntry,
} from '../../support/archive';
import { createTestServices, seedEntry, writeTestEntry } from '../../support/testServices';

describe('contents', () => {
  it('holds journal.json, a file per day and the media', async () => {
    const services = await createTestServices();
    await seedEntry(services, '2026-12-31T09:00:00Z');
    await seedEntry(services, '2027-01-08T09:00:00Z');
    const { localPath } = await seedMediaEntry(services, '2027-01-08T10:00:00Z', 'voice');

    const paths = Object.keys(unzipSync(await exportZip(services)));

    expect(paths.sort()).toEqual([
      'days/2026/2026-12-31.md',
      'days/2027/2027-01-08.md',
      'journal.json',
      `media/${localPath}`,
    ]);
  });

  it('writes a versioned journal.json with ISO 8601 times', async () => {
    const services = await createTestServices();
    await seedEntry(services, '2027-01-08T09:00:00Z');

    const journal = JSON.parse(readZipText(await exportZip(services), 'journal.json'));

    expect(journal).toMatchObject({
      format: 'inkset-journal',
      version: 1,
      entries: [{ createdAt: '2027-01-08T09:00:00.000Z', lockAt: '2027-01-08T20:00:00.000Z' }],
    });
  });

  it('writes a day as Markdown, oldest entry first', async () => {
    const services = await createTestServices();
    const { localPath } = await seedMediaEntry(services, '2027-01-08T16:12:00Z', 'voice');
    await seedEntry(services, '2027-01-08T07:48:00Z', '', {
      bodyRich: [
        { text: 'I was ', marks: [] },
        { text: 'not', marks: ['bold'] },
        { text: ', really.', marks: [] },
      ],
      location: { lat: null, lon: null, accuracyM: null, placeName: 'Ridge path' },
    });

    const markdown = readZipText(await exportZip(services), 'days/2027/2027-01-08.md');

    expect(markdown.trimEnd().split('\n\n')).toEqual([
      '# Friday 8 January 2027',
      '## 7:48 am',
      'I was **not**, really.',
      'Place: Ridge path',
      '## 4:12 pm',
      'With media',
      `[Voice note, 1:05](../../media/${localPath})`,
    ]);
  });

  it('exports every entry of a journal that spans several pages', async () => {
    const services = await createTestServices();
    for (let index = 0; index < 130; index++) await seedEntry(services, '2027-01-08T09:00:00Z');

    const journal = JSON.parse(readZipText(await exportZip(services), 'journal.json'));

    expect(journal.entries).toHaveLength(130);
  });

  it('omits an entry deleted before its lock', async () => {
    const services = await createTestServices();
    await services.entries.deleteEntry((await writeTestEntry(services, 'A secret')).id);

    const journal = JSON.parse(readZipText(await exportZip(services), 'journal.json'));

    expect(journal.entries).toEqual([]);
  });

  it('writes Markdown that renders to the same characters and marks', () => {
    const unit = fc.constantFrom(...'ab1 *_~`<>[]()\\&#-+=.!|:\n');
    const runs = fc.array(
      fc.record({ text: fc.string({ unit, minLength: 1 }), marks: fc.subarray([...TEXT_MARKS]) }),
    );
    const listMarkedCharacters = (textRuns: TextRun[]) =>
      textRuns.flatMap(({ text, marks }) =>
        [...text.replace(/\s/g, '')].map((character) => character + marks),
      );

    fc.assert(
      fc.property(runs, (input) => {
        const html = marked(convertRunsToMarkdown(input), { async: false })
          .replace(/(<\/?)strong>/g, '$1b>')
          .replace(/(<\/?)em>/g, '$1i>')
          .replace(/(<\/?)del>/g, '$1s>');

        expect(listMarkedCharacters(convertEditorHtmlToRuns(html))).toEqual(
          listMarkedCharacters(input),
        );
      }),
      { numRuns: 300 },
    );
  });
});

describe('safeguards', () => {
  it('exports nothing when the user cancels Face ID', async () => {
    const services = await createTestServices();
    services.settings.updateSettings({ faceIdEnabled: true });
    services.device.biometrics.promptResponse.setValue('cancel');

    expect(await services.archive.exportJournal(createTaskOptions())).toBeNull();
  });

  it('names media that it cannot include', async () => {
    const services = await createTestServices();
    const { localPath } = await seedMediaEntry(services, '2027-01-08T10:00:00Z', 'voice');
    await services.device.fileStore.deletePath(services.media.getAbsolutePath(localPath));
    services.device.cloud.updateState({ isOnline: false });

    const preparedExport = await services.archive.exportJournal(createTaskOptions());

    expect(preparedExport?.issues).toEqual([
      { reason: 'unavailableMedia', dayKey: '2027-01-08', mediaKind: 'voice' },
    ]);
  });

  it('deletes its temporary files after sharing', async () => {
    const services = await createTestServices();
    await seedMediaEntry(services, '2027-01-08T10:00:00Z', 'photo');

    await exportZip(services);

    expect(await listTemporaryFiles(services)).toEqual([]);
  });

  it.each([0.1, 0.6])('deletes its temporary files when cancelled at %d', async (fraction) => {
    const services = await createTestServices();
    await seedMediaEntry(services, '2027-01-08T10:00:00Z', 'photo');

    const task = services.archive.exportJournal(createAbortingOptions(fraction));

    await expect(task).rejects.toMatchObject({ code: 'ARCHIVE_CANCELLED' });
    expect(await listTemporaryFiles(services)).toEqual([]);
  });
});
