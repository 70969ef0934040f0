import { createSampleAudio } from '../../../dev/sampleAudio';
import { createVoicePlayback } from '../../../src/core/voice/voicePlayback';
import { flushPromises } from '../../support/cleanup';
import { createTestServices } from '../../support/testServices';

/** Two ten-second notes. */
async function createTestPlaybacks() {
  const services = await createTestServices();
  async function createPlayback(localPath: string) {
    const path = services.media.getAbsolutePath(localPath);
    await services.device.fileStore.writeBytes(path, createSampleAudio(10_000));
    return createVoicePlayback(services, { localPath, durationSec: 10 });
  }
  return {
    ...services,
    first: await createPlayback('first.wav'),
    second: await createPlayback('second.wav'),
  };
}

it('resumes from the paused position', async () => {
  const { first, clock } = await createTestPlaybacks();
  await first.play();
  clock.advanceTime(3000);
  await first.pause();
  clock.advanceTime(60_000);

  await first.play();
  clock.advanceTime(1000);

  expect(first.getValue()).toMatchObject({ isPlaying: true, positionMs: 4000 });
});

it('returns to the start when it finishes', async () => {
  const { first, clock } = await createTestPlaybacks();
  await first.play();

  clock.advanceTime(10_000);

  expect(first.getValue()).toMatchObject({ isPlaying: false, positionMs: 0 });
});

it('starts from a position that was chosen before playing', async () => {
  const { first, clock } = await createTestPlaybacks();

  await first.seek(7000);
  await first.play();
  clock.advanceTime(1000);

  expect(first.getValue().positionMs).toBe(8000);
});

it('continues from a position that is chosen while playing', async () => {
  const { first, clock } = await createTestPlaybacks();
  await first.play();

  await first.seek(5000);
  clock.advanceTime(1000);

  expect(first.getValue().positionMs).toBe(6000);
});

it.each([
  [-500, 0],
  [99_000, 10_000],
])('clamps a seek to %i ms to %i ms', async (requestedMs, expectedMs) => {
  const { first } = await createTestPlaybacks();

  await first.seek(requestedMs);

  expect(first.getValue().positionMs).toBe(expectedMs);
});

it('pauses one note when another starts', async () => {
  const { first, second, device } = await createTestPlaybacks();
  await first.play();

  await second.play();

  expect(first.getValue().isPlaying).toBe(false);
  expect(device.audioPlayer.getPlayingPath()).toMatch(/second\.wav$/);
});

it('plays only the last note after calls that overlap', async () => {
  const { first, second, device } = await createTestPlaybacks();
  await first.play();

  await Promise.all([first.pause(), first.play(), second.play(), first.play(), second.play()]);

  expect(first.getValue()).toMatchObject({ isPlaying: false, errorCode: null });
  expect(second.getValue()).toMatchObject({ isPlaying: true, errorCode: null });
  expect(device.audioPlayer.getPlayingPath()).toMatch(/second\.wav$/);
});

it('keeps the position when a call interrupts it', async () => {
  const { first, clock, device } = await createTestPlaybacks();
  await first.play();
  clock.advanceTime(3000);

  device.audioPlayer.interruptPlayback();

  expect(first.getValue()).toMatchObject({ isPlaying: false, positionMs: 3000 });
});

it('pauses in the background', async () => {
  const { first, device } = await createTestPlaybacks();
  await first.play();

  device.appLifecycle.setValue('background');
  await flushPromises();

  expect(device.audioPlayer.getPlayingPath()).toBeNull();
});

it('reports a file that cannot be played', async () => {
  const { first, device, media } = await createTestPlaybacks();
  await device.fileStore.deletePath(media.getAbsolutePath('first.wav'));

  await first.play();

  expect(first.getValue()).toMatchObject({ isPlaying: false, errorCode: 'PLAYBACK_FAILED' });
});
