import type { SqlReader } from '../storage/database';

export interface SyncCounts {
  /** Changes that are not in iCloud yet. */
  pendingEntryCount: number;
  pendingAttachmentCount: number;
  /** Attachments whose last upload failed. They are also pending. */
  failedAttachmentCount: number;
  /** Records that are malformed or come from a newer version of the app. */
  unreadableRecordCount: number;
}

/** The condition of the partial index `attachment_files_to_upload`. */
export const NEEDS_UPLOAD = `is_on_device AND sync_state != 'synced'`;

async function countRows(reader: SqlReader, source: string): Promise<number> {
  const [row] = await reader.query<{ row_count: number }>(
    `SELECT COUNT(*) AS row_count FROM ${source}`,
  );
  return row?.row_count ?? 0;
}

export function countPendingRecords(reader: SqlReader): Promise<number> {
  return countRows(reader, 'pending_changes');
}

export async function readSyncCounts(reader: SqlReader): Promise<SyncCounts> {
  const uploads = `attachment_files WHERE ${NEEDS_UPLOAD}`;
  return {
    pendingEntryCount: await countRows(reader, `pending_changes WHERE record_type = 'entry'`),
    pendingAttachmentCount: await countRows(reader, uploads),
    failedAttachmentCount: await countRows(reader, `${uploads} AND sync_state = 'failed'`),
    unreadableRecordCount: await countRows(reader, 'synced_records WHERE NOT is_readable'),
  };
}
