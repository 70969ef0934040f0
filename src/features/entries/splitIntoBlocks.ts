import { getPlainText, sliceRuns } from '../../core/richText/textRuns';
import type { TextRun } from '../../models/RichText';

export interface BlockLimits {
  /** In UTF-16 code units. */
  maxLength: number;
  maxLineCount: number;
}

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Prefers to end after a line break, then after a space, then between code points. */
function getFirstBlockLength(text: string, { maxLength, maxLineCount }: BlockLimits): number {
  const longestBlock = text.slice(0, maxLength).split('\n', maxLineCount).join('\n');
  if (longestBlock.length === text.length) return text.length;
  const separatorIndex = [
    text.lastIndexOf('\n', longestBlock.length),
    longestBlock.lastIndexOf(' '),
  ].find((index) => index !== -1);
  if (separatorIndex !== undefined) return separatorIndex + 1;
  return longestBlock.replace(TRAILING_HIGH_SURROGATE, '').length;
}

/** Splits text into blocks to be stacked. The line break between two blocks is in neither. */
export function splitIntoBlocks(runs: TextRun[], limits: BlockLimits): TextRun[][] {
  const text = getPlainText(runs);
  const blocks: TextRun[][] = [];
  let start = 0;
  while (start < text.length) {
    const end = start + getFirstBlockLength(text.slice(start), limits);
    blocks.push(sliceRuns(runs, start, text[end - 1] === '\n' ? end - 1 : end));
    start = end;
  }
  return blocks;
}
