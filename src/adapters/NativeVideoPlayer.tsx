import { type ReactElement, useMemo } from 'react';
import Video from 'react-native-video';

import type { VideoPlayerProps } from '../components/nativeViews/VideoPlayer';

const PROGRESS_INTERVAL_MS = 100;

export function NativeVideoPlayer({
  uri,
  isPaused,
  isLooping,
  onProgress,
  onEnd,
  onError,
  style,
}: VideoPlayerProps): ReactElement {
  const source = useMemo(() => ({ uri }), [uri]);

  return (
    <Video
      source={source}
      paused={isPaused}
      repeat={isLooping}
      resizeMode="cover"
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      // The library also reports the end of each repetition.
      onEnd={isLooping ? undefined : onEnd}
      onError={({ error }) => onError(new Error(`Cannot play ${uri}`, { cause: error }))}
      style={style}
    />
  );
}
