import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { VideoPlayerProps } from '../src/components/nativeViews/VideoPlayer';

/** Tests find it by its label and fire its `progress`, `end` and `error` events. */
export function FakeVideoPlayer({ uri, isPaused, style }: VideoPlayerProps): ReactElement {
  return <View aria-label={`${isPaused ? 'Paused' : 'Playing'} ${uri}`} style={style} />;
}
