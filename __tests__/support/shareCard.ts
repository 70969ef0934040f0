import { fireEvent, screen } from '@testing-library/react-native';

import type { Attachment } from '../../src/models/Attachment';
import type { Entry } from '../../src/models/Entry';
import { pressButton, renderApp, runAndFlush } from './renderApp';
import { seedEntry } from './testServices';

const ENTRY_ID = 'card-entry';

export const PHOTO: Attachment = {
  id: 'photo',
  entryId: ENTRY_ID,
  kind: 'photo',
  localPath: 'photo.jpg',
  thumbnailPath: 'thumbnail.jpg',
  durationSec: null,
  waveform: [],
  split: false,
  width: 2048,
  height: 1536,
};

/** Opens Share Card for an entry of today that has locked. Only `storedFiles` are on the device. */
export async function openShareCard(
  text: string,
  fields: Partial<Entry> = {},
  storedFiles = ['photo.jpg', 'thumbnail.jpg'],
) {
  const app = await renderApp({
    now: '2027-01-10T21:00:00Z',
    async seed(services) {
      for (const localPath of storedFiles) {
        const path = services.media.getAbsolutePath(localPath);
        await services.device.fileStore.writeBytes(path, Uint8Array.of(0));
      }
      await seedEntry(services, '2027-01-10T09:00:00Z', text, { id: ENTRY_ID, ...fields });
    },
  });
  await pressButton(/^Entry from/);
  await pressButton('Share card');
  await screen.findByRole('radio', { name: 'Paper' });
  return app;
}

export function chooseStyle(name: string) {
  return runAndFlush(() => fireEvent.press(screen.getByRole('radio', { name })));
}

/** Jest decodes no image, so the test ends the selected card's load. */
export function finishPhotoLoad(eventName: 'load' | 'error' = 'load') {
  const photo = screen.getByRole('img', { name: 'Photo on the card' });
  return runAndFlush(() => fireEvent(photo, eventName));
}
