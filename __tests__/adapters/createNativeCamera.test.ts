import { VisionCamera } from 'react-native-vision-camera';

import { cameraPreviewOutputs } from '../../src/adapters/cameraPreviewOutputs';
import { createNativeCamera } from '../../src/adapters/createNativeCamera';
import NativeInksetAudio from '../../src/adapters/specs/NativeInksetAudio';
import { flushPromises } from '../support/cleanup';
import { createVisionCameraMock } from '../support/visionCameraMock';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {},
  CommonDynamicRanges: { ANY_SDR: { bitDepth: 'sdr-8-bit' } },
  CommonResolutions: { HD_16_9: { width: 720, height: 1280 } },
}));
jest.mock('../../src/adapters/specs/NativeInksetAudio', () => ({
  setIdleTimerDisabled: jest.fn(),
}));

const camera = createNativeCamera();
let library: ReturnType<typeof createVisionCameraMock>;

beforeEach(() => {
  library = createVisionCameraMock();
  Object.assign(VisionCamera, library.factory);
});

describe('supportsSplit', () => {
  it('is true when a combination has a front and a back camera', async () => {
    expect(await camera.supportsSplit()).toBe(true);
  });

  it('is false without multi-camera sessions', async () => {
    Object.assign(VisionCamera, { supportsMultiCamSessions: false });

    expect(await camera.supportsSplit()).toBe(false);
  });

  it('is false when only back cameras can be combined', async () => {
    library.deviceCombinations.pop();

    expect(await camera.supportsSplit()).toBe(false);
  });
});

describe('openSession', () => {
  it('uses a single-camera session for one position', async () => {
    await camera.openSession(['back']);

    expect(library.factory.createCameraSession).toHaveBeenCalledWith(false);
    expect(library.getConnections()).toMatchObject([{ input: 'back' }]);
  });

  it('connects the devices of one supported combination for Split', async () => {
    await camera.openSession(['back', 'front']);

    expect(library.factory.createCameraSession).toHaveBeenCalledWith(true);
    expect(library.getConnections()).toMatchObject([
      { input: { id: 'pair-back' } },
      { input: { id: 'pair-front' } },
    ]);
  });

  it('enables audio on the first output only', async () => {
    await camera.openSession(['front', 'back']);

    expect(library.videoOutputs.map(({ options }) => options.enableAudio)).toEqual([true, false]);
  });

  it('requests 8-bit 720p at 30 fps', async () => {
    await camera.openSession(['front']);

    const [output] = library.videoOutputs;
    expect(output!.options.targetResolution).toEqual({ width: 720, height: 1280 });
    expect(library.getConnections()[0]!.constraints).toEqual([
      { resolutionBias: output },
      { fps: 30 },
      { videoDynamicRange: { bitDepth: 'sdr-8-bit' } },
    ]);
  });

  it('mirrors the preview and the file of the front camera only', async () => {
    await camera.openSession(['front', 'back']);

    const modes = library
      .getConnections()
      .map(({ outputs }) => outputs.map(({ mirrorMode }) => mirrorMode));
    expect(modes).toEqual([
      ['on', 'on'],
      ['off', 'off'],
    ]);
  });

  it('gives each feed the preview output of its own camera', async () => {
    const { feeds } = await camera.openSession(['front', 'back']);

    expect(cameraPreviewOutputs.get(feeds[1]!)).toBe(
      library.getConnections()[1]!.outputs[0]!.output,
    );
  });

  it('follows the interruption and error events', async () => {
    const { status } = await camera.openSession(['front']);
    const listener = jest.fn();
    status.subscribe(listener);

    library.emit('interruptionStarted');
    library.emit('interruptionEnded');
    library.emit('error');

    expect(listener.mock.calls.flat()).toEqual(['interrupted', 'running', 'failed']);
  });

  it('releases the inputs, the listeners and Auto-Lock on close', async () => {
    const session = await camera.openSession(['front']);

    await session.close();

    expect(library.getConnections()).toEqual([]);
    expect(library.listeners.size).toBe(0);
    expect(NativeInksetAudio.setIdleTimerDisabled).toHaveBeenLastCalledWith(false);
  });

  it('cleans up and rejects with CAMERA_UNAVAILABLE when configure throws', async () => {
    library.session.configure.mockRejectedValueOnce(new Error('Audio Permission not yet granted!'));

    await expect(camera.openSession(['front'])).rejects.toMatchObject({
      code: 'CAMERA_UNAVAILABLE',
    });
    expect(library.listeners.size).toBe(0);
  });
});

describe('startRecording', () => {
  async function startSplitRecording() {
    const session = await camera.openSession(['front', 'back']);
    return session.startRecording(60);
  }

  it('creates a recorder per take, with its limit in seconds', async () => {
    const session = await camera.openSession(['front']);

    await session.startRecording(60);
    library.recorders[0]!.finish();
    await session.startRecording(60);

    expect(library.recorders.map(({ settings }) => settings.maxDuration)).toEqual([60, 60]);
  });

  it('records in the orientation of the interface', async () => {
    const session = await camera.openSession(['front']);
    library.orientationManager.currentOrientation = 'left';

    await session.startRecording(60);

    expect(library.videoOutputs[0]!.outputOrientation).toBe('left');
  });

  it('rejects while the session is interrupted', async () => {
    const session = await camera.openSession(['front']);
    library.emit('interruptionStarted');

    await expect(session.startRecording(60)).rejects.toMatchObject({ code: 'CAMERA_UNAVAILABLE' });
  });

  it('waits for every finished callback, not for stopRecording', async () => {
    const recording = await startSplitRecording();
    const onResult = jest.fn();
    recording.result.then(onResult);

    await recording.stop();
    library.recorders[0]!.finish();
    await flushPromises();
    expect(onResult).not.toHaveBeenCalled();

    library.recorders[1]!.finish();
    expect(await recording.result).toEqual({
      paths: ['/tmp/0.mov', '/tmp/1.mov'],
      wasInterrupted: false,
    });
  });

  it('stops the other recorder when one ends', async () => {
    await startSplitRecording();

    library.recorders[0]!.finish();
    await flushPromises();

    expect(library.recorders[1]!.stopRecording).toHaveBeenCalled();
  });

  it('salvages the files when an error arrives without a path', async () => {
    const recording = await startSplitRecording();

    library.recorders.forEach((recorder) => recorder.fail());

    expect(await recording.result).toEqual({
      paths: ['/tmp/0.mov', '/tmp/1.mov'],
      wasInterrupted: true,
    });
  });

  it('cancels the recorder that started when the other cannot', async () => {
    library.failingRecorderIndexes.add(0);

    await expect(startSplitRecording()).rejects.toMatchObject({ code: 'CAMERA_UNAVAILABLE' });
    expect(library.recorders[1]!.cancelRecording).toHaveBeenCalled();
  });
});
