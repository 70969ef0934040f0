/** Product identifiers match App Store Connect and `ios/Inkset/Products.storekit`. */
export const PRO_PLANS = [
  { productId: 'app.inkset.journal.pro.yearly', period: 'yearly' },
  { productId: 'app.inkset.journal.pro.monthly', period: 'monthly' },
] as const;

export const CREDIT_PACKS = [
  { productId: 'app.inkset.journal.credits.1', creditCount: 1 },
  { productId: 'app.inkset.journal.credits.5', creditCount: 5 },
  { productId: 'app.inkset.journal.credits.15', creditCount: 15 },
] as const;

export type ProPlan = (typeof PRO_PLANS)[number];

export type CreditPack = (typeof CREDIT_PACKS)[number];

export type ProductId = (ProPlan | CreditPack)['productId'];

export const PRODUCT_IDS = [...PRO_PLANS, ...CREDIT_PACKS].map(({ productId }) => productId);

export function findProPlan(productId: string): ProPlan | undefined {
  return PRO_PLANS.find((plan) => plan.productId === productId);
}

export function findCreditPack(productId: string): CreditPack | undefined {
  return CREDIT_PACKS.find((pack) => pack.productId === productId);
}
