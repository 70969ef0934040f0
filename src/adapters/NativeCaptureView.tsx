import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { CaptureViewProps } from '../components/nativeViews/CaptureView';

export function NativeCaptureView({ ref, style, children }: CaptureViewProps): ReactElement {
  const viewRef = useRef<ViewInstance>(null);

  useImperativeHandle(ref, () => ({
    // Without `sizeUnit`, iOS reads the size as points and multiplies it by the screen scale.
    capturePng: (size) =>
      captureRef(viewRef, { ...size, sizeUnit: 'px', format: 'png', result: 'tmpfile' }),
  }));

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {children}
    </View>
  );
}
