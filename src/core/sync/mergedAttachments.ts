import type { PortableEntry } from '../../models/entrySchemas';
import { listAllAttachments } from '../journal/entryContent';
import { type AttachmentFiles, FILE_COLUMNS, listFilePaths } from '../media/attachmentFiles';
import type { SqlReader, Transaction } from '../storage/database';
import type { MergedValue } from './recordHandler';
import { NEEDS_UPLOAD } from './syncCounts';

function listAttachmentIds(entry: PortableEntry | null): string[] {
  return entry ? listAllAttachments(entry).map(({ id }) => id) : [];
}

export async function updateAttachmentStates(
  transaction: Transaction,
  { merged, local, remote }: MergedValue<PortableEntry>,
): Promise<void> {
  const localIds = listAttachmentIds(local);
  const remoteIds = listAttachmentIds(remote);
  for (const id of listAttachmentIds(merged)) {
    if (!localIds.includes(id)) {
      await transaction.execute('UPDATE attachment_files SET is_on_device = 0 WHERE id = ?', [id]);
    } else if (!remoteIds.includes(id)) {
      // The device that removed the attachment can have deleted its files from iCloud.
      await transaction.execute(`UPDATE attachment_files SET sync_state = 'pending' WHERE id = ?`, [
        id,
      ]);
    }
  }
}

/** The entry's files that exist only on this device. */
export async function listUnsyncedFiles(reader: SqlReader, entryId: string): Promise<string[]> {
  const attachments = await reader.query<AttachmentFiles>(
    `SELECT ${FILE_COLUMNS} FROM attachment_files WHERE entry_id = ? AND ${NEEDS_UPLOAD}`,
    [entryId],
  );
  return attachments.flatMap(listFilePaths);
}

/** An open Composer can save a released attachment again, so its files stay until next launch. */
export async function stageReleasedFiles(
  transaction: Transaction,
  fileNames: string[],
): Promise<void> {
  for (const fileName of fileNames) {
    await transaction.execute('UPDATE unreferenced_files SET is_staged = 1 WHERE local_path = ?', [
      fileName,
    ]);
  }
}
