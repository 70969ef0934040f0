import { MINUTE_MS, SECOND_MS, type Timestamp } from '../../models/Time';
import { addAttachment, assertCanCapture } from '../attachments/attachmentEdits';
import type { CoreServices } from '../coreServices';
import { type ErrorCode, getErrorCode } from '../errors';
import type { EditSession } from '../journal/editSession';
import { getFileExtension } from '../media/mediaProcessing';
import type { MeteringSample } from '../platform/AudioRecorder';
import type { CancelTimer } from '../platform/Clock';
import { combineSubscriptions, type Unsubscribe } from '../util/emitter';
import { createObservable, type Observable } from '../util/observable';
import { createTaskQueue } from '../util/taskQueue';
import { createRecordingMeter, type MeterReading } from './recordingMeter';
import { createVoiceMedia } from './voiceMedia';

export const MAX_RECORDING_DURATION_MS = 5 * MINUTE_MS;
/** Twice the size of five minutes at 128 kbps. */
export const RECORDING_REQUIRED_BYTES = 10_000_000;
/** The recorder reports no failure; its samples just stop. They also pause during a scroll. */
export const SAMPLE_TIMEOUT_MS = 5 * SECOND_MS;

export type StopReason = 'user' | 'maxDuration' | 'lock' | 'interruption';

export type RecordingState =
  | { status: 'idle' | 'starting' | 'recording' | 'paused' | 'saving' | 'discarded' }
  | { status: 'startFailed' | 'saveFailed'; errorCode: ErrorCode }
  | { status: 'saved'; stopReason: StopReason };

export type RecordingStatus = RecordingState['status'];

/**
 * Records one voice note into an entry. Every way of ending except `discard` attaches what was
 * recorded. Methods run in call order, ignore a state that they do not apply to, and report
 * failures through the state.
 */
export interface VoiceRecording extends Observable<RecordingState> {
  /** Separate from the state, because it changes on every sample. */
  readonly meter: Observable<MeterReading>;
  start(): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Stops and attaches the recording. After 'saveFailed', retries. */
  save(): Promise<void>;
  discard(): Promise<void>;
}

interface Capture {
  startedAt: Timestamp;
  temporaryPath: string;
  /** Set once the file is in the media directory, so that a retry does not move it again. */
  localPath?: string;
}

export function createVoiceRecording(
  { dependencies, media, playback, time }: CoreServices,
  session: EditSession,
): VoiceRecording {
  const { appLifecycle, audioRecorder, clock, fileStore } = dependencies;
  const { getValue, setValue, subscribe } = createObservable<RecordingState>({ status: 'idle' });
  const { runTask } = createTaskQueue();
  const meter = createRecordingMeter();
  let capture: Capture;
  let stopObserving: Unsubscribe | undefined;
  let cancelSampleTimeout: CancelTimer | undefined;

  function runInStatus(statuses: RecordingStatus[], task: () => Promise<void>): Promise<void> {
    return runTask(async () => {
      if (statuses.includes(getValue().status)) await task();
    });
  }

  function requestStop(stopReason: StopReason): Promise<void> {
    return runInStatus(['recording', 'paused'], () => stopAndAttach(stopReason));
  }

  function restartSampleTimeout(): void {
    cancelSampleTimeout?.();
    cancelSampleTimeout = clock.startTimer(() => requestStop('interruption'), SAMPLE_TIMEOUT_MS);
  }

  function handleSample(sample: MeteringSample): void {
    if (getValue().status !== 'recording') return;
    meter.addSample(sample);
    restartSampleTimeout();
    if (sample.positionMs >= MAX_RECORDING_DURATION_MS) requestStop('maxDuration');
  }

  async function startCapture(): Promise<void> {
    setValue({ status: 'starting' });
    const startedAt = time.getNow();
    stopObserving = combineSubscriptions(
      session.subscribe(({ isLocked }) => isLocked && requestStop('lock')),
      appLifecycle.subscribe((state) => state === 'background' && requestStop('interruption')),
    );
    try {
      await assertCanCapture(session, fileStore, RECORDING_REQUIRED_BYTES);
      const releasePlayback = await playback.claimPlayback(() => requestStop('interruption'));
      stopObserving = combineSubscriptions(stopObserving, releasePlayback);
      const temporaryPath = await audioRecorder.startRecording({
        onSample: handleSample,
        onInterruption: () => requestStop('interruption'),
      });
      capture = { startedAt, temporaryPath };
      setValue({ status: 'recording' });
      restartSampleTimeout();
    } catch (error) {
      stopObserving();
      setValue({ status: 'startFailed', errorCode: getErrorCode(error) });
    }
  }

  async function pauseCapture(): Promise<void> {
    await audioRecorder.pauseRecording();
    cancelSampleTimeout?.();
    setValue({ status: 'paused' });
  }

  async function resumeCapture(): Promise<void> {
    await audioRecorder.resumeRecording();
    restartSampleTimeout();
    setValue({ status: 'recording' });
  }

  /** The recorder refuses to pause or resume once it has been interrupted. */
  function saveAfterRefusal(): Promise<void> {
    return stopAndAttach('interruption');
  }

  async function stopCapture(getFinalState: () => Promise<RecordingState>): Promise<void> {
    setValue({ status: 'saving' });
    cancelSampleTimeout?.();
    try {
      await audioRecorder.stopRecording();
      setValue(await getFinalState());
    } catch (error) {
      setValue({ status: 'saveFailed', errorCode: getErrorCode(error) });
    } finally {
      stopObserving?.();
    }
  }

  function stopAndAttach(stopReason: StopReason): Promise<void> {
    return stopCapture(async () => {
      const durationMs = Math.min(meter.getValue().positionMs, MAX_RECORDING_DURATION_MS);
      if (durationMs === 0) {
        await fileStore.deletePath(capture.temporaryPath);
        return stopReason === 'interruption'
          ? { status: 'startFailed', errorCode: 'RECORDING_FAILED' }
          : { status: 'idle' };
      }
      const { temporaryPath, startedAt } = capture;
      capture.localPath ??= await media.storeFile(temporaryPath, getFileExtension(temporaryPath));
      const voiceMedia = createVoiceMedia({
        localPath: capture.localPath,
        durationSec: Math.ceil(durationMs / 100) / 10,
        waveform: meter.getWaveform(),
      });
      await addAttachment(session, voiceMedia, startedAt);
      return { status: 'saved', stopReason };
    });
  }

  function stopAndDelete(): Promise<void> {
    return stopCapture(async () => {
      await fileStore.deletePath(capture.temporaryPath);
      return { status: 'discarded' };
    });
  }

  return {
    getValue,
    subscribe,
    meter,
    start: () => runInStatus(['idle', 'startFailed'], startCapture),
    pause: () => runInStatus(['recording'], () => pauseCapture().catch(saveAfterRefusal)),
    resume: () => runInStatus(['paused'], () => resumeCapture().catch(saveAfterRefusal)),
    save: () => runInStatus(['recording', 'paused', 'saveFailed'], () => stopAndAttach('user')),
    discard: () => runInStatus(['recording', 'paused', 'saveFailed'], stopAndDelete),
  };
}
