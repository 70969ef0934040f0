import { screen } from '@testing-library/react-native';

import { getCreditBalance } from '../../src/core/billing/ledgerRepository';
import { findEntry } from '../../src/core/journal/entryRepository';
import { DAY_MS } from '../../src/models/Time';
import { ONE_CREDIT } from '../support/purchases';
import { pressButton, renderApp, runAndFlush, typeInEditor } from '../support/renderApp';
import { seedEntry } from '../support/testServices';

const ENTRY_ID = '0b8f6c1e-3a52-4d7b-9e40-5c1d2f7a8b93';
const UNLOCK_LABEL = 'Unlock for 24h (1 credit)';

async function openLockedEntry({ hasCredit }: { hasCredit: boolean }) {
  const app = await renderApp({
    now: '2027-01-10T21:00:00Z',
    async seed(services) {
      await seedEntry(services, '2027-01-10T10:00:00Z', 'original', { id: ENTRY_ID });
      if (hasCredit) await services.purchases.buyProduct(ONE_CREDIT);
    },
  });
  await pressButton(/^Entry from/);
  await screen.findByRole('button', { name: UNLOCK_LABEL, disabled: false });
  return app;
}

async function openUnlockedEntry() {
  const app = await openLockedEntry({ hasCredit: true });
  await pressButton(UNLOCK_LABEL);
  await pressButton('Unlock');
  await screen.findByRole('button', { name: 'Edit' });
  return app;
}

describe('with a balance of 1', () => {
  it('spends the credit on confirmation', async () => {
    const { services } = await openUnlockedEntry();

    expect(await getCreditBalance(services.database)).toBe(0);
  });

  it('spends nothing when the confirmation is cancelled', async () => {
    const { services } = await openLockedEntry({ hasCredit: true });

    await pressButton(UNLOCK_LABEL);
    await pressButton('Cancel');

    expect(await getCreditBalance(services.database)).toBe(1);
    expect(screen.getByRole('button', { name: UNLOCK_LABEL })).toBeOnTheScreen();
  });

  it('saves an edit and labels the entry', async () => {
    await openUnlockedEntry();

    await pressButton('Edit');
    await typeInEditor('rewritten');
    await pressButton('Done');

    expect(await screen.findByText('rewritten')).toBeOnTheScreen();
    expect(screen.getByText('Edited after lock')).toBeOnTheScreen();
  });

  it('shows the remaining time 1 ms before the relock', async () => {
    const { advanceTime } = await openUnlockedEntry();

    await advanceTime(DAY_MS - 1);

    expect(screen.getByText('Unlocked · 00:01 left')).toBeOnTheScreen();
  });

  it('relocks after 24 hours', async () => {
    const { advanceTime } = await openUnlockedEntry();

    await advanceTime(DAY_MS);

    expect(screen.getByRole('button', { name: UNLOCK_LABEL })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
  });

  it('relocks an open Composer and keeps the last keystroke', async () => {
    const { services, advanceTime } = await openUnlockedEntry();
    await pressButton('Edit');
    await advanceTime(DAY_MS - 500);
    await typeInEditor('last words');

    await advanceTime(500);

    expect(screen.getByText('Locked.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Entry text')).not.toBeOnTheScreen();
    expect(await findEntry(services.database, ENTRY_ID)).toMatchObject({
      plainText: 'last words',
      state: 'locked',
    });
  });

  it('reports a failed spend', async () => {
    const { device } = await openLockedEntry({ hasCredit: true });
    device.sqlite.setFailurePattern(/INSERT INTO credit_ledger/);

    await pressButton(UNLOCK_LABEL);
    await pressButton('Unlock');

    expect(await screen.findByText(/couldn’t be read or saved/)).toBeOnTheScreen();
  });
});

describe('with a balance of 0', () => {
  it('returns from the Credits Store to the entry after a purchase', async () => {
    await openLockedEntry({ hasCredit: false });
    await pressButton(UNLOCK_LABEL);

    await pressButton('Buy 1 credit for $0.99');

    await pressButton(UNLOCK_LABEL);
    expect(screen.getByText(/^This uses your last credit/)).toBeOnTheScreen();
  });

  it('returns to the entry when a pending purchase is approved', async () => {
    const { device } = await openLockedEntry({ hasCredit: false });
    device.billing.setBehavior({ purchaseOutcome: 'askToBuy' });
    await pressButton(UNLOCK_LABEL);
    await pressButton('Buy 1 credit for $0.99');

    await runAndFlush(device.billing.approvePendingPurchases);

    expect(await screen.findByRole('button', { name: UNLOCK_LABEL })).toBeOnTheScreen();
  });
});
