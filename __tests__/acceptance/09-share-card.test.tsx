import { readPngSize } from '../support/readPngSize';
import { pressButton } from '../support/renderApp';
import { chooseStyle, finishPhotoLoad, openShareCard, PHOTO } from '../support/shareCard';

it('gives the share sheet a 1080×1920 PNG of a locked entry with a photo', async () => {
  const { device } = await openShareCard('Walked up the ridge', { attachments: [PHOTO] });

  await chooseStyle('Night');
  await finishPhotoLoad();
  await pressButton('More…');

  const { sharedFiles } = device.shareSheet;
  expect(sharedFiles).toMatchObject([{ mimeType: 'image/png' }]);
  expect(readPngSize(sharedFiles[0]!.bytes)).toEqual({ width: 1080, height: 1920 });
});
