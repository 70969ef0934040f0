import { screen } from '@testing-library/react-native';

import { listDayEntries } from '../../src/core/journal/entryRepository';
import { typePlaceName } from '../support/attachments';
import { pressButton, renderApp } from '../support/renderApp';

async function openLocationWithoutPermission() {
  const app = await renderApp();
  app.device.permissions.setStatus('location', 'denied');
  await pressButton('New entry');
  await pressButton('Location');
  return app;
}

it('explains the denied permission and offers a manual field', async () => {
  await openLocationWithoutPermission();

  expect(screen.getByText(/^Location access is off/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Place name')).toBeOnTheScreen();
});

it('saves the entry with the typed place and no coordinates', async () => {
  const app = await openLocationWithoutPermission();

  await typePlaceName('Ridge path');
  await pressButton('Save place');
  await pressButton('Done');

  expect(screen.getByText('Ridge path')).toBeOnTheScreen();
  expect(await listDayEntries(app.services.database, '2027-01-10')).toMatchObject([
    { location: { placeName: 'Ridge path', lat: null, lon: null, accuracyM: null } },
  ]);
});
