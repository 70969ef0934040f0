import { createPlainRun, type TextLine } from '../textLines';

/** Day One text reduced to the four marks of Inkset. Block formats become plain characters. */
export interface ConvertedText {
  lines: TextLine[];
  /** The `identifier` of each embedded media item, in reading order. */
  mediaIdentifiers: string[];
}

export const BULLET_PREFIX = '• ';
export const QUOTE_PREFIX = '> ';
export const LIST_INDENT = '    ';
export const HORIZONTAL_RULE_LINE: TextLine = [createPlainRun('* * *')];

export function getCheckboxPrefix(isChecked: boolean | undefined): string {
  return isChecked ? '☑ ' : '☐ ';
}

/** The text to append to a link's `label` so that its `url` is not lost. */
export function getLinkSuffix(label: string, url: string): string {
  const isUrlVisible = [url, url.replace(/^(https?:\/\/|mailto:)/, '')].includes(label.trim());
  return isUrlVisible || url === '' ? '' : ` (${url})`;
}
