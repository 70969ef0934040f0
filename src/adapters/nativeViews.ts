import type { NativeViews } from '../components/nativeViews/NativeViews';
import { NativeCameraPreview } from './NativeCameraPreview';
import { NativeCaptureView } from './NativeCaptureView';
import { NativeLinearGradient } from './NativeLinearGradient';
import { NativeTimePicker } from './NativeTimePicker';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { NativeWindowOverlay } from './NativeWindowOverlay';

export const nativeViews: NativeViews = {
  CameraPreview: NativeCameraPreview,
  CaptureView: NativeCaptureView,
  LinearGradient: NativeLinearGradient,
  TimePicker: NativeTimePicker,
  VideoPlayer: NativeVideoPlayer,
  WindowOverlay: NativeWindowOverlay,
};
