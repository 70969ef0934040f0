import { Parser } from 'htmlparser2';

import { TEXT_MARKS, type TextMark, type TextRun } from '../../models/RichText';
import { normalizeRuns, splitRunsIntoLines } from './textRuns';

export const MARK_TAGS: Record<TextMark, string> = {
  bold: 'b',
  italic: 'i',
  underline: 'u',
  strike: 's',
};

/** Each holds one line. The editor nests paragraphs in its quotes and code blocks. */
const LINE_TAGS = new Set(['p', 'li', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6']);

/** The editor decodes only these three named entities, which rules out a general HTML escaper. */
export function escapeText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export function serializeRun({ text, marks }: TextRun): string {
  return marks.reduce(
    (html, mark) => `<${MARK_TAGS[mark]}>${html}</${MARK_TAGS[mark]}>`,
    escapeText(text),
  );
}

export function convertRunsToEditorHtml(runs: TextRun[]): string {
  const lines = splitRunsIntoLines(runs).map((line) =>
    line.length === 0 ? '<br>' : `<p>${line.map(serializeRun).join('')}</p>`,
  );
  return `<html>${lines.join('')}</html>`;
}

/** Keeps the text of markup that runs cannot express. A list item keeps its bullet or number. */
export function convertEditorHtmlToRuns(html: string): TextRun[] {
  const runs: TextRun[] = [];
  const openTags: string[] = [];
  let lineCount = 0;
  let listItemCount = 0;

  const isInsideLine = () => openTags.some((tag) => LINE_TAGS.has(tag));

  function appendUnmarkedText(text: string): void {
    runs.push({ text, marks: [] });
  }

  function startLine(): void {
    if (lineCount++ > 0) appendUnmarkedText('\n');
  }

  new Parser({
    onopentag(tag) {
      if (tag === 'br' || (LINE_TAGS.has(tag) && !isInsideLine())) startLine();
      if (tag === 'ol') listItemCount = 0;
      if (tag === 'li')
        appendUnmarkedText(openTags.at(-1) === 'ol' ? `${++listItemCount}. ` : '• ');
      openTags.push(tag);
    },
    onclosetag: () => openTags.pop(),
    ontext(text) {
      // The editor puts formatting newlines between its blocks.
      if (!isInsideLine() && text.trim() === '') return;
      lineCount ||= 1;
      runs.push({ text, marks: TEXT_MARKS.filter((mark) => openTags.includes(MARK_TAGS[mark])) });
    },
  }).end(html);

  return normalizeRuns(runs);
}
