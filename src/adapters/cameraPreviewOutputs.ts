import type { CameraPreviewOutput } from 'react-native-vision-camera';

import type { CameraFeed } from '../core/platform/Camera';

/** Connects a session's feeds to `NativeCameraPreview` without exposing library types to core. */
export const cameraPreviewOutputs = new WeakMap<CameraFeed, CameraPreviewOutput>();
