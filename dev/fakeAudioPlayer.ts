import { AppError } from '../src/core/errors';
import type { AudioPlayer, PlaybackListener } from '../src/core/platform/AudioPlayer';
import type { CancelTimer, Clock } from '../src/core/platform/Clock';
import type { DevFileStore } from './fakeFileStore';
import { getSampleAudioDurationMs } from './sampleAudio';

const PROGRESS_INTERVAL_MS = 60;

export interface FakeAudioPlayer extends AudioPlayer {
  getPlayingPath(): string | null;
  /** An incoming call. */
  interruptPlayback(): void;
}

/** Plays silently on `clock`, for as long as the file lasts. */
export function createFakeAudioPlayer(clock: Clock, fileStore: DevFileStore): FakeAudioPlayer {
  let playback: { path: string; durationMs: number; listener: PlaybackListener } | null = null;
  let startTime = 0;
  let cancelTimer: CancelTimer | undefined;

  async function seekPlayback(positionMs: number): Promise<void> {
    if (!playback) throw new AppError('PLAYBACK_FAILED', 'nothing is playing');
    startTime = clock.getMonotonicTime() - positionMs;
  }

  function reportProgress(): void {
    if (!playback) return;
    const positionMs = clock.getMonotonicTime() - startTime;
    if (positionMs >= playback.durationMs) return playback.listener.onFinish();
    cancelTimer = clock.startTimer(reportProgress, PROGRESS_INTERVAL_MS);
    playback.listener.onProgress(positionMs);
  }

  return {
    async startPlayback(path, positionMs, listener) {
      if (playback) throw new Error(`${path} was started while ${playback.path} is playing`);
      if (!(await fileStore.getFileInfo(path))) {
        throw new AppError('PLAYBACK_FAILED', `no file at path ${path}`);
      }
      const durationMs = getSampleAudioDurationMs(await fileStore.readBytes(path));
      playback = { path, durationMs, listener };
      await seekPlayback(positionMs);
      reportProgress();
    },
    seekPlayback,
    async stopPlayback() {
      cancelTimer?.();
      playback = null;
    },
    getPlayingPath: () => playback?.path ?? null,
    interruptPlayback() {
      cancelTimer?.();
      playback?.listener.onInterruption();
    },
  };
}
