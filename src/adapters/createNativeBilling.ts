import { AppError, type ErrorCode } from '../core/errors';
import type {
  Billing,
  PurchaseResult,
  StoreEntitlement,
  StoreProduct,
  StoreTransaction,
} from '../core/platform/Billing';
import { PRODUCT_IDS } from '../models/Product';
import NativeInksetBilling, {
  type NativeEntitlement,
  type NativeProduct,
  type NativeTransaction,
} from './specs/NativeInksetBilling';

const ERROR_CODES = new Map<unknown, ErrorCode>([
  ['E_NETWORK', 'STORE_UNREACHABLE'],
  ['E_NOT_ALLOWED', 'PURCHASE_NOT_ALLOWED'],
]);

function getNativeCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

function throwStoreError(error: unknown): never {
  const code = ERROR_CODES.get(getNativeCode(error)) ?? 'STORE_FAILED';
  throw new AppError(code, `StoreKit request failed: ${String(error)}`, { cause: error });
}

function mapCancellation(error: unknown): 'cancelled' {
  return getNativeCode(error) === 'E_CANCELLED' ? 'cancelled' : throwStoreError(error);
}

function mapProduct({ introductoryOffer: offer, ...product }: NativeProduct): StoreProduct {
  const hasFreeTrial = offer !== null && offer.isFreeTrial && offer.isEligible;
  return { ...product, freeTrial: hasFreeTrial ? { unit: offer.unit, count: offer.count } : null };
}

function mapTransaction({ isVerified, ...transaction }: NativeTransaction): StoreTransaction {
  if (!isVerified) {
    throw new AppError('PURCHASE_UNVERIFIED', `Transaction ${transaction.id} failed verification`);
  }
  return transaction;
}

function mapVerifiedTransactions(transactions: NativeTransaction[]): StoreTransaction[] {
  return transactions.filter(({ isVerified }) => isVerified).map(mapTransaction);
}

function mapEntitlement(entitlement: NativeEntitlement): StoreEntitlement[] {
  const { isVerified, productId, expiresAt } = entitlement.transaction;
  if (!isVerified || expiresAt === null) return [];
  return [{ productId, expiresAt: Math.max(expiresAt, entitlement.gracePeriodExpiresAt ?? 0) }];
}

export function createNativeBilling(): Billing {
  return {
    async getProducts() {
      const products = await NativeInksetBilling.getProducts(PRODUCT_IDS).catch(throwStoreError);
      return products.map(mapProduct);
    },

    async buy(productId): Promise<PurchaseResult> {
      const result = await NativeInksetBilling.purchaseProduct(productId).catch(mapCancellation);
      if (result === 'cancelled') return { status: 'cancelled' };
      if (result === null) return { status: 'pending' };
      return { status: 'purchased', transaction: mapTransaction(result) };
    },

    restore: () => NativeInksetBilling.syncAppStore().then(() => 'completed', mapCancellation),

    async currentEntitlements() {
      const entitlements = await NativeInksetBilling.getCurrentEntitlements();
      return entitlements.flatMap(mapEntitlement);
    },

    subscribeToTransactions(listener) {
      const subscription = NativeInksetBilling.onTransactionUpdate((transaction) => {
        if (transaction.isVerified) listener(mapTransaction(transaction));
      });
      NativeInksetBilling.observeTransactions();
      return () => subscription.remove();
    },

    async getUnfinishedTransactions() {
      return mapVerifiedTransactions(await NativeInksetBilling.getUnfinishedTransactions());
    },

    async getRevokedTransactions() {
      const transactions = mapVerifiedTransactions(await NativeInksetBilling.getAllTransactions());
      return transactions.filter(({ revokedAt }) => revokedAt !== null);
    },

    finishTransaction: (transactionId) => NativeInksetBilling.finishTransaction(transactionId),

    showManageSubscriptions: () =>
      NativeInksetBilling.showManageSubscriptions().catch(throwStoreError),
  };
}
