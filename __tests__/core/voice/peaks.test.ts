import fc from 'fast-check';

import {
  convertLevelToPeak,
  createPeakAccumulator,
  MAX_PEAK_COUNT,
  resamplePeaks,
} from '../../../src/core/voice/peaks';

function accumulatePeaks(peaks: number[]): number[] {
  const accumulator = createPeakAccumulator();
  peaks.forEach((peak) => accumulator.addPeak(peak));
  return accumulator.getWaveform();
}

describe('convertLevelToPeak', () => {
  it.each([
    [-160, 0],
    [-50, 0],
    [-25, 0.35],
    [0, 1],
    [6, 1],
    [NaN, 0],
  ])('maps %d dBFS to %d', (levelDb, expectedPeak) => {
    expect(convertLevelToPeak(levelDb)).toBe(expectedPeak);
  });
});

describe('resamplePeaks', () => {
  it('repeats the peaks of a short waveform', () => {
    expect(resamplePeaks([0.2, 0.8], 4)).toEqual([0.2, 0.2, 0.8, 0.8]);
  });

  it('takes the middle peak of each interval of a long waveform', () => {
    expect(resamplePeaks([0, 0.1, 0.2, 0.3, 0.4, 0.5], 2)).toEqual([0.1, 0.4]);
  });

  it('returns silence for an empty waveform', () => {
    expect(resamplePeaks([], 3)).toEqual([0, 0, 0]);
  });
});

describe('createPeakAccumulator', () => {
  it('keeps up to 200 peaks unchanged', () => {
    const peaks = Array.from({ length: MAX_PEAK_COUNT }, (_, index) => index / MAX_PEAK_COUNT);

    expect(accumulatePeaks(peaks)).toEqual(peaks);
  });

  it('holds 100 to 200 peaks for any longer input', () => {
    fc.assert(
      fc.property(fc.integer({ min: 200, max: 6000 }), (peakCount) => {
        const { length } = accumulatePeaks(new Array(peakCount).fill(0.5));
        return length > MAX_PEAK_COUNT / 2 && length <= MAX_PEAK_COUNT;
      }),
    );
  });

  it('keeps a single loud peak at its relative position', () => {
    fc.assert(
      fc.property(fc.nat(4999), (loudIndex) => {
        const peaks = new Array(5000).fill(0).fill(1, loudIndex, loudIndex + 1);
        const waveform = accumulatePeaks(peaks);

        expect(Math.abs(waveform.indexOf(1) / waveform.length - loudIndex / 5000)).toBeLessThan(
          0.02,
        );
      }),
    );
  });
});
