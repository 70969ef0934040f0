import fc from 'fast-check';

import {
  type FitCandidate,
  getFitCandidate,
  isFitSearchComplete,
  MAX_FITTED_LENGTH,
  narrowFitSearch,
  startFitSearch,
} from '../../../src/core/cards/textFit';
import { getPlainText } from '../../../src/core/richText/textRuns';

const FONT_SIZES = { min: 20, max: 60 };

function getArea({ runs, fontSize }: FitCandidate) {
  return getPlainText(runs).length * fontSize ** 2;
}

function fitText(text: string, maxArea: number) {
  const measuredCandidates: FitCandidate[] = [];
  let search = startFitSearch([{ text, marks: [] }], FONT_SIZES);
  while (!isFitSearchComplete(search)) {
    const candidate = getFitCandidate(search);
    measuredCandidates.push(candidate);
    search = narrowFitSearch(search, getArea(candidate) > maxArea);
  }
  return { result: getFitCandidate(search), measuredCandidates };
}

it('uses the maximum size for text that fits', () => {
  expect(fitText('Three small words', 1e6).result).toMatchObject({ fontSize: 60 });
});

it('shrinks to the largest size that fits', () => {
  const { result } = fitText('0123456789', 10 * 33 ** 2);

  expect(result).toMatchObject({ fontSize: 33, isTruncated: false });
});

it('keeps text whole when it just fits at the minimum size', () => {
  const { result } = fitText('0123456789', 10 * 20 ** 2);

  expect(result).toMatchObject({ fontSize: 20, isTruncated: false });
});

it('cuts at a word once the minimum size overflows', () => {
  const { result } = fitText('one two three four', 16 * 20 ** 2);

  expect(result).toMatchObject({ fontSize: 20, isTruncated: true });
  expect(getPlainText(result.runs)).toBe('one two three…');
});

it('reports text over MAX_FITTED_LENGTH as cut, however large the box', () => {
  expect(fitText('a'.repeat(MAX_FITTED_LENGTH + 1), Infinity).result.isTruncated).toBe(true);
});

it('fits 100,000 characters in at most 11 measurements', () => {
  const { measuredCandidates } = fitText('word '.repeat(20_000), 500 * 20 ** 2);

  expect(measuredCandidates.length).toBeLessThanOrEqual(11);
});

it('never measures more than MAX_FITTED_LENGTH characters', () => {
  const { measuredCandidates } = fitText('word '.repeat(20_000), Infinity);

  const lengths = measuredCandidates.map(({ runs }) => getPlainText(runs).length);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_FITTED_LENGTH);
});

it('ends on a candidate that fits', () => {
  const text = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(text, fc.integer({ min: 20 ** 2, max: 200_000 }), (value, maxArea) => {
      expect(getArea(fitText(value, maxArea).result)).toBeLessThanOrEqual(maxArea);
    }),
  );
});
