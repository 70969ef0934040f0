import type { CameraVideoOutput, Recorder } from 'react-native-vision-camera';

import type { CameraRecording } from '../core/platform/Camera';

interface ActiveRecorder {
  recorder: Recorder;
  /** Resolves when the file is closed, which is later than `stopRecording` resolves. */
  outcome: Promise<'finished' | 'failed'>;
}

async function startRecorder(recorder: Recorder): Promise<ActiveRecorder> {
  let settle: (outcome: 'finished' | 'failed') => void;
  const outcome = new Promise<'finished' | 'failed'>((resolve) => {
    settle = resolve;
  });
  await recorder.startRecording(
    () => settle('finished'),
    () => settle('failed'),
  );
  return { recorder, outcome };
}

/** Starts all of `recorders` or none. */
async function startRecorders(recorders: Recorder[]): Promise<ActiveRecorder[]> {
  const starts = recorders.map(startRecorder);
  await Promise.allSettled(starts);
  try {
    return await Promise.all(starts);
  } catch (error) {
    const startedRecorders = recorders.filter((recorder) => recorder.isRecording);
    await Promise.all(startedRecorders.map((recorder) => recorder.cancelRecording()));
    throw error;
  }
}

/** Records every output to its own file. When one recorder ends, the others are stopped. */
export async function startCameraRecording(
  outputs: CameraVideoOutput[],
  maxDurationSec: number,
): Promise<CameraRecording> {
  // A recorder is single-use.
  const recorders = await Promise.all(
    outputs.map((output) => output.createRecorder({ maxDuration: maxDurationSec })),
  );
  const outcomes = (await startRecorders(recorders)).map(({ outcome }) => outcome);

  async function stop(): Promise<void> {
    const runningRecorders = recorders.filter((recorder) => recorder.isRecording);
    await Promise.all(runningRecorders.map((recorder) => recorder.stopRecording()));
  }

  async function waitForResult() {
    await Promise.race(outcomes);
    await stop();
    const wasInterrupted = (await Promise.all(outcomes)).includes('failed');
    // The error callback carries no path, but AVFoundation finalizes the file when a call, the
    // background or a full disk ends the recording.
    return { paths: recorders.map((recorder) => recorder.filePath), wasInterrupted };
  }

  return { result: waitForResult(), stop };
}
