import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const TOP_TO_BOTTOM_DEGREES = 180;

export interface LinearGradientProps {
  colors: readonly string[];
  /** One position in 0..1 for each color. The colors are evenly spaced by default. */
  locations?: readonly number[];
  /** The direction as in CSS, clockwise from "to top". The default runs top to bottom. */
  angleDegrees?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
