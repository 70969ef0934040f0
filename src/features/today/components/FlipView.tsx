import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const FLIP_DURATION_MS = 450;

interface FlipViewProps {
  isFlipped: boolean;
  front: ReactNode;
  back: ReactNode;
}

/** `turn` is 0 while the face is toward the viewer, and 1 or -1 while it is turned away. */
function getFaceStyle(turn: number, isMotionReduced: boolean) {
  'worklet';
  if (isMotionReduced) return { opacity: 1 - Math.abs(turn) };
  return {
    opacity: Math.abs(turn) < 0.5 ? 1 : 0,
    transform: [{ perspective: 800 }, { rotateY: `${turn * 180}deg` }],
  };
}

/** Turns over in 3D, or cross-fades under Reduce Motion. */
export function FlipView({ isFlipped, front, back }: FlipViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const turn = useSharedValue(0);

  useEffect(() => {
    turn.set(
      withTiming(Number(isFlipped), {
        duration: FLIP_DURATION_MS,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [isFlipped, turn]);

  const frontStyle = useAnimatedStyle(() => getFaceStyle(turn.get(), isMotionReduced));
  const backStyle = useAnimatedStyle(() => getFaceStyle(turn.get() - 1, isMotionReduced));

  return (
    <View>
      <Animated.View aria-hidden={isFlipped} style={frontStyle}>
        {front}
      </Animated.View>
      <Animated.View aria-hidden={!isFlipped} style={[styles.back, backStyle]}>
        {back}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  back: { position: 'absolute', inset: 0 },
});
