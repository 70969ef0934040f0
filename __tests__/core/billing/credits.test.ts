import {
  getCreditBalance,
  insertLedgerRow,
  listLedgerRows,
} from '../../../src/core/billing/ledgerRepository';
import { createSpendRow, createTransactionRows } from '../../../src/core/billing/ledgerRows';
import { RECONCILE_RETRY_MS } from '../../../src/core/billing/purchaseService';
import { findEntry } from '../../../src/core/journal/entryRepository';
import { eraseAllEntries } from '../../../src/core/journal/erasure';
import type { Services } from '../../../src/core/services';
import { flushPromises } from '../../support/cleanup';
import {
  FIVE_CREDITS,
  getLastTransaction,
  getStoreTransactions,
  ONE_CREDIT,
} from '../../support/purchases';
import { createTestServices, seedEntry, startTestServices } from '../../support/testServices';

const LEDGER_INSERT = /INSERT INTO credit_ledger/;
const YESTERDAY = '2027-01-09T10:00:00Z';

async function copyLedger(source: Services, target: Services) {
  const rows = await listLedgerRows(source.database, 100);
  await target.database.runTransaction(async (transaction) => {
    for (const row of rows) await insertLedgerRow(transaction, row);
  });
}

describe('buying', () => {
  it('records the pack with its transactionId and finishes the transaction', async () => {
    const { purchases, database, device } = await startTestServices();

    await purchases.buyProduct(FIVE_CREDITS);

    expect(await listLedgerRows(database, 10)).toMatchObject([
      { delta: 5, reason: 'purchase', transactionId: getLastTransaction(device).id },
    ]);
    expect(await device.billing.getUnfinishedTransactions()).toEqual([]);
  });

  it('multiplies the pack by the purchased quantity', async () => {
    const { device } = await createTestServices();
    const transaction = { ...device.billing.deliverPurchase(FIVE_CREDITS), quantity: 3 };

    expect(createTransactionRows(transaction)).toMatchObject([{ delta: 15 }]);
  });

  it('buys once for two concurrent calls', async () => {
    const { purchases, device } = await startTestServices();

    await Promise.all([purchases.buyProduct(FIVE_CREDITS), purchases.buyProduct(FIVE_CREDITS)]);

    expect(getStoreTransactions(device)).toHaveLength(1);
  });

  it('buys again after the first purchase has completed', async () => {
    const { purchases, database } = await startTestServices();

    await purchases.buyProduct(FIVE_CREDITS);
    await purchases.buyProduct(FIVE_CREDITS);

    expect(await getCreditBalance(database)).toBe(10);
  });

  it('leaves the transaction unfinished when the ledger row cannot be committed', async () => {
    const { purchases, device } = await startTestServices();
    device.sqlite.setFailurePattern(LEDGER_INSERT);

    await expect(purchases.buyProduct(FIVE_CREDITS)).rejects.toMatchObject({
      code: 'PURCHASE_NOT_RECORDED',
    });

    expect(await device.billing.getUnfinishedTransactions()).toHaveLength(1);
  });

  it('retries a purchase that could not be committed', async () => {
    const { database, device, clock } = await startTestServices();
    device.sqlite.setFailurePattern(LEDGER_INSERT);
    device.billing.deliverPurchase(FIVE_CREDITS);
    await flushPromises();

    device.sqlite.setFailurePattern(null);
    clock.advanceTime(RECONCILE_RETRY_MS);
    await flushPromises();

    expect(await getCreditBalance(database)).toBe(5);
  });

  it('counts a purchase once when a crash redelivers it on two devices', async () => {
    const phone = await createTestServices();
    const tablet = await createTestServices();
    const transaction = phone.device.billing.deliverPurchase(FIVE_CREDITS);
    jest.spyOn(tablet.device.billing, 'getUnfinishedTransactions').mockResolvedValue([transaction]);

    await phone.purchases.reconcilePurchases();
    await tablet.purchases.reconcilePurchases();
    await copyLedger(tablet, phone);

    expect(await getCreditBalance(phone.database)).toBe(5);
  });

  it('keeps the ledger when all entries are deleted', async () => {
    const services = await startTestServices();
    await services.purchases.buyProduct(FIVE_CREDITS);
    await services.purchases.spendCredit((await seedEntry(services, YESTERDAY)).id);

    await eraseAllEntries(services);

    expect(await getCreditBalance(services.database)).toBe(4);
  });
});

