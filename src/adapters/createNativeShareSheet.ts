import Share from 'react-native-share';

import { AppError } from '../core/errors';
import type { FileStore } from '../core/platform/FileStore';
import type { ShareSheet } from '../core/platform/ShareSheet';

export function createNativeShareSheet(fileStore: Pick<FileStore, 'getFileUri'>): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      try {
        const { success } = await Share.open({
          url: await fileStore.getFileUri(path),
          type: mimeType,
          // The library rejects on cancellation by default.
          failOnCancel: false,
        });
        return success ? 'shared' : 'cancelled';
      } catch (cause) {
        throw new AppError('SHARE_FAILED', `Share.open failed for mimeType ${mimeType}`, { cause });
      }
    },
  };
}
