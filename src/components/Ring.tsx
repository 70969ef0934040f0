import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { fixedColors, gradients, useAppTheme } from '../theme';

// The drawing uses a fixed view box and scales to `size`.
const VIEW_SIZE = 188;
const CENTER = VIEW_SIZE / 2;
const STROKE_WIDTH = 12;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const KNOB_DIAMETER = 7;
const TICK_COUNT = 48;
const TICK_OUTER_RADIUS = 76;
const FILL_DURATION_MS = 900;

/** A clockwise circle from 12 o'clock. Rotating a `Circle` would also rotate its gradient. */
const ARC_PATH = `M ${CENTER} ${CENTER - RADIUS} a ${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS} a ${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;

const TICKS_PATH = Array.from({ length: TICK_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / TICK_COUNT;
  const length = index % (TICK_COUNT / 4) === 0 ? 6 : 3;
  const formatPoint = (radius: number) =>
    `${(CENTER + radius * Math.sin(angle)).toFixed(2)} ${(CENTER - radius * Math.cos(angle)).toFixed(2)}`;
  return `M ${formatPoint(TICK_OUTER_RADIUS)} L ${formatPoint(TICK_OUTER_RADIUS - length)}`;
}).join(' ');

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface RingProps {
  /** In 0..1. */
  progress: number;
  tone?: 'open' | 'closed';
  size?: number;
  children?: ReactNode;
}

export function Ring({
  progress,
  tone = 'open',
  size = VIEW_SIZE,
  children,
}: RingProps): ReactElement {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const shownProgress = useSharedValue(0);
  const scale = size / VIEW_SIZE;

  // withTiming jumps to the end value when Reduce Motion is on.
  useEffect(() => {
    shownProgress.set(
      withTiming(progress, { duration: FILL_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress, shownProgress]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - shownProgress.get()),
  }));
  const knobRotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${shownProgress.get() * 360}deg` }],
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.layer} aria-hidden>
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={gradients[tone][0]} />
              <Stop offset="1" stopColor={gradients[tone][1]} />
            </LinearGradient>
          </Defs>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={colors.surfaceVariant}
            strokeWidth={STROKE_WIDTH}
          />
          <Path d={TICKS_PATH} stroke={colors.outline} strokeOpacity={0.45} strokeLinecap="round" />
          <AnimatedPath
            d={ARC_PATH}
            fill="none"
            stroke={`url(#${gradientId})`}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {progress > 0 && progress < 1 && (
        <Animated.View style={[styles.layer, knobRotation]}>
          <View
            style={[
              styles.knob,
              {
                width: KNOB_DIAMETER * scale,
                height: KNOB_DIAMETER * scale,
                marginTop: ((STROKE_WIDTH - KNOB_DIAMETER) / 2) * scale,
              },
            ]}
          />
        </Animated.View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none' },
  knob: { borderRadius: KNOB_DIAMETER, backgroundColor: fixedColors.white },
});
