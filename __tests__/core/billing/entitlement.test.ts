import { GRACE_PERIOD_MS } from '../../../src/core/billing/proStatus';
import { RECONCILE_RETRY_MS } from '../../../src/core/billing/purchaseService';
import { listDayEntries } from '../../../src/core/journal/entryRepository';
import { DAY_MS } from '../../../src/models/Time';
import { flushPromises } from '../../support/cleanup';
import { getLastTransaction, ONE_CREDIT, PRO_MONTHLY } from '../../support/purchases';
import { createTestServices, startTestServices, writeTestEntry } from '../../support/testServices';

const PERIOD_MS = 30 * DAY_MS;

async function startProServices() {
  const services = await startTestServices();
  await services.purchases.buyProduct(PRO_MONTHLY);
  async function advanceTime(durationMs: number) {
    services.clock.advanceTime(durationMs);
    await flushPromises();
  }
  return { ...services, billing: services.device.billing, advanceTime };
}

describe('with a reachable store', () => {
  it('grants Pro on purchase', async () => {
    const { purchases } = await startProServices();

    expect(purchases.isPro()).toBe(true);
  });

  it('does not grant Pro for a credit pack', async () => {
    const { purchases } = await startTestServices();

    await purchases.buyProduct(ONE_CREDIT);

    expect(purchases.isPro()).toBe(false);
  });

  it('keeps Pro 1 ms before expiresAt', async () => {
    const { purchases, advanceTime } = await startProServices();

    await advanceTime(PERIOD_MS - 1);

    expect(purchases.isPro()).toBe(true);
  });

  it('ends Pro at expiresAt, without a grace period', async () => {
    const { purchases, advanceTime } = await startProServices();

    await advanceTime(PERIOD_MS);

    expect(purchases.isPro()).toBe(false);
  });

  it('extends Pro when a renewal arrives', async () => {
    const { purchases, billing, advanceTime } = await startProServices();
    await advanceTime(PERIOD_MS - DAY_MS);

    const renewal = billing.deliverPurchase(PRO_MONTHLY);
    await advanceTime(0);

    expect(purchases.entitlement.getValue().expiresAt).toBe(renewal.expiresAt);
  });

  it('ends Pro on a refund and keeps every entry', async () => {
    const services = await startProServices();
    for (const text of ['first', 'second', 'third']) await writeTestEntry(services, text);

    services.billing.refundTransaction(getLastTransaction(services.device).id);
    await flushPromises();

    await expect(services.entries.createDraft()).rejects.toMatchObject({
      code: 'FREE_LIMIT_REACHED',
    });
    expect(await listDayEntries(services.database, '2027-01-10')).toHaveLength(3);
  });

  it('finds the subscription of a new installation at launch', async () => {
    const { device } = await createTestServices();
    await device.billing.finishTransaction(device.billing.deliverPurchase(PRO_MONTHLY).id);

    const { purchases } = await startTestServices({ device });

    expect(purchases.isPro()).toBe(true);
  });

  it('grants Pro for a purchase made while last-seen time is a year ahead', async () => {
    const { purchases, clock, time } = await startTestServices();
    clock.setDeviceTime('2028-01-10T15:00:00Z');
    time.getNow();
    clock.setDeviceTime('2027-01-10T15:00:00Z');

    await purchases.buyProduct(PRO_MONTHLY);

    expect(purchases.isPro()).toBe(true);
  });

  it('does not lift the lock for a Pro user', async () => {
    const { entries, clock } = await startProServices();

    clock.advanceTo('2027-01-10T20:00:00Z');

    await expect(entries.createDraft()).rejects.toMatchObject({ code: 'DAY_CLOSED' });
  });
});

describe('with an unreachable store', () => {
  async function startUnreachableServices() {
    const services = await startProServices();
    services.billing.setBehavior({ isReachable: false });
    return services;
  }

  it.each([
    { edge: 'at expiresAt', elapsedMs: PERIOD_MS, isPro: true },
    {
      edge: '1 ms before the grace period ends',
      elapsedMs: PERIOD_MS + GRACE_PERIOD_MS - 1,
      isPro: true,
    },
    { edge: '3 days after expiresAt', elapsedMs: PERIOD_MS + 3 * DAY_MS, isPro: false },
  ])('reports isPro $isPro $edge', async ({ elapsedMs, isPro }) => {
    const { purchases, advanceTime } = await startUnreachableServices();

    await advanceTime(elapsedMs);

    expect(purchases.isPro()).toBe(isPro);
  });

  it('keeps the grace period across a restart', async () => {
    const { device, stop, clock } = await startUnreachableServices();
    stop();
    clock.advanceTime(PERIOD_MS + DAY_MS);

    const { purchases } = await startTestServices({ device });

    expect(purchases.isPro()).toBe(true);
  });

  it('ends the grace period once the store confirms the expiry', async () => {
    const { purchases, billing, advanceTime } = await startUnreachableServices();
    await advanceTime(PERIOD_MS + DAY_MS);

    billing.setBehavior({ isReachable: true });
    await advanceTime(RECONCILE_RETRY_MS);

    expect(purchases.isPro()).toBe(false);
  });

  it('does not extend the grace period when the clock is set back', async () => {
    const { purchases, clock, advanceTime } = await startUnreachableServices();
    await advanceTime(PERIOD_MS + GRACE_PERIOD_MS);

    clock.setDeviceTime('2027-01-11T15:00:00Z');
    await advanceTime(RECONCILE_RETRY_MS);

    expect(purchases.isPro()).toBe(false);
  });

  it('ends Pro on a refund without a grace period', async () => {
    const { purchases, billing, device } = await startUnreachableServices();

    billing.refundTransaction(getLastTransaction(device).id);
    await flushPromises();

    expect(purchases.isPro()).toBe(false);
  });

  it('keeps the grace period when an earlier period was refunded', async () => {
    const { purchases, billing, device, advanceTime } = await startUnreachableServices();
    billing.refundTransaction(getLastTransaction(device).id);
    await advanceTime(DAY_MS);
    billing.deliverPurchase(PRO_MONTHLY);
    await advanceTime(0);

    await advanceTime(PERIOD_MS + DAY_MS);

    expect(purchases.isPro()).toBe(true);
  });
});

it('does not take products that StoreKit cached offline as a confirmed expiry', async () => {
  const { purchases, device, advanceTime } = await startProServices();
  device.cloud.updateState({ isOnline: false });

  await advanceTime(PERIOD_MS + DAY_MS);

  expect(purchases.isPro()).toBe(true);
});
