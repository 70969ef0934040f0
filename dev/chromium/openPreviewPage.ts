import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { DEFAULT_LOCK_TIME_MINUTES } from '../../src/models/Settings';
import { DEVICES, emulateDevice } from './devices';

const ACTION_TIMEOUT_MS = 60_000;

export interface PreviewOptions {
  /** The device time at the first launch. The clock runs on from there. */
  now?: string;
  /** False starts on Onboarding. */
  isOnboarded?: boolean;
  hasSampleJournal?: boolean;
  contextOptions?: BrowserContextOptions;
}

export interface PreviewPage {
  page: Page;
  /** Uncaught errors and console errors and warnings so far. */
  consoleProblems: string[];
}

/** Resolves when `window.inkset.services` exists. Call it after `page.reload()`. */
export async function waitForJournal(page: Page): Promise<void> {
  await page.waitForFunction(() => window.inkset?.services !== undefined);
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Opens the preview at phone size in an empty profile, in London. */
export async function openPreviewPage(
  browser: Browser,
  url: string,
  {
    now = '2027-01-10T16:24:00Z',
    isOnboarded = true,
    hasSampleJournal = false,
    contextOptions,
  }: PreviewOptions,
): Promise<PreviewPage> {
  const clockOffset = {
    name: 'preview.clockOffsetMs',
    value: String(Date.parse(now) - Date.now()),
  };
  const context = await browser.newContext({
    viewport: DEVICES.phone,
    timezoneId: 'Europe/London',
    // Day before month, weeks from Monday, and a 12-hour clock.
    locale: 'en-AU',
    storageState: {
      cookies: [],
      origins: [{ origin: new URL(url).origin, localStorage: [clockOffset] }],
    },
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // tsx wraps named functions in this helper, including those that `page.evaluate` serializes.
  await context.addInitScript('globalThis.__name = (target) => target');

  const page = await context.newPage();
  const consoleProblems: string[] = [];
  page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
  });

  await page.goto(url);
  await waitForJournal(page).catch((cause: unknown) => {
    throw new Error(`The journal did not open. Console:\n${consoleProblems.join('\n')}`, { cause });
  });
  await emulateDevice(page, 'phone');
  if (isOnboarded) {
    await page.evaluate(async (lockTimeMinutes) => {
      const { lockTime, today, settings } = window.inkset.services;
      await lockTime.setInitialLockTime(lockTimeMinutes);
      await today.refresh();
      settings.updateSettings({ hasCompletedOnboarding: true });
    }, DEFAULT_LOCK_TIME_MINUTES);
  }
  if (hasSampleJournal) await page.evaluate(() => window.inkset.loadSampleJournal());
  return { page, consoleProblems };
}
