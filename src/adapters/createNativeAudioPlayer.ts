import { createSound } from 'react-native-nitro-sound';

import type { AudioPlayer } from '../core/platform/AudioPlayer';
import { runSoundOperation } from './runSoundOperation';
import NativeInksetAudio from './specs/NativeInksetAudio';

/** The library ends playback up to 100 ms early, and reports a position every 60 ms. */
const END_TOLERANCE_MS = 500;

export function createNativeAudioPlayer(): AudioPlayer {
  const sound = createSound();
  let lastPositionMs = 0;

  function seekPlayback(positionMs: number): Promise<void> {
    lastPositionMs = positionMs;
    return runSoundOperation('PLAYBACK_FAILED', 'seekToPlayer', () =>
      sound.seekToPlayer(positionMs),
    );
  }

  return {
    async startPlayback(path, positionMs, { onProgress, onFinish, onInterruption }) {
      lastPositionMs = positionMs;
      // The library's timer stops for good if its first tick finds no listener.
      sound.addPlayBackListener(({ currentPosition, duration }) => {
        // An interruption also reports `duration` as the position, which would hide the real one.
        if (currentPosition >= duration) return;
        lastPositionMs = currentPosition;
        onProgress(currentPosition);
      });
      sound.addPlaybackEndListener(({ duration }) =>
        duration - lastPositionMs < END_TOLERANCE_MS ? onFinish() : onInterruption(),
      );
      await runSoundOperation('PLAYBACK_FAILED', 'startPlayer', () => sound.startPlayer(path));
      NativeInksetAudio.setIdleTimerDisabled(true);
      // seekToPlayer rejects before startPlayer has resolved.
      if (positionMs > 0) await seekPlayback(positionMs);
    },
    seekPlayback,
    stopPlayback() {
      sound.removePlaybackEndListener();
      sound.removePlayBackListener();
      NativeInksetAudio.setIdleTimerDisabled(false);
      return runSoundOperation('PLAYBACK_FAILED', 'stopPlayer', sound.stopPlayer);
    },
  };
}
