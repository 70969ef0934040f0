import type { Timestamp } from '../../models/Time';
import type { Unsubscribe } from '../util/emitter';

export interface TrialPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface StoreProduct {
  id: string;
  /** Formatted by the store in the currency of the user's storefront. */
  displayPrice: string;
  /** One twelfth of the price of a yearly subscription; null for every other product. */
  monthlyDisplayPrice: string | null;
  /** Null unless the product has a free trial for which the user is eligible. */
  freeTrial: TrialPeriod | null;
}

/** A transaction whose signature the store verified. A refund reuses the id of its purchase. */
export interface StoreTransaction {
  id: string;
  productId: string;
  quantity: number;
  purchasedAt: Timestamp;
  expiresAt: Timestamp | null;
  revokedAt: Timestamp | null;
}

export interface StoreEntitlement {
  productId: string;
  /** Includes the store's own billing grace period, when one is running. */
  expiresAt: Timestamp;
}

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'pending' }
  | { status: 'cancelled' };

/**
 * The App Store. Methods reject with an `AppError`: STORE_UNREACHABLE, PURCHASE_NOT_ALLOWED,
 * PURCHASE_UNVERIFIED or STORE_FAILED.
 */
export interface Billing {
  /** Omits the products that the user's storefront does not sell. */
  getProducts(): Promise<StoreProduct[]>;
  /** A pending purchase, such as Ask to Buy, completes through `subscribeToTransactions`. */
  buy(productId: string): Promise<PurchaseResult>;
  /** Prompts for the user's credentials, so it runs only on request. */
  restore(): Promise<'completed' | 'cancelled'>;
  /** Active subscriptions from the device's cache, which misses a renewal while offline. */
  currentEntitlements(): Promise<StoreEntitlement[]>;
  /** Emits renewals, refunds, approved purchases and purchases made on other devices. */
  subscribeToTransactions(listener: (transaction: StoreTransaction) => void): Unsubscribe;
  getUnfinishedTransactions(): Promise<StoreTransaction[]>;
  /** Includes refunds of finished transactions that happened while the app was not running. */
  getRevokedTransactions(): Promise<StoreTransaction[]>;
  /** Stops redelivery. Idempotent. */
  finishTransaction(transactionId: string): Promise<void>;
  /** Resolves when the user dismisses the system sheet. */
  showManageSubscriptions(): Promise<void>;
}
