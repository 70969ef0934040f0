import { type ReactElement, useEffect, useEffectEvent, useMemo } from 'react';
import Video from 'react-native-video';

import type { VideoPlayerProps } from '../components/nativeViews/VideoPlayer';
import NativeInksetMedia from './specs/NativeInksetMedia';

const PROGRESS_INTERVAL_MS = 100;

/**
 * The library's audio session management deactivates the shared session on unmount, which would
 * cut off a voice note or recording that has just taken over. It is disabled, and InksetMedia sets
 * the category instead.
 */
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
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    NativeInksetMedia.prepareVideoPlayback().catch(reportError);
  }, []);

  return (
    <Video
      source={source}
      paused={isPaused}
      repeat={isLooping}
      resizeMode="cover"
      disableAudioSessionManagement
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      // The library also reports the end of each repetition.
      onEnd={isLooping ? undefined : onEnd}
      onError={({ error }) => onError(new Error(`Cannot play ${uri}`, { cause: error }))}
      style={style}
    />
  );
}
