import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import type { VideoPlayerProps } from '../../../src/components/nativeViews/VideoPlayer';

export function BrowserVideoPlayer({
  uri,
  isPaused,
  isLooping,
  onProgress,
  onEnd,
  onError,
  style,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const handlePlayRejection = useEffectEvent((error: Error) => {
    // Pausing or unmounting aborts a pending play().
    if (error.name !== 'AbortError') onError(error);
  });

  useEffect(() => {
    if (isPaused) videoRef.current?.pause();
    else videoRef.current?.play().catch(handlePlayRejection);
  }, [uri, isPaused]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={uri}
        loop={isLooping}
        playsInline
        onTimeUpdate={(event) => onProgress(event.currentTarget.currentTime)}
        onEnded={onEnd}
        onError={(event) => onError(new Error(event.currentTarget.error?.message))}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </View>
  );
}
