import { screen } from '@testing-library/react-native';

import { generateEntry } from '../../../dev/generateEntry';
import { getVersion } from '../../../src/core/journal/entryVersions';
import { getEditor, pressButton, renderApp, typeInEditor } from '../../support/renderApp';
import { createBody, seedEntry, writeTestEntry } from '../../support/testServices';

async function openEntry(seed = (services) => writeTestEntry(services, 'a < b')) {
  const app = await renderApp({ seed });
  await pressButton(/^Entry from/);
  return app;
}

it('opens the stored text in the editor', async () => {
  await openEntry();

  await pressButton('Edit');

  expect(getEditor()).toHaveProp('defaultValue', '<html><p>a &lt; b</p></html>');
});

it('shows the change after an edit', async () => {
  await openEntry();
  await pressButton('Edit');
  await typeInEditor('Changed');

  await pressButton('Done');

  expect(screen.getByText('Changed')).toBeOnTheScreen();
});

it('deletes the entry after a confirmation', async () => {
  await openEntry();

  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(screen.getByText(/^Nothing written today/)).toBeOnTheScreen();
});

it('replaces Edit and Delete with the padlock at the lock', async () => {
  const app = await openEntry();

  await app.advanceTo('2027-01-10T20:00:00Z');

  expect(screen.getByText('Locked at 8:00 pm')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete entry)$/ })).toBeNull();
});

it('opens an other version', async () => {
  const otherVersion = getVersion(
    generateEntry(Date.parse('2027-01-10T12:30:00Z'), { bodyRich: createBody('From the iPad') }),
  );
  await openEntry((services) =>
    seedEntry(services, '2027-01-10T12:00:00Z', 'text', { otherVersions: [otherVersion] }),
  );

  await pressButton('Other version, 12:30 pm');

  expect(screen.getByText('From the iPad')).toBeOnTheScreen();
});
