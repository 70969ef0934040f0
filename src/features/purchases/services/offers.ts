import type { StoreProduct } from '../../../core/platform/Billing';
import type { CreditPack, ProPlan } from '../../../models/Product';

export type PlanOffer = ProPlan & StoreProduct;

export type PackOffer = CreditPack & StoreProduct;

/** The text of an `OfferCard`. */
export interface FormattedOffer {
  id: string;
  title: string;
  detail: string;
  price: string;
  badge?: string;
}
