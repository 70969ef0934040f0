import { AppError } from '../src/core/errors';
import type { AudioRecorder, RecordingListener } from '../src/core/platform/AudioRecorder';
import type { CancelTimer, Clock } from '../src/core/platform/Clock';
import { createObservable, type MutableObservable } from '../src/core/util/observable';
import type { DevFileStore } from './fakeFileStore';
import { createSampleAudio, getSampleAmplitude } from './sampleAudio';

export const SAMPLE_INTERVAL_MS = 60;
/** Bounds the file when the clock jumps by hours. */
const MAX_POSITION_MS = 310_000;

export interface FakeAudioRecorder extends AudioRecorder {
  /** While true, `startRecording` rejects, as it does during a call. */
  readonly isMicrophoneBusy: MutableObservable<boolean>;
  /** An incoming call. */
  interruptRecording(): void;
  /** An encoder failure: samples stop and no event is sent. */
  stallRecording(): void;
}

/** Records a synthesized melody of the elapsed length. */
export function createFakeAudioRecorder(clock: Clock, fileStore: DevFileStore): FakeAudioRecorder {
  const isMicrophoneBusy = createObservable(false);
  let recording: { path: string; positionMs: number; listener: RecordingListener } | null = null;
  let cancelTimer: CancelTimer | null = null;
  let recordingCount = 0;

  function scheduleSamples(lastSampleTime = clock.getMonotonicTime()): void {
    cancelTimer = clock.startTimer(() => {
      const sampleCount = Math.floor(
        (clock.getMonotonicTime() - lastSampleTime) / SAMPLE_INTERVAL_MS,
      );
      scheduleSamples(lastSampleTime + sampleCount * SAMPLE_INTERVAL_MS);
      emitSamples(sampleCount);
    }, SAMPLE_INTERVAL_MS);
  }

  function emitSamples(sampleCount: number): void {
    for (let index = 0; index < sampleCount; index++) {
      if (!recording || recording.positionMs >= MAX_POSITION_MS) return;
      recording.positionMs += SAMPLE_INTERVAL_MS;
      const levelDb = 20 * Math.log10(getSampleAmplitude(recording.positionMs));
      recording.listener.onSample({ positionMs: recording.positionMs, levelDb });
    }
  }

  function stopSamples(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  return {
    isMicrophoneBusy,
    async startRecording(listener) {
      if (isMicrophoneBusy.getValue()) {
        throw new AppError('RECORDING_FAILED', 'isMicrophoneBusy is true');
      }
      recordingCount += 1;
      const path = `${fileStore.temporaryDirectory}/recording-${recordingCount}.wav`;
      recording = { path, positionMs: 0, listener };
      scheduleSamples();
      return path;
    },
    async pauseRecording() {
      if (!cancelTimer) throw new AppError('RECORDING_FAILED', 'the recorder is not recording');
      stopSamples();
    },
    resumeRecording: async () => scheduleSamples(),
    async stopRecording() {
      stopSamples();
      if (!recording) return;
      await fileStore.writeBytes(recording.path, createSampleAudio(recording.positionMs));
      recording = null;
    },
    interruptRecording() {
      stopSamples();
      recording?.listener.onInterruption();
    },
    stallRecording: stopSamples,
  };
}
