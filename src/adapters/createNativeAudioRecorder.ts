import type { EventSubscription } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import { v4 as createUuid } from 'uuid';

import type { AudioRecorder } from '../core/platform/AudioRecorder';
import { runSoundOperation } from './runSoundOperation';
import NativeInksetAudio from './specs/NativeInksetAudio';

/** AAC, 44.1 kHz, mono, 128 kbps. Numeric options arrive corrupted in release builds. */
const AUDIO_SETTINGS = { AudioQuality: 'medium' } as const;
const SILENT_LEVEL_DB = -160;

export function createNativeAudioRecorder(temporaryDirectory: string): AudioRecorder {
  const sound = createSound();
  let interruptionSubscription: EventSubscription | null = null;

  return {
    async startRecording({ onSample, onInterruption }) {
      const path = `${temporaryDirectory}/${createUuid()}.m4a`;
      await runSoundOperation('RECORDING_FAILED', 'startRecorder', () =>
        sound.startRecorder(path, AUDIO_SETTINGS, true),
      );
      sound.addRecordBackListener(({ currentPosition, currentMetering = SILENT_LEVEL_DB }) =>
        onSample({ positionMs: currentPosition, levelDb: currentMetering }),
      );
      interruptionSubscription = NativeInksetAudio.onInterruption(onInterruption);
      NativeInksetAudio.setIdleTimerDisabled(true);
      return path;
    },
    pauseRecording: () =>
      runSoundOperation('RECORDING_FAILED', 'pauseRecorder', sound.pauseRecorder),
    resumeRecording: () =>
      runSoundOperation('RECORDING_FAILED', 'resumeRecorder', sound.resumeRecorder),
    stopRecording() {
      sound.removeRecordBackListener();
      interruptionSubscription?.remove();
      NativeInksetAudio.setIdleTimerDisabled(false);
      return runSoundOperation('RECORDING_FAILED', 'stopRecorder', sound.stopRecorder);
    },
  };
}
