import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps } from '../src/components/nativeViews/CameraPreview';

export function FakeCameraPreview({ style }: CameraPreviewProps): ReactElement {
  return <View style={style} />;
}
