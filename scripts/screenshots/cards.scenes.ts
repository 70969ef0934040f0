import { pressButton } from '../../dev/chromium/openPreviewPage';
import { CARD_SAMPLES, openShareCard } from '../../dev/chromium/shareCard';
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
      await page.evaluate(async () => {
        const { database, entries } = window.inkset.services;
        const [entry] = await database.query<{ id: string }>('SELECT id FROM entries');
        await entries.deleteEntry(entry!.id);
      });
      await page.getByRole('heading', { name: 'This entry was deleted' }).waitFor();
    },
  },
];
