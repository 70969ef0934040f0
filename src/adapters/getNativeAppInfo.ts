import type { AppInfo } from '../core/platform/AppInfo';
import NativeInksetDevice from './specs/NativeInksetDevice';

export function getNativeAppInfo(): AppInfo {
  return {
    version: NativeInksetDevice.getAppVersion(),
    buildNumber: NativeInksetDevice.getBuildNumber(),
  };
}
