import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

import type { TextRun } from '../../../models/RichText';
import { splitRunsIntoLines } from '../../richText/textRuns';
import { addMark, createPlainRun, type TextLine, trimLines } from '../textLines';
import {
  BULLET_PREFIX,
  type ConvertedText,
  getCheckboxPrefix,
  getLinkSuffix,
  HORIZONTAL_RULE_LINE,
  LIST_INDENT,
  QUOTE_PREFIX,
} from './convertedText';

/** Matches `dayone-moment://ID` and `dayone-moment:/video/ID`, capturing the identifier. */
const MEDIA_REFERENCE_PATTERN = /!\[[^\]\n]*\]\(dayone-moment:\/\w*\/([\w-]+)\)/g;
const MEDIA_URL_PREFIX = 'dayone-moment:';
/** Mac exports put U+200B around emphasis so that it parses inside a word. */
const ZERO_WIDTH_SPACE_PATTERN = /\u200B/g;

/** Without extensions, the lexer produces only the built-in token types. */
function getBuiltInTokens(tokens: Token[]): MarkedToken[] {
  return tokens as MarkedToken[];
}

function createTextRun(text: string): TextRun {
  return createPlainRun(text.replace(ZERO_WIDTH_SPACE_PATTERN, ''));
}

function convertLink({ tokens, href }: Tokens.Link | Tokens.Image): TextRun[] {
  const runs = convertInlineTokens(tokens);
  if (href.startsWith(MEDIA_URL_PREFIX)) return runs;
  const label = runs.map(({ text }) => text).join('');
  return [...runs, createTextRun(label === '' ? href : getLinkSuffix(label, href))];
}

function convertInlineTokens(tokens: Token[]): TextRun[] {
  return getBuiltInTokens(tokens).flatMap((token) => {
    switch (token.type) {
      case 'strong':
        return addMark(convertInlineTokens(token.tokens), 'bold');
      case 'em':
        return addMark(convertInlineTokens(token.tokens), 'italic');
      case 'del':
        // In "~5 km to ~6 km" a single tilde means "about".
        return token.raw.startsWith('~~')
          ? addMark(convertInlineTokens(token.tokens), 'strike')
          : [createTextRun('~'), ...convertInlineTokens(token.tokens), createTextRun('~')];
      case 'link':
      case 'image':
        return convertLink(token);
      case 'br':
        return createTextRun('\n');
      case 'checkbox':
        return [];
      case 'text':
      case 'escape':
      case 'codespan':
        return createTextRun(token.text);
      default:
        return createTextRun(token.raw);
    }
  });
}

function convertList({ items, ordered, start }: Tokens.List): TextLine[] {
  return items.flatMap((item, itemIndex) => {
    const listPrefix = ordered ? `${Number(start) + itemIndex}. ` : BULLET_PREFIX;
    const prefix = item.task ? getCheckboxPrefix(item.checked) : listPrefix;
    const [firstLine = [], ...otherLines] = trimLines(convertBlockTokens(item.tokens));
    return [
      [createPlainRun(prefix), ...firstLine],
      ...otherLines.map((line) => [createPlainRun(LIST_INDENT), ...line]),
    ];
  });
}

function convertTableRow(cells: Tokens.TableCell[]): TextLine {
  return cells.flatMap(({ tokens }, index) => [
    createPlainRun(index === 0 ? '' : ' | '),
    ...convertInlineTokens(tokens),
  ]);
}

function convertBlockTokens(tokens: Token[]): TextLine[] {
  return getBuiltInTokens(tokens).flatMap((token): TextLine[] => {
    switch (token.type) {
      case 'space':
        return [[]];
      case 'checkbox':
        return [];
      case 'heading':
        return splitRunsIntoLines(addMark(convertInlineTokens(token.tokens), 'bold'));
      case 'paragraph':
      case 'text':
        return splitRunsIntoLines(convertInlineTokens(token.tokens ?? [token]));
      case 'blockquote':
        return convertBlockTokens(token.tokens).map((line) => [
          createPlainRun(QUOTE_PREFIX),
          ...line,
        ]);
      case 'list':
        return convertList(token);
      case 'table':
        return [addMark(convertTableRow(token.header), 'bold'), ...token.rows.map(convertTableRow)];
      case 'hr':
        return [HORIZONTAL_RULE_LINE];
      case 'code':
        return splitRunsIntoLines([createTextRun(token.text)]);
      default:
        return splitRunsIntoLines([createTextRun(token.raw.trimEnd())]);
    }
  });
}

export function convertMarkdown(markdown: string): ConvertedText {
  const references = [...markdown.matchAll(MEDIA_REFERENCE_PATTERN)];
  return {
    lines: convertBlockTokens(Lexer.lex(markdown, { gfm: true })),
    mediaIdentifiers: references.flatMap(([, identifier]) => identifier ?? []),
  };
}
