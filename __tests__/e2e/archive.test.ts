import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import { createDayOneEntry, createDayOneZip } from '../../dev/dayOneArchive';
import { openPreview, pressButton } from './support/preview';

const DAY_ONE_ZIP = createDayOneZip([createDayOneEntry(0), createDayOneEntry(1)]);

async function openArchiveScreen() {
  const page = await openPreview();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export and import');
  return page;
}

async function importFile(page: Page, bytes: Uint8Array) {
  await pressButton(page, 'Import');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a file'),
  ]);
  await chooser.setFiles({
    name: 'export.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  });
  await pressButton(page, 'Add to journal');
}

async function downloadExport(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save or share…'),
  ]);
  return readFile(await download.path());
}

describe('export and import', () => {
  it('restores a downloaded export in another profile', async () => {
    const firstPage = await openArchiveScreen();
    await importFile(firstPage, DAY_ONE_ZIP);
    await pressButton(firstPage, 'Done');
    await pressButton(firstPage, 'Export journal');
    await pressButton(firstPage, 'Export 2 entries');
    const zipBytes = await downloadExport(firstPage);
    const secondPage = await openArchiveScreen();

    await importFile(secondPage, zipBytes);

    expect(await secondPage.getByText(/entries restored/).textContent()).toBe('2 entries restored');
  });

  it('downloads a PDF that embeds the fonts of the app', async () => {
    const page = await openArchiveScreen();
    await importFile(page, DAY_ONE_ZIP);
    await pressButton(page, 'Done');
    await pressButton(page, 'Make a PDF');
    await page.getByRole('radio', { name: 'Everything' }).click();
    await pressButton(page, 'Make PDF');

    const pdf = (await downloadExport(page)).toString('latin1');

    expect(pdf).toContain('Newsreader');
    expect(pdf).toContain('Figtree');
  });
});
