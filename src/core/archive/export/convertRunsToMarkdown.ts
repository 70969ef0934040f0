import type { TextMark, TextRun } from '../../../models/RichText';
import { MARK_TAGS } from '../../richText/editorHtml';
import { splitRunsIntoLines } from '../../richText/textRuns';
import { isBlankLine, type TextLine } from '../textLines';

/** Markdown has no delimiter for underline. */
const DELIMITERS: Partial<Record<TextMark, string>> = { bold: '**', italic: '*', strike: '~~' };
const HARD_BREAK = '  ';
const NO_BREAK_SPACE = '\u00A0';

export function escapeMarkdown(text: string): string {
  return text.replace(/[\\`*_[\]<>~|]|&(?=#?\w+;)/g, '\\$&');
}

/** Keeps a line from parsing as a heading, a list item, a rule or a code block. */
function escapeLineStart(line: string): string {
  return line
    .replace(/^[ \t]+/, (indent) => NO_BREAK_SPACE.repeat(indent.length))
    .replace(/^[#+=:-]/, '\\$&')
    .replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2');
}

function wrapText(text: string, marks: TextMark[], canUseDelimiters: boolean): string {
  const hasDelimiters = canUseDelimiters && marks.every((mark) => mark in DELIMITERS);
  return marks.reduce(
    (innerText, mark) =>
      hasDelimiters
        ? `${DELIMITERS[mark]}${innerText}${DELIMITERS[mark]}`
        : `<${MARK_TAGS[mark]}>${innerText}</${MARK_TAGS[mark]}>`,
    text,
  );
}

/** Delimiters parse reliably only around whole words, so a mark inside a word uses HTML tags. */
function convertRun({ text, marks }: TextRun, index: number, line: TextLine): string {
  const innerText = text.trim();
  if (marks.length === 0 || innerText === '') return escapeMarkdown(text);

  const leadingSpace = text.slice(0, text.indexOf(innerText));
  const trailingSpace = text.slice(leadingSpace.length + innerText.length);
  const textBefore = (line[index - 1]?.text ?? '') + leadingSpace;
  const textAfter = trailingSpace + (line[index + 1]?.text ?? '');
  const isNextRunPlain = line[index + 1]?.marks.length === 0;
  const isWholeWord =
    /(^|\s)$/.test(textBefore) &&
    (/^(\s|$)/.test(textAfter) || (isNextRunPlain && /^[.,;:!?]/.test(textAfter)));
  return leadingSpace + wrapText(escapeMarkdown(innerText), marks, isWholeWord) + trailingSpace;
}

export function convertRunsToMarkdown(runs: TextRun[]): string {
  return splitRunsIntoLines(runs)
    .map((line, index, lines) => {
      if (isBlankLine(line)) return '';
      const isFollowedByText = !isBlankLine(lines[index + 1] ?? []);
      return escapeLineStart(line.map(convertRun).join('')) + (isFollowedByText ? HARD_BREAK : '');
    })
    .join('\n');
}
