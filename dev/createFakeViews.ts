import type { NativeViews } from '../src/components/nativeViews/NativeViews';
import { FakeCameraPreview } from './FakeCameraPreview';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeLinearGradient } from './FakeLinearGradient';
import { FakeTimePicker } from './FakeTimePicker';
import { FakeVideoPlayer } from './FakeVideoPlayer';
import type { FakeViewCapture } from './fakeViewCapture';
import { FakeWindowOverlay } from './FakeWindowOverlay';

export function createFakeViews(viewCapture: FakeViewCapture): NativeViews {
  return {
    CameraPreview: FakeCameraPreview,
    CaptureView: viewCapture.CaptureView,
    DatePicker: FakeDatePicker,
    LinearGradient: FakeLinearGradient,
    TimePicker: FakeTimePicker,
    VideoPlayer: FakeVideoPlayer,
    WindowOverlay: FakeWindowOverlay,
  };
}
