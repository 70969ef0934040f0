import type { ViewStyle } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A drag that moves this far vertically first belongs to the enclosing scroll view. */
const AXIS_THRESHOLD = 12;
const SWIPE_DISTANCE = 64;
/** A release is projected this far ahead at its velocity. */
const PROJECTION_SEC = 0.15;
const DRAG_RATIO = 0.5;
const FADE_DISTANCE = 120;

interface MonthSwipe {
  gesture: PanGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
}

export function useMonthSwipe(
  hasNextMonth: boolean,
  onStep: (monthCount: number) => void,
): MonthSwipe {
  const offsetX = useSharedValue(0);

  const gesture = usePanGesture({
    activeOffsetX: [-AXIS_THRESHOLD, AXIS_THRESHOLD],
    failOffsetY: [-AXIS_THRESHOLD, AXIS_THRESHOLD],
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(translationX * DRAG_RATIO);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_SEC;
      const monthCount = distance < 0 ? 1 : -1;
      if (!canceled && Math.abs(distance) > SWIPE_DISTANCE && (monthCount < 0 || hasNextMonth)) {
        // The new month enters from the side opposite to the drag.
        offsetX.set(monthCount * FADE_DISTANCE);
        scheduleOnRN(onStep, monthCount);
      }
      offsetX.set(withTiming(0));
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(Math.abs(offsetX.get()), [0, FADE_DISTANCE], [1, 0.1], 'clamp'),
    transform: [{ translateX: offsetX.get() }],
  }));

  return { gesture, animatedStyle };
}
