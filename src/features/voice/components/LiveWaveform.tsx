import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getBarCount, Waveform } from '../../../components/Waveform';
import type { Observable } from '../../../core/util/observable';
import type { MeterReading } from '../../../core/voice/recordingMeter';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { useObservableSelector } from '../../../hooks/useObservable';
import { SECOND_MS } from '../../../models/Time';
import { spacing, useAppTheme } from '../../../theme';

const HEIGHT = 88;
const BAR_WIDTH = 3.5;
const BAR_GAP = 3;

interface LiveWaveformProps {
  meter: Observable<MeterReading>;
  isActive: boolean;
}

/** Scrolls the latest peaks in from the right. With Reduce Motion, it redraws once a second. */
export function LiveWaveform({ meter, isActive }: LiveWaveformProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, onLayout } = useLayoutWidth();
  const isMotionReduced = useReducedMotion();
  useObservableSelector(meter, ({ positionMs }) =>
    isMotionReduced ? Math.floor(positionMs / SECOND_MS) : positionMs,
  );

  return (
    <View onLayout={onLayout} style={styles.container}>
      <Waveform
        peaks={meter.getValue().recentPeaks.slice(-getBarCount(width, BAR_WIDTH, BAR_GAP))}
        width={width}
        height={HEIGHT}
        barWidth={BAR_WIDTH}
        barGap={BAR_GAP}
        color={isActive ? colors.primary : colors.outline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: HEIGHT, marginVertical: spacing.xs },
});
