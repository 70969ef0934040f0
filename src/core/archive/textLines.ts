import type { TextMark, TextRun } from '../../models/RichText';

/** The runs between two line breaks. */
export type TextLine = TextRun[];

export function createPlainRun(text: string): TextRun {
  return { text, marks: [] };
}

export function addMark(runs: TextRun[], mark: TextMark): TextRun[] {
  return runs.map(({ text, marks }) => ({ text, marks: [...marks, mark] }));
}

export function isBlankLine(line: TextLine): boolean {
  return line.every(({ text }) => text.trim() === '');
}

export function joinLines(lines: TextLine[]): TextRun[] {
  return lines.flatMap((line, index) => (index === 0 ? line : [createPlainRun('\n'), ...line]));
}

/** Removes the blank lines at both ends. */
export function trimLines(lines: TextLine[]): TextLine[] {
  const blankFlags = lines.map(isBlankLine);
  const startIndex = blankFlags.indexOf(false);
  return startIndex === -1 ? [] : lines.slice(startIndex, blankFlags.lastIndexOf(false) + 1);
}
