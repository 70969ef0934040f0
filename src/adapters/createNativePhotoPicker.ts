import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import { AppError } from '../core/errors';
import type { PhotoPicker } from '../core/platform/PhotoPicker';
import { convertFileUriToPath } from './convertFileUriToPath';

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // At quality 1 without a maximum size the library does not re-encode. Its resizing keeps PNG and
  // GIF, so `MediaProcessor.encodeJpeg` has to follow anyway.
  quality: 1,
  // `true` would prompt for access to the whole photo library.
  includeExtra: false,
  // Swiping a sheet away can invoke the library's callback twice, which aborts the app.
  presentationStyle: 'fullScreen',
};

function getPaths({ didCancel, errorCode, errorMessage, assets }: ImagePickerResponse): string[] {
  if (didCancel) return [];
  if (errorCode || !assets) {
    throw new AppError(
      errorCode === 'camera_unavailable' ? 'CAMERA_UNAVAILABLE' : 'MEDIA_UNREADABLE',
      `The image picker failed with errorCode ${errorCode}: ${errorMessage}`,
    );
  }
  return assets.map(({ uri = '' }) => convertFileUriToPath(uri));
}

export function createNativePhotoPicker(): PhotoPicker {
  return {
    pickFromLibrary: async (maxCount) =>
      getPaths(await launchImageLibrary({ ...OPTIONS, selectionLimit: maxCount })),
    takePhoto: async () => getPaths(await launchCamera({ ...OPTIONS, saveToPhotos: false })),
  };
}
