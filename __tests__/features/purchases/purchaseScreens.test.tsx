import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type FakeBillingBehavior, SLOW_REPLY_MS } from '../../../dev/fakeBilling';
import {
  FIVE_CREDITS,
  getLastTransaction,
  getStoreTransactions,
  ONE_CREDIT,
  PRO_MONTHLY,
} from '../../support/purchases';
import { pressButton, renderApp, runAndFlush } from '../../support/renderApp';
import { type createTestServices, seedEntry } from '../../support/testServices';

const PRO_TITLE = 'You have Inkset Pro.';

interface ScreenOptions {
  behavior?: Partial<FakeBillingBehavior>;
  seed?(services: Awaited<ReturnType<typeof createTestServices>>): Promise<unknown>;
}

async function openSettingsRow(rowName: RegExp, { behavior = {}, seed }: ScreenOptions) {
  const app = await renderApp({
    async seed(services) {
      await seed?.(services);
      services.device.billing.setBehavior(behavior);
    },
  });
  await pressButton('Settings');
  await pressButton(rowName);
  return { ...app, billing: app.device.billing };
}

const openPaywall = (options: ScreenOptions = {}) => openSettingsRow(/^Inkset Pro/, options);
const openCreditsStore = (options: ScreenOptions = {}) =>
  openSettingsRow(/^Unlock credits/, options);

