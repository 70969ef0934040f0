import type { Page } from 'playwright-core';

import { pressButton } from '../../dev/chromium/openPreviewPage';
import { deleteOnlyEntry, failReads, suspendQueries } from './databaseStates';
import type { Scene } from './Scene';

const TEXT = 'The ferry was late, so we sat on the harbor wall and shared the last orange.';
const EXTENDED_TEXT = `${TEXT} Nobody looked at a phone. I want to remember how slowly the light went.`;
const LONG_TEXT = Array(100).fill(EXTENDED_TEXT).join('\n\n');

/** Each text is an edit of the same draft, so all but the last become other versions. */
async function saveEntry(page: Page, ...texts: string[]): Promise<void> {
  await page.evaluate(async (versionTexts) => {
    const { entries } = window.inkset.services;
    const draft = await entries.createDraft();
    for (const text of versionTexts) {
      await entries.saveContent(draft, { ...draft, bodyRich: [{ text, marks: [] }] });
    }
  }, texts);
  await page.getByRole('button', { name: /^Entry from/ }).waitFor();
}

async function openFirstEntry(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^Entry from/ })
    .first()
    .click();
}

async function openNewEntry(page: Page, ...texts: string[]): Promise<void> {
  await saveEntry(page, ...texts);
  await openFirstEntry(page);
  await page.getByRole('heading', { name: '10 January' }).waitFor();
}

async function passLockTime(page: Page): Promise<void> {
  await page.evaluate(() => window.inkset.dependencies.clock.advanceTo('2027-01-10T20:01:00Z'));
  await page.getByText(/^Locked at/).waitFor();
}

export const scenes: Scene[] = [
  { name: 'detail-editable', prepare: (page) => openNewEntry(page, EXTENDED_TEXT) },
  { name: 'detail-long', prepare: (page) => openNewEntry(page, LONG_TEXT) },
  {
    name: 'detail-long-editing',
    async prepare(page) {
      await openNewEntry(page, LONG_TEXT);
      await pressButton(page, 'Edit');
      await pressButton(page, 'Photo');
      await pressButton(page, 'Choose from library');
      await page.getByRole('button', { name: 'View photo' }).waitFor();
    },
  },
  {
    name: 'detail-delete',
    async prepare(page) {
      await openNewEntry(page, TEXT);
      await pressButton(page, 'Delete entry');
    },
  },
  {
    name: 'detail-locked',
    hasSampleJournal: true,
    async prepare(page) {
      await openFirstEntry(page);
      await passLockTime(page);
    },
  },
  {
    name: 'detail-unlocked',
    async prepare(page) {
      await page.evaluate(() =>
        window.inkset.services.purchases.buyProduct('app.inkset.journal.credits.1'),
      );
      await openNewEntry(page, EXTENDED_TEXT);
      await passLockTime(page);
      await pressButton(page, 'Unlock for 24h (1 credit)');
      await pressButton(page, 'Unlock');
      await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
    },
  },
  { name: 'detail-two-versions', prepare: (page) => openNewEntry(page, TEXT, EXTENDED_TEXT) },
  {
    name: 'detail-other-version',
    async prepare(page) {
      await openNewEntry(page, TEXT, EXTENDED_TEXT);
      await pressButton(page, /^Other version/);
    },
  },
  {
    name: 'detail-loading',
    async prepare(page) {
      await saveEntry(page, TEXT);
      await suspendQueries(page);
      await openFirstEntry(page);
    },
  },
  {
    name: 'detail-error',
    async prepare(page) {
      await saveEntry(page, TEXT);
      await failReads(page);
      await openFirstEntry(page);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'detail-missing',
    async prepare(page) {
      await openNewEntry(page, TEXT);
      await deleteOnlyEntry(page);
      await page.getByText('This entry is gone').waitFor();
    },
  },
];
