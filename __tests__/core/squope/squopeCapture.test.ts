import { SLOW_EXPORT_DELAY_MS } from '../../../dev/fakeMediaProcessor';
import { listSavedAttachments, listWorkingFiles, readStoredMedia } from '../../support/camera';
import { flushPromises } from '../../support/cleanup';
import { startCapture } from '../../support/squopeCapture';

describe('recording', () => {
  it('attaches a 720x720 video with a poster after Use', async () => {
    const test = await startCapture();
    await test.recordFor(5);

    await test.capture.attach();

    const [squope] = await listSavedAttachments(test);
    expect(squope).toMatchObject({ kind: 'squope', width: 720, height: 720, durationSec: 5 });
    expect(await readStoredMedia(test.device, squope!.thumbnailPath!, 'image')).toMatchObject({
      format: 'jpeg',
      width: 720,
    });
  });

  it('attaches nothing before Use', async () => {
    const test = await startCapture();

    await test.recordFor(5);

    expect(test.capture.getValue().status).toBe('review');
    expect(await listSavedAttachments(test)).toEqual([]);
  });

  it('attaches once when Use is pressed twice', async () => {
    const test = await startCapture();
    await test.recordFor(5);

    await Promise.all([test.capture.attach(), test.capture.attach()]);

    expect(await listSavedAttachments(test)).toHaveLength(1);
  });

  it('stops by itself at 60 seconds', async () => {
    const { capture, holdFor } = await startCapture();

    await holdFor(75);

    expect(capture.getValue()).toMatchObject({ status: 'review', video: { durationSec: 60 } });
  });

  it('treats a release before the recorder has started as a tap', async () => {
    const { capture, device } = await startCapture();

    await Promise.all([capture.startRecording(), capture.stopRecording()]);

    expect(capture.getValue()).toEqual({ status: 'idle', errorCode: 'SQUOPE_TOO_SHORT' });
    expect(await listWorkingFiles(device)).toEqual([]);
  });

  it('refuses to start on a nearly full disk', async () => {
    const { capture, device } = await startCapture();
    device.fileStore.setFreeSpaceBytes(1_000_000);

    await capture.startRecording();

    expect(capture.getValue()).toEqual({ status: 'idle', errorCode: 'DISK_FULL' });
  });

  it('reports the progress of the export', async () => {
    const { capture, device, holdFor } = await startCapture();
    device.mediaProcessor.exportBehavior.setValue('slow');
    await holdFor(5);

    capture.stopRecording();
    await flushPromises();

    expect([capture.getValue().status, capture.exportProgress.getValue()]).toEqual([
      'exporting',
      0.4,
    ]);
  });

  it.each(['attach', 'retake', 'cancel'] as const)(
    'leaves no working file after %s',
    async (step) => {
      const { capture, device, recordFor } = await startCapture();
      await recordFor(5);

      await capture[step]();
      await flushPromises();

      expect(await listWorkingFiles(device)).toEqual([]);
    },
  );

  it('attaches only the second take after Retake', async () => {
    const test = await startCapture();
    await test.recordFor(5);
    await test.capture.retake();
    await test.recordFor(8);

    await test.capture.attach();

    expect(await listSavedAttachments(test)).toMatchObject([{ durationSec: 8 }]);
  });
});

describe('viewfinder', () => {
  it('swaps the halves when flipped in Split', async () => {
    const { capture, device } = await startCapture();
    await capture.viewfinder.toggleSplit();

    await capture.viewfinder.flip();

    expect(device.camera.openPositions.getValue()).toEqual(['back', 'front']);
  });

  it('closes one session before it opens the next, however fast the taps', async () => {
    const { viewfinder } = (await startCapture()).capture;

    await Promise.all([viewfinder.flip(), viewfinder.toggleSplit(), viewfinder.toggleSplit()]);

    expect(viewfinder.getValue()).toMatchObject({
      status: 'running',
      feeds: [{ position: 'back' }],
    });
  });

  it('releases the camera during the review', async () => {
    const { device, recordFor } = await startCapture();

    await recordFor(5);

    expect(device.camera.openPositions.getValue()).toEqual([]);
  });

  it('releases the camera when the screen closes', async () => {
    const { device, closeScreen } = await startCapture();

    closeScreen();
    await flushPromises();

    expect(device.camera.openPositions.getValue()).toEqual([]);
  });
});