describe('refunds', () => {
  it('gives −2 after buying 5, spending 2 and a refund', async () => {
    const services = await startTestServices();
    await services.purchases.buyProduct(FIVE_CREDITS);
    await services.purchases.spendCredit((await seedEntry(services, YESTERDAY)).id);
    await services.purchases.spendCredit((await seedEntry(services, '2027-01-08T10:00:00Z')).id);

    services.device.billing.refundTransaction(getLastTransaction(services.device).id);
    await flushPromises();

    expect(await getCreditBalance(services.database)).toBe(-2);
  });

  it('applies at launch a refund that happened while the app was not running', async () => {
    const { purchases, device } = await createTestServices();
    await purchases.buyProduct(FIVE_CREDITS);
    device.billing.refundTransaction(getLastTransaction(device).id);

    const { database } = await startTestServices({ device });

    expect(await getCreditBalance(database)).toBe(0);
  });

  it('takes nothing for the refund of a purchase that this device never recorded', async () => {
    const { device } = await createTestServices();
    device.billing.refundTransaction(device.billing.deliverPurchase(FIVE_CREDITS).id);

    const { database } = await startTestServices({ device });

    expect(await getCreditBalance(database)).toBe(0);
  });
});

describe('spending', () => {
  async function createLockedEntry(productId: string = ONE_CREDIT) {
    const services = await createTestServices();
    await services.purchases.buyProduct(productId);
    return { ...services, entry: await seedEntry(services, YESTERDAY) };
  }

  it('unlocks for 24 hours without creating a version', async () => {
    const { purchases, database, entry } = await createLockedEntry();

    await purchases.spendCredit(entry.id);

    expect(await findEntry(database, entry.id)).toMatchObject({
      unlockedUntil: Date.parse('2027-01-11T15:00:00Z'),
      updatedAt: entry.updatedAt,
    });
  });

  it('leaves the entry locked when the balance is 0', async () => {
    const services = await createTestServices();
    const entry = await seedEntry(services, YESTERDAY);

    await expect(services.purchases.spendCredit(entry.id)).rejects.toMatchObject({
      code: 'NO_CREDITS',
    });

    expect(await findEntry(services.database, entry.id)).toEqual(entry);
  });

  it.each([
    ['the spend', LEDGER_INSERT],
    ['the unlock', /INTO entries/],
  ])('commits nothing when writing %s fails', async (_, failurePattern) => {
    const { purchases, database, device, entry } = await createLockedEntry();
    device.sqlite.setFailurePattern(failurePattern);

    await expect(purchases.spendCredit(entry.id)).rejects.toMatchObject({
      code: 'DATABASE_FAILED',
    });

    expect(await findEntry(database, entry.id)).toEqual(entry);
    expect(await getCreditBalance(database)).toBe(1);
  });

  it('charges once for two concurrent spends on one entry', async () => {
    const { purchases, database, entry } = await createLockedEntry(FIVE_CREDITS);

    await Promise.allSettled([purchases.spendCredit(entry.id), purchases.spendCredit(entry.id)]);

    expect(await getCreditBalance(database)).toBe(4);
  });

  it('charges again after the entry has relocked', async () => {
    const { purchases, database, clock, entry } = await createLockedEntry(FIVE_CREDITS);
    await purchases.spendCredit(entry.id);
    clock.advanceTime({ hours: 24 });

    await purchases.spendCredit(entry.id);

    expect(await getCreditBalance(database)).toBe(3);
  });

  it('derives a new spend id for an entry that was erased and restored', async () => {
    const { entry } = await createLockedEntry();
    const restoredEntry = { ...entry, addedAt: entry.addedAt + 1 };

    expect(createSpendRow(restoredEntry, 0).id).not.toBe(createSpendRow(entry, 0).id);
  });

  it.each([
    { target: 'the same entry', isSameEntry: true, balance: 0 },
    { target: 'different entries', isSameEntry: false, balance: -1 },
  ])(
    'gives $balance when two offline devices spend 1 credit on $target',
    async ({ isSameEntry, balance }) => {
      const phone = await createLockedEntry();
      const tablet = await createTestServices({ now: '2027-01-10T16:00:00Z' });
      await copyLedger(phone, tablet);
      const tabletEntry = await seedEntry(
        tablet,
        YESTERDAY,
        'text',
        isSameEntry ? phone.entry : {},
      );

      await phone.purchases.spendCredit(phone.entry.id);
      await tablet.purchases.spendCredit(tabletEntry.id);
      await copyLedger(tablet, phone);

      expect(await getCreditBalance(phone.database)).toBe(balance);
    },
  );
});
