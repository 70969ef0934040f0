import { TEXT_MARKS, type TextRun } from '../../models/RichText';

export function getPlainText(runs: TextRun[]): string {
  return runs.map((run) => run.text).join('');
}

/** Counts code points, so that an emoji outside the Basic Multilingual Plane is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Sorts marks, drops empty runs, and joins adjacent runs that have the same marks. */
export function normalizeRuns(runs: TextRun[]): TextRun[] {
  const normalizedRuns: TextRun[] = [];
  for (const run of runs) {
    if (run.text === '') continue;
    const marks = TEXT_MARKS.filter((mark) => run.marks.includes(mark));
    const previousRun = normalizedRuns.at(-1);
    if (previousRun?.marks.join() === marks.join()) {
      previousRun.text += run.text;
    } else {
      normalizedRuns.push({ text: run.text, marks });
    }
  }
  return normalizedRuns;
}

/** The runs that cover `start..end` of the plain text, in UTF-16 code units. */
export function sliceRuns(runs: TextRun[], start: number, end: number): TextRun[] {
  const slicedRuns: TextRun[] = [];
  let runStart = 0;
  for (const run of runs) {
    if (runStart >= end) break;
    const text = run.text.slice(Math.max(0, start - runStart), end - runStart);
    if (text !== '') slicedRuns.push({ text, marks: run.marks });
    runStart += run.text.length;
  }
  return slicedRuns;
}

/** One array of runs per line, without the line breaks. */
export function splitRunsIntoLines(runs: TextRun[]): TextRun[][] {
  let currentLine: TextRun[] = [];
  const lines = [currentLine];
  for (const run of runs) {
    run.text.split('\n').forEach((text, index) => {
      if (index > 0) {
        currentLine = [];
        lines.push(currentLine);
      }
      if (text !== '') currentLine.push({ text, marks: run.marks });
    });
  }
  return lines;
}
