import type { MeteringSample } from '../platform/AudioRecorder';
import { createObservable, type Observable } from '../util/observable';
import { convertLevelToPeak, createPeakAccumulator } from './peaks';

/** Enough bars for the live waveform at the widest layout. */
export const RECENT_PEAK_COUNT = 100;

export interface MeterReading {
  positionMs: number;
  /** Always `RECENT_PEAK_COUNT` values, oldest first. */
  recentPeaks: readonly number[];
}

export interface RecordingMeter extends Observable<MeterReading> {
  addSample(sample: MeteringSample): void;
  getWaveform(): number[];
}

export function createRecordingMeter(): RecordingMeter {
  const { addPeak, getWaveform } = createPeakAccumulator();
  const { getValue, setValue, subscribe } = createObservable<MeterReading>({
    positionMs: 0,
    recentPeaks: new Array<number>(RECENT_PEAK_COUNT).fill(0),
  });

  return {
    getValue,
    subscribe,
    getWaveform,
    addSample({ positionMs, levelDb }) {
      const peak = convertLevelToPeak(levelDb);
      addPeak(peak);
      setValue({ positionMs, recentPeaks: [...getValue().recentPeaks.slice(1), peak] });
    },
  };
}
