import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WindowOverlayProps } from '../src/components/nativeViews/WindowOverlay';

export function FakeWindowOverlay({ children }: WindowOverlayProps): ReactElement {
  return <View style={StyleSheet.absoluteFill}>{children}</View>;
}
