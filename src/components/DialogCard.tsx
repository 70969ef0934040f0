import { type ReactElement, useEffect } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, useAppTheme } from '../theme';

/** react-native-dialog zooms its content in for this long, and has no option to stop it. */
const ZOOM_DURATION_MS = 300;
const FADE_CONFIG = { duration: 150, reduceMotion: ReduceMotion.Never };

/** The surface of a dialog. Under Reduce Motion it stays invisible until the zoom has ended. */
export function DialogCard({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(isMotionReduced ? 0 : 1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) return;
    opacity.set(withDelay(ZOOM_DURATION_MS, withTiming(1, FADE_CONFIG), ReduceMotion.Never));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        fadeStyle,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    gap: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    // The library's fixed backdrop is too faint to separate a dark dialog from the screen.
    boxShadow: '0 12px 64px rgba(0, 0, 0, 0.45)',
  },
});
