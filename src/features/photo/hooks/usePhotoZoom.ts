import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampZoom, NO_ZOOM, type Point, type Zoom, zoomAround } from '../../../core/photo/zoom';
import type { Size } from '../../../core/platform/MediaProcessor';

const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

interface PhotoZoom {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  zoomStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  /** What a double tap at the center does, for people who cannot use the gestures. */
  toggleZoom(): void;
}

/** Pinch, double tap and pan. Dragging a photo that is not zoomed calls `onDismiss`. */
export function usePhotoZoom(fittedSize: Size, viewport: Size, onDismiss: () => void): PhotoZoom {
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useSharedValue(NO_ZOOM);

  function getOffsetFromCenter(x: number, y: number): Point {
    'worklet';
    return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  }

  function animateTo(target: Zoom): void {
    'worklet';
    zoom.set(withTiming({ ...clampZoom(target, fittedSize, viewport) }));
    scheduleOnRN(setIsZoomed, target.scale > 1);
  }

  function toggleZoomAt(focus: Point): void {
    'worklet';
    animateTo(zoom.get().scale > 1 ? NO_ZOOM : zoomAround(NO_ZOOM, DOUBLE_TAP_SCALE, focus));
  }

  const pinch = usePinchGesture({
    onUpdate({ scaleChange, focalX, focalY }) {
      'worklet';
      zoom.set(zoomAround(zoom.get(), scaleChange, getOffsetFromCenter(focalX, focalY)));
    },
    onDeactivate() {
      'worklet';
      animateTo(zoom.get());
    },
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate({ changeX, changeY }) {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set({ scale, x: x + changeX, y: y + changeY });
    },
    onDeactivate({ translationY, canceled }) {
      'worklet';
      const isDismissal = !canceled && zoom.get().scale === 1 && translationY > DISMISS_DISTANCE;
      if (isDismissal) scheduleOnRN(onDismiss);
      else animateTo(zoom.get());
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate({ x, y }) {
      'worklet';
      toggleZoomAt(getOffsetFromCenter(x, y));
    },
  });

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    zoomStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt({ x: 0, y: 0 }),
  };
}
