import { createSound } from 'react-native-nitro-sound';

import type { AudioPlayer } from '../core/platform/AudioPlayer';
import { runSoundOperation } from './runSoundOperation';
import NativeInksetAudio from './specs/NativeInksetAudio';

export function createNativeAudioPlayer(): AudioPlayer {
  const sound = createSound();

  function seekPlayback(positionMs: number): Promise<void> {
    return runSoundOperation('PLAYBACK_FAILED', 'seekToPlayer', () =>
      sound.seekToPlayer(positionMs),
    );
  }

  return {
    async startPlayback(path, positionMs, { onProgress, onEnd }) {
      // The library's timer stops for good if its first tick finds no listener.
      sound.addPlayBackListener(({ currentPosition, duration }) => {
        // An interruption also reports `duration` as the position, which would hide the real one.
        if (currentPosition < duration) onProgress(currentPosition);
      });
      sound.addPlaybackEndListener(() => onEnd());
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
