import type { Page } from 'playwright-core';

import { pressButton } from '../../dev/chromium/openPreviewPage';
import type { FakeCloudState } from '../../dev/fakeCloud';
import type { Scene } from './Scene';

function updateCloud(page: Page, state: Partial<FakeCloudState>): Promise<void> {
  return page.evaluate(async (changes) => {
    const { dependencies, services } = window.inkset;
    await services.sync.syncNow();
    dependencies.cloud.updateState(changes);
    services.sync.syncNow();
  }, state);
}

function writeEntry(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const { entries, sync } = window.inkset.services;
    const bodyRich = [{ text: 'Rain all morning, then a clear walk home.', marks: [] }];
    await entries.saveContent(await entries.createDraft(), {
      bodyRich,
      attachments: [],
      location: null,
    });
    await sync.syncNow();
  });
}

async function fillStorage(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await window.inkset.services.sync.syncNow();
    window.inkset.dependencies.cloud.server.limits.isStorageFull = true;
  });
  await writeEntry(page);
}

function deleteData(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const { dependencies, services } = window.inkset;
    await services.sync.syncNow();
    dependencies.cloud.server.getAccount().deleteData();
    await services.sync.syncNow();
  });
}

/** Uploads the sample journal again, and holds the second request. */
function stallUpload(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const { dependencies, services } = window.inkset;
    await services.sync.syncNow();
    dependencies.cloud.server.getAccount().resetZone();
    dependencies.cloud.server.limits.maxBatchSize = 40;
    let savedCount = 0;
    dependencies.cloud.interceptRequests(({ recordNames }, send) => {
      if (savedCount > 0) return new Promise(() => undefined);
      send();
      savedCount += recordNames.length;
    });
    services.sync.syncNow();
  });
}

/** Deletes the media files, as on a device that has received only the records. */
async function removeMedia(page: Page, state: Partial<FakeCloudState>): Promise<void> {
  await updateCloud(page, state);
  await page.evaluate(async () => {
    const { dependencies, services } = window.inkset;
    await dependencies.fileStore.deletePath(dependencies.fileStore.mediaDirectory);
    await services.database.runTransaction(async (transaction) =>
      transaction.notifyChange('media'),
    );
  });
}

async function showPlaceholder(page: Page): Promise<void> {
  await page
    .getByRole('img', { name: /iCloud/ })
    .last()
    .scrollIntoViewIfNeeded();
}

function createScreenScene(
  name: string,
  expectedText: RegExp,
  prepare: (page: Page) => Promise<void>,
) {
  return {
    name,
    async prepare(page: Page) {
      await prepare(page);
      await pressButton(page, 'Settings');
      await page.getByRole('button', { name: /^iCloud sync/ }).click();
      await page.getByText(expectedText).last().waitFor();
    },
  };
}

function createBannerScene(name: string, prepare: (page: Page) => Promise<void>): Scene {
  return {
    name,
    async prepare(page) {
      await prepare(page);
      await page.getByRole('button', { name: /^(Details|Review)$/ }).waitFor();
    },
  };
}

const signOut = (page: Page) => updateCloud(page, { accountStatus: 'noAccount' });
const switchAccount = (page: Page) => updateCloud(page, { accountId: 'second-account' });

export const scenes: Scene[] = [
  createScreenScene('sync-up-to-date', /is in iCloud/, writeEntry),
  createScreenScene('sync-offline', /offline/, async (page) => {
    await updateCloud(page, { isOnline: false });
    await writeEntry(page);
  }),
  createScreenScene('sync-signed-out', /Sync off/, signOut),
  createScreenScene('sync-storage-full', /storage is full/, fillStorage),
  createScreenScene('sync-account-changed', /different iCloud account/, switchAccount),
  createScreenScene('sync-data-deleted', /copy was deleted/, deleteData),
  {
    ...createScreenScene('sync-progress', /^[1-9].* items uploaded$/, stallUpload),
    hasSampleJournal: true,
  },
  createBannerScene('sync-banner-signed-out', signOut),
  createBannerScene('sync-banner-storage-full', fillStorage),
  createBannerScene('sync-banner-account-changed', switchAccount),
  {
    name: 'sync-credits-note',
    async prepare(page) {
      await signOut(page);
      await pressButton(page, 'Settings');
      await page.getByRole('button', { name: /^Unlock credits/ }).click();
      await page.getByText(/credits stay on this device/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'sync-media-downloading',
    hasSampleJournal: true,
    async prepare(page) {
      await removeMedia(page, { areTransfersPaused: true });
      await showPlaceholder(page);
    },
  },
  {
    name: 'sync-media-offline',
    hasSampleJournal: true,
    async prepare(page) {
      await removeMedia(page, { isOnline: false });
      await showPlaceholder(page);
    },
  },
  {
    name: 'sync-media-detail',
    hasSampleJournal: true,
    async prepare(page) {
      await removeMedia(page, { isOnline: false });
      await page
        .getByRole('button', { name: /^Entry from/ })
        .first()
        .click({ position: { x: 20, y: 20 } });
      await page.getByRole('button', { name: 'Share card' }).waitFor();
    },
  },
];
