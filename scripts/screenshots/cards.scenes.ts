import { CARD_SAMPLES } from '../../dev/chromium/cardSamples';
import { pressButton, waitForJournal } from '../../dev/chromium/openPreviewPage';
import { openShareCard } from '../../dev/chromium/shareCard';
import { deleteOnlyEntry } from './databaseStates';
import type { Scene } from './Scene';

export const scenes: Scene[] = [
  {
    name: 'share-card',
    async prepare(page) {
      await openShareCard(page, CARD_SAMPLES.typical);
      await page.getByRole('radio', { name: 'Night' }).click();
    },
  },
  {
    name: 'share-card-shortened',
    prepare: (page) => openShareCard(page, CARD_SAMPLES['3000-words']),
  },
  {
    name: 'share-card-missing-photo',
    prepare: (page) => openShareCard(page, CARD_SAMPLES['missing-photo']),
  },
  {
    name: 'share-card-loading',
    async prepare(page) {
      await openShareCard(page, CARD_SAMPLES.typical);
      await page.reload();
      await waitForJournal(page);
      await page.evaluate(() => {
        window.inkset.dependencies.fileStore.getFileInfo = () => new Promise(() => undefined);
      });
      await pressButton(page, /^Entry from/);
      await pressButton(page, 'Share card');
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
  },
  {
    name: 'share-card-photo-error',
    async prepare(page) {
      await page.evaluate(() => {
        window.inkset.dependencies.fileStore.getFileUri = async () => 'data:image/jpeg,damaged';
      });
      await openShareCard(page, CARD_SAMPLES.typical);
      await page.getByText(/^The photo couldn’t be opened/).waitFor();
    },
  },
  {
    name: 'share-card-render-failed',
    async prepare(page) {
      await openShareCard(page, CARD_SAMPLES['three-words']);
      await page.evaluate(() => (window.inkset.dependencies.viewCapture.shouldFail = true));
      await pressButton(page, 'More…');
      await page.getByText(/couldn’t be made/).waitFor();
    },
  },
  {
    name: 'share-card-entry-deleted',
    async prepare(page) {
      await openShareCard(page, CARD_SAMPLES['three-words']);
      await deleteOnlyEntry(page);
      await page.getByRole('heading', { name: 'This entry was deleted' }).waitFor();
    },
  },
];
