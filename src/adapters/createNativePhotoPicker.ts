import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import { AppError } from '../core/errors';
import type { PhotoPicker } from '../core/platform/PhotoPicker';

/**
 * At quality 1 without a maximum size the library passes the original bytes through. Its resizing
 * keeps PNG and GIF, so `MediaProcessor.encodeJpeg` has to follow anyway, and a photo is then
 * compressed only once. `includeExtra` would prompt for access to the whole photo library.
 */
const OPTIONS: OptionsCommon = { mediaType: 'photo', quality: 1, includeExtra: false };

function getPaths({ didCancel, errorCode, errorMessage, assets }: ImagePickerResponse): string[] {
  if (didCancel) return [];
  if (errorCode || !assets) {
    throw new AppError(
      errorCode === 'camera_unavailable' ? 'CAMERA_UNAVAILABLE' : 'MEDIA_UNREADABLE',
      `The image picker failed with errorCode ${errorCode}: ${errorMessage}`,
    );
  }
  return assets.map(({ uri = '' }) => decodeURIComponent(uri.replace(/^file:\/\//, '')));
}

export function createNativePhotoPicker(): PhotoPicker {
  return {
    pickFromLibrary: async (maxCount) =>
      getPaths(await launchImageLibrary({ ...OPTIONS, selectionLimit: maxCount })),
    takePhoto: async () =>
      getPaths(
        await launchCamera({ ...OPTIONS, saveToPhotos: false, presentationStyle: 'fullScreen' }),
      ),
  };
}
