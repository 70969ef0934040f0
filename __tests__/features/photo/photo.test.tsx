import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { SLOW_PICK_DELAY_MS } from '../../../dev/fakePhotoPicker';
import { listSavedAttachments } from '../../support/camera';
import { pressButton, renderApp } from '../../support/renderApp';

async function renderSourceSheet(now?: string) {
  const app = await renderApp({ now });
  await pressButton('New entry');
  await pressButton('Photo');
  return app;
}

it.each(['Choose from library', 'Take a photo'])('adds a photo with "%s"', async (source) => {
  await renderSourceSheet();

  await pressButton(source);

  expect(await screen.findByRole('button', { name: 'View photo' })).toBeOnTheScreen();
});

it('stays on the sheet when the picker is cancelled', async () => {
  const { device } = await renderSourceSheet();
  device.photoPicker.behavior.setValue('cancel');

  await pressButton('Choose from library');

  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeEnabled();
});

it('explains a denied camera and keeps the library available', async () => {
  const { device } = await renderSourceSheet();
  device.permissions.promptResponse.setValue('denied');

  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeEnabled();
});

it('refuses a photo picked at 20:00:05 with "Locked."', async () => {
  const app = await renderSourceSheet('2027-01-10T19:59:55Z');
  app.device.photoPicker.behavior.setValue('slow');
  await pressButton('Choose from library');

  await app.advanceTime(SLOW_PICK_DELAY_MS);

  expect(screen.getByText('Locked.')).toBeOnTheScreen();
  expect(await listSavedAttachments(app.services)).toEqual([]);
});

it('loads only the thumbnail in a row', async () => {
  const app = await renderSourceSheet();
  await pressButton('Choose from library');

  await pressButton('Done');

  const [photo] = await listSavedAttachments(app.services);
  const row = await screen.findByRole('img', { name: 'Photo' });
  expect(row.findByType(Image).props.source.uri).toContain(photo!.thumbnailPath);
});

it('loads the full image in the viewer', async () => {
  const app = await renderSourceSheet();
  await pressButton('Choose from library');

  await pressButton('View photo');

  const [photo] = await listSavedAttachments(app.services);
  const viewer = await screen.findByRole('img', { name: 'Photo' });
  expect(viewer.findByType(Image).props.source.uri).toContain(photo!.localPath);
});
