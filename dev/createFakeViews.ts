import type { NativeViews } from '../src/components/nativeViews/NativeViews';
import { FakeLinearGradient } from './FakeLinearGradient';
import type { FakeViewCapture } from './fakeViewCapture';
import { FakeWindowOverlay } from './FakeWindowOverlay';

export function createFakeViews(viewCapture: FakeViewCapture): NativeViews {
  return {
    CaptureView: viewCapture.CaptureView,
    LinearGradient: FakeLinearGradient,
    WindowOverlay: FakeWindowOverlay,
  };
}
