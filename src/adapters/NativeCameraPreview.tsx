import type { ReactElement } from 'react';
import { NativePreviewView } from 'react-native-vision-camera';

import type { CameraPreviewProps } from '../components/nativeViews/CameraPreview';
import { cameraPreviewOutputs } from './cameraPreviewOutputs';

export function NativeCameraPreview({ feed, style }: CameraPreviewProps): ReactElement {
  return (
    <NativePreviewView
      previewOutput={cameraPreviewOutputs.get(feed)}
      resizeMode="cover"
      style={style}
    />
  );
}
