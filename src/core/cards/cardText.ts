import type { TextRun } from '../../models/RichText';
import { getPlainText, sliceRuns } from '../richText/textRuns';
import { MAX_FITTED_LENGTH } from './textFit';

const MAX_SHORT_TEXT_LENGTH = 60;
const MAX_MEDIUM_TEXT_LENGTH = 160;

/** Chinese, Japanese and Korean characters, which are about twice as wide as a letter. */
const WIDE_CHARACTERS = /[\u2e80-\ud7a3]/g;
const LATIN_LETTER = /[\u0041-\u024f\u1e00-\u1eff]/;
/** Hebrew, Arabic and their neighbors, with their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export type TextAmount = 'none' | 'short' | 'medium' | 'long';

/** The start of the text without surrounding whitespace; empty when the entry has no text. */
export function getCardRuns(bodyRich: TextRun[]): TextRun[] {
  const text = getPlainText(bodyRich);
  const start = text.length - text.trimStart().length;
  // One unit over the limit tells the fit search that the text cannot be shown whole.
  const length = Math.min(text.trim().length, MAX_FITTED_LENGTH + 1);
  return sliceRuns(bodyRich, start, start + length);
}

/** Each style gives its picture less room, and caps its font size lower, as the text grows. */
export function getTextAmount(runs: TextRun[]): TextAmount {
  const text = getPlainText(runs);
  const length = text.length + (text.match(WIDE_CHARACTERS)?.length ?? 0);
  if (length === 0) return 'none';
  if (length <= MAX_SHORT_TEXT_LENGTH) return 'short';
  return length <= MAX_MEDIUM_TEXT_LENGTH ? 'medium' : 'long';
}

function findFirstLetter(runs: TextRun[]): string | undefined {
  return /\p{L}/u.exec(getPlainText(runs))?.[0];
}

/** Decided by the first letter. Text without letters counts as Latin. */
export function isLatinText(runs: TextRun[]): boolean {
  const firstLetter = findFirstLetter(runs);
  return firstLetter === undefined || LATIN_LETTER.test(firstLetter);
}

/** The direction of the first letter, as in the Unicode bidirectional algorithm. */
export function getTextDirection(runs: TextRun[]): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_LETTER.test(findFirstLetter(runs) ?? '') ? 'rtl' : 'ltr';
}
