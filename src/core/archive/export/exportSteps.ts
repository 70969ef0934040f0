import type { Attachment } from '../../../models/Attachment';
import type { CoreServices } from '../../coreServices';
import { AppError } from '../../errors';
import { listFilePaths } from '../../media/attachmentFiles';
import type { FileInfo } from '../../platform/FileStore';
import type { SyncService } from '../../sync/syncService';
import type { PreparedExport } from '../archiveTypes';
import { waitUnlessAborted } from '../cancellation';

export interface ExportServices extends CoreServices {
  sync: Pick<SyncService, 'downloadAttachment'>;
}

interface ExportedFile extends Pick<PreparedExport, 'fileName' | 'entryCount' | 'issues'> {
  workDirectory: string;
  mimeType: string;
}

async function listLocalFiles(
  { dependencies, media }: ExportServices,
  attachment: Attachment,
): Promise<FileInfo[]> {
  const files = await Promise.all(
    listFilePaths(attachment).map((localPath) =>
      dependencies.fileStore.getFileInfo(media.getAbsolutePath(localPath)),
    ),
  );
  return files.filter((file) => file !== null);
}

/**
 * Downloads what is only in iCloud, and resolves the attachment's files that are now on the
 * device. The caller reports a file that is still absent, whatever made its download fail.
 */
export async function fetchAttachmentFiles(
  services: ExportServices,
  attachment: Attachment,
  signal: AbortSignal,
): Promise<FileInfo[]> {
  const localFiles = await listLocalFiles(services, attachment);
  if (localFiles.length === listFilePaths(attachment).length) return localFiles;
  const download = services.sync.downloadAttachment(attachment);
  await waitUnlessAborted(Promise.allSettled([download]), signal);
  return listLocalFiles(services, attachment);
}

export async function createPreparedExport(
  { dependencies: { fileStore, shareSheet } }: ExportServices,
  { workDirectory, mimeType, ...summary }: ExportedFile,
): Promise<PreparedExport> {
  const path = `${workDirectory}/${summary.fileName}`;
  const file = await fileStore.getFileInfo(path);
  if (!file) throw new AppError('ARCHIVE_WRITE_FAILED', `no file at path ${path}`);
  return {
    ...summary,
    sizeBytes: file.sizeBytes,
    share: async () => (await shareSheet.shareFile(path, mimeType)) === 'shared',
    discard: () => fileStore.deletePath(workDirectory),
  };
}
