import type { TextRun } from '../../../models/RichText';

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

function sliceRuns(runs: TextRun[], startIndex: number, endIndex: number): TextRun[] {
  let runStartIndex = 0;
  return runs.flatMap(({ text, marks }) => {
    const slicedText = text.slice(
      Math.max(0, startIndex - runStartIndex),
      Math.max(0, endIndex - runStartIndex),
    );
    runStartIndex += text.length;
    return slicedText === '' ? [] : { text: slicedText, marks };
  });
}

/** Splits `runs` into consecutive parts of at most `maxLength` UTF-16 code units. */
export function splitRunsByLength(runs: TextRun[], maxLength: number): TextRun[][] {
  const text = runs.map((run) => run.text).join('');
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
