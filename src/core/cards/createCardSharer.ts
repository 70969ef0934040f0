import type { AppLockService } from '../appLock/appLockService';
import { AppError } from '../errors';
import type { FileStore } from '../platform/FileStore';
import type { InstagramStories } from '../platform/InstagramStories';
import type { ShareSheet } from '../platform/ShareSheet';

/** Recipients see this name, so it holds neither a date nor an id. */
const CARD_FILE_NAME = 'Inkset.png';

export type ShareTarget = 'instagramStories' | 'shareSheet';

/** Resolves the path of a new temporary PNG. */
export type CardRenderer = () => Promise<string>;

export interface CardSharer {
  /** Uses the share sheet when Instagram Stories is unavailable. Leaves no file behind. */
  shareCard(renderCard: CardRenderer, target: ShareTarget): Promise<void>;
}

interface CardSharerDependencies {
  appLock: Pick<AppLockService, 'waitUntilUnlocked'>;
  fileStore: FileStore;
  instagramStories: InstagramStories;
  shareSheet: ShareSheet;
}

function getCardPath(fileStore: FileStore): string {
  return `${fileStore.temporaryDirectory}/${CARD_FILE_NAME}`;
}

/** Also runs at launch, because the app can be terminated while the share sheet is open. */
export function deleteCardFile(fileStore: FileStore): Promise<void> {
  return fileStore.deletePath(getCardPath(fileStore));
}

export function createCardSharer({
  appLock,
  fileStore,
  instagramStories,
  shareSheet,
}: CardSharerDependencies): CardSharer {
  const cardPath = getCardPath(fileStore);

  async function shareCardFile(target: ShareTarget): Promise<void> {
    if (target === 'instagramStories' && (await instagramStories.isAvailable())) {
      await instagramStories.shareImage(cardPath);
    } else {
      await shareSheet.shareFile(cardPath, 'image/png');
    }
  }

  return {
    async shareCard(renderCard, target) {
      const capturePath = await renderCard().catch((cause: unknown) => {
        throw new AppError('CARD_RENDER_FAILED', 'renderCard rejected', { cause });
      });
      try {
        await fileStore.moveFile(capturePath, cardPath);
        await appLock.waitUntilUnlocked();
        await shareCardFile(target);
      } finally {
        await Promise.all([fileStore.deletePath(capturePath), deleteCardFile(fileStore)]);
      }
    },
  };
}
