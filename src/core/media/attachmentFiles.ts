import type { Attachment } from '../../models/Attachment';
import type { Entry } from '../../models/Entry';
import { listAllAttachments } from '../journal/entryContent';
import type { Transaction } from '../storage/database';

export type AttachmentFiles = Pick<Attachment, 'id' | 'localPath' | 'thumbnailPath'>;

/** Selects an `AttachmentFiles` from `attachment_files`. */
export const FILE_COLUMNS =
  'attachment_files.id, local_path AS localPath, thumbnail_path AS thumbnailPath';

export function listFilePaths({ localPath, thumbnailPath }: AttachmentFiles): string[] {
  return thumbnailPath === null ? [localPath] : [localPath, thumbnailPath];
}

async function referenceFiles(transaction: Transaction, attachment: Attachment): Promise<void> {
  const { id, entryId, kind, localPath, thumbnailPath } = attachment;
  await transaction.execute(
    `INSERT INTO attachment_files (id, entry_id, kind, local_path, thumbnail_path)
     VALUES (?, ?, ?, ?, ?)`,
    [id, entryId, kind, localPath, thumbnailPath],
  );
  for (const path of listFilePaths(attachment)) {
    await transaction.execute('DELETE FROM unreferenced_files WHERE local_path = ?', [path]);
    await transaction.execute('DELETE FROM cloud_file_deletions WHERE file_name = ?', [path]);
  }
  transaction.notifyChange('media');
}

async function releaseFiles(
  transaction: Transaction,
  entryId: string,
  files: AttachmentFiles,
): Promise<void> {
  await transaction.execute('DELETE FROM attachment_files WHERE id = ?', [files.id]);
  for (const path of listFilePaths(files)) {
    await transaction.execute('REPLACE INTO unreferenced_files VALUES (?, FALSE)', [path]);
    await transaction.execute(
      'INSERT OR IGNORE INTO cloud_file_deletions (file_name, entry_id) VALUES (?, ?)',
      [path, entryId],
    );
  }
  transaction.notifyChange('releasedFiles');
}

/** Makes the rows of `attachment_files` match the attachments of every version of `entry`. */
export async function updateAttachmentFiles(transaction: Transaction, entry: Entry): Promise<void> {
  const attachments = listAllAttachments(entry);
  const storedFiles = await transaction.query<AttachmentFiles>(
    `SELECT ${FILE_COLUMNS} FROM attachment_files WHERE entry_id = ?`,
    [entry.id],
  );
  for (const files of storedFiles) {
    if (!attachments.some(({ id }) => id === files.id)) {
      await releaseFiles(transaction, entry.id, files);
    }
  }
  for (const attachment of attachments) {
    if (!storedFiles.some(({ id }) => id === attachment.id)) {
      await referenceFiles(transaction, attachment);
    }
  }
}
