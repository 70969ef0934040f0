import { fireEvent, screen } from '@testing-library/react-native';

import { listSavedAttachments, readStoredMedia } from '../support/camera';
import { pressButton, renderApp, runAndFlush } from '../support/renderApp';
import { openSquopeCamera, recordSquope } from '../support/squopeScreen';

it('records five seconds in Split as one video with a square cell for each camera', async () => {
  const app = await renderApp();
  await openSquopeCamera();
  const splitSwitch = await screen.findByRole('switch', { name: 'Split' });

  await runAndFlush(() => fireEvent.press(splitSwitch));
  await recordSquope(app, 5);
  await pressButton('Use');

  expect(await screen.findByRole('button', { name: 'Play Split Squope, 0:05' })).toBeOnTheScreen();
  const attachments = await listSavedAttachments(app.services);
  expect(attachments).toMatchObject([{ kind: 'squope', split: true, width: 1440, height: 720 }]);
  expect(await readStoredMedia(app.device, attachments[0]!.localPath, 'video')).toMatchObject({
    durationSec: 5,
    subjects: ['front', 'back'],
  });
});

it('hides Split on a device without multi-camera capture', async () => {
  const app = await renderApp();
  app.device.camera.isSplitSupported.setValue(false);

  await openSquopeCamera();

  expect(await screen.findByRole('img', { name: 'Front camera' })).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Split' })).toBeNull();
});
