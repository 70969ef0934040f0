import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';

import { AppError } from '../core/errors';
import type { DocumentPicker, PickedDocument } from '../core/platform/DocumentPicker';
import { convertFileUriToPath } from './convertFileUriToPath';

async function openZipFile(): Promise<PickedDocument> {
  // 'open' reads the file in place; 'import' would first copy a multi-gigabyte archive.
  const [{ uri, name, error }] = await pick({ mode: 'open', type: types.zip });
  if (error) throw new Error(error);
  // iOS ends the access when the process exits. `releaseSecureAccess` calls a main-actor method
  // from a background queue, which traps in the library's Swift 6 mode.
  return { path: convertFileUriToPath(uri), name: name ?? '' };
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
