import { memo, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { resamplePeaks } from '../core/voice/peaks';

export interface WaveformProps {
  /** Values in 0..1, resampled to as many bars as fit `width`. */
  peaks: readonly number[];
  width: number;
  height: number;
  color: string;
  /** The played fraction in 0..1. Later bars take `remainderColor`. */
  progress?: number;
  remainderColor?: string;
  barWidth?: number;
  barGap?: number;
}

export function getBarCount(width: number, barWidth: number, barGap: number): number {
  return Math.max(0, Math.floor((width + barGap) / (barWidth + barGap)));
}

export const Waveform = memo(function Waveform({
  peaks,
  width,
  height,
  color,
  progress = 1,
  remainderColor = color,
  barWidth = 3,
  barGap = 2.5,
}: WaveformProps) {
  const barCommands = useMemo(
    () =>
      resamplePeaks(peaks, getBarCount(width, barWidth, barGap)).map((peak, index) => {
        // Round caps add barWidth to the length, and iOS draws no cap on an empty segment.
        const length = Math.max(0.1, peak * (height - barWidth));
        const x = barWidth / 2 + index * (barWidth + barGap);
        return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
      }),
    [peaks, width, height, barWidth, barGap],
  );
  const playedBarCount = Math.round(progress * barCommands.length);
  const strokeProps = { strokeWidth: barWidth, strokeLinecap: 'round', fill: 'none' } as const;

  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={barCommands.slice(0, playedBarCount).join('')} stroke={color} {...strokeProps} />
      <Path
        d={barCommands.slice(playedBarCount).join('')}
        stroke={remainderColor}
        {...strokeProps}
      />
    </Svg>
  );
});
