import type { ViewStyle } from 'react-native';

import { radii } from '../../theme';

/** A percentage radius on a frame that is not square would give elliptical corners. */
export function getSquopeShape(isSquare: boolean): ViewStyle {
  return {
    borderRadius: isSquare ? '25%' : radii.sheet,
    borderCurve: 'continuous',
    overflow: 'hidden',
  };
}
