import type { ComponentType } from 'react';

import type { CaptureViewProps } from './CaptureView';
import type { LinearGradientProps } from './LinearGradient';
import type { WindowOverlayProps } from './WindowOverlay';

/** The views that need the phone. An entry point hands them to `App`. */
export interface NativeViews {
  CaptureView: ComponentType<CaptureViewProps>;
  LinearGradient: ComponentType<LinearGradientProps>;
  WindowOverlay: ComponentType<WindowOverlayProps>;
}
