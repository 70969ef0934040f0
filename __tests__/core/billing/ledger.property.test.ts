import fc from 'fast-check';

import type { NodeDevice } from '../../../dev/node/createNodeDevice';
import { getCreditBalance } from '../../../src/core/billing/ledgerRepository';
import { CREDIT_PACKS, findCreditPack } from '../../../src/models/Product';
import { flushPromises } from '../../support/cleanup';
import { getStoreTransactions } from '../../support/purchases';
import { createTestDevice, seedEntry, startTestServices } from '../../support/testServices';

const productIds = fc.constantFrom(...CREDIT_PACKS.map(({ productId }) => productId));

const operations = fc.oneof(
  fc.record({ kind: fc.constantFrom('buy', 'deliver'), productId: productIds }),
  fc.record({ kind: fc.constantFrom('refund', 'redeliver'), index: fc.nat() }),
  fc.record({ kind: fc.constant('spend') }),
);

/** Where the app terminates relative to the operation. It is relaunched afterwards. */
const crashPoints = fc.constantFrom(null, 'beforeDelivery', 'beforeCommit', 'beforeFinish');

type Operation = typeof operations extends fc.Arbitrary<infer Value> ? Value : never;
type TestServices = Awaited<ReturnType<typeof startTestServices>>;

async function runOperation(services: TestServices, operation: Operation) {
  const { billing } = services.device;
  const transactions = getStoreTransactions(services.device);
  if ('productId' in operation) {
    if (operation.kind === 'buy') await services.purchases.buyProduct(operation.productId);
    else billing.deliverPurchase(operation.productId);
  } else if ('index' in operation) {
    const transaction = transactions[operation.index % transactions.length];
    if (transaction && operation.kind === 'refund') billing.refundTransaction(transaction.id);
    else if (transaction) billing.redeliverTransaction(transaction.id);
  } else {
    await services.purchases.spendCredit((await seedEntry(services, '2027-01-09T10:00:00Z')).id);
  }
}

/** Credits that the store charged for and did not refund. */
function countPaidCredits(device: NodeDevice) {
  return getStoreTransactions(device)
    .filter(({ revokedAt }) => revokedAt === null)
    .reduce((total, { productId }) => total + findCreditPack(productId)!.creditCount, 0);
}

async function countUnlockedEntries({ database }: TestServices) {
  return (await database.query("SELECT id FROM entries WHERE state = 'unlocked'")).length;
}

it('keeps the balance at paid credits minus unlocks through any order of events and crashes', async () => {
  const steps = fc.array(fc.tuple(operations, crashPoints), {
    minLength: 4,
    maxLength: 16,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const device = createTestDevice();
      let services = await startTestServices({ device });

      for (const [operation, crashPoint] of sequence) {
        const finishSpy = jest.spyOn(device.billing, 'finishTransaction');
        if (crashPoint === 'beforeDelivery') services.stop();
        if (crashPoint === 'beforeCommit') device.sqlite.setFailurePattern(/^COMMIT/);
        if (crashPoint === 'beforeFinish') finishSpy.mockRejectedValue(new Error('terminated'));

        await Promise.allSettled([runOperation(services, operation)]);
        await flushPromises();

        finishSpy.mockRestore();
        device.sqlite.setFailurePattern(null);
        if (crashPoint !== null) {
          services.stop();
          services = await startTestServices({ device });
        }
        const expectedBalance = countPaidCredits(device) - (await countUnlockedEntries(services));
        expect(await getCreditBalance(services.database)).toBe(expectedBalance);
        expect(await device.billing.getUnfinishedTransactions()).toEqual([]);
      }
      services.stop();
    }),
    { numRuns: 50 },
  );
});
