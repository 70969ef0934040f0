import type { TextRun } from '../../../models/RichText';
import { getPlainText, sliceRuns } from '../../richText/textRuns';

const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

/** Prefers the last line break or space before `limitIndex`, and never splits a surrogate pair. */
function findSplitIndex(text: string, startIndex: number, limitIndex: number): number {
  const minimumIndex = (startIndex + limitIndex) / 2;
  for (const separator of ['\n', ' ']) {
    const separatorIndex = text.lastIndexOf(separator, limitIndex - 1);
    if (separatorIndex >= minimumIndex) return separatorIndex + 1;
  }
  return HIGH_SURROGATE_PATTERN.test(text.charAt(limitIndex - 1)) ? limitIndex - 1 : limitIndex;
}

/** Splits `runs` into consecutive parts of at most `maxLength` UTF-16 code units. */
export function splitRunsByLength(runs: TextRun[], maxLength: number): TextRun[][] {
  const text = getPlainText(runs);
  const parts: TextRun[][] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const limitIndex = startIndex + maxLength;
    const endIndex =
      limitIndex >= text.length ? text.length : findSplitIndex(text, startIndex, limitIndex);
    parts.push(sliceRuns(runs, startIndex, endIndex));
    startIndex = endIndex;
  }
  return parts;
}
