import type { Page } from 'playwright-core';

import { pressButton } from '../../dev/chromium/openPreviewPage';
import type { Scene } from './Scene';

async function typeFormattedText(page: Page): Promise<void> {
  async function typeWithMark(markName: string, text: string): Promise<void> {
    await page.getByRole('switch', { name: markName }).click();
    await page.getByRole('switch', { name: markName, checked: true }).waitFor();
    await page.keyboard.type(text);
    await page.getByRole('switch', { name: markName }).click();
    await page.getByRole('switch', { name: markName, checked: false }).waitFor();
  }
  await pressButton(page, 'New entry');
  await page.getByRole('textbox').click();
  await page.keyboard.type(
    'Walked up the ridge instead of answering email. I said I was fine. I was ',
  );
  await typeWithMark('Bold', 'not');
  await page.keyboard.type(', and then I was.\n');
  await typeWithMark('Strikethrough', 'It was nothing.');
  await page.keyboard.type(' It was ');
  await typeWithMark('Italic', 'exactly');
  await page.keyboard.type(' what I needed.');
}

async function writeEntry(page: Page): Promise<void> {
  await typeFormattedText(page);
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: /^Entry from/ }).waitFor();
}

async function openFirstEntry(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^Entry from/ })
    .first()
    .click();
  await page.getByRole('heading', { name: '10 January' }).waitFor();
}

async function passLockTime(page: Page): Promise<void> {
  await page.evaluate(() => window.inkset.dependencies.clock.advanceTo('2027-01-10T20:01:00Z'));
}

async function failSave(page: Page): Promise<void> {
  await page.evaluate(() => window.inkset.dependencies.sqlite.setFailureMode('diskFull'));
  await typeFormattedText(page);
  await page.getByText(/aren’t saved yet/).waitFor();
}

export const scenes: Scene[] = [
  { name: 'onboarding', isOnboarded: false },
  { name: 'onboarding-time-passed', isOnboarded: false, now: '2027-01-10T21:00:00Z' },
  {
    name: 'onboarding-reminder',
    isOnboarded: false,
    prepare: (page) => pressButton(page, 'Continue'),
  },
  { name: 'today-empty', now: '2027-01-10T08:12:00Z' },
  { name: 'today-empty-closed', now: '2027-01-10T21:00:00Z' },
  { name: 'today-entries', hasSampleJournal: true },
  {
    name: 'today-closed-streak',
    hasSampleJournal: true,
    async prepare(page) {
      await passLockTime(page);
      await page.getByRole('button', { name: /^Today locked/ }).click();
    },
  },
  {
    name: 'today-clock-behind',
    async prepare(page) {
      await page.evaluate(() =>
        window.inkset.dependencies.clock.setDeviceTime('2027-01-10T09:00:00Z'),
      );
      await page.getByText(/clock is behind/).waitFor();
    },
  },
  { name: 'composer-empty', prepare: (page) => pressButton(page, 'New entry') },
  {
    name: 'composer-text',
    async prepare(page) {
      await typeFormattedText(page);
      await page.getByText('Saved').waitFor();
    },
  },
  {
    name: 'composer-locked',
    async prepare(page) {
      await typeFormattedText(page);
      await passLockTime(page);
      await page.getByText('Locked.').waitFor();
    },
  },
  { name: 'composer-save-failed', prepare: failSave },
  {
    name: 'composer-leave-unsaved',
    async prepare(page) {
      await failSave(page);
      await pressButton(page, 'Done');
      await page.getByText('Leave without saving?').waitFor();
    },
  },
  {
    name: 'detail-editable',
    async prepare(page) {
      await writeEntry(page);
      await openFirstEntry(page);
    },
  },
  {
    name: 'detail-delete',
    async prepare(page) {
      await writeEntry(page);
      await openFirstEntry(page);
      await pressButton(page, 'Delete entry');
    },
  },
  {
    name: 'detail-locked',
    hasSampleJournal: true,
    async prepare(page) {
      await passLockTime(page);
      await openFirstEntry(page);
      await page.getByText(/^Locked at/).waitFor();
    },
  },
];
