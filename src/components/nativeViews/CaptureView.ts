import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface CaptureViewHandle {
  /**
   * Renders the view, without its ancestors' transforms and clipping, to a PNG of exactly `size`.
   * Resolves the path of a temporary file, which the caller deletes.
   */
  capturePng(size: PixelSize): Promise<string>;
}

export interface CaptureViewProps {
  ref?: Ref<CaptureViewHandle>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
