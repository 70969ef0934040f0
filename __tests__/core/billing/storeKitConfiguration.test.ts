import { readFileSync } from 'node:fs';

import { CREDIT_PACKS, PRO_PLANS } from '../../../src/models/Product';

const configuration = JSON.parse(readFileSync('ios/Inkset/Products.storekit', 'utf8'));

it('declares each credit pack as a consumable', () => {
  expect(configuration.products).toMatchObject(
    CREDIT_PACKS.map(({ productId }) => ({ productID: productId, type: 'Consumable' })),
  );
});

it('declares the Pro plans in one subscription group', () => {
  const subscriptions = PRO_PLANS.map(({ productId, period }) => ({
    productID: productId,
    recurringSubscriptionPeriod: { yearly: 'P1Y', monthly: 'P1M' }[period],
  }));

  expect(configuration.subscriptionGroups).toMatchObject([{ subscriptions }]);
});