describe('the lock', () => {
  const now = '2027-01-10T19:59:40Z';

  it('stops a recording and attaches it, stamped before lockAt', async () => {
    const test = await startCapture({ now });

    await test.holdFor(20);

    const { entry } = test.session.getValue();
    expect(test.capture.getValue()).toEqual({ status: 'attached', reason: 'lock' });
    expect(await listSavedAttachments(test)).toMatchObject([{ durationSec: 20 }]);
    expect(entry.updatedAt).toBeLessThan(entry.lockAt);
  });

  it('attaches a recording that awaits Use', async () => {
    const test = await startCapture({ now });
    await test.recordFor(5);

    await test.advanceSeconds(15);

    expect(await listSavedAttachments(test)).toMatchObject([{ durationSec: 5 }]);
  });

  it('attaches a recording whose export outlasts it', async () => {
    const test = await startCapture({ now });
    test.device.mediaProcessor.exportBehavior.setValue('slow');
    await test.holdFor(15);
    test.capture.stopRecording();
    await flushPromises();

    await test.advanceSeconds(6);
    await test.advanceSeconds(SLOW_EXPORT_DELAY_MS / 1000);

    expect(await listSavedAttachments(test)).toMatchObject([{ durationSec: 15 }]);
  });

  it('accepts a Retry that comes after it', async () => {
    const test = await startCapture({ now });
    test.device.mediaProcessor.exportBehavior.setValue('fail');
    await test.holdFor(20);
    await test.advanceSeconds(600);
    test.device.mediaProcessor.exportBehavior.setValue('succeed');

    await test.capture.retry();

    expect(await listSavedAttachments(test)).toMatchObject([{ durationSec: 20 }]);
  });

  it('ends an idle capture', async () => {
    const { capture, advanceSeconds } = await startCapture({ now });

    await advanceSeconds(20);

    expect(capture.getValue().status).toBe('cancelled');
  });
});

describe('interruptions', () => {
  type Test = Awaited<ReturnType<typeof startCapture>>;

  it.each<[string, (test: Test) => void]>([
    ['a call', ({ device }) => device.camera.status.setValue('interrupted')],
    ['a camera error', ({ device }) => device.camera.status.setValue('failed')],
    ['the background', ({ device }) => device.appLifecycle.setValue('background')],
    ['the screen being unmounted', ({ closeScreen }) => closeScreen()],
  ])('attaches what was recorded before %s', async (_, interrupt) => {
    const test = await startCapture();
    await test.holdFor(7);

    interrupt(test);
    await flushPromises();

    expect(await listSavedAttachments(test)).toMatchObject([{ durationSec: 7 }]);
  });

  it('keeps recording while the app is only inactive', async () => {
    const { capture, device, holdFor } = await startCapture();
    await holdFor(7);

    device.appLifecycle.setValue('inactive');
    await flushPromises();

    expect(capture.getValue().status).toBe('recording');
  });

  it('finishes an export that failed in the background when the app returns', async () => {
    const test = await startCapture();
    const { appLifecycle, mediaProcessor } = test.device;
    await test.holdFor(7);
    mediaProcessor.exportBehavior.setValue('fail');
    appLifecycle.setValue('background');
    await flushPromises();

    mediaProcessor.exportBehavior.setValue('succeed');
    appLifecycle.setValue('active');
    await flushPromises();

    expect(await listSavedAttachments(test)).toMatchObject([{ durationSec: 7 }]);
  });
});

describe('failures', () => {
  it('keeps the recording for Retry when the export fails', async () => {
    const { capture, device, recordFor } = await startCapture();
    device.mediaProcessor.exportBehavior.setValue('fail');
    await recordFor(5);
    expect(capture.getValue()).toEqual({ status: 'failed', errorCode: 'EXPORT_FAILED' });
    device.mediaProcessor.exportBehavior.setValue('succeed');

    await capture.retry();

    expect(capture.getValue()).toMatchObject({ status: 'review', video: { durationSec: 5 } });
  });

  it('keeps the recording for Retry when the disk fills up before Use', async () => {
    const test = await startCapture();
    await test.recordFor(5);
    test.device.fileStore.setFreeSpaceBytes(0);
    await test.capture.attach();
    expect(test.capture.getValue()).toEqual({ status: 'failed', errorCode: 'DISK_FULL' });
    test.device.fileStore.setFreeSpaceBytes();

    await test.capture.retry();

    expect(await listSavedAttachments(test)).toMatchObject([{ durationSec: 5 }]);
  });

  it('saves the Squope once the database recovers, and only then deletes the clips', async () => {
    const test = await startCapture();
    await test.recordFor(5);
    test.device.sqlite.setFailurePattern(/INTO entries/);
    await test.capture.attach();
    expect(await listWorkingFiles(test.device)).toHaveLength(1);
    test.device.sqlite.setFailurePattern(null);

    await test.advanceSeconds(2);

    expect(await listSavedAttachments(test)).toHaveLength(1);
    expect(await listWorkingFiles(test.device)).toEqual([]);
  });
});
