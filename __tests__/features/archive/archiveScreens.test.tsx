import { fireEvent, screen } from '@testing-library/react-native';

import { createDayOneEntry, createDayOneZip, createZip } from '../../../dev/dayOneArchive';
import {
  importZip,
  listEntries,
  listTemporaryFiles,
  type TestServices,
} from '../../support/archive';
import { pressButton, renderApp, runAndFlush } from '../../support/renderApp';
import { seedEntry } from '../../support/testServices';

const DAY_ONE_ZIP = createDayOneZip([
  createDayOneEntry(0),
  createDayOneEntry(1, { text: undefined }),
  createDayOneEntry(2, { photos: [{ identifier: 'P1' }] }),
]);

const seedOneEntry = (services: TestServices) => seedEntry(services, '2027-01-08T09:00:00Z');

async function openArchiveScreen(seed?: (services: TestServices) => Promise<unknown>) {
  const app = await renderApp({ seed });
  await pressButton('Settings');
  await pressButton('Export and import');
  return app;
}

async function prepareExport() {
  const app = await openArchiveScreen(seedOneEntry);
  await pressButton('Export journal');
  await pressButton('Export 1 entry');
  await screen.findByText('Ready to save');
  return app;
}

async function chooseFile(bytes: Uint8Array) {
  const app = await openArchiveScreen();
  app.device.documentPicker.setNextFile({ name: 'Journal.zip', bytes });
  await pressButton('Import');
  await pressButton('Choose a file');
  return app;
}

describe('export', () => {
  it('shares the ZIP file, then deletes it', async () => {
    const app = await prepareExport();

    await pressButton('Save or share…');

    await screen.findByText('Exported');
    expect(app.device.shareSheet.sharedFiles).toMatchObject([{ name: 'Inkset-2027-01-10.zip' }]);
    expect(await listTemporaryFiles(app)).toEqual([]);
  });

  it('keeps the file when the share sheet is dismissed', async () => {
    const app = await prepareExport();
    app.device.shareSheet.behavior = 'cancelled';

    await pressButton('Save or share…');

    expect(await listTemporaryFiles(app)).toEqual(['Inkset-2027-01-10.zip']);
  });

  it('deletes an unshared file on leaving', async () => {
    const app = await prepareExport();

    await pressButton('Back');

    expect(await listTemporaryFiles(app)).toEqual([]);
  });

  it('returns to the start when cancelled', async () => {
    const { device } = await openArchiveScreen(seedOneEntry);
    jest
      .spyOn(device.zipArchiver, 'createArchive')
      .mockImplementation(
        (_input, _output, { signal }) =>
          new Promise((resolve) => signal.addEventListener('abort', () => resolve())),
      );
    await pressButton('Export journal');
    await pressButton('Export 1 entry');

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Export 1 entry' })).toBeOnTheScreen();
  });

  it('names a full disk as the cause of a failure', async () => {
    const { device } = await openArchiveScreen(seedOneEntry);
    device.fileStore.setFreeSpaceBytes(0);
    await pressButton('Export journal');

    await pressButton('Export 1 entry');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });
});

describe('PDF', () => {
  it('shares a PDF of the chosen dates', async () => {
    const { device } = await openArchiveScreen(seedOneEntry);
    await pressButton('Make a PDF');
    await runAndFlush(() => fireEvent.changeText(screen.getByLabelText('From'), '2026-06-01'));

    await pressButton('Make PDF');
    await pressButton('Save or share…');

    expect(device.shareSheet.sharedFiles).toMatchObject([
      { name: 'Inkset-2026-06-01-to-2027-01-10.pdf' },
    ]);
  });

  it('is disabled for days without entries', async () => {
    await openArchiveScreen(seedOneEntry);
    await pressButton('Make a PDF');

    await runAndFlush(() => fireEvent.press(screen.getByRole('radio', { name: 'Last year' })));

    await screen.findByText('There are no entries on these days.');
    expect(screen.getByRole('button', { name: 'Make PDF' })).toBeDisabled();
  });
});

describe('import', () => {
  it('shows what it found before adding anything', async () => {
    const app = await chooseFile(DAY_ONE_ZIP);

    expect(await screen.findByText('2 new entries')).toBeOnTheScreen();
    expect(await listEntries(app.services)).toEqual([]);
  });

  it('ends with what was imported and skipped, and why', async () => {
    await chooseFile(DAY_ONE_ZIP);

    await pressButton('Add to journal');

    expect(await screen.findByText('2 entries imported')).toBeOnTheScreen();
    expect(screen.getByText('1 entry is empty')).toBeOnTheScreen();
    expect(screen.getByText('3 Mar 2021 · Photo · P1')).toBeOnTheScreen();
  });

  it('deletes the extracted files once the summary shows', async () => {
    const app = await chooseFile(DAY_ONE_ZIP);

    await pressButton('Add to journal');

    await screen.findByText('2 entries imported');
    expect(await listTemporaryFiles(app)).toEqual([]);
  });

  it('names the cause of a refusal', async () => {
    await chooseFile(createZip({ 'notes.txt': 'a' }));

    expect(await screen.findByText(/isn’t an Inkset export or a Day One/)).toBeOnTheScreen();
  });

  it('removes an import after confirmation', async () => {
    const app = await openArchiveScreen((services) => importZip(services, DAY_ONE_ZIP));
    await pressButton('Remove 2 entries imported 10 Jan 2027');

    await pressButton('Remove import');

    expect(await listEntries(app.services)).toEqual([]);
  });
});
