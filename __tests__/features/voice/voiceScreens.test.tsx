import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { SAMPLE_INTERVAL_MS } from '../../../dev/fakeAudioRecorder';
import { listDayEntries } from '../../../src/core/journal/entryRepository';
import { LiveWaveform } from '../../../src/features/voice/components/LiveWaveform';
import { RecorderTimer } from '../../../src/features/voice/components/RecorderTimer';
import {
  BEFORE_LOCK,
  getScrubber,
  openComposer,
  queryButton,
  startVoiceNote,
  swipeSheetDown,
} from '../../support/attachments';
import { launchApp, pressButton, runAndFlush } from '../../support/renderApp';

async function recordSeconds(seconds: number, now?: string) {
  const app = await openComposer(now);
  await startVoiceNote();
  await app.advanceTime({ seconds });
  return app;
}

async function attachVoiceNote(now?: string) {
  const app = await recordSeconds(30, now);
  await pressButton('Stop and save');
  return app;
}

describe('the recorder sheet', () => {
  it('re-renders only the waveform and the timer while metering', async () => {
    const app = await recordSeconds(3);
    const listNodes = (root: ReactTestInstance) => root.findAll(() => true);
    const oldProps = new Set(listNodes(screen.UNSAFE_root).map((node) => node.props));

    await app.advanceTime(20 * SAMPLE_INTERVAL_MS);

    // A component that renders gives its children new props objects.
    const updatedNodes = listNodes(screen.UNSAFE_root).filter((node) => !oldProps.has(node.props));
    const meterNodes = [LiveWaveform, RecorderTimer].flatMap((component) =>
      listNodes(screen.UNSAFE_getByType(component)),
    );
    expect(screen.getByText('0:04')).toBeOnTheScreen();
    expect(updatedNodes.length).toBeGreaterThan(0);
    expect(
      updatedNodes.filter((node) => !meterNodes.includes(node)).map(({ type }) => type),
    ).toEqual([]);
  });

  it('saves the recording when it is swiped down', async () => {
    await recordSeconds(6);

    await swipeSheetDown('nativeDismissCancelled');

    expect(getScrubber()).toHaveAccessibilityValue({ text: '0:00 of 0:06' });
  });

  it('saves the recording and closes at the lock', async () => {
    const app = await recordSeconds(120, BEFORE_LOCK);

    expect(screen.getByText('Locked. Your voice note was saved.')).toBeOnTheScreen();
    expect(getScrubber()).toHaveAccessibilityValue({ text: '0:00 of 2:00' });
    expect((await app.getStoredEntry())?.state).toBe('locked');
  });

  it('keeps the recording when a discard is cancelled', async () => {
    await recordSeconds(6);

    await pressButton('Discard recording');
    await pressButton('Keep it');

    expect(queryButton('Resume')).toBeOnTheScreen();
    expect(screen.getByText('0:06')).toBeOnTheScreen();
  });

  it('closes without a note when a discard is confirmed', async () => {
    const app = await recordSeconds(6);

    await pressButton('Discard recording');
    await pressButton('Discard');

    expect(screen.queryByRole('timer', { name: /of 5:00/ })).toBeNull();
    expect(await app.getStoredEntry()).toBeUndefined();
  });

  describe('after a failed save', () => {
    async function failSave() {
      const app = await recordSeconds(6);
      app.device.fileStore.setFreeSpaceBytes(0);
      await pressButton('Stop and save');
      return app;
    }

    it('attaches the recording on Retry', async () => {
      const app = await failSave();
      expect(screen.getByText(/out of storage.*Your recording is still here/)).toBeOnTheScreen();

      app.device.fileStore.setFreeSpaceBytes();
      await pressButton('Retry');

      expect(getScrubber()).toHaveAccessibilityValue({ text: '0:00 of 0:06' });
    });

    it('asks before a swipe discards the recording', async () => {
      await failSave();

      await swipeSheetDown('nativeDismissCancelled');

      expect(screen.getByText('Discard this recording?')).toBeOnTheScreen();
    });
  });

  it('links to Settings when the microphone is refused', async () => {
    const { device } = await openComposer();
    device.permissions.promptResponse.setValue('denied');

    await startVoiceNote();
    await pressButton('Open Settings');

    expect(device.permissions.settingsOpenCount.getValue()).toBe(1);
  });

  it('offers Record after the microphone was allowed in Settings', async () => {
    const app = await openComposer();
    app.device.permissions.setStatus('microphone', 'denied');
    await pressButton('Voice');
    expect(queryButton('Record')).toBeNull();

    await app.setLifecycleState('background');
    app.device.permissions.setStatus('microphone', 'granted');
    await app.setLifecycleState('active');

    expect(queryButton('Record')).toBeOnTheScreen();
  });

  it('does not open when the disk is full', async () => {
    const { device } = await openComposer();
    device.fileStore.setFreeSpaceBytes(1_000_000);

    await pressButton('Voice');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(queryButton('Record')).toBeNull();
  });
});

describe('a voice note', () => {
  it('seeks by a tenth for each VoiceOver action', async () => {
    await attachVoiceNote();

    for (const actionName of ['increment', 'increment', 'increment', 'decrement']) {
      await runAndFlush(() =>
        fireEvent(getScrubber(), 'accessibilityAction', { nativeEvent: { actionName } }),
      );
    }

    expect(getScrubber()).toHaveAccessibilityValue({ text: '0:06 of 0:30' });
  });

  it('stops playing when its screen closes', async () => {
    const { device } = await attachVoiceNote();
    await pressButton('Play voice note');
    expect(device.audioPlayer.getPlayingPath()).not.toBeNull();

    await pressButton('Done');

    expect(device.audioPlayer.getPlayingPath()).toBeNull();
  });

  it('is deleted with its file only after a confirmation', async () => {
    const { device } = await attachVoiceNote();
    const listMedia = () => device.fileStore.listDirectory(device.fileStore.mediaDirectory);

    await pressButton('Remove voice note');
    expect(await listMedia()).toHaveLength(1);
    await pressButton('Remove');
    await pressButton('Done');

    expect(await listMedia()).toEqual([]);
  });

  it('cannot be removed after the lock', async () => {
    const app = await attachVoiceNote(BEFORE_LOCK);
    await pressButton('Remove voice note');

    await app.advanceTime({ minutes: 3 });

    expect(queryButton(/^Remove/)).toBeNull();
    expect(queryButton('Play voice note')).toBeOnTheScreen();
  });

  it('leaves the entry intact when its file is missing', async () => {
    const { device, unmount, getStoredEntry } = await attachVoiceNote();
    const [attachment] = (await getStoredEntry())?.attachments ?? [];
    unmount();
    await device.fileStore.deletePath(device.fileStore.mediaDirectory);

    const { services } = await launchApp(device);

    expect(queryButton('Play voice note')).toBeNull();
    expect(await listDayEntries(services.database, '2027-01-10')).toMatchObject([
      { attachments: [attachment] },
    ]);
  });
});
