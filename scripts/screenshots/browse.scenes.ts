import type { Page } from 'playwright-core';

import { pressButton } from '../../dev/chromium/openPreviewPage';
import type { Scene } from './Scene';

function selectChoice(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

async function searchFor(page: Page, query: string): Promise<void> {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(query);
}

async function failReads(page: Page): Promise<void> {
  await page.getByText('Nothing written today').waitFor();
  await page.evaluate(() => window.inkset.dependencies.sqlite.setFailureMode('reads'));
}

export const scenes: Scene[] = [
  {
    name: 'history-loading',
    async prepare(page) {
      await page.getByText('Nothing written today').waitFor();
      await page.evaluate(() => {
        window.inkset.services.database.query = () => new Promise<never>(() => undefined);
      });
      await pressButton(page, 'History');
    },
  },
  { name: 'history-empty', prepare: (page) => pressButton(page, 'History') },
  {
    name: 'history-error',
    async prepare(page) {
      await failReads(page);
      await pressButton(page, 'History');
    },
  },
  {
    name: 'history-calendar',
    hasSampleJournal: true,
    async prepare(page) {
      await pressButton(page, 'History');
      await selectChoice(page, 'Friday 8 January');
    },
  },
  {
    name: 'history-month-picker',
    hasSampleJournal: true,
    async prepare(page) {
      await pressButton(page, 'History');
      await pressButton(page, 'Previous month');
      await pressButton(page, /choose a month/);
    },
  },
  {
    name: 'history-timeline',
    hasSampleJournal: true,
    async prepare(page) {
      await pressButton(page, 'History');
      await selectChoice(page, 'Timeline');
    },
  },
  {
    name: 'history-empty-month',
    hasSampleJournal: true,
    async prepare(page) {
      await pressButton(page, 'History');
      await pressButton(page, /choose a month/);
      await pressButton(page, 'Previous year');
      await pressButton(page, 'Previous year');
      await selectChoice(page, 'September 2025');
    },
  },
  { name: 'search-prompt', prepare: (page) => pressButton(page, 'Search') },
  { name: 'search-results', hasSampleJournal: true, prepare: (page) => searchFor(page, 'lemon') },
  {
    name: 'search-filtered',
    hasSampleJournal: true,
    async prepare(page) {
      await searchFor(page, 'ridge');
      await page.getByRole('switch', { name: 'Photo' }).click();
    },
  },
  {
    name: 'search-error',
    async prepare(page) {
      await failReads(page);
      await searchFor(page, 'lemon');
    },
  },
  { name: 'search-no-results', prepare: (page) => searchFor(page, 'zeppelin') },
  {
    name: 'on-this-day',
    hasSampleJournal: true,
    prepare: (page) => page.getByText('First night in the new flat').scrollIntoViewIfNeeded(),
  },
];
