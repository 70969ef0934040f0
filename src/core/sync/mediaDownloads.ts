import { v4 as createUuid } from 'uuid';

import type { CoreServices } from '../coreServices';
import { AppError, type ErrorCode, getErrorCode } from '../errors';
import { type AttachmentFiles, FILE_COLUMNS } from '../media/attachmentFiles';
import { type CloudErrorCode, getCloudErrorCode } from '../platform/CloudError';
import { addDaysToKey } from '../time/dayKey';
import { listMissingFiles, writeAttachmentState } from './attachmentStates';
import { createConcurrencyLimiter } from './concurrencyLimiter';

const MAX_DOWNLOAD_COUNT = 3;
const PREFETCH_DAY_COUNT = 30;

const ERROR_CODES: Partial<Record<CloudErrorCode, ErrorCode>> = {
  containerUnavailable: 'MEDIA_SYNC_OFF',
  fileUnavailable: 'MEDIA_UNAVAILABLE',
  networkFailure: 'MEDIA_OFFLINE',
  networkUnavailable: 'MEDIA_OFFLINE',
};

/** Failures after which the next attachment would fail too. */
const GENERAL_ERROR_CODES: ErrorCode[] = ['MEDIA_SYNC_OFF', 'MEDIA_OFFLINE', 'DISK_FULL'];

export interface MediaDownloads {
  /** Resolves once the attachment's files are on this device. Rejects with an `AppError`. */
  downloadAttachment(attachment: AttachmentFiles): Promise<void>;
  /** Downloads the last 30 days, newest first. Resolves whether every download succeeded. */
  prefetchAttachments(): Promise<boolean>;
}

function toDownloadError(cause: unknown, attachmentId: string): AppError {
  if (cause instanceof AppError) return cause;
  const code = ERROR_CODES[getCloudErrorCode(cause)] ?? 'MEDIA_DOWNLOAD_FAILED';
  return new AppError(code, `attachment ${attachmentId} failed to download: ${cause}`, { cause });
}

export function createMediaDownloads(services: CoreServices): MediaDownloads {
  const { database, media, time, dependencies } = services;
  const { cloudFiles, fileStore, network } = dependencies;
  const { runTask } = createConcurrencyLimiter(MAX_DOWNLOAD_COUNT);
  const downloadsById = new Map<string, Promise<void>>();

  async function downloadFile(attachmentId: string, fileName: string): Promise<void> {
    // The system would wait for a connection instead of failing.
    if (!(await network.isOnline())) {
      throw new AppError('MEDIA_OFFLINE', `file ${fileName} needs a network connection`);
    }
    const temporaryPath = `${fileStore.temporaryDirectory}/${createUuid()}`;
    try {
      await cloudFiles.downloadFile(fileName, temporaryPath);
      await database.runTransaction(async (transaction) => {
        // The entry can have been deleted during the download.
        const rows = await transaction.query('SELECT 1 FROM attachment_files WHERE id = ?', [
          attachmentId,
        ]);
        if (rows.length === 0) {
          throw new AppError('MEDIA_UNAVAILABLE', `attachment ${attachmentId} was removed`);
        }
        await fileStore.createDirectory(fileStore.mediaDirectory);
        await fileStore.moveFile(temporaryPath, media.getAbsolutePath(fileName));
        transaction.notifyChange('media');
      });
    } finally {
      await fileStore.deletePath(temporaryPath);
    }
  }

  async function downloadMissingFiles(attachment: AttachmentFiles): Promise<void> {
    const { id } = attachment;
    const missingFiles = await listMissingFiles(services, attachment);
    if (missingFiles.length === 0) {
      await database.query('UPDATE attachment_files SET is_on_device = 1 WHERE id = ?', [id]);
      return;
    }
    try {
      await runTask(async () => {
        for (const fileName of missingFiles) await downloadFile(id, fileName);
      });
    } catch (error) {
      await database.query(`UPDATE attachment_files SET sync_state = 'failed' WHERE id = ?`, [id]);
      throw toDownloadError(error, id);
    }
    await writeAttachmentState(database, id, { syncState: 'synced', isOnDevice: true });
  }

  function downloadAttachment(attachment: AttachmentFiles): Promise<void> {
    const download =
      downloadsById.get(attachment.id) ??
      downloadMissingFiles(attachment).finally(() => downloadsById.delete(attachment.id));
    downloadsById.set(attachment.id, download);
    return download;
  }

  async function prefetchAttachments(): Promise<boolean> {
    const attachments = await database.query<AttachmentFiles>(
      `SELECT ${FILE_COLUMNS} FROM entries CROSS JOIN attachment_files ON entry_id = entries.id
       WHERE day_key >= ? AND erased_at IS NULL AND NOT is_on_device
       ORDER BY day_key DESC, created_at DESC`,
      [addDaysToKey(time.getTodayKey(), -PREFETCH_DAY_COUNT)],
    );
    let isComplete = true;
    for (const attachment of attachments) {
      try {
        await downloadAttachment(attachment);
      } catch (error) {
        isComplete = false;
        if (GENERAL_ERROR_CODES.includes(getErrorCode(error))) break;
      }
    }
    return isComplete;
  }

  return { downloadAttachment, prefetchAttachments };
}
