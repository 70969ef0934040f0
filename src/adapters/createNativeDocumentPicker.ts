import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  types,
} from '@react-native-documents/picker';

import { AppError } from '../core/errors';
import type { DocumentPicker, PickedDocument } from '../core/platform/DocumentPicker';

async function openZipFile(): Promise<PickedDocument> {
  // 'open' reads the file in place; 'import' would first copy a multi-gigabyte archive.
  const [{ uri, name, error }] = await pick({ mode: 'open', type: types.zip });
  async function release(): Promise<void> {
    await releaseSecureAccess([uri]);
  }

  if (error) {
    await release();
    throw new Error(error);
  }
  return { path: decodeURIComponent(uri.replace(/^file:\/\//, '')), name: name ?? '', release };
}

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    async pickZipFile() {
      try {
        return await openZipFile();
      } catch (cause) {
        if (isErrorWithCode(cause) && cause.code === errorCodes.OPERATION_CANCELED) return null;
        throw new AppError('ARCHIVE_UNREADABLE', 'Cannot open the picked document', { cause });
      }
    },
  };
}