async function selectOffer(name: RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function buyMonthlyPlan() {
  await selectOffer(/^Monthly/);
  await pressButton('Buy');
}

describe('Paywall', () => {
  it('preselects the yearly plan with its price, trial and renewal terms', async () => {
    await openPaywall();

    const name = 'Yearly, $19.99, 7 days free, $1.67 a month';
    expect(await screen.findByRole('radio', { name })).toBeChecked();
    expect(
      screen.getByText('7 days free, then $19.99 a year. Renews until you cancel.'),
    ).toBeOnTheScreen();
  });

  it('offers no trial to a former subscriber', async () => {
    await openPaywall({
      async seed({ purchases, clock }) {
        await purchases.buyProduct(PRO_MONTHLY);
        clock.advanceTime({ days: 31 });
      },
    });

    expect(await screen.findByText('$19.99 a year. Renews until you cancel.')).toBeOnTheScreen();
    expect(screen.queryByText(/days free/)).not.toBeOnTheScreen();
  });

  it('buys the selected plan', async () => {
    const { device } = await openPaywall();

    await buyMonthlyPlan();

    expect(await screen.findByText(/^Your plan renews on 9 February 2027/)).toBeOnTheScreen();
    expect(getLastTransaction(device).productId).toBe(PRO_MONTHLY);
  });

  it('disables Buy while the plans load', async () => {
    await openPaywall({ behavior: { isSlow: true } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });

  it('loads the plans on Retry after the store was unreachable', async () => {
    const { billing } = await openPaywall({ behavior: { isReachable: false } });
    await screen.findByText(/^The App Store can’t be reached/);
    billing.setBehavior({ isReachable: true });

    await pressButton('Retry');

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });

  it('buys once on a double tap', async () => {
    const { billing, device, advanceTime } = await openPaywall();
    await selectOffer(/^Monthly/);
    billing.setBehavior({ isSlow: true });
    const button = screen.getByRole('button', { name: 'Buy' });

    await runAndFlush(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByRole('button', { name: 'Buy', busy: true });
    await advanceTime(SLOW_REPLY_MS);

    expect(getStoreTransactions(device)).toHaveLength(1);
  });

  it('shows no message after a cancelled purchase', async () => {
    await openPaywall({ behavior: { purchaseOutcome: 'cancel' } });

    await buyMonthlyPlan();

    expect(await screen.findByRole('button', { name: 'Buy', disabled: false })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('reports a refused purchase', async () => {
    await openPaywall({ behavior: { purchaseOutcome: 'refuse' } });

    await buyMonthlyPlan();

    expect(await screen.findByText(/^The App Store couldn’t complete that/)).toBeOnTheScreen();
  });

  it('turns a pending purchase into Pro on approval', async () => {
    const { billing } = await openPaywall({ behavior: { purchaseOutcome: 'askToBuy' } });
    await buyMonthlyPlan();
    await screen.findByText(/^Waiting for approval/);

    await runAndFlush(billing.approvePendingPurchases);

    expect(screen.getByRole('heading', { name: PRO_TITLE })).toBeOnTheScreen();
  });

  it('reports that there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(await screen.findByText(/^No active Inkset Pro subscription/)).toBeOnTheScreen();
  });

  it('restores a subscription that the device had not seen', async () => {
    const { billing } = await openPaywall();
    // Unlike `deliverPurchase`, `buy` emits no transaction update.
    await billing.buy(PRO_MONTHLY);

    await pressButton('Restore');

    expect(await screen.findByRole('heading', { name: PRO_TITLE })).toBeOnTheScreen();
  });

  it('opens the subscription sheet for a Pro user', async () => {
    const { billing } = await openPaywall({
      seed: ({ purchases }) => purchases.buyProduct(PRO_MONTHLY),
    });
    const showSheet = jest.spyOn(billing, 'showManageSubscriptions');

    await pressButton('Manage subscription');

    expect(showSheet).toHaveBeenCalledTimes(1);
  });

  it('shows the end of the grace period', async () => {
    const { advanceTime } = await openPaywall({
      seed: ({ purchases }) => purchases.buyProduct(PRO_MONTHLY),
      behavior: { isReachable: false },
    });

    await advanceTime({ days: 31 });

    expect(screen.getByText(/Pro stays on until 12 February 2027/)).toBeOnTheScreen();
  });

  it.each(['Terms', 'Privacy'])('links to %s', async (name) => {
    await openPaywall();

    await pressButton(name);

    expect(screen.getByRole('heading', { name: new RegExp(`^${name}`) })).toBeOnTheScreen();
  });
});

describe('Credits Store', () => {
  it('adds a bought pack to the balance and the history', async () => {
    await openCreditsStore();
    await selectOffer(/^15 credits/);

    await pressButton('Buy 15 credits for $9.99');

    expect(await screen.findByLabelText('Balance: 15')).toBeOnTheScreen();
    expect(await screen.findByText('+15')).toBeOnTheScreen();
  });

  it('shows the new balance in Settings', async () => {
    await openCreditsStore();
    await pressButton('Buy 1 credit for $0.99');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Unlock credits, 1' })).toBeOnTheScreen();
  });

  it('discloses a negative balance before the next purchase', async () => {
    await openCreditsStore({
      async seed(services) {
        await services.purchases.buyProduct(FIVE_CREDITS);
        for (const isoTime of ['2027-01-08T10:00:00Z', '2027-01-09T10:00:00Z']) {
          await services.purchases.spendCredit((await seedEntry(services, isoTime)).id);
        }
        services.device.billing.refundTransaction(getLastTransaction(services.device).id);
      },
    });

    expect(await screen.findByText(/^You owe 2 credits/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('radio', { name: '5 credits, $3.99, Brings your balance to 3' }),
    ).toBeOnTheScreen();
  });

  it('shows the balance while the store is unreachable', async () => {
    await openCreditsStore({
      seed: ({ purchases }) => purchases.buyProduct(FIVE_CREDITS),
      behavior: { isReachable: false },
    });

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByLabelText('Balance: 5')).toBeOnTheScreen();
  });

  it('removes the pending notice on approval', async () => {
    const { billing } = await openCreditsStore({ behavior: { purchaseOutcome: 'askToBuy' } });
    await pressButton('Buy 1 credit for $0.99');
    await screen.findByText(/^Waiting for approval/);

    await runAndFlush(billing.approvePendingPurchases);

    await screen.findByLabelText('Balance: 1');
    expect(screen.queryByText(/^Waiting for approval/)).not.toBeOnTheScreen();
  });

  it('loads earlier history on request', async () => {
    await openCreditsStore({
      async seed({ purchases }) {
        for (let index = 0; index < 21; index++) await purchases.buyProduct(ONE_CREDIT);
      },
    });

    await pressButton('Show earlier');

    await waitFor(() => expect(screen.getAllByText('+1')).toHaveLength(21));
  });
});
