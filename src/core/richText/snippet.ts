import type { TextRun } from '../../models/RichText';
import { getPlainText, sliceRuns } from './textRuns';

/** More than three lines hold in the widest column. */
const SNIPPET_LENGTH = 400;

/** The beginning of the text as one paragraph, short enough to lay out quickly in a list. */
export function createSnippet(runs: TextRun[]): TextRun[] {
  const start = getPlainText(runs).search(/\S/);
  if (start === -1) return [];
  return sliceRuns(runs, start, start + SNIPPET_LENGTH).map(({ text, marks }) => ({
    text: text.replace(/\s+/g, ' '),
    marks,
  }));
}
