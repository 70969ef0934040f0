import type { CoreServices } from '../coreServices';
import { type AttachmentFiles, FILE_COLUMNS, listFilePaths } from '../media/attachmentFiles';
import type { CloudFiles } from '../platform/CloudFiles';
import { listMissingFiles, writeAttachmentState } from './attachmentStates';
import { NEEDS_UPLOAD } from './syncCounts';
import { getSyncProblem } from './syncStatus';

/** Each unfinished upload is polled, so their number is limited. */
const MAX_UNFINISHED_COUNT = 100;

type UploadFiles = Pick<CloudFiles, 'getUploadStatus' | 'startUpload'>;

export interface UploadSummary {
  unfinishedCount: number;
  failedCount: number;
}

/** Starts the upload when it is needed, and resolves whether the file is in iCloud. */
async function uploadFile(cloudFiles: UploadFiles, fileName: string, path: string) {
  const status = await cloudFiles.getUploadStatus(fileName);
  if (status !== 'absent') return status === 'uploaded';
  await cloudFiles.startUpload(fileName, path);
  return (await cloudFiles.getUploadStatus(fileName)) === 'uploaded';
}

/** Resolves false while an upload is unfinished. */
async function uploadAttachment(
  services: CoreServices,
  cloudFiles: UploadFiles,
  attachment: AttachmentFiles,
): Promise<boolean> {
  const { database, media } = services;
  const missingFiles = await listMissingFiles(services, attachment);
  let isUploaded = true;
  for (const fileName of listFilePaths(attachment)) {
    if (missingFiles.includes(fileName)) continue;
    const path = media.getAbsolutePath(fileName);
    if (!(await uploadFile(cloudFiles, fileName, path))) isUploaded = false;
  }
  if (!isUploaded) return false;

  const isOnDevice = missingFiles.length === 0;
  const syncState = isOnDevice ? 'synced' : 'pending';
  await writeAttachmentState(database, attachment.id, { syncState, isOnDevice });
  return true;
}

/** One failed file does not stop the others. An error that affects every file is thrown. */
export async function uploadAttachments(
  services: CoreServices,
  cloudFiles: UploadFiles,
): Promise<UploadSummary> {
  const { database } = services;
  const summary = { unfinishedCount: 0, failedCount: 0 };
  let lastId = '';

  while (summary.unfinishedCount < MAX_UNFINISHED_COUNT) {
    const [attachment] = await database.query<AttachmentFiles>(
      `SELECT ${FILE_COLUMNS} FROM attachment_files INDEXED BY attachment_files_to_upload
       WHERE ${NEEDS_UPLOAD} AND id > ? ORDER BY id LIMIT 1`,
      [lastId],
    );
    if (!attachment) break;
    lastId = attachment.id;
    try {
      if (!(await uploadAttachment(services, cloudFiles, attachment))) summary.unfinishedCount += 1;
    } catch (error) {
      const problem = getSyncProblem(error);
      if (problem === 'failed' || problem === 'storageFull') {
        await writeAttachmentState(database, lastId, { syncState: 'failed', isOnDevice: true });
      }
      if (problem !== 'failed') throw error;
      summary.failedCount += 1;
    }
  }
  return summary;
}
