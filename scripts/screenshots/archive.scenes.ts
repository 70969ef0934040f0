import type { Page } from 'playwright-core';

import { pressButton } from '../../dev/chromium/openPreviewPage';
import { createDayOneEntry, createDayOneZip, createZip } from '../../dev/dayOneArchive';
import { createSampleAudio } from '../../dev/sampleAudio';
import type { Scene } from './Scene';

const DAY_ONE_ZIP = createDayOneZip(
  [
    ...Array.from({ length: 412 }, (_, index) =>
      createDayOneEntry(3 * index, {
        location: index % 5 === 0 ? { placeName: 'The Meadows' } : undefined,
        audios: index % 100 === 0 ? [{ md5: 'aa' }] : [],
      }),
    ),
    createDayOneEntry(1, { text: '' }),
    ...[4, 40, 100, 220, 400].map((index) =>
      createDayOneEntry(index, { photos: [{ filename: `IMG_${2040 + index}.HEIC` }] }),
    ),
  ],
  { 'audios/aa.m4a': createSampleAudio(1000) },
);

async function openScreen(page: Page, ...buttonNames: (string | RegExp)[]): Promise<void> {
  for (const name of ['Settings', 'Export and import', ...buttonNames])
    await pressButton(page, name);
}

async function chooseFile(page: Page, bytes: Uint8Array): Promise<void> {
  await page.evaluate((byteValues) => {
    const file = { name: 'Export - Journal.zip', bytes: new Uint8Array(byteValues) };
    window.inkset.dependencies.documentPicker.setNextFile(file);
  }, Array.from(bytes));
  await pressButton(page, 'Import');
  await pressButton(page, 'Choose a file');
}

async function previewDayOneFile(page: Page): Promise<void> {
  await openScreen(page);
  await chooseFile(page, DAY_ONE_ZIP);
  await page.getByText('Day One journal').waitFor();
}

async function importDayOneFile(page: Page): Promise<void> {
  await previewDayOneFile(page);
  await pressButton(page, 'Add to journal');
  await page.getByText(/entries imported/).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'archive-menu',
    async prepare(page) {
      await importDayOneFile(page);
      await pressButton(page, 'Done');
      await page.getByText('Imported from Day One').waitFor();
    },
  },
  {
    name: 'archive-remove-import',
    async prepare(page) {
      await importDayOneFile(page);
      await pressButton(page, 'Done');
      await pressButton(page, /^Remove/);
    },
  },
  {
    name: 'archive-export',
    hasSampleJournal: true,
    prepare: (page) => openScreen(page, 'Export journal'),
  },
  { name: 'archive-export-empty', prepare: (page) => openScreen(page, 'Export journal') },
  {
    name: 'archive-export-progress',
    hasSampleJournal: true,
    async prepare(page) {
      await page.evaluate(() => {
        window.inkset.dependencies.zipArchiver.createArchive = (_input, _output, options) =>
          new Promise(() => options.onProgress?.(0.36));
      });
      await openScreen(page, 'Export journal', /^Export \d+ entries/);
      await page.getByText('Packing the file').waitFor();
    },
  },
  {
    name: 'archive-export-ready',
    hasSampleJournal: true,
    async prepare(page) {
      await openScreen(page, 'Export journal', /^Export \d+ entries/);
      await page.getByText('Ready to save').waitFor();
    },
  },
  {
    name: 'archive-export-failed',
    hasSampleJournal: true,
    async prepare(page) {
      await page.evaluate(() => window.inkset.dependencies.fileStore.setFreeSpaceBytes(0));
      await openScreen(page, 'Export journal', /^Export \d+ entries/);
      await page.getByText('The export didn’t finish').waitFor();
    },
  },
  {
    name: 'archive-pdf',
    hasSampleJournal: true,
    prepare: (page) => openScreen(page, 'Make a PDF'),
  },
  { name: 'archive-import', prepare: (page) => openScreen(page, 'Import') },
  { name: 'archive-import-preview', prepare: previewDayOneFile },
  { name: 'archive-import-summary', prepare: importDayOneFile },
  {
    name: 'archive-import-nothing-new',
    async prepare(page) {
      await importDayOneFile(page);
      await pressButton(page, 'Done');
      await chooseFile(page, DAY_ONE_ZIP);
      await page.getByText('Nothing new to add').waitFor();
    },
  },
  {
    name: 'archive-import-stopped',
    async prepare(page) {
      await previewDayOneFile(page);
      await page.evaluate(() => window.inkset.dependencies.fileStore.setFreeSpaceBytes(0));
      await pressButton(page, 'Add to journal');
      await page.getByText('The import stopped early').waitFor();
    },
  },
  {
    name: 'archive-import-refused',
    async prepare(page) {
      await openScreen(page);
      await chooseFile(page, createZip({ 'notes.txt': 'Not a journal' }));
      await page.getByText('That file can’t be imported').waitFor();
    },
  },
];
