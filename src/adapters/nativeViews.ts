import type { NativeViews } from '../components/nativeViews/NativeViews';
import { NativeCameraPreview } from './NativeCameraPreview';
import { NativeCaptureView } from './NativeCaptureView';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeLinearGradient } from './NativeLinearGradient';
import { NativeTimePicker } from './NativeTimePicker';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { NativeWindowOverlay } from './NativeWindowOverlay';

export const nativeViews: NativeViews = {
  CameraPreview: NativeCameraPreview,
  CaptureView: NativeCaptureView,
  DatePicker: NativeDatePicker,
  LinearGradient: NativeLinearGradient,
  TimePicker: NativeTimePicker,
  VideoPlayer: NativeVideoPlayer,
  WindowOverlay: NativeWindowOverlay,
};
