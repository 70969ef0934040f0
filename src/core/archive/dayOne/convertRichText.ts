import type { TextMark, TextRun } from '../../../models/RichText';
import { addMark, createPlainRun, isBlankLine, type TextLine } from '../textLines';
import {
  BULLET_PREFIX,
  type ConvertedText,
  getCheckboxPrefix,
  getLinkSuffix,
  HORIZONTAL_RULE_LINE,
  LIST_INDENT,
  QUOTE_PREFIX,
} from './convertedText';
import type { LineAttributes, RichTextNode } from './dayOneSchemas';

const MEDIA_OBJECT_TYPES = ['photo', 'video', 'audio', 'pdfAttachment'];
const RULE_OBJECT_TYPE = 'horizontalRuleLine';

interface SourceLine {
  runs: TextRun[];
  attributes: LineAttributes;
}

/** True for a table or a web embed, whose words only the Markdown `text` carries. */
export function hasUnsupportedObject(nodes: RichTextNode[]): boolean {
  return nodes.some(({ embeddedObjects = [] }) =>
    embeddedObjects.some(
      ({ type }) => type !== RULE_OBJECT_TYPE && !MEDIA_OBJECT_TYPES.includes(type),
    ),
  );
}

function getMarks({ attributes }: RichTextNode): TextMark[] {
  const marks: TextMark[] = [];
  if (attributes?.bold) marks.push('bold');
  if (attributes?.italic) marks.push('italic');
  if (attributes?.underline) marks.push('underline');
  if (attributes?.strikethrough) marks.push('strike');
  return marks;
}

function getTextWithLink({ text = '', attributes }: RichTextNode): string {
  const label = text.trimEnd();
  if (!attributes?.linkURL || label === '') return text;
  return label + getLinkSuffix(label, attributes.linkURL) + text.slice(label.length);
}

function collectSourceLines(nodes: RichTextNode[]): SourceLine[] {
  const lines: SourceLine[] = [];
  let currentLine: SourceLine = { runs: [], attributes: {} };

  function endLine(): void {
    lines.push(currentLine);
    currentLine = { runs: [], attributes: {} };
  }

  for (const node of nodes) {
    // Each segment is either text or one line break.
    for (const segment of getTextWithLink(node).match(/\r\n|[\r\n\u2028]|[^\r\n\u2028]+/g) ?? []) {
      Object.assign(currentLine.attributes, node.attributes?.line);
      if (/^[\r\n\u2028]/.test(segment)) endLine();
      else currentLine.runs.push({ text: segment, marks: getMarks(node) });
    }
    for (const { type } of node.embeddedObjects ?? []) {
      if (currentLine.runs.length > 0) endLine();
      if (type === RULE_OBJECT_TYPE) lines.push({ runs: HORIZONTAL_RULE_LINE, attributes: {} });
    }
  }
  endLine();
  return lines;
}

function getLinePrefix(attributes: LineAttributes, listPosition: number): string {
  const indent = LIST_INDENT.repeat(Math.max(0, (attributes.indentLevel ?? 1) - 1));
  switch (attributes.listStyle) {
    case 'bulleted':
      return indent + BULLET_PREFIX;
    case 'numbered':
      return `${indent}${attributes.listIndex ?? listPosition}. `;
    case 'checkbox':
      return indent + getCheckboxPrefix(attributes.checked);
    default:
      return attributes.quote ? QUOTE_PREFIX : '';
  }
}

export function convertRichText(nodes: RichTextNode[]): ConvertedText {
  let listPosition = 0;
  const lines = collectSourceLines(nodes).map(({ runs, attributes }): TextLine => {
    listPosition = attributes.listStyle === 'numbered' ? listPosition + 1 : 0;
    if (isBlankLine(runs)) return [];
    const prefix = createPlainRun(getLinePrefix(attributes, listPosition));
    return [prefix, ...(attributes.header ? addMark(runs, 'bold') : runs)];
  });

  const mediaIdentifiers = nodes
    .flatMap(({ embeddedObjects = [] }) => embeddedObjects)
    .filter(({ type }) => MEDIA_OBJECT_TYPES.includes(type))
    .flatMap(({ identifier }) => identifier ?? []);
  return { lines, mediaIdentifiers };
}
