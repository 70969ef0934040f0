export const MAX_PEAK_COUNT = 200;

/** Room noise at the built-in microphone is around this level. */
const SILENCE_DB = -50;

/** Maps dBFS to 0..1 with two decimals, so that a stored waveform stays small. */
export function convertLevelToPeak(levelDb: number): number {
  if (!(levelDb > SILENCE_DB)) return 0;
  const loudness = 1 - Math.min(levelDb, 0) / SILENCE_DB;
  return Math.round(100 * loudness ** 1.5) / 100;
}

/** Nearest-neighbor resampling. A maximum or a mean would flatten continuous speech. */
export function resamplePeaks(peaks: readonly number[], peakCount: number): number[] {
  return Array.from(
    { length: peakCount },
    (_, index) => peaks[Math.floor(((index + 0.5) * peaks.length) / peakCount)] ?? 0,
  );
}

export interface PeakAccumulator {
  addPeak(peak: number): void;
  /** At most `MAX_PEAK_COUNT` maxima over equal intervals, covering every added peak. */
  getWaveform(): number[];
}

/** Uses constant memory: whenever the buckets are full, adjacent pairs are merged. */
export function createPeakAccumulator(): PeakAccumulator {
  let buckets: number[] = [];
  let peaksPerBucket = 1;
  let addedPeakCount = 0;

  return {
    addPeak(peak) {
      if (addedPeakCount === MAX_PEAK_COUNT * peaksPerBucket) {
        buckets = Array.from({ length: MAX_PEAK_COUNT / 2 }, (_, index) =>
          Math.max(...buckets.slice(2 * index, 2 * index + 2)),
        );
        peaksPerBucket *= 2;
      }
      const bucketIndex = Math.floor(addedPeakCount / peaksPerBucket);
      buckets[bucketIndex] = Math.max(buckets[bucketIndex] ?? 0, peak);
      addedPeakCount += 1;
    },
    getWaveform: () => [...buckets],
  };
}
