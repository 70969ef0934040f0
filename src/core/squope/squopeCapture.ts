import type { Timestamp } from '../../models/Time';
import { assertCanCapture } from '../attachments/attachmentEdits';
import type { CoreServices } from '../coreServices';
import { type ErrorCode, getErrorCode } from '../errors';
import type { EditSession } from '../journal/editSession';
import { deleteTemporaryFiles } from '../media/mediaProcessing';
import type { CameraRecording } from '../platform/Camera';
import { combineSubscriptions, type Unsubscribe } from '../util/emitter';
import { createObservable, type Observable } from '../util/observable';
import { createTaskQueue } from '../util/taskQueue';
import type { ExportedSquope } from './exportSquope';
import { createSquopeDraft, type SquopeDraft } from './squopeDraft';
import { createViewfinder, type Viewfinder } from './viewfinder';

/** A minute of 720p footage and its export. */
const SQUOPE_REQUIRED_BYTES = 150_000_000;
/** A shorter press is a tap by someone who does not know to hold. */
const MIN_DURATION_MS = 500;

/** Why a recording is attached without a review, or 'user' after one. */
export type AttachReason = 'user' | 'lock' | 'interruption';

export type CaptureState =
  /** `errorCode` says why the last attempt left no recording. */
  | { status: 'idle'; errorCode: ErrorCode | null }
  | { status: 'starting' | 'exporting' }
  /** `startTime` is on the monotonic clock. */
  | { status: 'recording'; startTime: number }
  | { status: 'review' | 'saving'; video: ExportedSquope }
  /** The recording is kept. */
  | { status: 'failed'; errorCode: ErrorCode }
  | { status: 'attached'; reason: AttachReason }
  | { status: 'cancelled' };

type CaptureStatus = CaptureState['status'];

/**
 * Records one Squope into an entry. Only `retake` and `cancel` delete a recording. Methods run in
 * call order, ignore a state that they do not apply to, and report failures through the state.
 */
export interface SquopeCapture extends Observable<CaptureState> {
  readonly viewfinder: Viewfinder;
  /** In 0..1. Separate from the state, because it changes many times a second. */
  readonly exportProgress: Observable<number>;
  startRecording(): Promise<void>;
  stopRecording(): Promise<void>;
  attach(): Promise<void>;
  retry(): Promise<void>;
  retake(): Promise<void>;
  cancel(): Promise<void>;
  /** Opens the camera. The returned function closes it and attaches any recording. */
  start(): Unsubscribe;
}

