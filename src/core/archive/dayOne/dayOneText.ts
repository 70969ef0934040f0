import type { TextRun } from '../../../models/RichText';
import { normalizeRuns } from '../../richText/textRuns';
import { parseJson } from '../import/parseJson';
import { createPlainRun, isBlankLine, joinLines, trimLines } from '../textLines';
import type { ConvertedText } from './convertedText';
import { convertMarkdown } from './convertMarkdown';
import { convertRichText, hasUnsupportedObject } from './convertRichText';
import { type DayOneEntry, richTextSchema } from './dayOneSchemas';

/** Prefers `richText`, which is unescaped, unless it would lose words that `text` has. */
function convertBody({ richText, text = '' }: DayOneEntry): ConvertedText {
  const nodes = richText && richTextSchema.safeParse(parseJson(richText)).data;
  if (!nodes) return convertMarkdown(text);
  const converted = convertRichText(nodes);
  const isIncomplete = hasUnsupportedObject(nodes) || converted.lines.every(isBlankLine);
  return isIncomplete && text.trim() !== '' ? convertMarkdown(text) : converted;
}

/** Inkset has no tags, so they become a last line that search can find. */
export function convertDayOneText(entry: DayOneEntry): {
  bodyRich: TextRun[];
  mediaIdentifiers: string[];
} {
  const { lines, mediaIdentifiers } = convertBody(entry);
  const tagLine = [createPlainRun(entry.tags.map((tag) => `#${tag}`).join(' '))];
  const bodyLines = trimLines([...trimLines(lines), [], tagLine]);
  return { bodyRich: normalizeRuns(joinLines(bodyLines)), mediaIdentifiers };
}
