import type { Page } from 'playwright-core';

import { pressButton } from '../../dev/chromium/openPreviewPage';
import { failReads, suspendQueries } from './databaseStates';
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

async function passLockTime(page: Page): Promise<void> {
  await page.evaluate(() => window.inkset.dependencies.clock.advanceTo('2027-01-10T20:01:00Z'));
}

async function failSave(page: Page): Promise<void> {
  await page.evaluate(() => window.inkset.dependencies.sqlite.setFailureMode('diskFull'));
  await typeFormattedText(page);
  await page.getByText(/aren’t saved yet/).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'startup-failed',
    async prepare(page) {
      await failReads(page);
      await page.reload();
      await page.getByText('Your journal didn’t open').waitFor();
    },
  },
  {
    name: 'startup-recovery',
    async prepare(page) {
      await page.evaluate(() => {
        const { time } = window.inkset.services;
        // React logs the error that this scene provokes.
        console.error = () => undefined;
        time.getLeadMs = () => {
          throw new Error('simulated render failure');
        };
      });
      await page.getByRole('button', { name: 'Reopen journal' }).waitFor();
    },
  },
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
  {
    name: 'today-loading',
    async prepare(page) {
      await suspendQueries(page);
      await page.evaluate(() => window.inkset.dependencies.clock.advanceTime({ days: 1 }));
      await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
    },
  },
  {
    name: 'today-error',
    async prepare(page) {
      await page.getByText(/^Nothing written today/).waitFor();
      await failReads(page);
      await page.evaluate(() =>
        window.inkset.services.database.runTransaction(async ({ notifyChange }) =>
          notifyChange('entries'),
        ),
      );
      await page.getByRole('button', { name: 'Retry' }).first().waitFor();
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
];
