import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  type LinearGradientProps,
  TOP_TO_BOTTOM_DEGREES,
} from '../src/components/nativeViews/LinearGradient';

export function FakeLinearGradient({
  colors,
  locations,
  angleDegrees = TOP_TO_BOTTOM_DEGREES,
  style,
  children,
}: LinearGradientProps): ReactElement {
  const colorStops = colors.map((color, index) => {
    const location = locations?.[index] ?? index / (colors.length - 1);
    return `${color} ${location * 100}%`;
  });
  const backgroundImage = `linear-gradient(${angleDegrees}deg, ${colorStops.join(', ')})`;
  return <View style={[style, { backgroundImage }]}>{children}</View>;
}
