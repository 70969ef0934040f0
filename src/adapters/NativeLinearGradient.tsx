import type { ReactElement } from 'react';
import { LinearGradient } from 'react-native-linear-gradient';

import {
  type LinearGradientProps,
  TOP_TO_BOTTOM_DEGREES,
} from '../components/nativeViews/LinearGradient';

export function NativeLinearGradient({
  colors,
  locations,
  angleDegrees = TOP_TO_BOTTOM_DEGREES,
  style,
  children,
}: LinearGradientProps): ReactElement {
  return (
    <LinearGradient
      colors={[...colors]}
      locations={locations && [...locations]}
      useAngle
      angle={angleDegrees}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
