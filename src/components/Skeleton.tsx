import type { ReactElement } from 'react';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';

import { radii, useAppTheme } from '../theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder shape of a `SkeletonGroup`. */
export function Skeleton({
  height,
  width = '100%',
  radius = radii.card,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.surfaceVariant },
        style,
      ]}
    />
  );
}
