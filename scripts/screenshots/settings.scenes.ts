import type { Page } from 'playwright-core';

import { pressButton } from '../../dev/chromium/openPreviewPage';
import type { PromptResponse } from '../../dev/fakeBiometrics';
import type { Scene } from './Scene';

async function openSettings(page: Page, ...rowNames: (string | RegExp)[]): Promise<void> {
  for (const name of ['Settings', ...rowNames]) await pressButton(page, name);
}

async function showGate(page: Page, promptResponse: PromptResponse): Promise<void> {
  await page.evaluate((response) => {
    const { dependencies, services } = window.inkset;
    services.settings.updateSettings({ faceIdEnabled: true });
    dependencies.biometrics.promptResponse.setValue(response);
    dependencies.appLifecycle.setValue('background');
    dependencies.appLifecycle.setValue('active');
  }, promptResponse);
  await page.getByRole('button', { name: 'Unlock' }).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'settings-hub',
    async prepare(page) {
      await page.evaluate(async () => {
        const { lockTime, reminders, settings } = window.inkset.services;
        await lockTime.changeLockTime(23 * 60);
        await reminders.enableReminders(60);
        settings.updateSettings({ faceIdEnabled: true });
      });
      await openSettings(page);
    },
  },
  {
    name: 'settings-scrolled',
    async prepare(page) {
      await openSettings(page);
      await page.getByRole('button', { name: 'Delete all entries' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-not-enrolled',
    async prepare(page) {
      await page.evaluate(() =>
        window.inkset.dependencies.biometrics.status.setValue('notEnrolled'),
      );
      await openSettings(page);
    },
  },
  { name: 'settings-lock-time', prepare: (page) => openSettings(page, /^Lock time/) },
  {
    name: 'settings-lock-time-morning',
    async prepare(page) {
      await page.evaluate(() => window.inkset.services.lockTime.changeLockTime(9 * 60));
      await openSettings(page, /^Lock time/);
    },
  },
  {
    name: 'settings-reminder',
    async prepare(page) {
      await openSettings(page, /^Reminder/);
      await page.getByRole('radio', { name: '1 hour before' }).click();
    },
  },
  {
    name: 'settings-reminder-denied',
    async prepare(page) {
      await page.evaluate(() =>
        window.inkset.dependencies.reminders.promptResponse.setValue('denied'),
      );
      await openSettings(page, /^Reminder/);
      await page.getByRole('radio', { name: '1 hour before' }).click();
    },
  },
  { name: 'settings-appearance', prepare: (page) => openSettings(page, /^Appearance/) },
  { name: 'settings-about', prepare: (page) => openSettings(page, 'About') },
  { name: 'settings-privacy', prepare: (page) => openSettings(page, 'About', 'Privacy') },
  { name: 'settings-terms', prepare: (page) => openSettings(page, 'About', 'Terms') },
  { name: 'settings-licenses', prepare: (page) => openSettings(page, 'About', 'Licenses') },
  {
    name: 'settings-license-text',
    prepare: (page) => openSettings(page, 'About', 'Licenses', /^Figtree/),
  },
  {
    name: 'settings-delete-all',
    async prepare(page) {
      await openSettings(page, 'Delete all entries');
      await page.getByRole('textbox').fill('DELETE');
    },
  },
  {
    name: 'settings-delete-all-failed',
    async prepare(page) {
      await openSettings(page, 'Delete all entries');
      await page.getByRole('textbox').fill('DELETE');
      await page.evaluate(() => window.inkset.dependencies.sqlite.setFailureMode('writes'));
      await pressButton(page, 'Delete everything');
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'gate-locked', prepare: (page) => showGate(page, 'cancel') },
  { name: 'gate-failed', prepare: (page) => showGate(page, 'fail') },
];
