import type { Page } from 'playwright-core';

import { pressButton } from '../../dev/chromium/openPreviewPage';
import type { FakeBillingBehavior } from '../../dev/fakeBilling';
import type { ProductId } from '../../src/models/Product';
import type { Scene } from './Scene';

function setStoreBehavior(page: Page, behavior: Partial<FakeBillingBehavior>): Promise<void> {
  return page.evaluate((value) => window.inkset.dependencies.billing.setBehavior(value), behavior);
}

/** A slow reply would arrive before every size of the scene is captured. */
function suspendRequests(page: Page, method: 'getProducts' | 'buy'): Promise<void> {
  return page.evaluate((name) => {
    window.inkset.dependencies.billing[name] = () => new Promise<never>(() => undefined);
  }, method);
}

function buyProduct(page: Page, productId: ProductId): Promise<unknown> {
  return page.evaluate((id) => window.inkset.services.purchases.buyProduct(id), productId);
}

async function openSettingsRow(page: Page, name: RegExp): Promise<void> {
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

async function openLockedEntry(page: Page): Promise<void> {
  await page.evaluate(() => window.inkset.dependencies.clock.advanceTo('2027-01-10T20:30:00Z'));
  await page
    .getByRole('button', { name: /^Entry from/ })
    .first()
    .click();
}

async function requestUnlock(page: Page): Promise<void> {
  await openLockedEntry(page);
  await pressButton(page, 'Unlock for 24h (1 credit)');
}

async function spendCredit(page: Page): Promise<void> {
  await buyProduct(page, 'app.inkset.journal.credits.1');
  await requestUnlock(page);
  await pressButton(page, 'Unlock');
  await pressButton(page, 'Back');
}

/** The states that the Paywall and the Credits Store share. */
function createStoreScenes(screenName: string, rowName: RegExp): Scene[] {
  const createPurchaseScene = (
    state: string,
    behavior: Partial<FakeBillingBehavior>,
    text: RegExp,
  ): Scene => ({
    name: `${screenName}-${state}`,
    async prepare(page) {
      await setStoreBehavior(page, behavior);
      await openSettingsRow(page, rowName);
      await page.getByRole('button', { name: /^Buy/ }).click();
      await page.getByText(text).waitFor();
    },
  });
  return [
    {
      name: `${screenName}-offers`,
      async prepare(page) {
        await openSettingsRow(page, rowName);
        await page.getByRole('radiogroup').waitFor();
      },
    },
    {
      name: `${screenName}-loading`,
      async prepare(page) {
        await suspendRequests(page, 'getProducts');
        await openSettingsRow(page, rowName);
      },
    },
    {
      name: `${screenName}-unreachable`,
      async prepare(page) {
        await setStoreBehavior(page, { isReachable: false });
        await openSettingsRow(page, rowName);
        await page.getByRole('button', { name: 'Retry' }).waitFor();
      },
    },
    {
      name: `${screenName}-purchasing`,
      async prepare(page) {
        await suspendRequests(page, 'buy');
        await openSettingsRow(page, rowName);
        await page.getByRole('button', { name: /^Buy/ }).click();
      },
    },
    createPurchaseScene('pending', { purchaseOutcome: 'askToBuy' }, /^Waiting for approval/),
    createPurchaseScene('failed', { purchaseOutcome: 'refuse' }, /couldn’t complete that/),
  ];
}

export const scenes: Scene[] = [
  ...createStoreScenes('paywall', /^Inkset Pro/),
  {
    name: 'paywall-nothing-to-restore',
    async prepare(page: Page): Promise<void> {
      await openSettingsRow(page, /^Inkset Pro/);
      await pressButton(page, 'Restore');
      await page.getByText(/^No active/).waitFor();
    },
  },
  {
    name: 'paywall-pro',
    async prepare(page: Page): Promise<void> {
      await buyProduct(page, 'app.inkset.journal.pro.yearly');
      await openSettingsRow(page, /^Inkset Pro/);
    },
  },
  {
    name: 'paywall-grace',
    async prepare(page: Page): Promise<void> {
      await buyProduct(page, 'app.inkset.journal.pro.monthly');
      await setStoreBehavior(page, { isReachable: false });
      await page.evaluate(() => window.inkset.dependencies.clock.advanceTime({ days: 31 }));
      await openSettingsRow(page, /^Inkset Pro/);
    },
  },
  ...createStoreScenes('credits', /^Unlock credits/),
  {
    name: 'credits-history',
    hasSampleJournal: true,
    async prepare(page: Page): Promise<void> {
      await buyProduct(page, 'app.inkset.journal.credits.5');
      await spendCredit(page);
      await openSettingsRow(page, /^Unlock credits/);
      await page.getByText('Entry unlocked').waitFor();
    },
  },
  {
    name: 'credits-negative',
    hasSampleJournal: true,
    async prepare(page: Page): Promise<void> {
      await spendCredit(page);
      await page.evaluate(() => {
        const { billing } = window.inkset.dependencies;
        for (const { id } of billing.state.getValue().transactions) billing.refundTransaction(id);
      });
      await openSettingsRow(page, /^Unlock credits/);
      await page.getByText(/^You owe/).waitFor();
    },
  },
  { name: 'credits-for-unlock', hasSampleJournal: true, prepare: requestUnlock },
  {
    name: 'unlock-confirmation',
    hasSampleJournal: true,
    async prepare(page: Page): Promise<void> {
      await buyProduct(page, 'app.inkset.journal.credits.5');
      await requestUnlock(page);
    },
  },
];
