import { getSampleAudioDurationMs } from '../../../dev/sampleAudio';
import { createEditSession } from '../../../src/core/journal/editSession';
import { findEntry } from '../../../src/core/journal/entryRepository';
import { unlockEntry } from '../../../src/core/journal/unlockEntry';
import { MAX_PEAK_COUNT } from '../../../src/core/voice/peaks';
import { RECENT_PEAK_COUNT } from '../../../src/core/voice/recordingMeter';
import { createVoiceRecording, SAMPLE_TIMEOUT_MS } from '../../../src/core/voice/voiceRecording';
import { flushPromises, registerCleanup } from '../../support/cleanup';
import {
  createBody,
  seedEntry,
  startTestServices,
  type TestOptions,
} from '../../support/testServices';

async function createTestRecording(options?: TestOptions) {
  const services = await startTestServices(options);
  const draft = await services.entries.createDraft();
  const session = createEditSession({ ...services, ...services.device }, draft);
  registerCleanup(session.start());
  return {
    ...services,
    session,
    recording: createVoiceRecording(services, session),
    async advanceSeconds(seconds: number) {
      services.clock.advanceTime({ seconds });
      await flushPromises();
    },
    async getStoredNotes() {
      await flushPromises();
      return (await findEntry(services.database, draft.id))?.attachments ?? [];
    },
    listTemporaryFiles: () =>
      services.device.fileStore.listDirectory(services.device.fileStore.temporaryDirectory),
  };
}

async function recordSeconds(seconds: number, options?: TestOptions) {
  const context = await createTestRecording(options);
  await context.recording.start();
  await context.advanceSeconds(seconds);
  return context;
}

describe('saving', () => {
  it('attaches a voice note with its duration', async () => {
    const { recording, getStoredNotes } = await recordSeconds(12);

    await recording.save();

    expect(await getStoredNotes()).toMatchObject([{ kind: 'voice', durationSec: 12 }]);
  });

  it('moves the file into the media directory under a relative localPath', async () => {
    const { recording, device, getStoredNotes, listTemporaryFiles } = await recordSeconds(12);

    await recording.save();

    const [note] = await getStoredNotes();
    const bytes = await device.fileStore.readBytes(
      `${device.fileStore.mediaDirectory}/${note?.localPath}`,
    );
    expect(getSampleAudioDurationMs(bytes)).toBe(12_000);
    expect(await listTemporaryFiles()).toEqual([]);
  });

  it('attaches once when save is called twice', async () => {
    const { recording, getStoredNotes } = await recordSeconds(3);

    await Promise.all([recording.save(), recording.save()]);

    expect(await getStoredNotes()).toHaveLength(1);
  });

  it('excludes a pause from the duration', async () => {
    const { recording, advanceSeconds, getStoredNotes } = await recordSeconds(3);

    await recording.pause();
    await advanceSeconds(60);
    await recording.resume();
    await advanceSeconds(6);
    await recording.save();

    expect(await getStoredNotes()).toMatchObject([{ durationSec: 9 }]);
  });

  it('attaches nothing when no audio was captured', async () => {
    const { recording, getStoredNotes } = await recordSeconds(0);

    await recording.save();

    expect(await getStoredNotes()).toEqual([]);
    expect(recording.getValue()).toEqual({ status: 'idle' });
  });

  it('deletes the file on discard', async () => {
    const { recording, getStoredNotes, listTemporaryFiles } = await recordSeconds(3);

    await recording.discard();

    expect(await getStoredNotes()).toEqual([]);
    expect(await listTemporaryFiles()).toEqual([]);
  });
});

describe('a five-minute recording', () => {
  it('stops itself at 5:00', async () => {
    const { recording, getStoredNotes } = await recordSeconds(303);

    expect(recording.getValue()).toEqual({ status: 'saved', stopReason: 'maxDuration' });
    expect(await getStoredNotes()).toMatchObject([{ durationSec: 300 }]);
  });

  it('stores at most 200 peaks in 0..1', async () => {
    const { getStoredNotes } = await recordSeconds(300);

    const waveform = (await getStoredNotes())[0]?.waveform ?? [];
    expect(waveform.length).toBeGreaterThan(MAX_PEAK_COUNT / 2);
    expect(waveform.length).toBeLessThanOrEqual(MAX_PEAK_COUNT);
    expect(waveform.filter((peak) => peak < 0 || peak > 1)).toEqual([]);
  });

  it('holds a constant number of live peaks', async () => {
    const { recording, advanceSeconds } = await recordSeconds(0);
    const peakCounts = new Set<number>();
    recording.meter.subscribe(({ recentPeaks }) => peakCounts.add(recentPeaks.length));

    await advanceSeconds(300);

    expect([...peakCounts]).toEqual([RECENT_PEAK_COUNT]);
  });
});

