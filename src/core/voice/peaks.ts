export const MAX_PEAK_COUNT = 200;

/** Room noise at the built-in microphone is around this level. */
const SILENCE_DB = -50;

/** Maps dBFS to 0..1 with two decimals, so that a stored waveform stays small. */
export function convertLevelToPeak(levelDb: number): number {
  if (!(levelDb > SILENCE_DB)) return 0;
  const loudness = 1 - Math.min(levelDb, 0) / SILENCE_DB;
  return Math.round(100 * loudness ** 1.5) / 100;
}

/** Returns `peakCount` values, each the maximum of its share of `peaks`. */
export function resamplePeaks(peaks: readonly number[], peakCount: number): number[] {
  return Array.from({ length: peakCount }, (_, index) => {
    const startIndex = Math.floor((index * peaks.length) / peakCount);
    const endIndex = Math.floor(((index + 1) * peaks.length) / peakCount);
    return Math.max(0, ...peaks.slice(startIndex, Math.max(endIndex, startIndex + 1)));
  });
}
