import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAppTheme } from '../../../theme';
import { MAX_DURATION_MS, useElapsedMs } from '../hooks/useElapsedMs';

export const RING_SIZE = 94;

const STROKE_WIDTH = 5;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

interface RecordingRingProps {
  startTime: number | null;
}

export function RecordingRing({ startTime }: RecordingRingProps): ReactElement {
  const { colors } = useAppTheme();
  const progress = useElapsedMs(startTime) / MAX_DURATION_MS;
  return (
    <View style={styles.ring} aria-hidden>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...CIRCLE} stroke={colors.onSurface} strokeOpacity={progress > 0 ? 0.25 : 1} />
        {progress > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // A circle's stroke starts at 3 o'clock.
  ring: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
});
