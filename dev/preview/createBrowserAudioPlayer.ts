import { AppError } from '../../src/core/errors';
import type { AudioPlayer } from '../../src/core/platform/AudioPlayer';
import type { FileStore } from '../../src/core/platform/FileStore';

/** `timeupdate` fires only four times a second. */
const PROGRESS_INTERVAL_MS = 60;

export function createBrowserAudioPlayer(fileStore: FileStore): AudioPlayer {
  // In the document, so that the Chromium tests can read what is playing.
  const audio = document.body.appendChild(document.createElement('audio'));
  let progressTimer: number | undefined;

  return {
    async startPlayback(path, positionMs, { onProgress, onFinish }) {
      audio.src = await fileStore.getFileUri(path);
      audio.currentTime = positionMs / 1000;
      try {
        await audio.play();
      } catch (error) {
        throw new AppError('PLAYBACK_FAILED', `play failed for ${path}`, { cause: error });
      }
      progressTimer = window.setInterval(
        () => onProgress(audio.currentTime * 1000),
        PROGRESS_INTERVAL_MS,
      );
      audio.onended = onFinish;
    },
    async seekPlayback(positionMs) {
      audio.currentTime = positionMs / 1000;
    },
    async stopPlayback() {
      window.clearInterval(progressTimer);
      audio.onended = null;
      audio.pause();
    },
  };
}
