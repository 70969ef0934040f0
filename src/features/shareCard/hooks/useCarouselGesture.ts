import { useEffect } from 'react';
import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A drag that moves this far vertically first belongs to the enclosing scroll view. */
const AXIS_THRESHOLD = 12;
/** How far past either end a drag can go, in slides. */
const MAX_OVERSCROLL = 0.2;
/** A release is projected this far ahead at its velocity. */
const PROJECTION_SEC = 0.2;
const SPRING = { duration: 320, dampingRatio: 1 };

interface CarouselGestureOptions {
  selectedIndex: number;
  slideCount: number;
  /** The distance between the centers of two slides. */
  stride: number;
  /** The horizontal center of the selected slide in the gesture's view. */
  centerX: number;
  isEnabled: boolean;
  onSelect: (index: number) => void;
}

interface CarouselGesture {
  gesture: ComposedGesture;
  position: SharedValue<number>;
}

export function useCarouselGesture({
  selectedIndex,
  slideCount,
  stride,
  centerX,
  isEnabled,
  onSelect,
}: CarouselGestureOptions): CarouselGesture {
  const position = useSharedValue(selectedIndex);
  const lastIndex = slideCount - 1;

  // withSpring jumps to the end value when Reduce Motion is on.
  useEffect(() => {
    position.set(withSpring(selectedIndex, SPRING));
  }, [selectedIndex, position]);

  const selectNearestSlide = (offsetX: number) => {
    'worklet';
    const index = clamp(selectedIndex + Math.round(offsetX / stride), 0, lastIndex);
    position.set(withSpring(index, SPRING));
    scheduleOnRN(onSelect, index);
  };

  const panGesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: [-AXIS_THRESHOLD, AXIS_THRESHOLD],
    failOffsetY: [-AXIS_THRESHOLD, AXIS_THRESHOLD],
    onUpdate: ({ changeX }) => {
      'worklet';
      const draggedPosition = position.get() - changeX / stride;
      position.set(clamp(draggedPosition, -MAX_OVERSCROLL, lastIndex + MAX_OVERSCROLL));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      'worklet';
      // A flick adds at most one slide to the drag.
      const projectionX = clamp(velocityX * PROJECTION_SEC, -stride / 2, stride / 2);
      selectNearestSlide(-(translationX + projectionX));
    },
  });
  const tapGesture = useTapGesture({
    enabled: isEnabled,
    maxDistance: AXIS_THRESHOLD,
    onActivate: ({ x }) => {
      'worklet';
      selectNearestSlide(x - centerX);
    },
  });

  return { gesture: useCompetingGestures(panGesture, tapGesture), position };
}
