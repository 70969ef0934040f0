import type { StyleProp, ViewStyle } from 'react-native';

/** Fills its bounds with the center of the video. Mount it only while it owns the audio output. */
export interface VideoPlayerProps {
  uri: string;
  isPaused: boolean;
  /** A looping video never calls `onEnd`. */
  isLooping: boolean;
  onProgress: (positionSec: number) => void;
  onEnd: () => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}
