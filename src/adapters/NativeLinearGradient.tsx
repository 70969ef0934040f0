import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinearGradient } from 'react-native-linear-gradient';

import {
  type LinearGradientProps,
  TOP_TO_BOTTOM_DEGREES,
} from '../components/nativeViews/LinearGradient';

/**
 * The library's view runs in the legacy interop layer, which does not mount a child that is
 * inserted between others, and insets the view by its padding. It therefore gets neither.
 */
export function NativeLinearGradient({
  colors,
  locations,
  angleDegrees = TOP_TO_BOTTOM_DEGREES,
  style,
  children,
}: LinearGradientProps): ReactElement {
  return (
    <View style={style}>
      <LinearGradient
        colors={[...colors]}
        locations={locations && [...locations]}
        useAngle
        angle={angleDegrees}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
