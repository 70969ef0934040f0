import { findJournalRange } from '../../browse/calendar';
import { IS_VISIBLE } from '../../journal/entryRepository';
import type { SqlReader } from '../../storage/database';
import type { DayRange } from '../archiveTypes';

/** The renderer holds the whole document in memory, so its size is limited. */
export const MAX_PDF_ENTRY_COUNT = 2000;
export const MAX_PDF_IMAGE_COUNT = 400;

export interface PdfRangeSize {
  entryCount: number;
  /** Photos and Squopes. Not counted, and 0, when `entryCount` is already over its limit. */
  imageCount: number;
  isTooLarge: boolean;
}

export async function measurePdfRange(
  reader: SqlReader,
  { startDayKey, endDayKey }: DayRange,
): Promise<PdfRangeSize> {
  async function queryCount(sql: string): Promise<number> {
    const [row] = await reader.query<{ total: number | null }>(sql, [startDayKey, endDayKey]);
    return row?.total ?? 0;
  }

  const entryCount = await queryCount(
    'SELECT SUM(entry_count) AS total FROM day_records WHERE day_key BETWEEN ? AND ?',
  );
  if (entryCount > MAX_PDF_ENTRY_COUNT) return { entryCount, imageCount: 0, isTooLarge: true };
  const imageCount = await queryCount(
    `SELECT COUNT(*) AS total FROM entries, json_each(entries.attachments) AS attachment
     WHERE day_key BETWEEN ? AND ? AND ${IS_VISIBLE} AND attachment.value ->> 'kind' != 'voice'`,
  );
  return { entryCount, imageCount, isTooLarge: imageCount > MAX_PDF_IMAGE_COUNT };
}

/** The first and last days that have entries, or null for an empty journal. */
export async function getJournalRange(reader: SqlReader): Promise<DayRange | null> {
  const range = await findJournalRange(reader);
  return range && { startDayKey: range.firstDayKey, endDayKey: range.lastDayKey };
}