export function createSquopeCapture(
  services: Pick<CoreServices, 'dependencies' | 'media' | 'playback' | 'time'>,
  session: EditSession,
): SquopeCapture {
  const { appLifecycle, camera, clock, fileStore } = services.dependencies;
  const state = createObservable<CaptureState>({ status: 'idle', errorCode: null });
  const exportProgress = createObservable(0);
  const viewfinder = createViewfinder(camera, services.playback);
  const { runTask } = createTaskQueue();
  let take: { recording: CameraRecording; startedAt: Timestamp; startTime: number };
  let draft: SquopeDraft | null = null;
  let attachReason: AttachReason | null = null;

  function runInStatus(statuses: CaptureStatus[], task: () => Promise<void>): Promise<void> {
    return runTask(async () => {
      if (!statuses.includes(state.getValue().status)) return;
      try {
        await task();
      } catch (error) {
        state.setValue({ status: 'failed', errorCode: getErrorCode(error) });
      }
    });
  }

  async function beginTake(): Promise<void> {
    const startedAt = services.time.getNow();
    try {
      await assertCanCapture(session, fileStore, SQUOPE_REQUIRED_BYTES);
      const recording = await viewfinder.startRecording();
      take = { recording, startedAt, startTime: clock.getMonotonicTime() };
      state.setValue({ status: 'recording', startTime: take.startTime });
      // The maximum duration and errors end a recording without a call to `stopRecording`.
      recording.result.then(stopRecording, stopRecording);
    } catch (error) {
      state.setValue({ status: 'idle', errorCode: getErrorCode(error) });
    }
  }

  async function stopTake(): Promise<string[]> {
    await take.recording.stop();
    const { paths, wasInterrupted } = await take.recording.result;
    if (wasInterrupted) attachReason ??= 'interruption';
    return paths;
  }

  async function createDraft(): Promise<SquopeDraft> {
    const clipPaths = await stopTake();
    await viewfinder.close();
    return createSquopeDraft(services, session, {
      clipPaths,
      startedAt: take.startedAt,
      onExportProgress: exportProgress.setValue,
    });
  }

  /** Takes the recording as far as it can go without the user: to the review, or into the entry. */
  async function processRecording(): Promise<void> {
    exportProgress.setValue(0);
    const current = state.getValue();
    state.setValue(
      current.status === 'review' ? { ...current, status: 'saving' } : { status: 'exporting' },
    );
    draft ??= await createDraft();
    const video = await draft.exportVideo();
    if (attachReason === null) return state.setValue({ status: 'review', video });
    await draft.attach();
    state.setValue({ status: 'attached', reason: attachReason });
  }

  async function deleteRecording(): Promise<void> {
    await draft?.discard();
    draft = null;
    attachReason = null;
  }

  async function startRecording(): Promise<void> {
    if (state.getValue().status !== 'idle') return;
    state.setValue({ status: 'starting' });
    await runTask(beginTake);
  }

  function stopRecording(): Promise<void> {
    return runInStatus(['recording'], async () => {
      if (clock.getMonotonicTime() - take.startTime >= MIN_DURATION_MS) return processRecording();
      await deleteTemporaryFiles(fileStore, await stopTake());
      attachReason = null;
      state.setValue({ status: 'idle', errorCode: 'SQUOPE_TOO_SHORT' });
    });
  }

  function retry(): Promise<void> {
    return runInStatus(['failed'], processRecording);
  }

  function requestAttach(reason: AttachReason, statuses: CaptureStatus[]): Promise<void> {
    return runInStatus(statuses, () => {
      attachReason ??= reason;
      return processRecording();
    });
  }

  function cancel(statuses: CaptureStatus[]): Promise<void> {
    return runInStatus(statuses, async () => {
      await deleteRecording();
      state.setValue({ status: 'cancelled' });
    });
  }

  function start(): Unsubscribe {
    let wasLocked = false;
    function checkLock(): void {
      if (wasLocked || !session.getValue().isLocked) return;
      wasLocked = true;
      requestAttach('lock', ['recording', 'review', 'failed']);
      cancel(['idle']);
    }

    runTask(viewfinder.open);
    checkLock();
    return combineSubscriptions(
      session.subscribe(checkLock),
      viewfinder.subscribe(({ status }) => {
        const isInterrupted = status === 'interrupted' || status === 'failed';
        if (isInterrupted) requestAttach('interruption', ['recording']);
      }),
      appLifecycle.subscribe((lifecycleState) => {
        if (lifecycleState === 'background') requestAttach('interruption', ['recording']);
        // An export fails in the background.
        if (lifecycleState === 'active') retry();
      }),
      () => {
        requestAttach('interruption', ['recording', 'review', 'failed']);
        runTask(viewfinder.close);
      },
    );
  }

  return {
    getValue: state.getValue,
    subscribe: state.subscribe,
    viewfinder,
    exportProgress,
    startRecording,
    stopRecording,
    attach: () => requestAttach('user', ['review']),
    retry,
    retake: () =>
      runInStatus(['review'], async () => {
        await deleteRecording();
        state.setValue({ status: 'idle', errorCode: null });
        await viewfinder.open();
      }),
    cancel: () => cancel(['idle', 'review', 'failed']),
    start,
  };
}