describe('the lock', () => {
  const options = { now: '2027-01-10T19:58:00Z' };

  it('stops a recording started at 19:58 and attaches a 120-second note', async () => {
    const { recording, getStoredNotes } = await recordSeconds(120, options);

    expect(await getStoredNotes()).toMatchObject([{ durationSec: 120 }]);
    expect(recording.getValue()).toEqual({ status: 'saved', stopReason: 'lock' });
  });

  it('stamps the last save before lockAt', async () => {
    const { session } = await recordSeconds(120, options);

    const { entry } = session.getValue();
    expect(entry.attachments).toHaveLength(1);
    expect(entry.updatedAt).toBeLessThan(entry.lockAt);
  });

  it('attaches a paused recording', async () => {
    const { recording, advanceSeconds, getStoredNotes } = await recordSeconds(6, options);

    await recording.pause();
    await advanceSeconds(600);

    expect(await getStoredNotes()).toMatchObject([{ durationSec: 6 }]);
  });

  it('keeps the recording of an entry whose text was emptied', async () => {
    const { session, database, advanceSeconds } = await recordSeconds(6, options);
    session.setBody(createBody('first'));
    await session.save();
    session.setBody([]);

    await advanceSeconds(114);

    expect(await findEntry(database, session.getValue().entry.id)).toMatchObject({
      deleted: false,
      attachments: [{ kind: 'voice' }],
    });
  });

  it('attaches a recording when an unlock expires', async () => {
    const services = await startTestServices();
    const { id } = await seedEntry(services, '2027-01-08T12:00:00Z');
    const entry = await services.database.runTransaction((transaction) =>
      unlockEntry(transaction, id, services.time.getNow()),
    );
    services.clock.advanceTime({ hours: 23, minutes: 59 });
    const session = createEditSession({ ...services, ...services.device }, entry);
    registerCleanup(session.start());
    await createVoiceRecording(services, session).start();

    services.clock.advanceTime({ minutes: 1 });
    await flushPromises();

    expect((await findEntry(services.database, id))?.attachments).toMatchObject([
      { durationSec: 60 },
    ]);
  });

  it('refuses a recording that starts after it', async () => {
    const { recording, advanceSeconds } = await createTestRecording(options);
    await advanceSeconds(125);

    await recording.start();

    expect(recording.getValue()).toEqual({ status: 'startFailed', errorCode: 'ENTRY_LOCKED' });
  });
});

describe('an interruption', () => {
  it('by a call keeps what was recorded', async () => {
    const { device, getStoredNotes } = await recordSeconds(6);

    device.audioRecorder.interruptRecording();

    expect(await getStoredNotes()).toMatchObject([{ durationSec: 6 }]);
  });

  it('by a call during a pause saves, since resuming could overwrite the file', async () => {
    const { recording, device } = await recordSeconds(6);
    await recording.pause();

    device.audioRecorder.interruptRecording();
    await flushPromises();

    expect(recording.getValue()).toEqual({ status: 'saved', stopReason: 'interruption' });
  });

  it('by backgrounding keeps what was recorded', async () => {
    const { device, getStoredNotes } = await recordSeconds(6);

    device.appLifecycle.setValue('background');

    expect(await getStoredNotes()).toMatchObject([{ durationSec: 6 }]);
  });

  it('does not include the inactive state, such as Control Center', async () => {
    const { recording, device } = await recordSeconds(6);

    device.appLifecycle.setValue('inactive');
    await flushPromises();

    expect(recording.getValue().status).toBe('recording');
  });

  it('is detected when the samples stop', async () => {
    const { device, clock, getStoredNotes } = await recordSeconds(6);

    device.audioRecorder.stallRecording();
    clock.advanceTime(SAMPLE_TIMEOUT_MS);

    expect(await getStoredNotes()).toMatchObject([{ durationSec: 6 }]);
  });

  it('is detected when the recorder refuses to pause', async () => {
    const { recording, device, getStoredNotes } = await recordSeconds(6);

    device.audioRecorder.stallRecording();
    await recording.pause();

    expect(await getStoredNotes()).toMatchObject([{ durationSec: 6 }]);
  });

  it('by another user of the audio session keeps what was recorded', async () => {
    const { playback, getStoredNotes } = await recordSeconds(6);

    await playback.claimPlayback(() => undefined);

    expect(await getStoredNotes()).toMatchObject([{ durationSec: 6 }]);
  });
});

describe('a failure', () => {
  it('to start can be retried', async () => {
    const { recording, device } = await createTestRecording();
    device.audioRecorder.isMicrophoneBusy.setValue(true);
    await recording.start();
    expect(recording.getValue()).toEqual({ status: 'startFailed', errorCode: 'RECORDING_FAILED' });

    device.audioRecorder.isMicrophoneBusy.setValue(false);
    await recording.start();

    expect(recording.getValue().status).toBe('recording');
  });

  it('to store the file keeps it for a retry', async () => {
    const { recording, device, getStoredNotes } = await recordSeconds(6);
    device.sqlite.setFailurePattern(/unreferenced_files/);
    await recording.save();
    expect(recording.getValue().status).toBe('saveFailed');

    device.sqlite.setFailurePattern(null);
    await recording.save();

    expect(await getStoredNotes()).toMatchObject([{ durationSec: 6 }]);
  });

  it('to save can still be retried after the lock', async () => {
    const { recording, device, advanceSeconds, getStoredNotes } = await recordSeconds(6, {
      now: '2027-01-10T19:58:00Z',
    });
    device.fileStore.setFreeSpaceBytes(0);
    await recording.save();
    await advanceSeconds(600);

    device.fileStore.setFreeSpaceBytes();
    await recording.save();

    expect(await getStoredNotes()).toMatchObject([{ durationSec: 6 }]);
  });

  it('to write the entry is retried by the session', async () => {
    const { recording, device, advanceSeconds, getStoredNotes } = await recordSeconds(6);
    device.sqlite.setFailurePattern(/INTO attachment_files/);
    await recording.save();
    expect(await getStoredNotes()).toEqual([]);

    device.sqlite.setFailurePattern(null);
    await advanceSeconds(2);

    expect(await getStoredNotes()).toHaveLength(1);
  });
});
