import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeFileStore } from '../../../dev/fakeFileStore';
import { listFilePaths } from '../../../src/core/media/attachmentFiles';
import { listSavedAttachments, listWorkingFiles } from '../../support/camera';
import { getEditor, launchApp, pressButton, renderApp, runAndFlush } from '../../support/renderApp';
import {
  fireOnButton,
  holdRecordButton,
  openSquopeCamera,
  recordSquope,
} from '../../support/squopeScreen';

async function renderCamera(now?: string) {
  const app = await renderApp({ now });
  await openSquopeCamera();
  return app;
}

describe('Squope Camera', () => {
  it('shows the time and disables Flip and Split while recording', async () => {
    const app = await renderCamera();

    await holdRecordButton(app, 12);

    expect(screen.getByRole('timer')).toHaveTextContent('0:12 / 1:00');
    expect(screen.getByRole('button', { name: 'Flip' })).toBeDisabled();
    expect(screen.getByRole('switch', { name: 'Split' })).toBeDisabled();
  });

  it('starts and stops with a tap under VoiceOver', async () => {
    const app = await renderCamera();

    await fireOnButton('Record', 'accessibilityTap');
    await app.advanceTime({ seconds: 3 });
    await fireOnButton('Stop recording', 'accessibilityTap');

    expect(await screen.findByRole('button', { name: 'Pause Squope, 0:03' })).toBeOnTheScreen();
  });

  it('explains that the button must be held after a tap', async () => {
    const app = await renderCamera();

    await recordSquope(app, 0);

    expect(screen.getByText('Keep holding the button while you record.')).toBeOnTheScreen();
  });

  it('asks before closing over a recording, and keeps it on "Keep it"', async () => {
    const app = await renderCamera();
    await recordSquope(app, 3);

    await pressButton('Close');
    await pressButton('Keep it');

    expect(screen.getByRole('button', { name: 'Use' })).toBeOnTheScreen();
  });

  it('deletes the recording and returns to the Composer on "Discard"', async () => {
    const app = await renderCamera();
    await recordSquope(app, 3);

    await pressButton('Close');
    await pressButton('Discard');

    expect(getEditor()).toBeOnTheScreen();
    expect(await listWorkingFiles(app.device)).toEqual([]);
  });

  it('offers Retry after a failed export', async () => {
    const app = await renderCamera();
    app.device.mediaProcessor.exportBehavior.setValue('fail');
    await recordSquope(app, 3);
    app.device.mediaProcessor.exportBehavior.setValue('succeed');

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Use' })).toBeOnTheScreen();
  });

  it('returns to the locked Composer with the Squope when the lock cuts it off', async () => {
    const app = await renderCamera('2027-01-10T19:59:50Z');

    await holdRecordButton(app, 10);

    expect(screen.getByText('Locked. Your Squope was saved.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Play Squope, 0:10' })).toBeOnTheScreen();
  });

  it('pauses during a call and disables Record', async () => {
    const app = await renderCamera();

    await runAndFlush(() => app.device.camera.status.setValue('interrupted'));

    expect(screen.getByText(/camera is paused/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
  });

  it('opens the camera on Retry after it was unavailable', async () => {
    const app = await renderApp();
    app.device.camera.status.setValue('failed');
    await openSquopeCamera();
    app.device.camera.status.setValue('running');

    await pressButton('Retry');

    expect(screen.getByRole('img', { name: 'Front camera' })).toBeOnTheScreen();
  });

  it.each(['camera', 'microphone'] as const)(
    'links to Settings instead of opening the camera when the %s is denied',
    async (kind) => {
      const { device } = await renderApp();
      device.permissions.setStatus(kind, 'denied');

      await openSquopeCamera();
      await pressButton('Open Settings');

      expect(device.permissions.settingsOpenCount.getValue()).toBe(1);
      expect(device.camera.openPositions.getValue()).toEqual([]);
    },
  );
});

describe('Squope playback', () => {
  async function renderPlayingSquope() {
    const app = await renderCamera();
    await recordSquope(app, 3);
    await pressButton('Use');
    await pressButton('Play Squope, 0:03');
    return app;
  }

  function getPlayer() {
    return screen.getByLabelText(/^Playing file:/);
  }

  it('unmounts the player when the video ends', async () => {
    await renderPlayingSquope();

    await runAndFlush(() => fireEvent(getPlayer(), 'end'));

    expect(screen.queryByLabelText(/file:/)).toBeNull();
  });

  it('pauses when the app leaves the foreground', async () => {
    const app = await renderPlayingSquope();

    await app.setLifecycleState('background');
    await app.setLifecycleState('active');

    expect(screen.getByLabelText(/^Paused file:/)).toBeOnTheScreen();
  });

  it('stops when something else plays', async () => {
    const app = await renderPlayingSquope();

    await runAndFlush(() => app.services.playback.claimPlayback(jest.fn()));

    expect(screen.queryByLabelText(/file:/)).toBeNull();
  });

  it('says so when the video cannot be played, and keeps the attachment', async () => {
    const app = await renderPlayingSquope();

    await runAndFlush(() => fireEvent(getPlayer(), 'error', new Error('Cannot Decode')));

    expect(screen.getByText('This Squope couldn’t be played.')).toBeOnTheScreen();
    expect(await listSavedAttachments(app.services)).toHaveLength(1);
  });

  it('plays from the new location after the app container path changes', async () => {
    const { device, services, unmount } = await renderPlayingSquope();
    unmount();
    const fileStore = createFakeFileStore({ containerPath: '/updated-container' });
    for (const name of (await listSavedAttachments(services)).flatMap(listFilePaths)) {
      const bytes = await device.fileStore.readBytes(services.media.getAbsolutePath(name));
      await fileStore.writeBytes(`${fileStore.mediaDirectory}/${name}`, bytes);
    }
    await launchApp({ ...device, fileStore });
    const thumbnail = await screen.findByRole('img', { name: 'Squope, 0:03' });
    await runAndFlush(() => fireEvent.press(thumbnail));

    await pressButton('Play Squope, 0:03');

    expect(getPlayer().props['aria-label']).toContain('/updated-container/');
  });

  it('shows a placeholder and keeps the attachment when the video file is missing', async () => {
    const app = await renderPlayingSquope();
    const [squope] = await listSavedAttachments(app.services);
    app.unmount();
    await app.device.fileStore.deletePath(app.services.media.getAbsolutePath(squope!.localPath));
    const { services } = await launchApp(app.device);
    const thumbnail = await screen.findByRole('img', { name: 'Squope, 0:03' });

    await runAndFlush(() => fireEvent.press(thumbnail));

    expect(await screen.findByRole('img', { name: /^Squope\. / })).toBeOnTheScreen();
    expect(await listSavedAttachments(services)).toEqual([squope]);
  });
});
