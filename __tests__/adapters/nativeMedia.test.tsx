import { render, screen } from '@testing-library/react-native';
import Video from 'react-native-video';

import { createNativeMediaProcessor } from '../../src/adapters/createNativeMediaProcessor';
import { NativeVideoPlayer } from '../../src/adapters/NativeVideoPlayer';
import NativeInksetMedia from '../../src/adapters/specs/NativeInksetMedia';
import type { VideoPlayerProps } from '../../src/components/nativeViews/VideoPlayer';

jest.mock('react-native-video', () => jest.fn(() => null));
jest.mock('../../src/adapters/specs/NativeInksetMedia', () => ({
  encodeJpeg: jest.fn(),
  exportVideo: jest.fn(),
  onExportProgress: jest.fn(),
}));

const nativeModule = jest.mocked(NativeInksetMedia);
const removeSubscription = jest.fn();

function createRejection(code: string) {
  return Object.assign(new Error('native failure'), { code });
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.exportVideo.mockResolvedValue();
  nativeModule.onExportProgress.mockReturnValue({ remove: removeSubscription });
});

describe('createNativeMediaProcessor', () => {
  const processor = createNativeMediaProcessor();
  const composition = { renderSize: { width: 720, height: 720 }, durationSec: 5, layers: [] };

  it('passes the composition as JSON', async () => {
    await processor.exportVideo(composition, '/tmp/out.mp4', jest.fn());

    expect(JSON.parse(nativeModule.exportVideo.mock.lastCall![0])).toEqual(composition);
  });

  it('reports the progress of its own export only', async () => {
    const onProgress = jest.fn();
    const operation = processor.exportVideo(composition, '/tmp/out.mp4', onProgress);
    const [emitProgress] = nativeModule.onExportProgress.mock.lastCall!;

    emitProgress({ outputPath: '/tmp/other.mp4', progress: 0.9 });
    emitProgress({ outputPath: '/tmp/out.mp4', progress: 0.3 });
    await operation;

    expect(onProgress.mock.calls).toEqual([[0.3]]);
  });

  it('rejects a failed export with EXPORT_FAILED and stops listening', async () => {
    nativeModule.exportVideo.mockRejectedValue(createRejection('failed'));

    const operation = processor.exportVideo(composition, '/tmp/out.mp4', jest.fn());

    await expect(operation).rejects.toMatchObject({ code: 'EXPORT_FAILED' });
    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['disk_full', 'DISK_FULL'],
    ['file_missing', 'FILE_MISSING'],
    ['failed', 'MEDIA_UNREADABLE'],
  ])('maps the rejection %s to %s', async (nativeCode, code) => {
    nativeModule.encodeJpeg.mockRejectedValue(createRejection(nativeCode));

    await expect(processor.encodeJpeg('/a', '/b', 2048)).rejects.toMatchObject({ code });
  });
});

describe('NativeVideoPlayer', () => {
  function renderPlayer(overrides: Partial<VideoPlayerProps> = {}) {
    const props = {
      uri: 'file:///media/a.mp4',
      isPaused: false,
      isLooping: false,
      onProgress: jest.fn(),
      onEnd: jest.fn(),
      onError: jest.fn(),
      ...overrides,
    };
    render(<NativeVideoPlayer {...props} />);
    return { props, getVideoProps: () => jest.mocked(Video).mock.lastCall![0] };
  }

  it('plays sound with the silent switch on', () => {
    const { getVideoProps } = renderPlayer();

    expect(getVideoProps().ignoreSilentSwitch).toBe('ignore');
  });

  it('keeps the source over a render, because a new one reloads the video', () => {
    const { props, getVideoProps } = renderPlayer();
    const { source } = getVideoProps();

    screen.rerender(<NativeVideoPlayer {...props} isPaused />);

    expect(getVideoProps().source).toBe(source);
  });

  it('does not report the end of a repetition', () => {
    const { props, getVideoProps } = renderPlayer({ isLooping: true });

    getVideoProps().onEnd?.();

    expect(props.onEnd).not.toHaveBeenCalled();
  });
});
