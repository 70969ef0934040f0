import { Linking } from 'react-native';
import Share, { Social } from 'react-native-share';

import { AppError } from '../core/errors';
import type { FileStore } from '../core/platform/FileStore';
import type { InstagramStories } from '../core/platform/InstagramStories';

/** Its scheme must be listed under `LSApplicationQueriesSchemes` in Info.plist. */
const STORIES_URL = 'instagram-stories://share';

export function createNativeInstagramStories(
  fileStore: Pick<FileStore, 'getFileUri'>,
  metaAppId: string,
): InstagramStories {
  return {
    // `shareSingle` reports success without Instagram, and `isPackageInstalled` throws on iOS.
    isAvailable: async () => metaAppId !== '' && (await Linking.canOpenURL(STORIES_URL)),

    async shareImage(path) {
      try {
        await Share.shareSingle({
          social: Social.InstagramStories,
          appId: metaAppId,
          backgroundImage: await fileStore.getFileUri(path),
        });
      } catch (cause) {
        throw new AppError('SHARE_FAILED', 'Share.shareSingle failed for Instagram Stories', {
          cause,
        });
      }
    },
  };
}
