import type { PrivacyCover } from '../core/platform/PrivacyCover';
import NativeInksetDevice from './specs/NativeInksetDevice';

export function createNativePrivacyCover(): PrivacyCover {
  return {
    setEnabled: (isEnabled) => NativeInksetDevice.setPrivacyCoverEnabled(isEnabled),
    hideCover: () => NativeInksetDevice.hidePrivacyCover(),
  };
}
