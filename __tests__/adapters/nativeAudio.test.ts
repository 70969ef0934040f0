import { createNativeAudioPlayer } from '../../src/adapters/createNativeAudioPlayer';
import { createNativeAudioRecorder } from '../../src/adapters/createNativeAudioRecorder';
import NativeInksetAudio from '../../src/adapters/specs/NativeInksetAudio';

const mockSound = {
  startRecorder: jest.fn(),
  pauseRecorder: jest.fn(),
  resumeRecorder: jest.fn(),
  stopRecorder: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startPlayer: jest.fn(),
  seekToPlayer: jest.fn(),
  stopPlayer: jest.fn(),
  addPlayBackListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
};

jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));
jest.mock('../../src/adapters/specs/NativeInksetAudio', () => ({
  setIdleTimerDisabled: jest.fn(),
  onInterruption: jest.fn(),
}));

const nativeAudio = jest.mocked(NativeInksetAudio);

beforeEach(() => jest.resetAllMocks());

describe('recorder', () => {
  const listener = { onSample: jest.fn(), onInterruption: jest.fn() };
  const recorder = createNativeAudioRecorder('/tmp');

  it('records metered AAC to a plain path, with no numeric option', async () => {
    const path = await recorder.startRecording(listener);

    expect(path).toMatch(/^\/tmp\/[\da-f-]{36}\.m4a$/);
    expect(mockSound.startRecorder).toHaveBeenCalledWith(path, { AudioQuality: 'medium' }, true);
  });

  it('forwards the position in milliseconds and the level in dBFS', async () => {
    await recorder.startRecording(listener);
    const [onRecordBack] = mockSound.addRecordBackListener.mock.lastCall;

    onRecordBack({ currentPosition: 1260, currentMetering: -23 });

    expect(listener.onSample).toHaveBeenCalledWith({ positionMs: 1260, levelDb: -23 });
  });

  it('forwards an audio session interruption', async () => {
    await recorder.startRecording(listener);

    nativeAudio.onInterruption.mock.lastCall?.[0]();

    expect(listener.onInterruption).toHaveBeenCalledTimes(1);
  });

  it('disables Auto-Lock from start to stop', async () => {
    await recorder.startRecording(listener);
    await recorder.stopRecording();

    expect(nativeAudio.setIdleTimerDisabled.mock.calls).toEqual([[true], [false]]);
  });

  it('leaves Auto-Lock enabled when the recorder fails to start', async () => {
    mockSound.startRecorder.mockRejectedValue(new Error('Audio session setup failed'));

    await expect(recorder.startRecording(listener)).rejects.toMatchObject({
      code: 'RECORDING_FAILED',
    });
    expect(nativeAudio.setIdleTimerDisabled).not.toHaveBeenCalled();
  });

  it('rejects a pause of an inactive recorder with RECORDING_FAILED', async () => {
    mockSound.pauseRecorder.mockRejectedValue(new Error('Recorder is not recording'));

    await expect(recorder.pauseRecording()).rejects.toMatchObject({ code: 'RECORDING_FAILED' });
  });

  it('does not return the non-path result of stopping a recorder that never started', async () => {
    mockSound.stopRecorder.mockResolvedValue('recorder already stopped');

    expect(await recorder.stopRecording()).toBeUndefined();
  });
});

describe('player', () => {
  const listener = { onProgress: jest.fn(), onFinish: jest.fn(), onInterruption: jest.fn() };
  const player = createNativeAudioPlayer();

  it('seeks in milliseconds, and only after the player has started', async () => {
    const playback = player.startPlayback('/media/a.m4a', 4500, listener);
    expect(mockSound.seekToPlayer).not.toHaveBeenCalled();

    await playback;
    expect(mockSound.seekToPlayer).toHaveBeenCalledWith(4500);
  });

  it('omits the final position that the library reports for an interruption', async () => {
    await player.startPlayback('/media/a.m4a', 0, listener);
    const [onPlayBack] = mockSound.addPlayBackListener.mock.lastCall;

    onPlayBack({ currentPosition: 3000, duration: 10_000 });
    onPlayBack({ currentPosition: 10_000, duration: 10_000 });

    expect(listener.onProgress.mock.calls).toEqual([[3000]]);
  });

  it.each([
    [9900, 'onFinish'],
    [3000, 'onInterruption'],
  ] as const)(
    'reports an end at %i of 10000 ms through %s',
    async (currentPosition, callbackName) => {
      await player.startPlayback('/media/a.m4a', 0, listener);

      mockSound.addPlayBackListener.mock.lastCall[0]({ currentPosition, duration: 10_000 });
      mockSound.addPlaybackEndListener.mock.lastCall[0]({
        currentPosition: 10_000,
        duration: 10_000,
      });

      expect(listener[callbackName]).toHaveBeenCalledTimes(1);
    },
  );

  it('rejects an unreadable file with PLAYBACK_FAILED', async () => {
    mockSound.startPlayer.mockRejectedValue(new Error('Playback error'));

    await expect(player.startPlayback('/media/a.m4a', 0, listener)).rejects.toMatchObject({
      code: 'PLAYBACK_FAILED',
    });
  });

  it('removes the end listener on stop', async () => {
    await player.stopPlayback();

    expect(mockSound.removePlaybackEndListener).toHaveBeenCalledTimes(1);
  });
});
