import type { Attachment } from '../../models/Attachment';
import { SECOND_MS } from '../../models/Time';
import type { CoreServices } from '../coreServices';
import { type ErrorCode, getErrorCode } from '../errors';
import { combineSubscriptions, type Unsubscribe } from '../util/emitter';
import { createObservableState, type Observable } from '../util/observable';
import { createTaskQueue } from '../util/taskQueue';

export interface PlaybackState {
  isPlaying: boolean;
  positionMs: number;
  /** Why the last attempt to play failed. */
  errorCode: ErrorCode | null;
}

/** Plays one voice note. Methods report failures through the state. */
export interface VoicePlayback extends Observable<PlaybackState> {
  readonly durationMs: number;
  play(): Promise<void>;
  pause(): Promise<void>;
  /** Clamps `positionMs` to the duration. */
  seek(positionMs: number): Promise<void>;
}

export function createVoicePlayback(
  { dependencies, media, playback }: CoreServices,
  { localPath, durationSec }: Pick<Attachment, 'localPath' | 'durationSec'>,
): VoicePlayback {
  const { appLifecycle, audioPlayer } = dependencies;
  const { getValue, updateState, subscribe } = createObservableState<PlaybackState>({
    isPlaying: false,
    positionMs: 0,
    errorCode: null,
  });
  const { runTask } = createTaskQueue();
  const durationMs = (durationSec ?? 0) * SECOND_MS;
  let stopObserving: Unsubscribe | undefined;

  async function runCommand(command: () => Promise<void>): Promise<void> {
    try {
      await runTask(command);
    } catch (error) {
      updateState({ errorCode: getErrorCode(error) });
      await pause();
    }
  }

  async function play(): Promise<void> {
    // Outside the queue, because the claim can wait for this note's own `pause`.
    const releasePlayback = await playback.claimPlayback(pause);
    stopObserving = combineSubscriptions(
      releasePlayback,
      appLifecycle.subscribe((state) => state === 'background' && pause()),
    );
    const startMs = getValue().positionMs < durationMs ? getValue().positionMs : 0;
    updateState({ isPlaying: true, positionMs: startMs, errorCode: null });
    await runCommand(() =>
      audioPlayer.startPlayback(media.getAbsolutePath(localPath), startMs, {
        onProgress: (positionMs) => getValue().isPlaying && updateState({ positionMs }),
        onFinish: finish,
        onInterruption: pause,
      }),
    );
  }

  /** Resolves once the player is idle, also when an earlier call is still stopping it. */
  async function pause(): Promise<void> {
    if (!getValue().isPlaying) return runTask(async () => undefined);
    const stopObservingThisPlayback = stopObserving;
    updateState({ isPlaying: false });
    await runCommand(() => audioPlayer.stopPlayback());
    stopObservingThisPlayback?.();
  }

  function finish(): Promise<void> {
    updateState({ positionMs: 0 });
    return pause();
  }

  async function seek(requestedMs: number): Promise<void> {
    const positionMs = Math.min(Math.max(requestedMs, 0), durationMs);
    updateState({ positionMs });
    if (!getValue().isPlaying) return;
    await (positionMs < durationMs
      ? runCommand(() => audioPlayer.seekPlayback(positionMs))
      : finish());
  }

  return { getValue, subscribe, durationMs, play, pause, seek };
}
