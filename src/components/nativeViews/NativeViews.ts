import type { ComponentType } from 'react';

import type { CameraPreviewProps } from './CameraPreview';
import type { CaptureViewProps } from './CaptureView';
import type { DatePickerProps } from './DatePicker';
import type { LinearGradientProps } from './LinearGradient';
import type { TimePickerProps } from './TimePicker';
import type { VideoPlayerProps } from './VideoPlayer';
import type { WindowOverlayProps } from './WindowOverlay';

/** The views that need the phone. An entry point hands them to `App`. */
export interface NativeViews {
  CameraPreview: ComponentType<CameraPreviewProps>;
  CaptureView: ComponentType<CaptureViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  LinearGradient: ComponentType<LinearGradientProps>;
  TimePicker: ComponentType<TimePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  WindowOverlay: ComponentType<WindowOverlayProps>;
}
