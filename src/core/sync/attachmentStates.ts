import type { AttachmentSyncState } from '../../models/Attachment';
import type { CoreServices } from '../coreServices';
import { type AttachmentFiles, listFilePaths } from '../media/attachmentFiles';
import type { Database } from '../storage/database';

export function writeAttachmentState(
  database: Database,
  attachmentId: string,
  state: { syncState: AttachmentSyncState; isOnDevice: boolean },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute(
      'UPDATE attachment_files SET sync_state = ?, is_on_device = ? WHERE id = ?',
      [state.syncState, Number(state.isOnDevice), attachmentId],
    );
    transaction.notifyChange('sync');
  });
}

/** The attachment's files that are not on this device, thumbnail first. */
export async function listMissingFiles(
  { media, dependencies }: CoreServices,
  attachment: AttachmentFiles,
): Promise<string[]> {
  const missingFiles: string[] = [];
  for (const fileName of listFilePaths(attachment).reverse()) {
    const fileInfo = await dependencies.fileStore.getFileInfo(media.getAbsolutePath(fileName));
    if (!fileInfo) missingFiles.push(fileName);
  }
  return missingFiles;
}
