import type { TextRun } from '../../models/RichText';
import { getPlainText } from '../richText/textRuns';
import { truncateRuns } from './truncateText';

/** More than any card holds at its minimum font size, so that longer text is never laid out. */
export const MAX_FITTED_LENGTH = 2000;

/** In whole points. */
export interface FontSizeRange {
  min: number;
  max: number;
}

export interface FitCandidate {
  runs: TextRun[];
  fontSize: number;
  isTruncated: boolean;
}

/**
 * A binary search for the first candidate that fits. Candidates run from largest to smallest: the
 * whole text at each font size, then the text at the minimum size, one code unit shorter each.
 * The caller measures `getFitCandidate` with the platform's own text layout and reports back
 * through `narrowFitSearch`.
 */
export interface FitSearch {
  runs: TextRun[];
  fontSizes: FontSizeRange;
  /** Every candidate before this index overflows. */
  lowIndex: number;
  /** This candidate fits. Initially it is the last one, a lone ellipsis. */
  highIndex: number;
}

export function startFitSearch(runs: TextRun[], fontSizes: FontSizeRange): FitSearch {
  const length = getPlainText(runs).length;
  const highIndex = fontSizes.max - fontSizes.min + length;
  const lowIndex = length > MAX_FITTED_LENGTH ? highIndex - MAX_FITTED_LENGTH : 0;
  return { runs, fontSizes, lowIndex, highIndex };
}

export function isFitSearchComplete(search: FitSearch): boolean {
  return search.lowIndex === search.highIndex;
}

function getMiddleIndex(search: FitSearch): number {
  return Math.floor((search.lowIndex + search.highIndex) / 2);
}

/** The candidate to measure next, or the result once the search is complete. */
export function getFitCandidate(search: FitSearch): FitCandidate {
  const { runs, fontSizes } = search;
  const fontSize = fontSizes.max - getMiddleIndex(search);
  if (fontSize >= fontSizes.min) {
    return { runs, fontSize, isTruncated: false };
  }
  const removedLength = fontSizes.min - fontSize;
  return {
    runs: truncateRuns(runs, getPlainText(runs).length - removedLength),
    fontSize: fontSizes.min,
    isTruncated: true,
  };
}

export function narrowFitSearch(search: FitSearch, isOverflowing: boolean): FitSearch {
  const middleIndex = getMiddleIndex(search);
  return isOverflowing
    ? { ...search, lowIndex: middleIndex + 1 }
    : { ...search, highIndex: middleIndex };
}
