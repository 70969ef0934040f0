import type { TextRun } from '../../models/RichText';
import { getPlainText, sliceRuns } from '../richText/textRuns';

const ELLIPSIS: TextRun = { text: '…', marks: [] };

/** A longer word, such as a link or a sentence in Thai, is cut between graphemes. */
const MAX_WORD_LENGTH = 30;

/** A flag, or a character with its combining marks, skin tone, tags and joined emoji. */
const GRAPHEME =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\u200d.)*/gsu;

/** Whitespace, or characters that a line can break around: CJK, kana, full-width or emoji. */
const WORD_SEPARATOR = /[\s\u2e80-\u9fff\uf900-\ufaff\uff00-\uffef\u{1f000}-\u{3ffff}]+/u;

function findCutIndex(text: string, maxLength: number): number {
  let graphemeBoundary = 0;
  let wordBoundary = 0;
  for (const { 0: grapheme, index = 0 } of text.matchAll(GRAPHEME)) {
    if (index > maxLength) {
      break;
    }
    graphemeBoundary = index;
    if (WORD_SEPARATOR.test(grapheme)) {
      wordBoundary = index;
    }
  }
  const isWordTooLong = wordBoundary === 0 || graphemeBoundary - wordBoundary > MAX_WORD_LENGTH;
  return isWordTooLong ? graphemeBoundary : wordBoundary;
}

/** Cuts at the last word boundary within `maxLength` code units and appends an ellipsis. */
export function truncateRuns(runs: TextRun[], maxLength: number): TextRun[] {
  const text = getPlainText(runs);
  const keptText = text.slice(0, findCutIndex(text, maxLength)).replace(/[\s.,;:、。，]+$/, '');
  return [...sliceRuns(runs, 0, keptText.length), ELLIPSIS];
}

/** Puts each word on its own line, so that the text is as wide as its widest word. */
export function breakAtEveryWord(runs: TextRun[]): TextRun[] {
  return runs.map((run) => ({ ...run, text: run.text.split(WORD_SEPARATOR).join('\n') }));
}
