import type { StyleProp, ViewStyle } from 'react-native';

import type { CameraFeed } from '../../core/platform/Camera';

/** Fills its bounds with the center of the feed. */
export interface CameraPreviewProps {
  feed: CameraFeed;
  style?: StyleProp<ViewStyle>;
}
